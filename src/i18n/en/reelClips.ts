export const reelClips = {} as const;
