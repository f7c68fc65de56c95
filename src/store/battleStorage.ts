/**
 * The linked players' battles, one storage entry per UTC day. That keeps each entry far below
 * Android's 2 MB limit, and a poll rewrites only the days that it changed.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Battle} from '~/api/schema';
import {
  decodeBattle,
  encodeBattle,
  type EncodedBattle,
} from '~/domain/battleEncoding';
import {groupChangedDays} from '~/domain/mergeBattles';
import {createStoreStorage} from './storeStorage';

const STORAGE_VERSION = 1;
const DAY_KEY_PATTERN = /^battles\.\d{4}-\d{2}-\d{2}$/;

const storage = createStoreStorage<EncodedBattle[]>();

/** Newest first. A damaged day is skipped; a failed read rejects. */
export async function loadBattles(): Promise<Battle[]> {
  const keys = await AsyncStorage.getAllKeys();
  const dayKeys = keys
    .filter(key => DAY_KEY_PATTERN.test(key))
    .sort()
    .reverse();
  const entries = await Promise.all(dayKeys.map(key => storage.getItem(key)));
  return entries.flatMap(entry => entry?.state.map(decodeBattle) ?? []);
}

export async function saveChangedBattles(
  previous: Battle[],
  next: Battle[],
): Promise<void> {
  await Promise.all(
    [...groupChangedDays(previous, next)].map(([day, battles]) =>
      battles.length === 0
        ? storage.removeItem(`battles.${day}`)
        : storage.setItem(`battles.${day}`, {
            state: battles.map(encodeBattle),
            version: STORAGE_VERSION,
          }),
    ),
  );
}
