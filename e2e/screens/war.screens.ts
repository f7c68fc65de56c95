import {signInAs} from '../support/accounts';
import {captureScreen, test} from '../support/fixtures';
import {SAMPLE_CLANS, SAMPLE_PLAYERS} from '../support/samplePlayers';
import {openClanWar} from '../support/war';

const {warDay, training, colosseum, finished, matchmaking, noRace} =
  SAMPLE_CLANS;
const WAR_ROUTE = '**/clans/*/war';
const STATES: [string, string | null, string][] = [
  ['training', training.playerTag, 'Nobody has to attack today'],
  ['colosseum', colosseum.playerTag, 'Colosseum day'],
  ['finished', finished.playerTag, 'Past the finish line'],
  ['matchmaking', matchmaking.playerTag, 'Finding rivals'],
  ['no-race', noRace.playerTag, 'No war right now'],
  ['no-clan', SAMPLE_PLAYERS.noClan.tag, 'Not in a clan'],
  ['no-tag', null, 'See who in your clan'],
];

test('war day', async ({page, context}) => {
  await openClanWar(page, warDay.playerTag);
  await page.getByText('Live', {exact: true}).waitFor();
  await captureScreen(page, 'war');
  await page.getByRole('button', {name: 'Share status'}).click();
  await captureScreen(page, 'war-share');
  await page.keyboard.press('Escape');
  await page
    .getByRole('button', {name: /^Excuse/})
    .first()
    .click();
  await page
    .getByText('1 has not attacked')
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'war-excused');
  await page.getByText('Attacks appear by').scrollIntoViewIfNeeded();
  await captureScreen(page, 'war-former-members');
  await page.getByRole('radio', {name: 'Efficiency'}).click();
  await captureScreen(page, 'war-efficiency-locked');
  await page.getByRole('radio', {name: 'Today'}).click();
  await context.setOffline(true);
  await captureScreen(page, 'war-offline');
});

for (const [name, playerTag, text] of STATES) {
  test(`war state: ${name}`, async ({page}) => {
    await openClanWar(page, playerTag);
    await page.getByText(text).waitFor();
    await captureScreen(page, `war-${name}`);
  });
}

test('war without a socket', async ({page}) => {
  await page.routeWebSocket(/socket\.io/, route => route.close());
  await page.route(WAR_ROUTE, () => {});
  await openClanWar(page, warDay.playerTag);
  await captureScreen(page, 'war-loading');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'war-error');
  await page.route(WAR_ROUTE, async route => {
    const status = await (await route.fetch()).json();
    await route.fulfill({json: {...status, isStale: true}});
  });
  await page.getByRole('button', {name: 'Retry'}).click();
  await page.getByText('2 have not attacked').waitFor();
  await captureScreen(page, 'war-pulling-stale');
});

test('clan efficiency', async ({page}) => {
  await signInAs(page, 'pro');
  await openClanWar(page, warDay.playerTag);
  await page.getByRole('radio', {name: 'Efficiency'}).click();
  await page.getByTestId('efficiencyRow').first().waitFor();
  await captureScreen(page, 'war-efficiency');
  await page.getByTestId('efficiencyRow').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'war-efficiency-end');
  await page.getByTestId('efficiencyRow').nth(3).click();
  await captureScreen(page, 'war-efficiency-member');
  await page.keyboard.press('Escape');
  await page.getByRole('button', {name: 'Share efficiency'}).click();
  await captureScreen(page, 'war-efficiency-share');
});
