export const wizardFrame = {
  progress: 'Step {{step}} of {{stepCount}} · {{purpose}}',
  1: { title: 'Session', purpose: 'Choose your marks' },
  2: { title: 'Video', purpose: 'Add what was filmed' },
  3: { title: 'Align', purpose: 'Match the video to your marks' },
  4: { title: 'Clips', purpose: 'Choose and trim' },
  5: { title: 'Export', purpose: 'Save your reel' },
} as const;
