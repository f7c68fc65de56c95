import type {Page} from '@playwright/test';
import {pressLastButton} from './actions';
import {openApp, openTab, seedStore} from './fixtures';
import {openClanWar} from './war';

const CARD_IDS_BY_DECK_NAME = {
  'Hog 2.6': [
    26000014, 26000038, 26000010, 26000021, 27000000, 26000030, 28000000,
    28000011,
  ],
  'Log Bait': [
    28000004, 26000000, 26000026, 26000041, 27000003, 26000030, 28000003,
    28000011,
  ],
};

export async function openWarDeckCheck(
  page: Page,
  playerTag: string | null,
): Promise<void> {
  await openClanWar(page, playerTag);
  await page.getByRole('radio', {name: 'War decks'}).click();
}

export async function openWarDeckBuilder(
  page: Page,
  playerTag: string | null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await pressLastButton(page, /War deck builder/);
}

/** Fills each numbered slot with the meta deck that repeats the fewest cards. */
export async function addMetaDecks(
  page: Page,
  numbers: number[],
): Promise<void> {
  for (const number of numbers) {
    await pressLastButton(page, `Add deck ${number}`);
    await page.getByTestId('deck-choice').first().click();
  }
}

/** Hog 2.6 and Log Bait, which share Ice Spirit and The Log, in slots 1 and 2. */
export async function seedConflictingDecks(page: Page): Promise<void> {
  const decks = Object.entries(CARD_IDS_BY_DECK_NAME).map(
    ([name, cardIds]) => ({
      name,
      towerTroopId: null,
      cards: cardIds.map(cardId => ({
        cardId,
        evolutionLevel: 0,
        isHero: false,
      })),
    }),
  );
  await seedStore(page, 'warDecks', {
    draft: {slots: [...decks, null, null], setId: null},
  });
}
