import type {Locator, Page} from '@playwright/test';
import {expect} from './fixtures';

export function getDeckRows(page: Page): Locator {
  return page.getByTestId('deckRow');
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).first().click();
}

/** Opens the most played deck, which has the most figures. */
export async function openMostPlayedDeck(page: Page): Promise<void> {
  await expect(getDeckRows(page).first()).toBeVisible();
  await pressButton(page, 'Battles');
  await getDeckRows(page)
    .getByRole('button', {name: /win rate/})
    .filter({hasText: /^1\D/})
    .first()
    .click();
}

export async function submitTag(page: Page, tag: string): Promise<void> {
  await page.getByLabel('Your player tag').fill(tag);
  await pressButton(page, 'Find me');
}
