import {captureScreen, test} from '../support/fixtures';
import {ERROR_TAGS, SAMPLE_PLAYERS} from '../support/samplePlayers';
import {openAdvisor, selectSegment} from '../support/stats';

for (const [name, player] of [
  ['advisor', SAMPLE_PLAYERS.winningRun],
  ['advisor-beginner', SAMPLE_PLAYERS.beginner],
  ['advisor-full-collection', SAMPLE_PLAYERS.ranked],
] as const) {
  test(`advice for ${player.name}`, async ({page}) => {
    await openAdvisor(page, 'pro', player.tag);
    await page.getByRole('radio', {name: 'Play now'}).waitFor();
    await captureScreen(page, name);
    await selectSegment(page, 'Upgrades');
    await captureScreen(page, `${name}-upgrades`);
    await selectSegment(page, 'Not yet');
    await captureScreen(page, `${name}-near-decks`);
  });
}

test('advisor without Pro', async ({page}) => {
  await openAdvisor(page, 'expired', SAMPLE_PLAYERS.winningRun.tag);
  await captureScreen(page, 'advisor-locked');
});

test('advisor without a tag', async ({page}) => {
  await openAdvisor(page, 'pro', null);
  await captureScreen(page, 'advisor-no-tag');
});

test('advisor while loading', async ({page}) => {
  await page.route('**/players/*/upgrades', () => {});
  await openAdvisor(page, 'pro', SAMPLE_PLAYERS.winningRun.tag);
  await captureScreen(page, 'advisor-loading');
});

test('advisor during maintenance', async ({page}) => {
  await openAdvisor(page, 'pro', ERROR_TAGS.maintenance);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'advisor-error');
});
