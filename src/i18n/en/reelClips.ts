export const reelClips = {
  total: '{{clips}} · {{duration}}',
  stackedTotal: '{{clips}}\n{{duration}}',
  preview: {
    time: '{{position}} / {{duration}}',
    position: 'Position in the reel',
    positionValue: 'Clip {{number}} of {{count}}',
    mute: 'Mute the reel',
    unmute: 'Turn the sound on',
  },
  crop: {
    label: 'Crop',
    hint: 'Drag to crop',
    left: 'Show more on the left',
    right: 'Show more on the right',
    up: 'Show more at the top',
    down: 'Show more at the bottom',
  },
  problems: {
    playbackFailed: {
      title: 'The preview could not play',
      message: 'Your edits are kept, and you can still export.',
    },
    videoMissing: {
      title: '{{fileName}} is missing',
      message: 'Pick it again to go on. Your edits are kept.',
      action: 'Pick it again',
    },
    unchecked: {
      title: 'New marks have arrived',
      message: 'Check that they line up with your video. Your edits are kept.',
      action: 'Check alignment',
    },
    nothingIncluded: {
      title: 'No clips are included',
      message: 'Turn on at least one clip to continue.',
      action: 'Include all',
    },
    nothingCovered: {
      title: 'No marks are in your video',
      message: 'Line the video up with your marks to get clips.',
      action: 'Check alignment',
    },
    noMarks: {
      title: 'This session has no marks',
      message: 'Mark a moment in the video to get a clip.',
      action: 'Add a mark',
    },
  },
  clip: {
    label: '{{tag}} at {{time}}',
    labelWithVideo: '{{tag}} at {{time}} in {{fileName}}',
    include: 'Include {{clip}}',
    range: '{{start}}–{{end}} · {{duration}} s',
    moreMarks: '+{{count, number}}',
    trimHint: 'Shows this clip and its trim handles',
  },
  trim: {
    inMs: 'Start',
    outMs: 'End',
    handle: '{{edge}} of the clip',
    earlier: '{{edge}} earlier',
    later: '{{edge}} later',
    reset: 'Reset trim',
  },
  uncovered: {
    title: 'Not covered · {{marks}}',
    message: 'These marks are outside your video, so they have no clip.',
  },
  transition: {
    title: 'Transition',
    join: 'Transition after {{clip}}: {{name}}',
    applyToAll: 'Apply to all',
    appliedToAll: 'Used for all',
    approximate: 'Approx.',
    approximateBlur:
      'On this phone the preview of Blur is approximate. The exported reel has the full effect.',
    names: {
      cut: 'Cut',
      crossfade: 'Crossfade',
      fadeToBlack: 'Fade to black',
      fadeToWhite: 'Fade to white',
      slideLeft: 'Slide left',
      slideRight: 'Slide right',
      slideUp: 'Slide up',
      slideDown: 'Slide down',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      wipe: 'Wipe',
      blur: 'Blur',
    },
  },
  tools: {
    shape: 'Shape',
    length: 'Length',
    tags: 'Tags',
    timing: 'Timing',
    order: 'Order',
    withValue: '{{tool}}: {{value}}',
  },
  shape: {
    original: 'Original',
    scaleModes: { fill: 'Fill', fit: 'Fit' },
    scaleModeHints: {
      fill: 'Clips fill the frame. Close this and drag the picture to choose what each clip shows.',
      fit: 'Clips show their whole picture, with black bars where the shape differs.',
    },
  },
  length: {
    title: 'Fit to a length',
    message:
      'Clips are shortened around their marks, to no less than 2 s each.',
    fitted: 'Fits in {{seconds}} s',
    current: 'Your reel is {{duration}} long',
    excess_one: 'Exclude {{count, number}} clip to fit {{seconds}} s',
    excess_other: 'Exclude {{count, number}} clips to fit {{seconds}} s',
    excessMessage:
      'With every clip at its shortest, your reel is {{duration}} long.',
  },
  tags: {
    title: 'Include by tag',
    include: 'Include {{tag}}',
    count: '{{includedCount, number}} of {{markCount, number}}',
  },
  timing: {
    message:
      'For this reel only. Your trims and a tag’s own times stay as they are.',
  },
  order: {
    title: 'Clip order',
    reset: 'Back to time order',
    clip: 'Clip {{number}}: {{clip}}',
    message: 'Choose a clip, then move it.',
    first: 'First',
    earlier: 'Earlier',
    later: 'Later',
    last: 'Last',
  },
} as const;
