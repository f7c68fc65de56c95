export const DECK_SIZE = 8;

/** A card in the form in which it is played. The server's deck and battle cards extend it. */
export interface DeckCard {
  cardId: number;
  evolutionLevel: 0 | 1;
  isHero: boolean;
}

export interface Deck {
  /** In slot order. */
  cards: DeckCard[];
  towerTroopId: number | null;
}

export const META_MODES = ['ladder', 'ranked', 'classic'] as const;

export type MetaMode = (typeof META_MODES)[number];

export function getCardIds(deck: Pick<Deck, 'cards'>): number[] {
  return deck.cards.map(card => card.cardId);
}

/** Identifies a set of cards regardless of slot order and forms. */
export function getDeckKey(deck: Pick<Deck, 'cards'>): string {
  return getCardIds(deck)
    .sort((first, second) => first - second)
    .join('-');
}
