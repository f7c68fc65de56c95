import {createTestEmail, signInAs} from '../support/accounts';
import {pressLastButton} from '../support/actions';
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
  await pressLastButton(page, 'Settings');
  await captureScreen(page, 'settings-signed-out');
  for (const [link, name] of [
    ['How the figures are computed', 'methods'],
    ['What we store', 'privacy'],
    ['Credits', 'credits'],
  ] as const) {
    await pressLastButton(page, link);
    await captureScreen(page, `settings-${name}`);
    await pressLastButton(page, 'Back');
  }
});

test('More and Settings with Pro', async ({page}) => {
  await signInAs(page, 'pro');
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await expect(page.getByRole('button', {name: /Trophies/})).toBeVisible();
  await captureScreen(page, 'more-pro');
  await pressLastButton(page, /Deckhand Pro/);
  await captureScreen(page, 'paywall-pro');
  await pressLastButton(page, 'Done');
  await pressLastButton(page, 'Settings');
  await captureScreen(page, 'settings-pro');
  await page.getByText(/is unofficial/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
  await pressLastButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressLastButton(page, 'Cancel');
  await page.route('**/me', route => route.abort());
  await pressLastButton(page, /Delete data/);
  await pressLastButton(page, 'Delete');
  await captureScreen(page, 'settings-delete-failed');
});

test('account refresh fails during grace', async ({page}) => {
  await signInAs(page, 'grace');
  await page.route('**/me', route => route.fulfill({status: 500}));
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await pressLastButton(page, 'Settings');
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
  await pressLastButton(page, 'Back');
  await openTab(page, 'More');
  await pressLastButton(page, 'Settings');
  await pressLastButton(page, /Sign in or sign up/);
  await captureScreen(page, 'account-sign-in');
  await page.getByRole('radio', {name: 'Sign up'}).click();
  await page.getByLabel('Password', {exact: true}).fill('🐷'.repeat(20));
  await pressLastButton(page, 'Create account');
  await captureScreen(page, 'account-sign-up-errors');
  await page.getByRole('radio', {name: 'Sign in'}).click();
  await page.getByLabel('Email', {exact: true}).fill(createTestEmail());
  await pressLastButton(page, 'Forgot your password?');
  await captureScreen(page, 'account-reset-email');
  await pressLastButton(page, 'Send code');
  await page.getByLabel('Code from the email').fill('123456');
  await page.getByLabel('New password').fill('a new password');
  await pressLastButton(page, 'Set password');
  await expect(page.getByText(/code is wrong/)).toBeVisible();
  await captureScreen(page, 'account-reset-code');
});

test('paywall', async ({page, context}) => {
  await signInAs(page, 'free');
  await openApp(page, {playerTag});
  await openTab(page, 'More');
  await page.evaluate('window.preview.billing.isReachable = false');
  await captureScreen(page, 'more-free');
  await pressLastButton(page, /Go Pro/);
  await captureScreen(page, 'paywall-no-prices');
  await page.evaluate('window.preview.billing.isReachable = true');
  await pressLastButton(page, 'Retry');
  await captureScreen(page, 'paywall');
  await page.evaluate('window.preview.billing.outcome = "pending"');
  await pressLastButton(page, 'Start Pro');
  await captureScreen(page, 'paywall-pending');
  await pressLastButton(page, 'Got it');
  await context.setOffline(true);
  await page.getByRole('button', {name: 'Privacy'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-offline-terms');
});
