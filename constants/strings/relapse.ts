export const relapse = {} as const;
