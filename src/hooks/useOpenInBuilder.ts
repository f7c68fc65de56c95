import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {showUndoToast} from '~/components/ui/toast';
import {getDeckKey, type Deck} from '~/domain/deck';
import {createDraft, getDraftDeck} from '~/domain/deckDraft';
import {arrangeDeck} from '~/domain/deckSlots';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useBuilderStore} from '~/store/builderStore';

/** The returned function shows a full or partial deck in the Builder. Undo restores the draft. */
export function useOpenInBuilder(): (deck: Deck, savedDeckId?: string) => void {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();

  return (deck, savedDeckId) => {
    const {draft: previousDraft, editDraft} = useBuilderStore.getState();
    editDraft(() =>
      createDraft(arrangeDeck(deck, catalog.getCard), savedDeckId),
    );
    navigation.navigate('Tabs', {screen: 'Builder'}, {pop: true});

    const previousDeck = getDraftDeck(previousDraft);
    if (
      previousDeck.cards.length > 0 &&
      getDeckKey(previousDeck) !== getDeckKey(deck)
    ) {
      showUndoToast(t('builder.draftReplaced'), () =>
        editDraft(() => previousDraft),
      );
    }
  };
}
