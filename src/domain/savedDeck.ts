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

export function getSavedDeckName(
  deck: SavedDeck,
  catalog: CardCatalog,
): string {
  return deck.name ?? getDefaultDeckName(deck, catalog);
}

/** The deck's win condition and cost, such as "Hog Rider 2.6". */
export function getDefaultDeckName(deck: Deck, catalog: CardCatalog): string {
  const cardIds = getCardIds(deck);
  const cards = cardIds
    .map(catalog.getCard)
    .sort((first, second) => (second.elixir ?? 0) - (first.elixir ?? 0));
  const keyCard =
    cards.find(card => card.roles.includes('winCondition')) ?? cards[0];
  return `${keyCard?.name} ${calculateAverageElixir(cardIds, catalog).toFixed(1)}`;
}
