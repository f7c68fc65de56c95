import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {CARD_ASPECT_RATIO, CardTile} from '~/components/cards/cardTile';
import {getCardForm, type Slots} from '~/domain/deckSlots';
import {joinDetails} from '~/domain/format';
import {createSlotLayout} from '~/domain/slotLayout';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useDraftEditor} from '~/hooks/useDraftEditor';
import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {spacing} from '~/theme';
import {DraggableSlot} from './draggableSlot';
import {EmptySlot} from './emptySlot';

/** The screen's and the panel's padding and border. */
const ESTIMATED_MARGINS = 52;

interface SlotGridProps {
  slots: Slots;
  onPressEmptySlot(slotIndex: number): void;
}

export function SlotGrid({
  slots,
  onPressEmptySlot,
}: SlotGridProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const editor = useDraftEditor();
  const {ownedCardById} = useBuilderCollection();
  const [gridWidth, handleLayout] = useMeasuredWidth(ESTIMATED_MARGINS);
  const layout = createSlotLayout(gridWidth, spacing.sm, CARD_ASPECT_RATIO);

  return (
    <View style={{height: layout.gridHeight}} onLayout={handleLayout}>
      {slots.map((card, slotIndex) => {
        const {x, y} = layout.getPosition(slotIndex);
        if (card === null) {
          const {slotWidth: width, slotHeight: height} = layout;
          return (
            <EmptySlot
              key={`empty-${slotIndex}`}
              slotIndex={slotIndex}
              frame={{left: x, top: y, width, height}}
              onPress={() => onPressEmptySlot(slotIndex)}
            />
          );
        }
        const form = getCardForm(card);
        return (
          <DraggableSlot
            key={card.cardId}
            x={x}
            y={y}
            testID={`slot-${slotIndex}`}
            accessibilityLabel={t('builder.slots.filled', {
              number: slotIndex + 1,
              name: joinDetails(
                catalog.getCard(card.cardId).name,
                form !== 'base' && t(`builder.forms.${form}`),
              ),
            })}
            accessibilityHint={t('builder.slots.removeHint')}
            onPress={() => editor.removeCard(card.cardId)}
            onDrop={(offsetX, offsetY) => {
              const dropIndex = layout.findDropSlot(
                slotIndex,
                offsetX,
                offsetY,
              );
              if (dropIndex !== slotIndex) {
                editor.swapSlots(slotIndex, dropIndex);
              }
            }}>
            <CardTile
              {...card}
              width={layout.slotWidth}
              isDimmed={ownedCardById?.has(card.cardId) === false}
            />
          </DraggableSlot>
        );
      })}
    </View>
  );
}
