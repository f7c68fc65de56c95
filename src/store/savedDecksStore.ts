import type {SavedDeck} from '~/domain/savedDeck';
import {createPersistedStore} from './createPersistedStore';

interface SavedDecksState {
  /** Newest first. */
  decks: SavedDeck[];
  /** Inserts by creation time, so that a restored deck returns to its position. */
  insertDeck(deck: SavedDeck): void;
  updateDeck(id: string, changes: Partial<Omit<SavedDeck, 'id'>>): void;
  deleteDeck(id: string): void;
}

export const useSavedDecksStore = createPersistedStore<SavedDecksState>(
  {name: 'savedDecks', version: 1},
  set => ({
    decks: [],
    insertDeck: deck =>
      set(({decks}) => {
        const otherDecks = decks.filter(({id}) => id !== deck.id);
        return {
          decks: [
            ...otherDecks.filter(({createdAt}) => createdAt > deck.createdAt),
            deck,
            ...otherDecks.filter(({createdAt}) => createdAt <= deck.createdAt),
          ],
        };
      }),
    updateDeck: (id, changes) =>
      set(({decks}) => ({
        decks: decks.map(deck =>
          deck.id === id
            ? {...deck, ...changes, updatedAt: new Date().toISOString()}
            : deck,
        ),
      })),
    deleteDeck: id =>
      set(({decks}) => ({decks: decks.filter(deck => deck.id !== id)})),
  }),
);
