import {fireEvent, screen} from '@testing-library/react-native';
import {addCoachRoutes} from '../../dev/fakeServer/coachRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {createCoachReport} from '../../dev/fakeServer/sampleCoachReport';
import {pressButton} from '../../dev/testing/actions';
import {renderApp} from '../../dev/testing/renderApp';

const route = ['CoachReports'];

async function openList() {
  const server = createFakeServer();
  const report = {...createCoachReport('first'), name: 'Monday'};
  addCoachRoutes(server, {reports: [report]});
  await renderApp({server, route, playerTag: FAKE_PLAYER_TAGS.member});
  await screen.findByText('Monday');
  return server;
}

async function submitName(name) {
  await pressButton('Rename Monday');
  fireEvent.changeText(screen.getByDisplayValue('Monday'), name);
  await pressButton('Save');
}

it('renames a report', async () => {
  await openList();

  await submitName('  Bait week ');

  expect(await screen.findByText('Bait week')).toBeVisible();
});

it('keeps the typed name when renaming fails', async () => {
  const server = await openList();
  server.replyWithError('patch', '/coach/reports/{report_id}');

  await submitName('Bait week');

  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Bait week')).toBeOnTheScreen();
});

it('deletes a report after asking', async () => {
  await openList();

  await pressButton('Delete Monday');
  await pressButton('Delete');

  expect(await screen.findByText('No reports yet')).toBeVisible();
});

it('asks for a tag when there is neither a tag nor a report', async () => {
  await renderApp({route});

  expect(await screen.findByText(/so it needs your tag/)).toBeVisible();
});

it('offers Retry when the list fails to load', async () => {
  const server = createFakeServer();
  server.replyWithError('get', '/coach/reports');

  await renderApp({server, route});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
});
