export const reelVideo = {} as const;
