import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {showToast} from '~/components/ui/toast';
import {createUuid} from '~/domain/createUuid';
import type {Deck} from '~/domain/deck';
import {
  getSavedDeckFields,
  isSameDeck,
  type DeckSource,
  type SavedDeck,
} from '~/domain/savedDeck';
import {useSavedDecksStore} from '~/store/savedDecksStore';

interface SaveDeckOptions {
  source: DeckSource;
  name?: string;
  /** For a caller that saves several decks and confirms them with one toast. */
  isSilent?: boolean;
}

/** The returned function adds a deck to My decks, or returns its record if it is already there. */
export function useSaveDeck(): (
  deck: Deck,
  options: SaveDeckOptions,
) => SavedDeck {
  const {t} = useTranslation();
  const catalog = useCardCatalog();

  return (deck, {source, name = null, isSilent = false}) => {
    const {decks, insertDeck} = useSavedDecksStore.getState();
    const existingDeck = decks.find(candidate => isSameDeck(candidate, deck));
    const now = new Date().toISOString();
    const savedDeck = existingDeck ?? {
      ...getSavedDeckFields(deck, catalog),
      id: createUuid(),
      source,
      name,
      createdAt: now,
      updatedAt: now,
    };
    if (!existingDeck) {
      insertDeck(savedDeck);
    }
    if (!isSilent) {
      showToast({
        title: t(existingDeck ? 'builder.alreadySaved' : 'builder.saved'),
      });
    }
    return savedDeck;
  };
}

export function useIsDeckSaved(deck: Deck): boolean {
  return useSavedDecksStore(state =>
    state.decks.some(candidate => isSameDeck(candidate, deck)),
  );
}
