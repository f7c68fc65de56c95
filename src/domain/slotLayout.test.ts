import {createSlotLayout} from './slotLayout';

describe('findDropSlot', () => {
  // Slots are 70 × 140 and 10 apart.
  const layout = createSlotLayout(310, 10, 0.5);

  it.each([
    ['the nearest slot', 170, 130, 6],
    ['its own slot after a short drag', 30, 60, 0],
    ['its own slot outside the grid', 80, 300, 0],
  ])(
    'drops a card into %s',
    (_description, offsetX, offsetY, expectedIndex) => {
      expect(layout.findDropSlot(0, offsetX, offsetY)).toBe(expectedIndex);
    },
  );
});
