import {getDeckKey} from '~/domain/deck';
import {
  getResultsByDeck,
  getResultsByMode,
  summarizeResults,
} from '~/domain/playerResults';
import {getTrophyHistories} from '~/domain/trophyHistory';
import {
  createBattle,
  createBattleCards,
  createDuel,
  createResults,
} from '../../dev/fakeServer/battleFactories';
import {HOG_CYCLE, LOG_BAIT} from '../../dev/fakeServer/sampleDecks';

describe('summarizeResults', () => {
  it('leaves draws out of the win rate', () => {
    expect(summarizeResults(createResults('WWWLD'))).toMatchObject({
      battles: 5,
      draws: 1,
      winRate: 0.75,
    });
  });

  it('has no win rate without a win or loss', () => {
    expect(summarizeResults(createResults('D')).winRate).toBeNull();
  });

  it.each([
    ['WWWWWLLLLD', true],
    ['WWWWWLLLLL', false],
  ])('marks %s as low data: %s', (results, isLowData) => {
    expect(summarizeResults(createResults(results)).isLowData).toBe(isLowData);
  });
});

describe('getResultsByMode', () => {
  it('lists the most played mode first and omits boat defences', () => {
    const battles = [
      createDuel(),
      ...createResults('WL'),
      ...createResults('LLL', {mode: 'boatDefense'}),
    ];

    expect(getResultsByMode(battles)).toMatchObject([
      {mode: 'ladder', battles: 2},
      {mode: 'warDuel', battles: 1},
    ]);
  });
});

describe('getResultsByDeck', () => {
  it('counts each round of a duel for its own deck', () => {
    expect(getResultsByDeck([createDuel()])).toMatchObject([
      {deckKey: getDeckKey(HOG_CYCLE), wins: 1, losses: 1},
      {deckKey: getDeckKey(LOG_BAIT), wins: 1, losses: 0},
    ]);
  });

  it('groups slot orders of one deck and shows the newest', () => {
    const myCards = createBattleCards(HOG_CYCLE, 13).reverse();

    expect(
      getResultsByDeck([createBattle({myCards}), createBattle()]),
    ).toMatchObject([{battles: 2, deck: {cards: myCards}}]);
  });

  it('omits a battle without a full deck', () => {
    expect(getResultsByDeck([createBattle({myCards: []})])).toEqual([]);
  });
});

describe('getTrophyHistories', () => {
  it('starts before the first battle and follows each result', () => {
    const [history] = getTrophyHistories([
      createBattle({trophies: 5000, trophyChange: null}),
      createBattle({trophies: 5010, trophyChange: -10}),
      createBattle({trophies: 4980, trophyChange: 30}),
    ]);

    expect(history.points.map(point => point.trophies)).toEqual([
      4980, 5010, 5000, 5000,
    ]);
    expect(history.netChange).toBe(20);
  });

  it('keeps ranked ratings apart from trophies', () => {
    const histories = getTrophyHistories([
      createBattle({mode: 'ranked', trophies: 1500}),
      createBattle({mode: 'ranked', trophies: null}),
      createBattle(),
      createDuel(),
    ]);

    expect(histories.map(({mode, points}) => [mode, points.length])).toEqual([
      ['ladder', 2],
      ['ranked', 2],
    ]);
  });

  it('covers the newest 100 battles', () => {
    const battles = createResults('W'.repeat(101));

    expect(getTrophyHistories(battles)[0].points[0].battle).toBe(battles[99]);
  });
});
