import type {Locator, Page} from '@playwright/test';
import {openApp, openTab} from './fixtures';
import {SAMPLE_PLAYERS} from './samplePlayers';

export async function openCards(page: Page): Promise<void> {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await openTab(page, 'More');
  await page.getByRole('button', {name: 'Cards', exact: true}).click();
}

export async function openCard(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search cards').fill(name);
  await page
    .getByTestId('usageRowTitle')
    .and(page.getByText(name, {exact: true}))
    .click();
}

/** Returns the plot. */
export async function openArchetypeMap(page: Page): Promise<Locator> {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await page.getByRole('button', {name: /map$/i}).click();
  return page.getByRole('img', {name: /^Map of archetypes/});
}

export async function filterMapByCard(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name: 'Filter by card'}).click();
  await page.getByLabel('Search cards').fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .click();
}
