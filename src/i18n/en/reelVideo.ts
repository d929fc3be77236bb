export const reelVideo = {
  session: {
    emptyTitle: 'No sessions yet',
    emptyMessage:
      'Start one on your watch or here. Already filmed something? Mark the best moments while you watch it.',
    startSession: 'Start a session',
    fromVideo: 'Start from a video',
    fromVideoMessage: 'No marks? Add them while you watch.',
    listLabel: 'Your sessions',
    noMarks: 'Add marks while you watch a video.',
  },
  emptyTitle: 'Add the videos of {{name}}',
  emptyMessage:
    'From this phone or any camera, one or several. They stay on your phone.',
  chooseVideos: 'Choose videos',
  addVideos: 'Add videos',
  markMoments: 'Mark moments',
  addMarks: 'Add marks while you watch',
  remove: 'Remove {{fileName}}',
  coverage_one:
    '{{coveredCount, number}} of {{count, number}} mark is on video',
  coverage_other:
    '{{coveredCount, number}} of {{count, number}} marks are on video',
  coverageHint: 'Aligning, in the next step, may add more.',
  otherSession: {
    title: '{{fileName}} seems to be from “{{name}}”',
    message: 'Merge the two sessions to make one reel of both.',
  },
  noMarks: 'No marks yet. Add them while you watch.',
  status: {
    automatic: 'Aligned automatically',
    confirmed: 'Alignment confirmed',
    unconfirmed: 'Needs a quick check',
    noStartTime: 'Needs aligning by hand',
    anotherTime: 'Filmed at another time',
    missing: 'File not found',
  },
  missing: {
    title: '{{fileName}} is no longer available',
    message: 'Pick it again. Your alignment and edits are kept.',
    action: 'Pick again',
  },
  importing: {
    waiting: 'Getting your videos',
    waitingMessage: 'A long video, or one in the cloud, can take a while.',
    reading: 'Reading video {{number}} of {{count}}',
  },
  denied: {
    title: 'Tapreel can’t open your photo library',
    message:
      'It needs access to the videos you choose, to cut your clips. Allow it in Settings, then choose again.',
  },
  failed: {
    title: 'The videos could not be added',
    storageFull: 'Your phone is out of storage. Free some, then try again.',
    other: 'Nothing has been lost. Try again.',
  },
  rejected: {
    notVideo: {
      title: '{{fileName}} is not a supported video',
      message: 'Choose an MP4 or MOV video.',
    },
    damaged: {
      title: '{{fileName}} is damaged or incomplete',
      message: 'Copy it from the camera again, then pick the new copy.',
    },
    undecodable: {
      title: '{{fileName}} can’t be played on this phone',
      message: 'Export it as H.264, then pick the new copy.',
    },
    unreadable: {
      title: '{{fileName}} could not be read',
      message: 'If it is in the cloud, download it first.',
    },
    duplicate: {
      title: '{{fileName}} is already in this reel',
      message: 'It was not added twice.',
    },
  },
} as const;
