import type {OwnedCard} from '~/api/schema';
import type {Deck, DeckCard} from './deck';

export interface DeckOwnership {
  /** Has no entry for a card that the player lacks. */
  levelByCardId: Map<number, number>;
  missingCardIds: number[];
  /** Owned cards that the deck plays in a form the player has not unlocked. */
  lockedFormCards: DeckCard[];
  /** Of the owned cards; null if there are none. */
  meanLevel: number | null;
}

/** Compares a deck with a player's collection. */
export function getDeckOwnership(
  deck: Pick<Deck, 'cards'>,
  collection: OwnedCard[],
): DeckOwnership {
  const levelByCardId = new Map<number, number>();
  const missingCardIds: number[] = [];
  const lockedFormCards: DeckCard[] = [];
  for (const card of deck.cards) {
    const owned = collection.find(({cardId}) => cardId === card.cardId);
    if (!owned) {
      missingCardIds.push(card.cardId);
      continue;
    }
    levelByCardId.set(card.cardId, owned.level);
    if (
      card.evolutionLevel > owned.evolutionLevel ||
      (card.isHero && !owned.isHero)
    ) {
      lockedFormCards.push(card);
    }
  }
  const levels = [...levelByCardId.values()];
  const meanLevel =
    levels.length === 0
      ? null
      : levels.reduce((total, level) => total + level, 0) / levels.length;
  return {levelByCardId, missingCardIds, lockedFormCards, meanLevel};
}
