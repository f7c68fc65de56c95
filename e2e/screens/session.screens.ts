import type {Locator, Page} from '@playwright/test';
import {
  captureScreen,
  expect,
  openApp,
  openTab,
  test,
} from '../support/fixtures';
import {ERROR_TAGS, SAMPLE_PLAYERS} from '../support/samplePlayers';

const BATTLES_URL = '**/players/*/battles*';

async function openSession(
  page: Page,
  playerTag: string | null,
): Promise<void> {
  await openApp(page, {playerTag});
  await openTab(page, 'Session');
}

async function captureWhenVisible(
  page: Page,
  locator: Locator,
  name: string,
): Promise<void> {
  await expect(locator).toBeVisible();
  await captureScreen(page, name);
}

async function captureScrolledTo(
  page: Page,
  heading: string,
  name: string,
): Promise<void> {
  await page
    .getByRole('heading', {name: heading})
    .evaluate(element => element.scrollIntoView({block: 'start'}));
  await captureScreen(page, name);
}

const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', {name}).first();

test('session and battle', async ({page, context}) => {
  await openSession(page, SAMPLE_PLAYERS.winningRun.tag);
  await captureWhenVisible(page, page.getByText('This session'), 'session');
  await getButton(page, /Show the breakdown/).click();
  await captureScreen(page, 'session-score');
  await getButton(page, 'Got it').click();
  await context.setOffline(true);
  await captureWhenVisible(
    page,
    page.getByText('You’re offline').last(),
    'session-offline',
  );
  await context.setOffline(false);

  await page.getByTestId('battle-row').first().click();
  await captureWhenVisible(page, page.getByText('Takeaways'), 'battle');
  await page
    .getByText('Opponent', {exact: true})
    .evaluate(element => element.scrollIntoView({block: 'start'}));
  await captureScreen(page, 'battle-decks');
  await captureScrolledTo(page, 'Elixir leaked', 'battle-leak');
});

test('history', async ({page}) => {
  await openSession(page, SAMPLE_PLAYERS.winningRun.tag);
  await getButton(page, 'History').click();
  await captureWhenVisible(
    page,
    page.getByTestId('session-row').first(),
    'history',
  );
  await getButton(page, /^Rename /).click();
  await captureScreen(page, 'history-rename');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Delete /).click();
  await captureScreen(page, 'history-delete');
  await getButton(page, 'Cancel').click();
  await page
    .getByTestId('session-row')
    .nth(1)
    .getByRole('button')
    .first()
    .click();
  await captureScreen(page, 'history-session');
});

test('other kinds of battle', async ({page}) => {
  await openSession(page, SAMPLE_PLAYERS.finishedRace.tag);
  await captureWhenVisible(
    page,
    page.getByText('This session'),
    'session-mixed',
  );
  for (const [mode, name] of [
    ['War duel', 'battle-duel'],
    ['2v2', 'battle-2v2'],
  ] as const) {
    const row = page.getByTestId('battle-row').filter({hasText: mode}).first();
    await expect(async () => {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 150);
      expect(await row.count()).toBe(1);
    }).toPass();
    await row.click();
    await captureWhenVisible(page, page.getByText('Takeaways'), name);
    await page.reload();
    await openTab(page, 'Session');
  }
});

for (const [name, playerTag, text] of [
  ['tilt', SAMPLE_PLAYERS.tilt.tag, 'Want a nudge'],
  ['warning', SAMPLE_PLAYERS.trainingDay.tag, 'Want a nudge'],
  ['beginner', SAMPLE_PLAYERS.beginner.tag, 'Shows after 5 battles'],
  ['ended', SAMPLE_PLAYERS.noClan.tag, 'Last session'],
  ['error', ERROR_TAGS.maintenance, 'Couldn’t load this'],
  ['no-tag', null, 'See your score'],
] as const) {
  test(`session: ${name}`, async ({page}) => {
    await openSession(page, playerTag);
    await captureWhenVisible(page, page.getByText(text), `session-${name}`);
  });
}

test('session: empty', async ({page}) => {
  await openSession(page, SAMPLE_PLAYERS.noBattles.tag);
  await captureWhenVisible(
    page,
    page.getByText('No battles yet'),
    'session-empty',
  );
  await getButton(page, 'History').click();
  await captureWhenVisible(
    page,
    page.getByText('No sessions yet'),
    'history-empty',
  );
});

test('session: stale', async ({page}) => {
  await page.route(BATTLES_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({json: {...(await response.json()), isStale: true}});
  });
  await openSession(page, SAMPLE_PLAYERS.ranked.tag);
  await captureWhenVisible(
    page,
    page.getByText('The game isn’t answering'),
    'session-stale',
  );
});

test('session: loading', async ({page}) => {
  await page.route(BATTLES_URL, () => {});
  await openSession(page, SAMPLE_PLAYERS.winningRun.tag);
  await captureScreen(page, 'session-loading');
});
