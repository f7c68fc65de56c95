export const decks = {card: {unknown: 'Unknown card'}} as const;
