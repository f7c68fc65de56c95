export const builder = {
  saved: 'Saved to My decks',
  alreadySaved: 'Already in My decks',
} as const;
