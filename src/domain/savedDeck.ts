import type {CardCatalog} from './cardCatalog';
import {getCardIds, type Deck} from './deck';
import {createDeckCard, getCardForm} from './deckSlots';
import {calculateAverageElixir} from './elixir';

export type DeckSource = 'meta' | 'user' | 'war';

/** Times are ISO 8601. `cardIds` and `avgElixir` are derived from `cards` when the deck is saved. */
export interface SavedDeck extends Deck {
  id: string;
  cardIds: number[];
  avgElixir: number;
  source: DeckSource;
  name: string | null;
  createdAt: string;
  updatedAt: string;
}

/** Drops other fields of the cards, such as the levels of a deck from a battle. */
export function getSavedDeckFields(
  deck: Deck,
  catalog: CardCatalog,
): Pick<SavedDeck, keyof Deck | 'cardIds' | 'avgElixir'> {
  const cardIds = getCardIds(deck);
  return {
    cards: deck.cards.map(card =>
      createDeckCard(card.cardId, getCardForm(card)),
    ),
    towerTroopId: deck.towerTroopId,
    cardIds,
    avgElixir: calculateAverageElixir(cardIds, catalog),
  };
}

/** Compares slot order, forms and tower troop. */
export function isSameDeck(first: Deck, second: Deck): boolean {
  return serializeDeck(first) === serializeDeck(second);
}

function serializeDeck(deck: Deck): string {
  return JSON.stringify([
    getCardIds(deck),
    deck.cards.map(getCardForm),
    deck.towerTroopId,
  ]);
}
