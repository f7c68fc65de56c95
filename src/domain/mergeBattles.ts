import {replaceEqualDeep} from '@tanstack/react-query';
import type {Battle} from '~/api/schema';

/** Over all tags. About 3 MB, of the 6 MB that Android gives the app's storage. */
export const MAX_STORED_BATTLES = 2000;

/**
 * Merges `fetched` into `stored` (both newest first); a fetched battle replaces the stored one
 * with its id. Returns `stored` itself when nothing differs, and keeps unchanged battles' identity.
 */
export function mergeBattles(stored: Battle[], fetched: Battle[]): Battle[] {
  const battleById = new Map(stored.map(battle => [battle.id, battle]));
  const changedBattles = fetched.filter(
    battle =>
      replaceEqualDeep(battleById.get(battle.id), battle) !==
      battleById.get(battle.id),
  );
  if (changedBattles.length === 0) {
    return stored;
  }
  changedBattles.forEach(battle => battleById.set(battle.id, battle));
  return [...battleById.values()].sort(compareNewestFirst);
}

/** The server formats every `time` in UTC with milliseconds, so text order is time order. */
function compareNewestFirst(first: Battle, second: Battle): number {
  return Number(first.time < second.time) - Number(first.time > second.time);
}

/** Keeps the newest `maxCount` battles, dropping those of other tags before any of `linkedTag`. */
export function limitBattles(
  battles: Battle[],
  linkedTag: string,
  maxCount = MAX_STORED_BATTLES,
): Battle[] {
  if (battles.length <= maxCount) {
    return battles;
  }
  return [
    ...battles.filter(battle => battle.playerTag === linkedTag),
    ...battles.filter(battle => battle.playerTag !== linkedTag),
  ]
    .slice(0, maxCount)
    .sort(compareNewestFirst);
}

/** The battles of `next` by UTC day, for each day on which `next` differs from `previous`. */
export function groupChangedDays(
  previous: Battle[],
  next: Battle[],
): Map<string, Battle[]> {
  const removedBattles = new Set(previous);
  // `delete` returns false for a battle that `previous` lacks.
  const addedBattles = next.filter(battle => !removedBattles.delete(battle));
  const battlesByDay = new Map<string, Battle[]>(
    [...addedBattles, ...removedBattles].map(battle => [getUtcDay(battle), []]),
  );
  next.forEach(battle => battlesByDay.get(getUtcDay(battle))?.push(battle));
  return battlesByDay;
}

function getUtcDay(battle: Battle): string {
  return battle.time.slice(0, 'YYYY-MM-DD'.length);
}
