export const reelExport = {} as const;
