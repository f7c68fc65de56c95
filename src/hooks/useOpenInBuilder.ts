import {useCardCatalog} from '~/api/cards';
import type {Deck} from '~/domain/deck';
import {createDraft} from '~/domain/deckDraft';
import {arrangeDeck} from '~/domain/deckSlots';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useBuilderStore} from '~/store/builderStore';

/** The returned function shows a full or partial deck in the Builder. Undo restores the draft. */
export function useOpenInBuilder(): (deck: Deck, savedDeckId?: string) => void {
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();

  return (deck, savedDeckId) => {
    const draft = createDraft(arrangeDeck(deck, catalog.getCard), savedDeckId);
    useBuilderStore.getState().editDraft(() => draft);
    navigation.navigate('Tabs', {screen: 'Builder'}, {pop: true});
  };
}
