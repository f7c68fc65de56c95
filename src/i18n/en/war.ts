export const war = {} as const;
