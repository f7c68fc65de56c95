import type {PlanOptions} from '~/domain/warDecks/planOptions';
import {
  createSlots,
  type StoredWarDeckSet,
  type WarDeck,
  type WarDeckSlots,
} from '~/domain/warDecks/warDeckSet';
import {createPersistedStore} from './createPersistedStore';

/** The decks in the war deck check. */
export interface WarDeckDraft {
  slots: WarDeckSlots;
  /** The saved set that is being edited. */
  setId: string | null;
}

interface WarDecksState {
  draft: WarDeckDraft;
  /** Newest first. */
  sets: StoredWarDeckSet[];
  planOptionsByTag: Record<string, PlanOptions>;
  setDraft(draft: WarDeckDraft): void;
  setSlot(slotIndex: number, deck: WarDeck | null): void;
  /** Orders by creation time, so that a restored set returns to its position. */
  upsertSet(set: StoredWarDeckSet): void;
  deleteSet(id: string): void;
  setPlanOptions(playerTag: string, options: PlanOptions): void;
}

export const useWarDecksStore = createPersistedStore<WarDecksState>(
  {name: 'warDecks', version: 1},
  set => ({
    draft: {slots: createSlots(), setId: null},
    sets: [],
    planOptionsByTag: {},
    setDraft: draft => set({draft}),
    setSlot: (slotIndex, deck) =>
      set(({draft}) => {
        const slots = draft.slots.map((current, index) =>
          index === slotIndex ? deck : current,
        );
        return {draft: {...draft, slots}};
      }),
    upsertSet: ({id, name, deckIds, createdAt}) =>
      set(({sets}) => ({
        sets: [
          {id, name, deckIds, createdAt},
          ...sets.filter(other => other.id !== id),
        ].sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
      })),
    deleteSet: id =>
      set(({sets}) => ({sets: sets.filter(other => other.id !== id)})),
    setPlanOptions: (playerTag, options) =>
      set(({planOptionsByTag}) => ({
        planOptionsByTag: {...planOptionsByTag, [playerTag]: options},
      })),
  }),
);
