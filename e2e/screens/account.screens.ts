import {createTestEmail, pressButton, signInAs} from '../support/accounts';
import {
  captureScreen,
  expect,
  openApp,
  openTab,
  test,
} from '../support/fixtures';
import {SAMPLE_PLAYERS} from '../support/samplePlayers';

const playerTag = SAMPLE_PLAYERS.winningRun.tag;

test('More and Settings, signed out', async ({page}) => {
  await openApp(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more-no-tag');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-signed-out');
  for (const [link, name] of [
    ['How the figures are computed', 'methods'],
    ['What we store', 'privacy'],
    ['Credits', 'credits'],
  ] as const) {
    await pressButton(page, link);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
});

test('More and Settings with Pro', async ({page}) => {
  await signInAs(page, 'pro');
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await expect(page.getByRole('button', {name: /Trophies/})).toBeVisible();
  await captureScreen(page, 'more-pro');
  await pressButton(page, /Deckhand Pro/);
  await captureScreen(page, 'paywall-pro');
  await pressButton(page, 'Done');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-pro');
  await page.getByText(/is unofficial/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await page.route('**/me', route => route.abort());
  await pressButton(page, /Delete data/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'settings-delete-failed');
});

test('account refresh fails during grace', async ({page}) => {
  await signInAs(page, 'grace');
  await page.route('**/me', route => route.fulfill({status: 500}));
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-grace-refresh-failed');
});

test('sign-in, sign-up and reset', async ({page}) => {
  await signInAs(page, 'free');
  await page.route('**/me', route =>
    route.fulfill({status: 401, json: {code: 'sign_in_required'}}),
  );
  await openApp(page);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreen(page, 'account-session-ended');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await pressButton(page, /Sign in or sign up/);
  await captureScreen(page, 'account-sign-in');
  await page.getByRole('radio', {name: 'Sign up'}).click();
  await page.getByLabel('Password', {exact: true}).fill('🐷'.repeat(20));
  await pressButton(page, 'Create account');
  await captureScreen(page, 'account-sign-up-errors');
  await page.getByRole('radio', {name: 'Sign in'}).click();
  await page.getByLabel('Email', {exact: true}).fill(createTestEmail());
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'account-reset-email');
  await pressButton(page, 'Send code');
  await page.getByLabel('Code from the email').fill('123456');
  await page.getByLabel('New password').fill('a new password');
  await pressButton(page, 'Set password');
  await expect(page.getByText(/code is wrong/)).toBeVisible();
  await captureScreen(page, 'account-reset-code');
});

test('paywall', async ({page, context}) => {
  await signInAs(page, 'free');
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await page.evaluate('window.preview.billing.isReachable = false');
  await captureScreen(page, 'more-free');
  await pressButton(page, /Go Pro/);
  await captureScreen(page, 'paywall-no-prices');
  await page.evaluate('window.preview.billing.isReachable = true');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'paywall');
  await page.evaluate('window.preview.billing.outcome = "pending"');
  await pressButton(page, 'Start Pro');
  await captureScreen(page, 'paywall-pending');
  await pressButton(page, 'Got it');
  await context.setOffline(true);
  await page.getByRole('button', {name: 'Privacy'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-offline-terms');
});
