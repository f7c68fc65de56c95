import type {TrophyBand} from '~/api/schema';
import type {MetaMode} from '~/domain/deck';
import {
  type DeckFilter,
  type DeckSort,
  EMPTY_DECK_FILTER,
} from '~/domain/deckList';
import {createPersistedStore} from './createPersistedStore';

interface DeckListState {
  mode: MetaMode;
  /** Applies to ladder only; null is all of ladder. */
  trophyBand: TrophyBand | null;
  sort: DeckSort;
  filter: DeckFilter;
  setMode(mode: MetaMode): void;
  setTrophyBand(trophyBand: TrophyBand | null): void;
  setSort(sort: DeckSort): void;
  setFilter(filter: DeckFilter): void;
}

/** What the player chose on the Decks screen. */
export const useDeckListStore = createPersistedStore<DeckListState>(
  {name: 'deckList', version: 1},
  set => ({
    mode: 'ladder',
    trophyBand: null,
    sort: {key: 'winRate', isDescending: true},
    filter: EMPTY_DECK_FILTER,
    setMode: mode => set({mode}),
    setTrophyBand: trophyBand => set({trophyBand}),
    setSort: sort => set({sort}),
    setFilter: filter => set({filter}),
  }),
);
