import {useMemo} from 'react';
import type {DeckCard} from '~/domain/deck';
import {
  addCard,
  findCardSlot,
  removeCard,
  setSlot,
  swapSlots,
} from '~/domain/deckDraft';
import {arrangeSlots, createDeckCard, type Slots} from '~/domain/deckSlots';
import {useServices} from '~/services/servicesContext';
import {useBuilderStore} from '~/store/builderStore';
import {useBuilderCollection} from './useBuilderCollection';

/** Each method is one undo step, applied to the newest draft so that quick taps all count. */
interface DraftEditor {
  addCard(card: DeckCard, slotIndex?: number): void;
  addCards(cards: DeckCard[]): void;
  removeCard(cardId: number): void;
  replaceCard(removedCardId: number, addedCardId: number): void;
  setSlot(slotIndex: number, card: DeckCard): void;
  swapSlots(firstIndex: number, secondIndex: number): void;
  arrangeSlots(): void;
}

export function useDraftEditor(): DraftEditor {
  const {haptics} = useServices();
  const {getSlotRuleCard: getCard} = useBuilderCollection();

  return useMemo(() => {
    function editSlots(getSlots: (slots: Slots) => Slots): void {
      haptics.trigger('selection');
      useBuilderStore
        .getState()
        .editDraft(draft => ({slots: getSlots(draft.slots)}));
    }

    return {
      addCard: (card, slotIndex) =>
        editSlots(slots => addCard(slots, card, getCard, slotIndex)),
      addCards: cards =>
        editSlots(slots =>
          cards.reduce((result, card) => addCard(result, card, getCard), slots),
        ),
      removeCard: cardId => editSlots(slots => removeCard(slots, cardId)),
      replaceCard: (removedCardId, addedCardId) =>
        editSlots(slots => {
          const replacedSlots = addCard(
            removeCard(slots, removedCardId),
            createDeckCard(addedCardId, 'base'),
            getCard,
            findCardSlot(slots, removedCardId),
          );
          return arrangeSlots(replacedSlots, getCard);
        }),
      setSlot: (slotIndex, card) =>
        editSlots(slots => setSlot(slots, slotIndex, card)),
      swapSlots: (firstIndex, secondIndex) =>
        editSlots(slots => swapSlots(slots, firstIndex, secondIndex, getCard)),
      arrangeSlots: () => editSlots(slots => arrangeSlots(slots, getCard)),
    };
  }, [getCard, haptics]);
}
