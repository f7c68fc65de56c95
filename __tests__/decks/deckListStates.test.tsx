import {screen, waitFor} from '@testing-library/react-native';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';
import {createServerWithList, getRowNames, selectSegment} from './deckScreen';

async function restartOffline() {
  const {server, services} = await renderApp();
  await waitFor(() =>
    expect(server.requests.map(({query}) => query.trophyBand)).toContain(
      'from11000',
    ),
  );
  server.isReachable = false;
  await restartApp(services);
  await setOnline(false);
}

describe('Decks states', () => {
  it('acceptance check 10: offline, cached decks show with their timestamp and refresh is disabled', async () => {
    await restartOffline();

    expect(await screen.findByText('Hog 2.6')).toBeTruthy();
    expect(screen.getByText('You’re offline')).toBeTruthy();
    expect(screen.getByText(/Updated .*\d:\d\d/)).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Refresh'})).toBeDisabled();
  });

  it('shows a mode that was never opened while offline', async () => {
    await restartOffline();

    selectSegment('Classic');

    expect(await screen.findByText('Hog 2.6')).toBeTruthy();
  });

  it('shows skeletons while loading', async () => {
    const server = createFakeServer();
    server.withholdReply('get', '/meta/decks');

    await renderApp({server});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeTruthy();
  });

  it('recovers from a failed first load with Retry', async () => {
    const server = createFakeServer();
    server.isReachable = false;
    await renderApp({server});
    await screen.findByText(/Can’t reach the server/);
    server.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText('Hog 2.6')).toBeTruthy();
  });

  it.each([
    ['replyTooSlowly', /taking too long/],
    ['replyWithError', /The server had a problem/],
  ])('keeps the decks under a banner after %s', async (failure, message) => {
    const {server} = await renderApp();
    await screen.findByText('Hog 2.6');
    server[failure]('get', '/meta/decks');

    await pressButton('Refresh');

    expect(await screen.findByText(message)).toBeTruthy();
    expect(getRowNames()).toHaveLength(5);
  });

  it('explains a mode without decks', async () => {
    await renderApp({server: createServerWithList({items: []})});

    expect(await screen.findByText(/once it has 500 battles/)).toBeTruthy();
  });

  it('labels simulated battles', async () => {
    await renderApp({server: createServerWithList({isSampleData: true})});

    expect(await screen.findByText('Sample data')).toBeTruthy();
  });
});
