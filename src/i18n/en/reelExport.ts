export const reelExport = {
  export: 'Export',
  modeLabel: 'What to export',
  modes: { single: 'One reel', byCategory: 'One video per tag' },
  videoCount_one: '{{count, number}} video',
  videoCount_other: '{{count, number}} videos',
  summary: '{{contents}} · {{duration}}',
  summaryWithSize: '{{contents}} · {{duration}} · about {{size}}',
  format: '{{width}} × {{height}} · {{frameRate}} fps',
  mutedFormat: '{{width}} × {{height}} · {{frameRate}} fps · No sound',
  megabytes: '{{value}}\u00A0MB',
  gigabytes: '{{value}}\u00A0GB',
  empty: {
    title: 'There is nothing to export yet',
    message: 'Include at least one clip, then come back.',
    action: 'Choose clips',
  },
  progress: {
    label: 'Export progress',
    single: 'Exporting your reel',
    several: 'Exporting {{number}} of {{total}}',
    keepOpen: 'Keep Tapreel open.',
    secondsLeft_one: 'About {{count, number}} second left. Keep Tapreel open.',
    secondsLeft_other:
      'About {{count, number}} seconds left. Keep Tapreel open.',
    minutesLeft_one: 'About {{count, number}} minute left. Keep Tapreel open.',
    minutesLeft_other:
      'About {{count, number}} minutes left. Keep Tapreel open.',
  },
  fileStatus: {
    waiting: 'Waiting',
    finished: 'Finished',
    unsaved: 'Not saved',
  },
  leave: {
    title: 'Stop exporting?',
    message: 'Your draft and any videos already saved are kept.',
    confirm: 'Stop export',
    cancel: 'Keep going',
  },
  failure: {
    encodingFailed: {
      title: 'The export did not finish',
      message: 'The video could not be encoded. Your draft is kept.',
    },
    savingFailed: {
      title: 'The video could not be saved',
      message: 'Your photo library did not accept it. Your draft is kept.',
    },
    interrupted: {
      title: 'The export was interrupted',
      message: 'Keep Tapreel open until it finishes. Your draft is kept.',
    },
    storageFull: {
      title: 'Your phone ran out of storage',
      message: 'Free up some space, then retry. Your draft is kept.',
    },
    insufficientStorage: {
      title: 'Not enough storage',
      message:
        'This export needs {{required}}, and {{free}} is free. Free up some space, then retry.',
    },
    sourceMissing: {
      title_one: 'A video is missing',
      title_other: '{{count, number}} videos are missing',
      message: 'Tapreel can no longer open {{fileNames}}. Your edits are kept.',
      action: 'Pick again',
    },
    changeOptions: 'Options',
  },
  done: {
    saved_one: 'Saved to your library',
    saved_other: '{{count, number}} videos saved to your library',
    deniedTitle: 'Ready, but not in your library',
    deniedMessage:
      'Tapreel is not allowed to add to your photo library. Share from here, or allow it in settings.',
    saveAgain: 'Save to library',
    stillDenied: 'Tapreel is still not allowed to add to your library.',
    saveFailed: 'That could not be saved to your library.',
    shareFailed: 'That could not be shared.',
    playbackFailed: 'This video cannot be played here.',
    playbackTime: '{{position}} / {{duration}}',
    exportAgain: 'Export again',
  },
  delete: {
    label: 'Delete reel',
    title: 'Delete this reel?',
    message:
      'Its edits and its files in Tapreel are deleted. Your marks and the videos in your photo library stay.',
  },
  missing: {
    title: 'This reel no longer exists',
    message: 'It was deleted, or its session was.',
    action: 'Go to Home',
  },
} as const;
