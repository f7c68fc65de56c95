import {bundledCatalog} from '~/assets/bundledCatalog';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {calculateAverageElixir, calculateCycleCost} from './elixir';

const HOG_CYCLE_BASE =
  'Musketeer, Ice Golem, Skeletons, Hog Rider, Cannon, Ice Spirit, Fireball';

const getAverage = names =>
  calculateAverageElixir(getSampleCardIds(names), bundledCatalog);

describe('calculateAverageElixir', () => {
  it('divides the total cost by eight', () => {
    expect(getAverage(`${HOG_CYCLE_BASE}, The Log`)).toBe(2.6);
  });

  it('rounds 3.25 up to 3.3', () => {
    expect(getAverage(`${HOG_CYCLE_BASE}, P.E.K.K.A`)).toBe(3.3);
  });

  it('counts Mirror as 1.5', () => {
    expect(getAverage('Mirror')).toBe(1.5);
  });

  it('is 0 without cards', () => {
    expect(calculateAverageElixir([], bundledCatalog)).toBe(0);
  });
});

describe('calculateCycleCost', () => {
  it('adds the four cheapest cards', () => {
    const cardIds = getSampleCardIds(`${HOG_CYCLE_BASE}, The Log`);

    expect(calculateCycleCost(cardIds, bundledCatalog)).toBe(6);
  });
});
