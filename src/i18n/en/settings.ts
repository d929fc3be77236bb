export const settings = {
  title: 'Settings',
  clips: 'Clip length for new reels',
  marking: 'Marking',
  haptics: 'Haptics',
  hapticsHint: 'A pulse for each mark, on watch and phone',
  watch: {
    title: 'Watch',
    advice: {
      connected: 'Marks arrive as you tap.',
      unreachable:
        'Your watch connects while Tapreel is open on it and this phone is near. Until then it keeps every mark.',
      appNotInstalled: 'Install Tapreel on your watch to mark from your wrist.',
      notPaired: 'Pair a watch with this phone, or mark here with New Session.',
      unsupported:
        'This device cannot connect to a watch. Mark here with New Session.',
    },
    keepOnScreen: 'Keep Tapreel on your wrist',
    keepOnScreenIos:
      'On your watch, open Settings, General, Return to Clock, choose Tapreel and set it to 1 hour. Your own workout keeps running.',
    keepOnScreenAndroid:
      'Allow Tapreel’s notification on your watch. Its icon then stays on the watch face during a session. Your own workout keeps running.',
    updateTitle: 'Update Tapreel on this phone',
    updateMessage:
      'Your watch has a newer version. Its marks are kept and arrive after the update.',
  },
  privacy: {
    section: 'Privacy',
    title: 'Everything stays on your device',
    message:
      'Tapreel has no account, collects nothing and makes no internet connection. Only the files you save or share leave the app.',
    wearOsRelay:
      'Marks go to a nearby phone only, but Wear OS chooses the route and may pass them, encrypted, through Google.',
  },
  about: 'About',
  version: 'Version',
  licenses: 'Open-source licenses',
  licensesTitle: 'Licenses',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Every session, mark, tag and reel in Tapreel is deleted, and this cannot be undone. Videos in your photo library stay.',
    recording: 'A session is still recording. It is deleted too.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
} as const;
