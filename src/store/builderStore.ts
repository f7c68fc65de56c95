import type {MetaMode} from '~/domain/deck';
import {createDraft, type DeckDraft} from '~/domain/deckDraft';
import {createPersistedStore} from './createPersistedStore';

const MAX_UNDO_STEPS = 50;

interface BuilderState {
  draft: DeckDraft;
  /** Earlier drafts, oldest first. Persisted, so that a replaced draft outlives a restart. */
  history: DeckDraft[];
  mode: MetaMode;
  prefersCollection: boolean;
  /** Adds an undo step unless nothing changes. */
  editDraft(getChanges: (draft: DeckDraft) => Partial<DeckDraft>): void;
  undoEdit(): void;
  linkSavedDeck(savedDeckId: string): void;
  setMode(mode: MetaMode): void;
  setPrefersCollection(prefersCollection: boolean): void;
}

export const useBuilderStore = createPersistedStore<BuilderState>(
  {name: 'builder', version: 1},
  (set, get) => ({
    draft: createDraft(),
    history: [],
    mode: 'ladder',
    prefersCollection: false,
    editDraft(getChanges) {
      const {draft, history} = get();
      const editedDraft = {...draft, ...getChanges(draft)};
      if (JSON.stringify(editedDraft) !== JSON.stringify(draft)) {
        set({
          draft: editedDraft,
          history: [...history, draft].slice(-MAX_UNDO_STEPS),
        });
      }
    },
    undoEdit: () =>
      set(({draft, history}) => ({
        draft: history[history.length - 1] ?? draft,
        history: history.slice(0, -1),
      })),
    linkSavedDeck: savedDeckId =>
      set(({draft}) => ({draft: {...draft, savedDeckId}})),
    setMode: mode => set({mode}),
    setPrefersCollection: prefersCollection => set({prefersCollection}),
  }),
);
