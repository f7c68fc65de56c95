import {DECK_SIZE} from './deck';

const COLUMN_COUNT = 4;
const ROW_COUNT = DECK_SIZE / COLUMN_COUNT;

export interface SlotLayout {
  slotWidth: number;
  slotHeight: number;
  gridHeight: number;
  getPosition(slotIndex: number): {x: number; y: number};
  /** The slot nearest to a card dragged from `slotIndex`; `slotIndex` if it left the grid. */
  findDropSlot(slotIndex: number, offsetX: number, offsetY: number): number;
}

/** `aspectRatio` is a slot's width divided by its height. */
export function createSlotLayout(
  gridWidth: number,
  gap: number,
  aspectRatio: number,
): SlotLayout {
  const slotWidth = (gridWidth - gap * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const slotHeight = slotWidth / aspectRatio;
  const getPosition = (slotIndex: number): {x: number; y: number} => ({
    x: (slotIndex % COLUMN_COUNT) * (slotWidth + gap),
    y: Math.floor(slotIndex / COLUMN_COUNT) * (slotHeight + gap),
  });

  return {
    slotWidth,
    slotHeight,
    gridHeight: ROW_COUNT * (slotHeight + gap) - gap,
    getPosition,
    findDropSlot(slotIndex, offsetX, offsetY) {
      const {x, y} = getPosition(slotIndex);
      const column = Math.round((x + offsetX) / (slotWidth + gap));
      const row = Math.round((y + offsetY) / (slotHeight + gap));
      const isInGrid =
        column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
      return isInGrid ? row * COLUMN_COUNT + column : slotIndex;
    },
  };
}
