import type {Page} from '@playwright/test';
import {expect, openApp, openTab} from './fixtures';
import {SAMPLE_PLAYERS} from './samplePlayers';

export async function openTrainer(page: Page): Promise<void> {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await openTab(page, 'Session');
  await page.getByTestId('battle-row').first().click();
  await page.getByRole('button', {name: /trainer/i}).click();
  await expect(page.getByText('Elixir in this battle')).toBeVisible();
}

/** Moves `Date.now()`, which the round's clock follows, and waits for the clock's next tick. */
export async function skipSeconds(page: Page, seconds: number): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now + seconds * 1000);
  await page.waitForTimeout(300);
}

/** Starts a round with the wall clock stopped just after the countdown. */
export async function startRound(page: Page): Promise<void> {
  await skipSeconds(page, 0);
  await page.getByRole('button', {name: 'Replay this matchup'}).click();
  await expect(page.getByText('Time left')).toBeVisible();
  await skipSeconds(page, 3.1);
}

export async function playFirstCard(page: Page): Promise<void> {
  await page
    .getByRole('button', {name: /^Play .* elixir$/})
    .first()
    .click();
}

/** Shares, and returns the PNG that reached the share sheet. */
export async function shareImage(page: Page): Promise<Buffer> {
  await page.getByRole('button', {name: 'Share', exact: true}).click();
  const pngBase64 = await page.waitForFunction(
    'window.preview.sharedImages.pop()?.pngBase64',
  );
  return Buffer.from(String(await pngBase64.jsonValue()), 'base64');
}
