export const videoMarking = {} as const;
