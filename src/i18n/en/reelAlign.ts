export const reelAlign = {} as const;
