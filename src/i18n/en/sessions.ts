export const sessions = {
  title: 'Sessions',
  search: 'Search sessions',
  clearSearch: 'Clear search',
  group: {
    lastWeek: 'Last 7 days',
    /** A date-fns pattern. */
    monthPattern: 'LLLL yyyy',
  },
  empty: {
    title: 'No sessions yet',
    message: 'Start one on your watch or here.',
  },
  noResult: {
    title: 'No session matches “{{query}}”',
    message: 'Try another part of its name.',
  },
  select: 'Select',
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  stopSelecting: 'Stop selecting',
  selectedCount: '{{count, number}} selected',
  mergeHint: 'Select two or more sessions to merge them.',
  merge: {
    action: 'Merge',
    title: 'Merge {{count, number}} sessions?',
    message:
      'They become this one session, with all their marks, videos and reels. This cannot be undone.',
    confirm: 'Merge sessions',
    done: 'Merged into “{{name}}”',
    open: 'Open',
    refusedTitle: 'These cannot be merged',
    recording: {
      title: '“{{sessionName}}” is still recording',
      message: 'End it, then merge.',
    },
    exporting: {
      title: 'A reel of “{{sessionName}}” is exporting',
      message: 'Wait for it to finish, then merge.',
    },
    tooManyMarks: {
      title: 'Together they have {{markCount, number}} marks',
      message:
        'A session holds up to {{limit, number}}. Select fewer sessions.',
    },
    sessionMissing: {
      title: 'One of them no longer exists',
      message: 'Select the sessions again.',
    },
  },
  delete: {
    title_one: 'Delete this session?',
    title_other: 'Delete {{count, number}} sessions?',
    message_one:
      'Its marks and reels are removed from Tapreel. Videos in your photo library stay.',
    message_other:
      'Their marks and reels are removed from Tapreel. Videos in your photo library stay.',
    confirm_one: 'Delete session',
    confirm_other: 'Delete sessions',
    recording: '“{{name}}” is still recording',
    recordingOn: {
      watch: 'New marks from your watch will start another session.',
      phone: 'Deleting it stops the recording.',
    },
    done_one: '“{{name}}” deleted',
    done_other: '{{count, number}} sessions deleted',
  },
} as const;
