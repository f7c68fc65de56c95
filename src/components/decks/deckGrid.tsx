import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DECK_SIZE, type DeckCard} from '~/domain/deck';
import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {CardTile, type CardTileState} from '../cards/cardTile';

/** The padding and borders of a screen and a panel, on both sides. */
export const PANEL_MARGIN = 52;
export const GRID_GAP = 5;
const STRIP_GAP = 3;

export interface DeckGridProps<Card> {
  /** In slot order. A card's `level`, if it has one, is shown under it. */
  cards: Card[];
  getTileProps?(card: Card, slotIndex: number): CardTileState;
  onPressCard?(card: Card, slotIndex: number): void;
  columnCount?: 4 | 8;
  /** The window's width less the grid's. A correct value saves a second render. */
  estimatedMargin?: number;
}

/** A deck's cards in rows that fill the parent's width. */
export function DeckGrid<Card extends DeckCard & {level?: number}>({
  cards,
  getTileProps,
  onPressCard,
  columnCount = 4,
  estimatedMargin = PANEL_MARGIN,
}: DeckGridProps<Card>): ReactElement {
  const [width, handleLayout] = useMeasuredWidth(estimatedMargin);
  const gap = columnCount === DECK_SIZE ? STRIP_GAP : GRID_GAP;
  const tileWidth = Math.round((width + gap) / columnCount - gap);

  function renderSlot(slotIndex: number): ReactElement {
    const card = cards[slotIndex];
    // Keyed by slot, so a recycled list row updates its tiles instead of remounting them.
    return card ? (
      <CardTile
        key={slotIndex}
        cardId={card.cardId}
        evolutionLevel={card.evolutionLevel}
        isHero={card.isHero}
        level={card.level}
        width={tileWidth}
        isFlexible
        onPress={onPressCard && (() => onPressCard(card, slotIndex))}
        {...getTileProps?.(card, slotIndex)}
      />
    ) : (
      <View key={slotIndex} style={styles.emptySlot} />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {Array.from({length: Math.ceil(cards.length / columnCount)}, (_, row) => (
        <View key={row} style={[styles.row, {gap}]}>
          {Array.from({length: columnCount}, (_slot, column) =>
            renderSlot(row * columnCount + column),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {alignSelf: 'stretch', gap: 7},
  row: {flexDirection: 'row'},
  emptySlot: {flex: 1},
});
