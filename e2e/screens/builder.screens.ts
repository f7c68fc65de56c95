import {signInAs} from '../support/accounts';
import {pressButton} from '../support/actions';
import {HOG_LINK, importLink, openBuilder} from '../support/builder';
import {captureScreen, expect, test} from '../support/fixtures';
import {SAMPLE_PLAYERS} from '../support/samplePlayers';

const SUGGESTIONS_URL = /\/meta\/suggestions/;
const THREE_CHAMPIONS_LINK =
  'clashroyale://copyDeck?deck=26000000;26000065;26000077;26000074;26000004;26000011;27000000;26000058';

test('building and saving', async ({page}) => {
  await openBuilder(page, SAMPLE_PLAYERS.winningRun.tag);
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await captureScreen(page, 'builder-empty');
  await pressButton(page, 'All cards');
  await pressButton(page, 'Skeletons');
  await captureScreen(page, 'builder-picker');
  await pressButton(page, 'Done');
  await pressButton(page, /^Add /);
  await pressButton(page, /^Add /);
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await captureScreen(page, 'builder-partial');
  await pressButton(page, 'Fill');
  await expect(page.getByText('Expected win rate')).toBeVisible();
  await pressButton(page, 'Save');
  await captureScreen(page, 'builder-full');
  await pressButton(page, 'Arrange');
  await captureScreen(page, 'builder-arrange');
  await pressButton(page, 'Done');
  await pressButton(page, /^Tower troop/);
  await captureScreen(page, 'builder-tower-troop');
  await pressButton(page, /Cannoneer/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'builder-save-changes');
  await pressButton(page, 'New deck');
  await pressButton(page, 'My decks');
  await captureScreen(page, 'my-decks');
  await pressButton(page, /^Delete /);
  await pressButton(page, /^Delete /);
  await captureScreen(page, 'my-decks-empty');
});

test('import and deck check', async ({page}) => {
  await openBuilder(page, SAMPLE_PLAYERS.winningRun.tag);
  await importLink(page, HOG_LINK.slice(0, 90));
  await expect(page.getByRole('button', {name: 'Use this deck'})).toBeVisible();
  await captureScreen(page, 'builder-import-error');
  await page.getByLabel('Deck link').fill(THREE_CHAMPIONS_LINK);
  await pressButton(page, 'Import');
  await expect(page.getByText(/^Swap /).first()).toBeVisible();
  await captureScreen(page, 'builder-deck-check');
  await pressButton(page, /^Slot 4/);
  await expect(page.getByText(/^No recorded deck/)).toBeVisible();
  await page.getByTestId('suggestion').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'builder-pair-fallback');
});

test('loading, error and offline', async ({page, context}) => {
  await page.route(SUGGESTIONS_URL, () => {});
  await openBuilder(page);
  await captureScreen(page, 'builder-loading');
  await page.route(SUGGESTIONS_URL, route => route.fulfill({status: 500}));
  await pressButton(page, 'Mode: Ladder');
  await page.getByRole('radio', {name: 'Ranked'}).last().click();
  await page.getByRole('button', {name: 'Retry'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'builder-error');
  await context.setOffline(true);
  await captureScreen(page, 'builder-offline');
  await page.getByRole('switch', {name: 'My collection'}).click();
  await captureScreen(page, 'builder-collection-locked');
});

test('My collection', async ({page}) => {
  await signInAs(page, 'pro');
  await openBuilder(page, SAMPLE_PLAYERS.winningRun.tag);
  await page.getByRole('switch', {name: 'My collection'}).click();
  await expect(page.getByTestId('suggestion').first()).toContainText('Lv ');
  await captureScreen(page, 'builder-collection');
});
