import AsyncStorage from '@react-native-async-storage/async-storage';
import {MAX_STORED_BATTLES} from '~/domain/mergeBattles';
import {loadBattles, saveChangedBattles} from '~/store/battleStorage';
import {createBattle, createDuel} from '../../dev/fakeServer/battleFactories';

const MEGABYTE = 1_000_000;
const LAST_MIDNIGHT = Date.UTC(2027, 0, 9);
const DAY_MS = 86_400_000;

const createBattleDaysAgo = dayCount =>
  createBattle({timestamp: LAST_MIDNIGHT - dayCount * DAY_MS});

afterEach(() => AsyncStorage.clear());

describe('battle storage', () => {
  it('loads saved battles newest first', async () => {
    const battles = [0, 1, 40].map(createBattleDaysAgo);

    await saveChangedBattles([], battles);

    expect(await loadBattles()).toEqual(battles);
  });

  it('deletes the entry of a day without battles', async () => {
    const battles = [0, 1].map(createBattleDaysAgo);
    await saveChangedBattles([], battles);

    await saveChangedBattles(battles, battles.slice(0, 1));

    expect(await AsyncStorage.getAllKeys()).toEqual(['battles.2027-01-09']);
  });

  it('loses only the damaged day', async () => {
    const battles = [0, 1].map(createBattleDaysAgo);
    await saveChangedBattles([], battles);

    await AsyncStorage.setItem('battles.2027-01-09', '{"state":');

    expect(await loadBattles()).toEqual(battles.slice(1));
  });

  it('stays within Android’s limits when full of nonstop play', async () => {
    const battles = Array.from({length: MAX_STORED_BATTLES}, (_, index) =>
      (index % 50 === 0 ? createDuel : createBattle)({
        timestamp: LAST_MIDNIGHT - index * 120_000,
      }),
    );

    await saveChangedBattles([], battles);

    const entries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    const sizes = Object.values(entries).map(
      json => new TextEncoder().encode(json).length,
    );
    expect(Math.max(...sizes)).toBeLessThan(2 * MEGABYTE);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(
      3.5 * MEGABYTE,
    );
  });
});
