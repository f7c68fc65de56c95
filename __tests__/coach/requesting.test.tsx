import {act, screen} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import {navigationRef} from '~/navigation/navigationRef';
import {addCoachRoutes} from '../../dev/fakeServer/coachRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, setOnline} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';

const SESSION_TAB = {
  playerTag: FAKE_PLAYER_TAGS.member,
  route: ['Tabs', {screen: 'Session'}],
};

function createServer(options) {
  const server = createFakeServer();
  addCoachRoutes(server, options);
  return server;
}

async function readReportAndReturn() {
  await pressButton('Coach me');
  await screen.findByText('Your next session');
  await act(async () => navigationRef.goBack());
}

it('opens a report on the linked player and the latest session', async () => {
  const {server} = await renderApp(SESSION_TAB);

  await pressButton('Coach me');

  expect(await screen.findByText('Your next session')).toBeVisible();
  expect(
    server.requests.findLast(({method}) => method === 'post').body,
  ).toEqual({
    playerTag: FAKE_PLAYER_TAGS.member,
    sessionId: expect.stringMatching(/^[0-9a-f-]{36}$/),
  });
});

it('acceptance check 6: a second free report opens the paywall, with the local unlock time', async () => {
  const unlockTime = set(addDays(Date.now(), 1), {hours: 1, minutes: 0});
  await renderApp({...SESSION_TAB, server: createServer({unlockTime})});
  await readReportAndReturn();

  await pressButton('Coach me');

  expect(
    await screen.findByText('The next one unlocks tomorrow at 1:00 AM.'),
  ).toBeVisible();
  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});

it('gives Pro a second report on the same day', async () => {
  const server = createServer({isUnlimited: true});
  await renderAppAs('pro', {...SESSION_TAB, server});
  await readReportAndReturn();

  await pressButton('Coach me');

  await screen.findByText('Your next session');
  expect(navigationRef.getCurrentRoute().params).toEqual({reportId: 'new-2'});
});

it('says why there is no report', async () => {
  const {server} = await renderApp(SESSION_TAB);
  server.replyWithError('post', '/coach/reports', 409, 'not_enough_battles');

  await pressButton('Coach me');

  expect(await screen.findByText(/needs three 1v1 battles/)).toBeOnTheScreen();
});

it('disables Coach me offline', async () => {
  await renderApp(SESSION_TAB);
  await screen.findByRole('button', {name: 'Coach me'});

  await setOnline(false);

  expect(screen.getByRole('button', {name: 'Coach me'})).toBeDisabled();
});
