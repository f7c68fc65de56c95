import {findMistakes, calculateRoundScore} from './mistakes';
import {
  getCardCycle,
  getElixir,
  getPendingPush,
  isPushStopped,
  playCard,
} from './round';

const PUSH = {
  cardIds: [99],
  cost: 6,
  announceTime: 0,
  arrivalTime: 12,
  deadline: 15,
};

function makeRound({costs = [3, 3, 3, 3, 3, 3, 3, 3], pushes = []} = {}) {
  return {
    cards: costs.map((elixir, cardId) => ({cardId, elixir})),
    pushes,
    plays: [],
  };
}

describe('elixir', () => {
  it('gains one every 2.8 s', () => {
    expect(getElixir(makeRound(), 2.8)).toBeCloseTo(6);
  });

  it('gains twice as fast in the second half', () => {
    const round = playCard(makeRound(), 0, 40);

    expect(getElixir(round, 42.8)).toBeCloseTo(9);
  });

  it('stops at 10', () => {
    expect(getElixir(makeRound(), 25)).toBe(10);
  });
});

describe('playCard', () => {
  it('puts the next card in the played slot and the played card last', () => {
    const round = playCard(makeRound(), 1, 0);

    expect(getCardCycle(round).map(card => card.cardId)).toEqual([
      0, 4, 2, 3, 5, 6, 7, 1,
    ]);
  });

  it('ignores an unaffordable card', () => {
    const round = makeRound({costs: [6, 3, 3, 3, 3, 3, 3, 3]});

    expect(playCard(round, 0, 0)).toBe(round);
  });

  it('charges Mirror one more than the previous play', () => {
    const round = playCard(
      makeRound({costs: [2, 3, 3, 3, null, 3, 3, 3]}),
      0,
      0,
    );

    expect(playCard(round, 0, 0).plays[1].cost).toBe(3);
  });
});

describe('pushes', () => {
  it('are stopped by spending their cost after they arrive', () => {
    const round = playCard(playCard(makeRound({pushes: [PUSH]}), 0, 12), 0, 13);

    expect(isPushStopped(round, 0)).toBe(true);
  });

  it('are not weakened by a play before they arrive', () => {
    const round = playCard(makeRound({pushes: [PUSH]}), 0, 11);

    expect(getPendingPush(round, 12).remainingCost).toBe(6);
  });
});

describe('mistakes', () => {
  it('include a leak from the full bar to the next play', () => {
    const round = playCard(makeRound(), 0, 17);

    expect(findMistakes(round, 18)).toEqual([
      {kind: 'leak', t: expect.closeTo(14), seconds: expect.closeTo(3)},
    ]);
  });

  it('include an attack that leaves too little for the next push', () => {
    const round = playCard(
      makeRound({costs: [5, 3, 3, 3, 3, 3, 3, 3], pushes: [PUSH]}),
      0,
      0,
    );

    expect(findMistakes(round, 1)).toMatchObject([
      {kind: 'overCommit', cardId: 0, pushCost: 6},
    ]);
  });

  it('exclude an attack whose elixir returns in time', () => {
    const round = playCard(makeRound({pushes: [PUSH]}), 0, 0);

    expect(findMistakes(round, 1)).toEqual([]);
  });

  it('cost 2 points per leaked second and 20 per over-commit', () => {
    expect(
      calculateRoundScore([{kind: 'leak', seconds: 3}, {kind: 'overCommit'}]),
    ).toBe(74);
  });
});
