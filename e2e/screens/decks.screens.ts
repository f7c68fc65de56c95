import type {Page} from '@playwright/test';
import {pressButton} from '../support/actions';
import {getDeckRows, openMostPlayedDeck, submitTag} from '../support/decks';
import {captureScreen, expect, openApp, test} from '../support/fixtures';
import {ERROR_TAGS, SAMPLE_PLAYERS} from '../support/samplePlayers';

const DECK_LIST_URL = /\/meta\/decks\?/;
const DECK_DETAIL_URL = /\/meta\/decks\/[\d-]+\?/;

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', {name})
    .evaluate(heading => heading.scrollIntoView());
}

test('onboarding', async ({page}) => {
  await page.goto('/');
  await expect(page.getByLabel('Your player tag')).toBeVisible();
  await captureScreen(page, 'onboarding');
  await submitTag(page, '#ABC');
  await captureScreen(page, 'onboarding-invalid');
  await submitTag(page, ERROR_TAGS.notFound);
  await expect(page.getByText('No player found for this tag')).toBeVisible();
  await captureScreen(page, 'onboarding-not-found');
  await submitTag(page, SAMPLE_PLAYERS.winningRun.tag);
  await expect(page.getByText(SAMPLE_PLAYERS.winningRun.name)).toBeVisible();
  await captureScreen(page, 'onboarding-confirm');
});

test('deck list', async ({page, context}) => {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await expect(page.getByRole('button', {name: /^You: /})).toBeVisible();
  await captureScreen(page, 'decks-ladder');
  await page.getByRole('radio', {name: 'Ranked'}).click();
  await captureScreen(page, 'decks-ranked');
  await context.setOffline(true);
  await captureScreen(page, 'decks-offline');
  await context.setOffline(false);
  await getDeckRows(page).first().hover();
  await page.mouse.wheel(0, 1700);
  await page.getByTestId('houseBanner').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'decks-house-banner');
  await pressButton(page, /^Copy /);
  await captureScreen(page, 'decks-link-copied');
});

test('deck filters', async ({page}) => {
  await openApp(page);
  await expect(getDeckRows(page).first()).toBeVisible();
  await pressButton(page, 'Filters');
  await pressButton(page, 'Skeletons');
  await page.getByRole('radio', {name: 'Without'}).click();
  await pressButton(page, 'Ice Spirit');
  await captureScreen(page, 'decks-filter-cards');
  await page.getByRole('radio', {name: 'Archetype'}).click();
  await captureScreen(page, 'decks-filter-archetypes');
  await pressButton(page, /^Show \d+ deck/);
  await captureScreen(page, 'decks-filtered');
  await pressButton(page, 'Filters');
  await page.getByLabel('Search cards').fill('mirror');
  await pressButton(page, 'Mirror');
  await pressButton(page, 'Close');
  await captureScreen(page, 'decks-no-match');
});

test('deck list loading and error', async ({page}) => {
  await page.route(DECK_LIST_URL, () => {});
  await openApp(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'decks-loading');
  await page.route(DECK_LIST_URL, route => route.fulfill({status: 500}));
  await page.reload();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'decks-error');
});

test('deck detail', async ({page}) => {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.winningRun.tag});
  await openMostPlayedDeck(page);
  await expect(page.getByText(/from levels/)).toBeVisible();
  await captureScreen(page, 'deck-detail');
  await scrollToHeading(page, 'Matchups');
  await captureScreen(page, 'deck-detail-matchups');
  await scrollToHeading(page, 'Win rate by day');
  await captureScreen(page, 'deck-detail-trend');
  await pressButton(page, /battles.*%/);
  await expect(page.getByText(/^Low data: /)).toBeVisible();
  await captureScreen(page, 'deck-detail-low-data');
});

test('deck detail with missing cards', async ({page}) => {
  await openApp(page, {playerTag: SAMPLE_PLAYERS.beginner.tag});
  await pressButton(page, /^You: /);
  await openMostPlayedDeck(page);
  await expect(page.getByText(/^You don’t have/)).toBeVisible();
  await captureScreen(page, 'deck-detail-missing-cards');
});

test('deck detail without a tag, and its error', async ({page}) => {
  await page.route(DECK_DETAIL_URL, route => route.fulfill({status: 500}));
  await openApp(page);
  await openMostPlayedDeck(page);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'deck-detail-error');
  await page.unroute(DECK_DETAIL_URL);
  await pressButton(page, 'Retry');
  await page.getByRole('heading', {name: 'Matchups'}).waitFor();
  await captureScreen(page, 'deck-detail-no-tag');
  await pressButton(page, /^Link your player tag/);
  await captureScreen(page, 'link-tag');
});
