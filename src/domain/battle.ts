import type {Battle, BattleCard, BattleResult, BattleRound} from '~/api/schema';
import type {Deck} from './deck';

export const EVEN_CHANCE = 0.5;
// The server's takeaways use the same two bounds.
const MAX_LOW_CHANCE = 0.43;
const MIN_HIGH_CHANCE = 0.57;
const THREE_CROWNS = 3;

export function getPlayerDeck(round: BattleRound): Deck {
  return {
    cards: round.myCards,
    towerTroopId: round.myTowerTroop?.cardId ?? null,
  };
}

export function getOpponentDeck(round: BattleRound): Deck {
  return {
    cards: round.oppCards,
    towerTroopId: round.oppTowerTroop?.cardId ?? null,
  };
}

/** A duel's crowns are rounds won, and a boat has no king tower. */
export function isThreeCrownWin(battle: Battle): boolean {
  return (
    battle.result === 'win' &&
    battle.myCrowns === THREE_CROWNS &&
    battle.rounds.length === 0 &&
    battle.mode !== 'boatAttack'
  );
}

export function countResults(battles: Battle[], result: BattleResult): number {
  return battles.filter(battle => battle.result === result).length;
}

/** Whether a pre-battle win chance made the player the underdog, the favourite or neither. */
export function getOdds(winChance: number): 'low' | 'even' | 'high' {
  if (winChance <= MAX_LOW_CHANCE) {
    return 'low';
  }
  return winChance >= MIN_HIGH_CHANCE ? 'high' : 'even';
}

export function calculateMeanLevel(cards: BattleCard[]): number {
  return cards.reduce((sum, card) => sum + card.level, 0) / cards.length;
}
