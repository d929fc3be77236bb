export const exportSheet = {
  title: 'Export marks',
  editorGroup: 'For video and analysis apps',
  formats: {
    txt: { name: 'TXT', description: 'Plain list' },
    csv: { name: 'CSV', description: 'Spreadsheet' },
    json: { name: 'JSON', description: 'All details' },
    youtubeChapters: {
      name: 'YouTube chapters',
      description: 'Paste into the video’s description',
    },
    srt: { name: 'SRT subtitles', description: 'Tags and notes as captions' },
    sportscodeXml: {
      name: 'Sportscode XML',
      description: 'Coded clips, one row per tag',
    },
    fcpxml: { name: 'FCPXML', description: 'Your video’s clips on a timeline' },
  },
  unavailable: {
    noAlignedVideo:
      'Needs an aligned video. Choose Make a reel to add and align one.',
    noCoveredMarks: 'None of the marks are on video.',
    tooFewChapters:
      'Needs 3 chapters of 10 seconds or more. Add marks further apart.',
    chaptersTooLong:
      'Too long for a YouTube description. Use fewer marks or shorter notes.',
  },
  origin: {
    label: 'Where times count from',
    video: 'Video {{number}}',
    sessionStart: 'Session start',
    sessionStatement: 'Times count from the start of the session.',
    videoStatement: 'Times count from the start of {{fileName}}.',
    everyVideo: 'Clips and markers from every video',
  },
  omitted: {
    title_one: '{{count, number}} mark is left out',
    title_other: '{{count, number}} marks are left out',
    outsideVideo:
      'Only marks within this video are included. Choose another start for the rest.',
    beforeSession: 'Only marks after the start of the session are included.',
    outsideEveryVideo_one:
      'Leaves out {{count, number}} mark that was not filmed.',
    outsideEveryVideo_other:
      'Leaves out {{count, number}} marks that were not filmed.',
  },
  missing: 'This session no longer exists',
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
