import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '~/api/battles';
import {navigationRef} from '~/navigation/navigationRef';
import {createResults} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';
import {
  HOUR_MS,
  renderSession,
  returnToForeground,
  SESSION_TAB,
} from '../../dev/testing/renderSession';

const BATTLES_ROUTE = '/players/{tag}/battles';

const countPolls = server =>
  server.requests.filter(request => request.url.endsWith('/battles')).length;

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

describe('Session tab', () => {
  it('shows the figures of the current session', async () => {
    await renderSession(createResults('LWW'));

    expect(await screen.findByLabelText('Score 56')).toBeTruthy();
    expect(screen.getByText('2 W')).toBeTruthy();
    expect(screen.getByLabelText('+32 trophies')).toBeTruthy();
    expect(screen.getByText('52%')).toBeTruthy();
    expect(screen.getByText('± 9')).toBeTruthy();
  });

  it('breaks the score down', async () => {
    await renderSession(createResults('LWW'));

    fireEvent.press(
      await screen.findByRole('button', {name: /Show the breakdown/}),
    );

    expect(screen.getByText('+10')).toBeTruthy();
    expect(screen.getByText('−4')).toBeTruthy();
  });

  it('says when the win chance will show', async () => {
    await renderSession(createResults('WLWW'), {
      response: {liveWinChance: null},
    });

    expect(await screen.findByText('Shows after 5 battles')).toBeTruthy();
  });

  it('shows an ended session without a tilt banner', async () => {
    await renderSession(
      createResults('LLL', {timestamp: Date.now() - HOUR_MS}),
    );

    expect(await screen.findByText('Last session')).toBeTruthy();
    expect(screen.queryByText(/losses in a row/)).toBeNull();
  });

  it('lists earlier battles without counting them', async () => {
    const earlierBattles = createResults('LL', {
      timestamp: Date.now() - HOUR_MS,
    });
    await renderSession([...createResults('W'), ...earlierBattles]);

    expect(await screen.findByLabelText('Score 56')).toBeTruthy();
    expect(screen.getByText('Earlier battles')).toBeTruthy();
    expect(screen.getAllByTestId('battle-row')).toHaveLength(3);
  });

  it('asks for a tag without requesting battles', async () => {
    const {server} = await renderApp({route: SESSION_TAB});

    expect(await screen.findByText('Link your player tag')).toBeTruthy();
    expect(countPolls(server)).toBe(0);
  });

  it('is empty for a player with only friendlies', async () => {
    await renderSession(createResults('W', {mode: 'friendly'}));

    expect(await screen.findByText('No battles yet')).toBeTruthy();
  });

  it('recovers from a failed load with Retry', async () => {
    const server = createFakeServer();
    server.replyWithError('get', BATTLES_ROUTE);
    await renderApp({server, playerTag: '#2PP', route: SESSION_TAB});
    const retryButton = await screen.findByRole('button', {name: 'Retry'});
    replyWithBattles(server, createResults('W'));

    fireEvent.press(retryButton);

    expect(await screen.findByText('This session')).toBeTruthy();
  });

  it('says when the server has only an old log', async () => {
    await renderSession(createResults('W'), {response: {isStale: true}});

    expect(await screen.findByText('The game isn’t answering')).toBeTruthy();
  });

  it('shows stored battles offline after a restart', async () => {
    const {server, services} = await renderSession(createResults('LWW'));
    await screen.findByLabelText('Score 56');
    server.isReachable = false;

    await restartApp(services);
    await setOnline(false);
    await act(async () => navigationRef.navigate(...SESSION_TAB));

    expect(await screen.findByLabelText('Score 56')).toBeTruthy();
    expect(screen.getByText('You’re offline')).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Refresh'})).toBeDisabled();
  });

  it('adds new battles on return to the foreground', async () => {
    const [second, first] = createResults('WW');
    const {server} = await renderSession([first]);
    await screen.findByText('1 W');
    replyWithBattles(server, [second]);

    await returnToForeground();

    expect(await screen.findByText('2 W')).toBeTruthy();
  });

  it('polls every 3 minutes, and only while it is open', async () => {
    const {server} = await renderSession(createResults('W'));
    await screen.findByText('1 W');
    const openTab = name =>
      act(async () => navigationRef.navigate('Tabs', {screen: name}));
    const advanceTime = duration =>
      act(() => jest.advanceTimersByTimeAsync(duration));
    await openTab('More');
    jest.useFakeTimers();
    await openTab('Session');

    await advanceTime(POLL_INTERVAL_MS - 1000);
    expect(countPolls(server)).toBe(1);
    await advanceTime(2000);
    expect(countPolls(server)).toBe(2);
    await openTab('More');
    await advanceTime(POLL_INTERVAL_MS);
    expect(countPolls(server)).toBe(2);
  });
});
