import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast, showUndoToast} from '~/components/ui/toast';
import {createUuid} from '~/domain/createUuid';
import {
  hasSameDecks,
  resolveWarDeckSet,
  type WarDeck,
  type WarDeckSet,
  type WarDeckSlots,
} from '~/domain/warDecks/warDeckSet';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {useWarDecksStore, type WarDeckDraft} from '~/store/warDecksStore';
import {useSaveDeck} from './useSaveDeck';

interface WarDeckSets {
  sets: WarDeckSet[];
  findSet(slots: WarDeckSlots): WarDeckSet | undefined;
  /** Adds `decks` to My decks, updates `existingSet` or creates a set, and returns its id. */
  saveSet(decks: WarDeck[], existingSet?: WarDeckSet): string;
  /** Offers Undo if the current draft holds unsaved decks. */
  replaceDraft(draft: WarDeckDraft): void;
}

export function useWarDeckSets(): WarDeckSets {
  const {t} = useTranslation();
  const saveDeck = useSaveDeck();
  const savedDecks = useSavedDecksStore(state => state.decks);
  const storedSets = useWarDecksStore(state => state.sets);
  const sets = useMemo(
    () => storedSets.map(set => resolveWarDeckSet(set, savedDecks)),
    [storedSets, savedDecks],
  );

  function findSet(slots: WarDeckSlots): WarDeckSet | undefined {
    return sets.find(set => hasSameDecks(set.slots, slots));
  }

  function createName(number = sets.length + 1): string {
    const name = t('warDecks.sets.defaultName', {number});
    return sets.some(set => set.name === name) ? createName(number + 1) : name;
  }

  function saveSet(decks: WarDeck[], existingSet?: WarDeckSet): string {
    const set = existingSet ?? {
      id: createUuid(),
      name: createName(),
      createdAt: new Date().toISOString(),
    };
    const deckIds = decks.map(
      ({name, ...deck}) =>
        saveDeck(deck, {source: 'war', name: name ?? undefined, isSilent: true})
          .id,
    );
    useWarDecksStore.getState().upsertSet({...set, deckIds});
    showToast({
      title: t('warDecks.sets.saved', {name: set.name}),
      message: t('warDecks.sets.savedMessage'),
    });
    return set.id;
  }

  function replaceDraft(draft: WarDeckDraft): void {
    const {draft: previousDraft, setDraft} = useWarDecksStore.getState();
    setDraft(draft);
    if (previousDraft.slots.some(Boolean) && !findSet(previousDraft.slots)) {
      showUndoToast(t('warDecks.check.draftReplaced'), () =>
        setDraft(previousDraft),
      );
    }
  }

  return {sets, findSet, saveSet, replaceDraft};
}
