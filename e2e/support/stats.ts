import type {Page} from '@playwright/test';
import {signInAs} from './accounts';
import {openApp, openTab} from './fixtures';

export async function openStats(
  page: Page,
  playerTag: string | null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'Stats');
}

export async function selectSegment(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function openLookup(
  page: Page,
  playerTag: string | null = null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await page.getByRole('button', {name: 'Player lookup'}).click();
}

export async function lookUpPlayer(page: Page, tag: string): Promise<void> {
  await page.getByLabel('Player tag', {exact: true}).fill(tag);
  await page.getByRole('button', {name: 'Look up', exact: true}).click();
}

export async function openAdvisor(
  page: Page,
  tier: 'free' | 'pro' | 'expired',
  playerTag: string | null,
): Promise<void> {
  await signInAs(page, tier);
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await page.getByRole('button', {name: /Upgrade advisor/}).click();
}
