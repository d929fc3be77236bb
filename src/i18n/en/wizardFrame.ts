export const wizardFrame = {
  progress: 'Step {{step}} of {{stepCount}} · {{purpose}}',
  step1: { title: 'Session', purpose: 'Choose your marks' },
  step2: { title: 'Video', purpose: 'Add what was filmed' },
  step3: { title: 'Align', purpose: 'Match your marks' },
  step4: { title: 'Clips', purpose: 'Choose and trim' },
  step5: { title: 'Export', purpose: 'Save your reel' },
} as const;
