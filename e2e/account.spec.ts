import {createTestEmail, signInAs, TEST_PASSWORD} from './support/accounts';
import {pressLastButton} from './support/actions';
import {expect, openApp, openTab, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';

test('the banner leads through sign-up and purchase to an ad-free list', async ({
  page,
}) => {
  // Tall enough to show the list's first ad slot without scrolling.
  await page.setViewportSize({width: 390, height: 2800});
  await openApp(page);
  const banners = page.getByTestId('houseBanner');
  await banners.first().click();

  await pressLastButton(page, 'Sign up to continue');
  await page.getByLabel('Email', {exact: true}).fill(createTestEmail());
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await pressLastButton(page, 'Create account');
  await pressLastButton(page, 'Start Pro');
  await expect(page.getByText('Pro is on')).toBeVisible();

  const ninthCopyButton = page.getByRole('button', {name: /^Copy/}).nth(8);
  await expect(ninthCopyButton).toBeVisible();
  await expect(banners).toHaveCount(0);
});

test('Delete data empties local storage and removes the account', async ({
  page,
}) => {
  const email = await signInAs(page, 'pro');
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await openTab(page, 'More');
  await pressLastButton(page, 'Settings');

  await pressLastButton(page, /Delete data/);
  await pressLastButton(page, 'Delete');

  await expect(page.getByText('Browse decks first')).toBeVisible();
  const login = await page.request.post('/auth/login', {
    data: {email, password: TEST_PASSWORD},
  });
  expect(login.status()).toBe(401);
  await page.waitForLoadState('networkidle');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
