import {expect, openApp, openTab, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';

test('a player opens a battle from the session and copies the opponent’s deck', async ({
  page,
}) => {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await openTab(page, 'Session');
  await expect(page.getByText(/^± \d+$/)).toBeVisible();

  await page.getByTestId('battle-row').first().click();
  await expect(page.getByText('Matchup', {exact: true})).toBeVisible();
  await page.getByRole('button', {name: /^Copy .* deck$/}).click();

  await expect
    .poll(() => page.evaluate('window.preview.clipboardText'))
    .toContain('copyDeck?deck=');
});

test('a losing streak shows the banner, and a push once it is allowed', async ({
  page,
}) => {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.tilt.tag});
  await openTab(page, 'Session');
  await expect(
    page.getByRole('alert').filter({hasText: 'Tilt alert'}).first(),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Notify me'}).click();

  await expect
    .poll(() => page.evaluate('window.preview.push.shownAlerts.length'))
    .toBe(1);
});

test('a renamed and a deleted session stay that way after a reload', async ({
  page,
}) => {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  const openHistory = async () => {
    await openTab(page, 'Session');
    await page.getByRole('button', {name: 'History'}).click();
  };
  const summary = page.getByText(/sessions? on this phone/);
  await openHistory();
  const sessionCount = parseInt(await summary.innerText(), 10);

  await page
    .getByRole('button', {name: /^Delete /})
    .first()
    .click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await page
    .getByRole('button', {name: /^Rename /})
    .first()
    .click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Push to 9k');
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await page.reload();
  await openHistory();

  await expect(page.getByText('Push to 9k')).toBeVisible();
  await expect(summary).toContainText(`${sessionCount - 1} session`);
});
