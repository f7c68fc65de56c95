import type {WebSocketRoute} from '@playwright/test';
import {signInAs} from './support/accounts';
import {expect, test} from './support/fixtures';
import {SAMPLE_CLANS} from './support/samplePlayers';
import {openClanWar} from './support/war';

const {warDay, liveWarDay} = SAMPLE_CLANS;

test('a leader sees who has not attacked and shares their names', async ({
  page,
}) => {
  const response = await page.request.get(`/clans/${warDay.tag.slice(1)}/war`);
  const [first, second] = (await response.json()).participants;
  await openClanWar(page, warDay.playerTag);

  await expect(page.getByText('2 have not attacked')).toBeVisible();
  await expect(page.getByTestId('memberRow').nth(0)).toContainText(first.name);
  await expect(page.getByTestId('memberRow').nth(1)).toContainText(second.name);
  await page.getByRole('button', {name: 'Share status'}).click();
  await page.getByRole('button', {name: 'Share', exact: true}).click();

  await expect
    .poll(() => page.evaluate('window.preview.sharedTexts[0]'))
    .toContain(`${first.name}, ${second.name}`);
});

test('a dropped socket falls back to pulling, then recovers', async ({
  page,
}) => {
  let socket: WebSocketRoute | undefined;
  let isSocketBlocked = false;
  await page.routeWebSocket(/socket\.io/, route => {
    if (isSocketBlocked) {
      return route.close();
    }
    socket = route;
    route.connectToServer();
  });
  await page.clock.install();
  await openClanWar(page, liveWarDay.playerTag);
  const indicator = page.getByRole('status');
  await expect(indicator).toHaveText('Live');

  isSocketBlocked = true;
  await socket?.close();
  await expect(indicator).toHaveText('Every 30 s');
  const pull = page.waitForResponse('**/clans/*/war');
  await page.clock.fastForward('00:30');
  expect((await pull).ok()).toBe(true);

  isSocketBlocked = false;
  await page.clock.fastForward('00:20');
  await expect(indicator).toHaveText('Live');
});

test('a subscriber sorts the clan by attendance and opens a member', async ({
  page,
}) => {
  await signInAs(page, 'pro');
  await openClanWar(page, warDay.playerTag);

  await page.getByRole('radio', {name: 'Efficiency'}).click();
  await page.getByRole('button', {name: 'Attendance', exact: true}).click();
  const firstRow = page.getByTestId('efficiencyRow').first();
  await expect(firstRow).toContainText('100% attendance');
  await firstRow.click();

  await expect(
    page.getByRole('slider', {name: 'Medals per deck by week'}),
  ).toBeVisible();
});
