import type {Page} from '@playwright/test';
import {pressButton} from './actions';
import {openApp, openTab} from './fixtures';

export const HOG_LINK =
  'https://link.clashroyale.com/en?clashroyale://copyDeck?deck=26000014;26000038;26000010;26000021;27000000;26000030;28000000;28000011&slots=0;0;0;0;0;0;0;0&tt=159000000';

export async function openBuilder(
  page: Page,
  playerTag: string | null = null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'Builder');
}

export async function importLink(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Import deck');
  await page.getByLabel('Deck link').fill(text);
  await pressButton(page, 'Import');
}
