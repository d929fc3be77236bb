export const exportSheet = {
  title: 'Export marks',
  editorGroup: 'For video and analysis apps',
  formats: {
    txt: { name: 'TXT', description: 'A plain list, one line per mark' },
    csv: { name: 'CSV', description: 'A table for spreadsheets' },
    json: { name: 'JSON', description: 'Every detail, for your own tools' },
    youtubeChapters: {
      name: 'YouTube chapters',
      description: 'Paste into the video’s description',
    },
    srt: { name: 'SRT subtitles', description: 'Tags and notes as captions' },
    sportscodeXml: {
      name: 'Sportscode XML',
      description: 'Coded clips, one row per tag',
    },
    fcpxml: { name: 'FCPXML', description: 'A timeline of clips with markers' },
  },
  unavailable: {
    noAlignedVideo: 'Needs an aligned video. Make a reel to add one.',
    noCoveredMarks: 'No marks fall within the video.',
    tooFewChapters:
      'Needs 3 chapters of 10 seconds or more. Add marks further apart.',
    chaptersTooLong:
      'Too long for a YouTube description. Use fewer marks or shorter notes.',
  },
  origin: {
    label: 'Times count from',
    sessionStart: 'Session start',
    sessionStatement: 'Times count from the start of the session.',
    videoStatement: 'Times count from the start of {{fileName}}.',
    videoOption: '{{fileName}} · {{markCount}}',
    everyVideo_one: 'Always timed to the video.',
    everyVideo_other: 'Uses all {{count}} videos.',
  },
  omitted: {
    title_one: '{{count}} mark is left out',
    title_other: '{{count}} marks are left out',
    outsideVideo:
      'Only marks within this video are included. Choose another start for the rest.',
    beforeSession: 'Only marks after the start of the session are included.',
    outsideEveryVideo_one: 'Leaves out {{count}} mark that was not filmed.',
    outsideEveryVideo_other: 'Leaves out {{count}} marks that were not filmed.',
  },
  empty: {
    title: 'No marks to export',
    message: 'Add a mark to this session, then export it.',
  },
  errors: {
    writeFailed: {
      title: 'The file was not saved',
      message: 'Check your free storage, then try again.',
    },
    shareFailed: {
      title: 'Sharing did not open',
      message: 'Your marks are safe. Try again.',
    },
  },
  // Text inside exported files and their names.
  file: {
    mark: 'Mark',
    openingChapter: 'Start',
    chaptersSuffix: 'chapters',
  },
} as const;
