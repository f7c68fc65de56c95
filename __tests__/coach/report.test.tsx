import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {createResults} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {addCoachRoutes} from '../../dev/fakeServer/coachRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {createCoachReport} from '../../dev/fakeServer/sampleCoachReport';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';

const BATTLES = createResults('WLL');
const ROUTE = ['CoachReport', {reportId: 'first'}];

async function openReport(report = createCoachReport('first')) {
  const server = createFakeServer();
  replyWithBattles(server, BATTLES);
  addCoachRoutes(server, {reports: [report]});
  const playerTag = FAKE_PLAYER_TAGS.member;
  const app = await renderApp({server, playerTag, route: ROUTE});
  await screen.findByText('Your next session');
  return app;
}

it('compares a weak matchup with its expectation', async () => {
  await openReport();

  expect(screen.getByText('Won 2 of 16 · expected 52%')).toBeVisible();
});

it('opens only the battles that a claim cites', async () => {
  await openReport(createCoachReport('first', [BATTLES[0].id, BATTLES[1].id]));

  fireEvent.press(screen.getByText('Goblin Barrel Bait'));

  expect(await screen.findAllByTestId('battle-row')).toHaveLength(2);
  expect(screen.getByText('The newest 2 of 16 battles')).toBeVisible();
});

it('says so when the cited battles are not on this phone', async () => {
  await openReport();

  fireEvent.press(screen.getByText('Goblin Barrel Bait'));

  expect(await screen.findByText(/aren’t on this phone/)).toBeVisible();
});

it('says how each step of the last plan went', async () => {
  await openReport();

  expect(screen.getByText(/^Done · You leaked 4.4/)).toBeVisible();
  expect(screen.getByText(/^Not yet · .* won 1 of 4/)).toBeVisible();
  expect(screen.getByText(/^Not tested/)).toBeVisible();
});

it('switches the tilt chart to battle numbers', async () => {
  await openReport();

  fireEvent.press(screen.getByRole('radio', {name: 'Battle no.'}));

  expect(
    screen.getByLabelText('Battles 7–9 of a session · 50% · 40 battles'),
  ).toBeVisible();
});

it('leaves out the chart and the deck advice with few battles', async () => {
  const report = createCoachReport('first');
  Object.assign(report.findings, {
    matchups: null,
    swap: null,
    deckChoice: null,
  });

  await openReport(report);

  expect(screen.getByText(/show up here after 10 battles/)).toBeVisible();
  expect(screen.queryByRole('radio', {name: 'Battle no.'})).toBeNull();
  expect(screen.queryByText('Best one-card swap')).toBeNull();
});

it('shows a report that was opened before while offline', async () => {
  const {server, services} = await openReport();
  server.isReachable = false;
  await restartApp(services);
  await setOnline(false);

  await act(async () => navigationRef.navigate(...ROUTE));

  expect(await screen.findByText('Your next session')).toBeVisible();
});
