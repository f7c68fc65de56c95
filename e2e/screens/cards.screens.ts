import {
  filterMapByCard,
  openArchetypeMap,
  openCard,
  openCards,
} from '../support/cardScreens';
import {captureScreen, captureSection, test} from '../support/fixtures';

const SERVER_ERROR = {status: 500, json: {code: 'internal_error', message: ''}};

test('card list', async ({page, context}) => {
  await openCards(page);
  await page.getByTestId('usageRow').first().waitFor();
  await captureScreen(page, 'cards');
  await page.getByLabel('Search cards').fill('zzz');
  await captureScreen(page, 'cards-no-match');
  await page.getByLabel('Search cards').fill('pekka');
  await context.setOffline(true);
  await captureScreen(page, 'cards-offline');
  await page.getByRole('radio', {name: 'Classic'}).last().click();
  await captureScreen(page, 'cards-offline-uncached');
});

test('card list while loading', async ({page}) => {
  await page.route('**/meta/cards?*', () => {});
  await openCards(page);
  await captureScreen(page, 'cards-loading');
});

test('card detail', async ({page}) => {
  await openCards(page);
  await openCard(page, 'Musketeer');
  await page.getByRole('slider').first().waitFor();
  await captureScreen(page, 'card-detail');
  await captureSection(page, 'Last 30 days', 'card-detail-charts');
  await captureSection(page, 'Best partners', 'card-detail-matchups');
  await captureSection(page, 'Top decks', 'card-detail-decks');
  await page.route('**/cards/*?mode=ranked', route =>
    route.fulfill(SERVER_ERROR),
  );
  await page.getByRole('radio', {name: 'Ranked'}).last().click();
  await captureScreen(page, 'card-detail-error');
});

test('cards with low data', async ({page}) => {
  await openCards(page);
  await page.getByRole('button', {name: 'Usage, highest first'}).click();
  await captureScreen(page, 'cards-least-played');
  await openCard(page, 'Three Musketeers');
  await captureScreen(page, 'card-detail-low-data');
});

test('archetype map', async ({page}) => {
  await openArchetypeMap(page);
  const playerChip = page.getByRole('button', {name: /^You: /});
  await playerChip.waitFor();
  await captureScreen(page, 'archetype-map');
  await page.getByRole('button', {name: 'Zoom in'}).click();
  await captureScreen(page, 'archetype-map-zoomed');
  await page.getByRole('button', {name: 'Zoom out'}).click();
  await playerChip.click();
  await captureScreen(page, 'archetype-sheet');
  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('button', {name: 'List', exact: true}).click();
  await captureScreen(page, 'archetype-list');
  await page.getByRole('button', {name: 'Map', exact: true}).last().click();
  await filterMapByCard(page, 'Fireball');
  await captureScreen(page, 'archetype-map-card-filter');
});

test('archetype map without a response', async ({page}) => {
  await page.route('**/meta/archetypes?mode=ladder', () => {});
  await page.route('**/meta/archetypes?mode=ranked', route =>
    route.fulfill(SERVER_ERROR),
  );
  await openArchetypeMap(page);
  await captureScreen(page, 'archetype-map-loading');
  await page.getByRole('radio', {name: 'Ranked'}).last().click();
  await captureScreen(page, 'archetype-map-error');
});

test('recovery screen', async ({page}) => {
  // React logs the render error that this test provokes.
  await page.addInitScript(() => (console.error = () => {}));
  await page.route('**/meta/archetypes?*', route =>
    route.fulfill({json: {items: null}}),
  );
  await openArchetypeMap(page);
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'recovery');
});
