export const exportSheet = {} as const;
