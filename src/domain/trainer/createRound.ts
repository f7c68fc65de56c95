import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import type {Card} from '~/api/schema';
import type {Push, Round} from './round';

const DEFENSE_SECONDS = 3;

// Each is moved by up to one second. The last deadline is at most the end of the round.
const ARRIVAL_TIMES = [12, 25, 36, 46, 56];
const MIN_PUSH_COST = 6;
const MAX_PUSH_COST = 8;

type RandomGenerator = ReturnType<typeof mersenne>;

/** The same `seed` and decks give the same hand and pushes. */
export function createRound(
  playerCards: Card[],
  opponentCards: Card[],
  seed: number,
): Round {
  const generator = mersenne(seed);
  const cards = shuffleItems(playerCards, generator).map(({id, elixir}) => ({
    cardId: id,
    elixir,
  }));
  const pushes: Push[] = [];
  for (const baseTime of ARRIVAL_TIMES) {
    const arrivalTime = baseTime + uniformInt(generator, -1, 1);
    pushes.push({
      ...pickPushCards(opponentCards, generator),
      announceTime: pushes.at(-1)?.deadline ?? 0,
      arrivalTime,
      deadline: arrivalTime + DEFENSE_SECONDS,
    });
  }
  return {
    // As in the game, Mirror is never in the opening hand.
    cards: [
      ...cards.filter(card => card.elixir !== null),
      ...cards.filter(card => card.elixir === null),
    ],
    pushes,
    plays: [],
  };
}

/** Adds attackers, then other cards, until the push costs enough. */
function pickPushCards(
  cards: Card[],
  generator: RandomGenerator,
): Pick<Push, 'cardIds' | 'cost'> {
  const shuffledCards = shuffleItems(cards, generator);
  const candidates = [
    ...shuffledCards.filter(isAttacker),
    ...shuffledCards.filter(card => !isAttacker(card)),
  ];
  const cardIds: number[] = [];
  let cost = 0;
  for (const {id, elixir} of candidates) {
    if (
      elixir !== null &&
      cost < MIN_PUSH_COST &&
      cost + elixir <= MAX_PUSH_COST
    ) {
      cardIds.push(id);
      cost += elixir;
    }
  }
  return {cardIds, cost};
}

function isAttacker(card: Card): boolean {
  return card.type === 'troop' || card.roles.includes('winCondition');
}

function shuffleItems<Item>(items: Item[], generator: RandomGenerator): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(
      uniformInt(generator, 0, shuffledItems.length),
      0,
      item,
    );
  }
  return shuffledItems;
}
