import {signInAs} from '../support/accounts';
import {pressLastButton} from '../support/actions';
import {captureScreen, expect, test} from '../support/fixtures';
import {SAMPLE_PLAYERS} from '../support/samplePlayers';
import {
  addMetaDecks,
  openWarDeckBuilder,
  openWarDeckCheck,
  seedConflictingDecks,
} from '../support/warDecks';

const PLAN_URL = '**/war-decks*';
const playerTag = SAMPLE_PLAYERS.winningRun.tag;

test('war deck check from war battles', async ({page}) => {
  await openWarDeckCheck(page, SAMPLE_PLAYERS.finishedRace.tag);
  await expect(
    page.getByRole('button', {name: /last war decks/}),
  ).toBeVisible();
  await captureScreen(page, 'war-decks-empty');
  await pressLastButton(page, 'Use my last war decks');
  await captureScreen(page, 'war-decks-imported');
  await pressLastButton(page, 'Change deck 1');
  await page.getByRole('radio', {name: 'War', exact: true}).click();
  await captureScreen(page, 'war-decks-picker-war');
  await page.getByRole('radio', {name: 'Saved'}).click();
  await captureScreen(page, 'war-decks-picker-empty');
});

test('war deck check with conflicts', async ({page}) => {
  await seedConflictingDecks(page);
  await openWarDeckCheck(page, null);
  await expect(page.getByRole('button', {name: /^Swap /})).toHaveCount(4);
  await captureScreen(page, 'war-decks-conflicts');
  await pressLastButton(page, 'Choose a swap for The Log in deck 1');
  await captureScreen(page, 'war-decks-swap-picker');
  await pressLastButton(page, 'Close');
  await pressLastButton(page, 'Add deck 3');
  await captureScreen(page, 'war-decks-picker-meta');
  await pressLastButton(page, 'Close');
  await addMetaDecks(page, [3, 4]);
  await pressLastButton(page, 'Save set');
  await page.getByTestId('war-deck-set').scrollIntoViewIfNeeded();
  await captureScreen(page, 'war-decks-saved');
});

test('war deck builder', async ({page, context}) => {
  await signInAs(page, 'pro');
  await openWarDeckBuilder(page, playerTag);
  await expect(page.getByTestId('planned-deck')).toHaveCount(4);
  await captureScreen(page, 'war-builder');
  await pressLastButton(page, 'Other options for deck 2');
  await captureScreen(page, 'war-builder-alternatives');
  await pressLastButton(page, /^Use /);
  await pressLastButton(page, 'Leave out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /, Level/})
    .first()
    .click();
  await captureScreen(page, 'war-builder-exclusions');
  await pressLastButton(page, 'Done');
  await expect(page.getByRole('button', {name: 'Save set'})).toBeEnabled();
  await page
    .getByRole('button', {name: /^Unlock deck/})
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'war-builder-locked-deck');
  await context.setOffline(true);
  await page.getByRole('button', {name: 'Reset'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'war-builder-offline');
  await context.setOffline(false);
  await pressLastButton(page, 'Save set');
  await pressLastButton(page, 'Open saved set');
  await captureScreen(page, 'war-decks-ready');
});

test('war deck builder with a small collection', async ({page}) => {
  await signInAs(page, 'pro');
  await openWarDeckBuilder(page, SAMPLE_PLAYERS.beginner.tag);
  await expect(page.getByTestId('planned-deck').first()).toBeVisible();
  await captureScreen(page, 'war-builder-small-collection');
});

test('war deck builder loading and failing', async ({page}) => {
  await signInAs(page, 'pro');
  await page.route(PLAN_URL, () => {});
  await openWarDeckBuilder(page, playerTag);
  await captureScreen(page, 'war-builder-loading');
  await pressLastButton(page, 'Back');
  await page.route(PLAN_URL, route =>
    route.fulfill({
      status: 503,
      json: {code: 'game_api_maintenance', message: ''},
    }),
  );
  await pressLastButton(page, /War deck builder/);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'war-builder-error');
});

for (const [tier, name] of [
  ['free', 'preview'],
  ['pro', 'no-tag'],
] as const) {
  test(`war deck builder: ${name}`, async ({page}) => {
    await signInAs(page, tier);
    await openWarDeckBuilder(page, null);
    await captureScreen(page, `war-builder-${name}`);
  });
}
