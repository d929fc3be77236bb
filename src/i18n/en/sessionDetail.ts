export const sessionDetail = {} as const;
