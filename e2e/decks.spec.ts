import type {Page} from '@playwright/test';
import type {MetaDeckList} from '~/api/schema';
import {pressButton} from './support/actions';
import {
  getDeckRows,
  getTopDeckRow,
  openMostPlayedDeck,
  submitTag,
} from './support/decks';
import {expect, openApp, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';

const player = SAMPLE_PLAYERS.ranked;

function getOpenedUrls(page: Page): Promise<string[]> {
  return page.evaluate('window.preview.openedUrls');
}

test('a new player links a tag and copies the best ranked deck', async ({
  page,
}) => {
  const response = await page.request.get('/meta/decks?mode=ranked');
  const {items}: MetaDeckList = await response.json();
  const {name, deck} = items.reduce((best, item) =>
    item.winRate > best.winRate ? item : best,
  );
  await page.goto('/');
  await submitTag(page, ` ${player.tag.slice(1).toLowerCase()} `);
  await expect(page.getByText(player.name)).toBeVisible();
  await pressButton(page, 'That’s me');
  await page.getByRole('radio', {name: 'Ranked'}).click();
  await page.evaluate('window.preview.isGameInstalled = true');

  await expect(getTopDeckRow(page)).toContainText(name);
  await pressButton(page, `Copy ${name} to the game`);

  const cardIds = deck.cards.map(card => card.cardId).join(';');
  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual([
      `https://link.clashroyale.com/en?clashroyale://copyDeck?deck=${cardIds}&slots=0;0;0;0;0;0;0;0&tt=${deck.towerTroopId}`,
    ]);
});

test('filters and cached decks outlast a restart without the server', async ({
  page,
}) => {
  await openApp(page);
  await expect(getDeckRows(page).first()).toBeVisible();
  await pressButton(page, 'Filters');
  await page.getByLabel('Search cards').fill('pekka');
  await pressButton(page, 'P.E.K.K.A');
  await pressButton(page, /^Show \d+ deck/);

  await page.route(/\/meta\/decks\?/, route => route.abort());
  await page.reload();

  await expect(page.getByText('With P.E.K.K.A')).toBeVisible();
  await expect(getTopDeckRow(page)).toContainText('P.E.K.K.A');
});

test('a deck’s detail leads to a copyable substitute', async ({page}) => {
  await openApp(page, {playerTag: player.tag});
  await openMostPlayedDeck(page);
  await expect(page.getByText(/points from levels/)).toBeVisible();
  await expect(
    page.getByRole('slider', {name: 'Win rate by day'}),
  ).toBeVisible();

  await pressButton(page, /^Copy with /);

  await expect(page.getByText('Deck link copied')).toBeVisible();
  expect(await page.evaluate('window.preview.clipboardText')).toMatch(
    /copyDeck\?deck=(\d{8};){7}\d{8}&slots=/,
  );
});
