export const videoMarking = {
  title: 'Mark moments',
  mark: 'Mark',
  markWithTag: 'Mark as {{name}}',
  speed: '{{rate}}×',
  speedLabel: 'Speed {{rate}}×',
  hint: 'Play the video and tap at each moment',
  lastMark: 'Last: {{name}} at {{time}}',
  undoLabel: 'Undo last mark',
  continueWithCount_one: 'Continue with {{count}} mark',
  continueWithCount_other: 'Continue with {{count}} marks',
  limitReached: 'A session holds at most {{count}} marks.',
} as const;
