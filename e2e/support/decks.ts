import type {Locator, Page} from '@playwright/test';
import {pressButton} from './actions';
import {expect} from './fixtures';

export function getDeckRows(page: Page): Locator {
  return page.getByTestId('deckRow');
}

/** FlashList positions recycled cells without reordering them, so the row is found by its rank. */
export function getTopDeckRow(page: Page): Locator {
  return getDeckRows(page).filter({hasText: /^1\D/});
}

/** Opens the most played deck, which has the most figures. */
export async function openMostPlayedDeck(page: Page): Promise<void> {
  await expect(getDeckRows(page).first()).toBeVisible();
  await pressButton(page, 'Battles');
  await getTopDeckRow(page)
    .getByRole('button', {name: /win rate/})
    .click();
}

export async function submitTag(page: Page, tag: string): Promise<void> {
  await page.getByLabel('Your player tag').fill(tag);
  await pressButton(page, 'Find me');
}
