import type {Battle, BattleKind, BattleRound} from '~/api/schema';
import {getPlayerDeck} from './battle';
import {DECK_SIZE, getDeckKey, type Deck} from './deck';

/** Under this many wins and losses, a player's own win rate is marked as low data. */
export const MIN_RESULT_BATTLES = 10;

export interface ResultRecord {
  battles: number;
  wins: number;
  losses: number;
  draws: number;
  /** Null without a win or loss. */
  winRate: number | null;
  isLowData: boolean;
}

export interface ModeResults extends ResultRecord {
  mode: BattleKind;
}

export interface DeckResults extends ResultRecord {
  deckKey: string;
  /** As it was last played. */
  deck: Deck;
}

export function summarizeResults(rounds: BattleRound[]): ResultRecord {
  const wins = rounds.filter(round => round.result === 'win').length;
  const losses = rounds.filter(round => round.result === 'loss').length;
  return {
    battles: rounds.length,
    wins,
    losses,
    draws: rounds.length - wins - losses,
    winRate: wins + losses === 0 ? null : wins / (wins + losses),
    isLowData: wins + losses < MIN_RESULT_BATTLES,
  };
}

/** The player takes no part in a boat defence. */
export function selectPlayedBattles(battles: Battle[]): Battle[] {
  return battles.filter(battle => battle.mode !== 'boatDefense');
}

/** Most played first. */
export function getResultsByMode(battles: Battle[]): ModeResults[] {
  return groupByFrequency(
    selectPlayedBattles(battles),
    battle => battle.mode,
  ).map(([mode, group]) => ({mode, ...summarizeResults(group)}));
}

/** `battles` is newest first. Most played first; each round of a duel counts for its own deck. */
export function getResultsByDeck(battles: Battle[]): DeckResults[] {
  const rounds = selectPlayedBattles(battles)
    .flatMap(battle => (battle.rounds.length > 0 ? battle.rounds : [battle]))
    .filter(round => round.myCards.length === DECK_SIZE);
  return groupByFrequency(rounds, round =>
    getDeckKey({cards: round.myCards}),
  ).map(([deckKey, group]) => ({
    deckKey,
    deck: getPlayerDeck(group[0]),
    ...summarizeResults(group),
  }));
}

/** Largest group first; groups of equal size keep the order of their first items. */
function groupByFrequency<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): [Key, [Item, ...Item[]]][] {
  const groupByKey = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      groupByKey.set(key, [item]);
    }
  }
  return [...groupByKey].sort(
    ([, first], [, second]) => second.length - first.length,
  );
}
