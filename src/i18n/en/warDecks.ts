export const warDecks = {} as const;
