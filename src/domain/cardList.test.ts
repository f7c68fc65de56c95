import {bundledCatalog} from '~/assets/bundledCatalog';
import {buildCardList} from './cardList';

const STATS = [
  ['The Log', 0.52, false],
  ['Musketeer', 0.54, false],
  ['Hog Rider', 0.55, false],
  ['P.E.K.K.A', 0.49, false],
  ['Barbarian Hut', 0.9, true],
].map(([name, winRate, isLowData]) => ({
  cardId: bundledCatalog.cards.find(card => card.name === name).id,
  usage: 0.1,
  record: {winRate},
  isLowData,
}));

function listNames({
  key = 'usage',
  isDescending = true,
  searchText = '',
  category = 'all',
} = {}) {
  return buildCardList(STATS, bundledCatalog, {
    searchText,
    category,
    order: {key, isDescending},
  }).map(card => card.name);
}

describe('buildCardList', () => {
  it('includes cards that have no statistics', () => {
    expect(listNames()).toHaveLength(bundledCatalog.cards.length);
  });

  it('ranks a low-data win rate after every reliable one', () => {
    expect(listNames({key: 'winRate'}).slice(0, 5)).toEqual([
      'Hog Rider',
      'Musketeer',
      'The Log',
      'P.E.K.K.A',
      'Barbarian Hut',
    ]);
  });

  it('does not treat a missing win rate as the lowest', () => {
    expect(listNames({key: 'winRate', isDescending: false})[0]).toBe(
      'P.E.K.K.A',
    );
  });

  it.each([true, false])(
    'puts Mirror last by elixir (descending: %p)',
    isDescending => {
      expect(listNames({key: 'elixir', isDescending}).at(-1)).toBe('Mirror');
    },
  );

  it('sorts by name', () => {
    expect(listNames({key: 'name', isDescending: false}).slice(0, 2)).toEqual([
      'Archer Queen',
      'Archers',
    ]);
  });

  it('searches within the category', () => {
    expect(listNames({category: 'spell', searchText: 'barb'})).toEqual([
      'Barbarian Barrel',
    ]);
  });
});
