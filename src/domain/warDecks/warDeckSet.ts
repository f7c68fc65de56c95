import type {CardCatalog} from '../cardCatalog';
import {type Deck, getCardIds} from '../deck';
import {
  getDefaultDeckName,
  getSavedDeckFields,
  isSameDeck,
  type SavedDeck,
} from '../savedDeck';

export const WAR_DECK_COUNT = 4;

/** A deck without a `name` is named after its cards. */
export interface WarDeck extends Deck {
  name: string | null;
}

/** `WAR_DECK_COUNT` entries; null is an empty slot. */
export type WarDeckSlots = (WarDeck | null)[];

export interface StoredWarDeckSet {
  id: string;
  name: string;
  /** Ids of saved decks. */
  deckIds: string[];
  createdAt: string;
}

/** `slots` and `conflicts` are derived, because a saved deck can be edited or deleted later. */
export interface WarDeckSet extends StoredWarDeckSet {
  slots: WarDeckSlots;
  conflicts: number[];
}

export function createSlots(decks: WarDeckSlots = []): WarDeckSlots {
  return Array.from(
    {length: WAR_DECK_COUNT},
    (_slot, slotIndex) => decks[slotIndex] ?? null,
  );
}

/** Drops other fields of `deck` and its cards, such as the levels of a deck from a battle. */
export function createWarDeck(
  deck: Deck,
  name: string | null,
  catalog: CardCatalog,
): WarDeck {
  const {cards, towerTroopId} = getSavedDeckFields(deck, catalog);
  return {cards, towerTroopId, name};
}

export function getWarDeckName(deck: WarDeck, catalog: CardCatalog): string {
  return deck.name ?? getDefaultDeckName(deck, catalog);
}

export function listUsedCardIds(slots: WarDeckSlots): number[] {
  return slots.flatMap(deck => (deck ? getCardIds(deck) : []));
}

/** The ids of the cards that are in more than one deck, in any form. */
export function findWarDeckConflicts(slots: WarDeckSlots): number[] {
  const cardIds = listUsedCardIds(slots);
  return [
    ...new Set(cardIds.filter((id, index) => cardIds.indexOf(id) !== index)),
  ];
}

export function resolveWarDeckSet(
  set: StoredWarDeckSet,
  savedDecks: SavedDeck[],
): WarDeckSet {
  const slots = set.deckIds.map(
    deckId => savedDecks.find(({id}) => id === deckId) ?? null,
  );
  return {...set, slots, conflicts: findWarDeckConflicts(slots)};
}

export function hasSameDecks(
  first: WarDeckSlots,
  second: WarDeckSlots,
): boolean {
  return first.every((deck, slotIndex) => {
    const otherDeck = second[slotIndex] ?? null;
    return deck && otherDeck ? isSameDeck(deck, otherDeck) : deck === otherDeck;
  });
}
