import type {Page} from '@playwright/test';
import {openApp, openTab} from './fixtures';

export async function openClanWar(
  page: Page,
  playerTag: string | null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await page.getByRole('button', {name: 'Clan War', exact: true}).click();
}
