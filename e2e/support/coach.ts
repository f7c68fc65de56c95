import type {Page} from '@playwright/test';
import {pressLastButton} from './actions';
import {openApp, openTab} from './fixtures';

export async function openNewReport(
  page: Page,
  playerTag: string,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'Session');
  await pressLastButton(page, 'Coach me');
  await page.getByRole('heading', {name: 'Your next session'}).waitFor();
}

export async function openReportList(
  page: Page,
  playerTag: string | null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await pressLastButton(page, /Coach reports/);
}
