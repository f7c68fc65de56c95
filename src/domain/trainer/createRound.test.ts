import {bundledCatalog} from '~/assets/bundledCatalog';
import {createRound} from './createRound';
import {ROUND_SECONDS} from './elixirClock';
import {calculateRoundScore, findMistakes, findOverCommit} from './mistakes';
import {getElixir, getPendingPush, playCard} from './round';

const HAND_INDEXES = [0, 1, 2, 3];
const REACTION_SECONDS = 0.3;
const SEEDS = Array.from({length: 20}, (_, index) => index);

const findCards = names =>
  names
    .split(',')
    .map(name => bundledCatalog.cards.find(card => card.name === name));
const DECKS = {
  cycle: findCards(
    'Hog Rider,Musketeer,Ice Golem,Skeletons,Cannon,Ice Spirit,Fireball,The Log',
  ),
  bait: findCards(
    'Goblin Barrel,Knight,Princess,Goblin Gang,Inferno Tower,Rocket,Mirror,The Log',
  ),
  beatdown: findCards(
    'Golem,Night Witch,Baby Dragon,Lumberjack,Tornado,Lightning,Mega Minion,Barbarian Barrel',
  ),
};
const MATCHUPS = Object.keys(DECKS).flatMap(player =>
  Object.keys(DECKS).map(opponent => [player, opponent]),
);

function listOptions(round, time) {
  return HAND_INDEXES.map(index => playCard(round, index, time)).filter(
    option => option !== round,
  );
}

function playCarefully(round, time) {
  const options = listOptions(round, time);
  if (getPendingPush(round, time)?.hasArrived) {
    return options[0] ?? round;
  }
  const safeOption = options.find(
    option => !findOverCommit(option, option.plays.at(-1)),
  );
  return getElixir(round, time) >= 8 && safeOption ? safeOption : round;
}

const playEverything = (round, time) => listOptions(round, time)[0] ?? round;
const playNothing = round => round;

function getMeanScore([player, opponent], strategy) {
  const scores = SEEDS.map(seed => {
    let round = createRound(DECKS[player], DECKS[opponent], seed);
    for (let time = 0; time < ROUND_SECONDS; time += REACTION_SECONDS) {
      round = strategy(round, time);
    }
    return calculateRoundScore(findMistakes(round));
  });
  return scores.reduce((total, score) => total + score) / scores.length;
}

describe('createRound', () => {
  it('repeats a round for the same seed', () => {
    expect(createRound(DECKS.cycle, DECKS.bait, 7)).toEqual(
      createRound(DECKS.cycle, DECKS.bait, 7),
    );
  });

  it('varies the pushes with the seed', () => {
    expect(createRound(DECKS.cycle, DECKS.bait, 7).pushes).not.toEqual(
      createRound(DECKS.cycle, DECKS.bait, 8).pushes,
    );
  });

  it("builds pushes from the opponent's cards", () => {
    const pushedCardIds = createRound(
      DECKS.cycle,
      DECKS.beatdown,
      1,
    ).pushes.flatMap(push => push.cardIds);

    expect(DECKS.beatdown.map(card => card.id)).toEqual(
      expect.arrayContaining(pushedCardIds),
    );
  });

  it('deals Mirror last', () => {
    expect(
      createRound(DECKS.bait, DECKS.cycle, 1).cards.at(-1).elixir,
    ).toBeNull();
  });
});

describe.each(MATCHUPS)('the score with %s against %s', (player, opponent) => {
  const matchup = [player, opponent];

  it('is over 90 for careful play', () => {
    expect(getMeanScore(matchup, playCarefully)).toBeGreaterThan(90);
  });

  it('is under 30 for spamming', () => {
    expect(getMeanScore(matchup, playEverything)).toBeLessThan(30);
  });

  it('is under 30 for idling', () => {
    expect(getMeanScore(matchup, playNothing)).toBeLessThan(30);
  });
});
