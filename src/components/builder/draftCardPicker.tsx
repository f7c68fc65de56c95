import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {CardPickerSheet} from '~/components/cards/cardPicker';
import {Button} from '~/components/ui/button';
import {showToast} from '~/components/ui/toast';
import {DECK_SIZE} from '~/domain/deck';
import {createDeckCard} from '~/domain/deckSlots';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useDraftEditor} from '~/hooks/useDraftEditor';

interface DraftCardPickerProps {
  cardIds: number[];
  /** The slot to fill first. */
  slotIndex?: number;
  onPick(): void;
  onClose(): void;
}

/** Adds and removes cards, and closes when the deck becomes full. */
export function DraftCardPicker({
  cardIds,
  slotIndex,
  onPick,
  onClose,
}: DraftCardPickerProps): ReactElement {
  const {t} = useTranslation();
  const {cards} = useCardCatalog();
  const editor = useDraftEditor();
  const {ownedCardById} = useBuilderCollection();

  function toggleCard(cardId: number): void {
    if (cardIds.includes(cardId)) {
      editor.removeCard(cardId);
    } else if (cardIds.length === DECK_SIZE) {
      showToast({tone: 'info', title: t('builder.deckFull')});
    } else {
      editor.addCard(createDeckCard(cardId, 'base'), slotIndex);
      (cardIds.length === DECK_SIZE - 1 ? onClose : onPick)();
    }
  }

  return (
    <CardPickerSheet
      isVisible
      title={t('builder.pickerTitle', {
        count: cardIds.length,
        total: DECK_SIZE,
      })}
      cards={cards.filter(card => ownedCardById?.has(card.id) ?? true)}
      getTileProps={card => ({
        isSelected: cardIds.includes(card.id),
        level: ownedCardById?.get(card.id)?.level,
      })}
      onPick={card => toggleCard(card.id)}
      onClose={onClose}
      actions={<Button isFlexible label={t('common.done')} onPress={onClose} />}
    />
  );
}
