import {calculateAverageElixir, calculateCycleCost} from './elixir';

const MIRROR_ID = 0;

// Each card's id is its cost.
const catalog = {getCard: id => ({elixir: id === MIRROR_ID ? null : id})};

describe('calculateAverageElixir', () => {
  it('divides the total cost by eight', () => {
    expect(calculateAverageElixir([4, 2, 1, 4, 3, 1, 4, 2], catalog)).toBe(2.6);
  });

  it('rounds 3.25 up to 3.3', () => {
    expect(calculateAverageElixir([4, 2, 1, 4, 3, 1, 4, 7], catalog)).toBe(3.3);
  });

  it('counts Mirror as 1.5', () => {
    expect(calculateAverageElixir([MIRROR_ID], catalog)).toBe(1.5);
  });

  it('is 0 without cards', () => {
    expect(calculateAverageElixir([], catalog)).toBe(0);
  });
});

describe('calculateCycleCost', () => {
  it('adds the four cheapest cards', () => {
    expect(calculateCycleCost([4, 2, 1, 4, 3, 1, 4, 2], catalog)).toBe(6);
  });
});
