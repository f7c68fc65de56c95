import {captureScreen, test} from '../support/fixtures';
import {ERROR_TAGS, SAMPLE_PLAYERS} from '../support/samplePlayers';
import {openStats, selectSegment} from '../support/stats';

test('stats overview', async ({page, context}) => {
  await openStats(page, SAMPLE_PLAYERS.finishedRace.tag);
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'stats');
  await page.getByTestId('modeResults').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-results');
  await page.getByRole('button', {name: 'Refresh'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-decks');
  await page.getByRole('button', {name: 'About: Skill score'}).click();
  await captureScreen(page, 'stats-skill-info');
  await page.getByRole('button', {name: 'Got it'}).click();
  await context.setOffline(true);
  await page.getByRole('radio', {name: 'Overview'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-offline');
});

test('collection', async ({page}) => {
  await openStats(page, SAMPLE_PLAYERS.winningRun.tag);
  await selectSegment(page, 'Collection');
  const firstCell = page.getByTestId('collectionCell').first();
  await firstCell.waitFor();
  await captureScreen(page, 'stats-collection');
  await firstCell.click();
  await captureScreen(page, 'stats-collection-card');
  await page.getByRole('button', {name: 'Close'}).last().click();
  await page.getByLabel('Search cards').last().fill('zzz');
  await captureScreen(page, 'stats-collection-no-match');
});

test('stats of a beginner', async ({page}) => {
  await openStats(page, SAMPLE_PLAYERS.beginner.tag);
  await page.getByTestId('profileTrophies').waitFor();
  await captureScreen(page, 'stats-beginner');
  await selectSegment(page, 'Collection');
  await page.getByRole('button', {name: 'Missing', exact: true}).click();
  await captureScreen(page, 'stats-collection-missing');
  await page
    .getByRole('button', {name: /^Mega Knight|^Bandit/})
    .first()
    .click();
  await captureScreen(page, 'stats-collection-missing-card');
});

test('stats without battles', async ({page}) => {
  await openStats(page, SAMPLE_PLAYERS.noBattles.tag);
  await page.getByRole('button', {name: 'Refresh'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-no-battles');
});

test('stats without a tag', async ({page}) => {
  await openStats(page, null);
  await captureScreen(page, 'stats-no-tag');
});

test('stats while loading', async ({page}) => {
  await page.route('**/players/*', route =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
  await openStats(page, SAMPLE_PLAYERS.winningRun.tag);
  await captureScreen(page, 'stats-loading');
});

test('stats during maintenance', async ({page}) => {
  await openStats(page, ERROR_TAGS.maintenance);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'stats-error');
});
