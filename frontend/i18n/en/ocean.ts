export const ocean = {} as const;
