import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {WAR_PULL_INTERVAL_SECONDS} from '~/api/clans';
import {JOIN_RETRY_DELAY_MS} from '~/api/warSocket';
import {navigationRef} from '~/navigation/navigationRef';
import {
  createParticipant,
  createWarStatus,
} from '../../dev/fakeServer/warFactories';
import {openWar} from './warScreen';

const PULL_INTERVAL_MS = WAR_PULL_INTERVAL_SECONDS * 1000;
const LATER_STATUS = createWarStatus({
  participants: [createParticipant('Juniper', 0)],
  fetchedAt: '2027-01-09T04:32:00Z',
});

async function openLiveWar() {
  const {server, services} = await openWar();
  await screen.findByText('Live');
  return {server, socketServer: services.socketServer};
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

describe('Clan War live updates', () => {
  it('shows a pushed update', async () => {
    const {socketServer} = await openLiveWar();

    await act(async () => socketServer.emitUpdate(LATER_STATUS));

    expect(await screen.findByText('1 has not attacked')).toBeOnTheScreen();
  });

  it('ignores an update older than the status on screen', async () => {
    const {socketServer} = await openLiveWar();

    socketServer.emitUpdate({
      ...LATER_STATUS,
      fetchedAt: '2027-01-09T04:00:00Z',
    });
    await advanceTime(100);

    expect(screen.getByText('2 have not attacked')).toBeOnTheScreen();
  });

  it('does not pull while live', async () => {
    const {server} = await openLiveWar();
    server.reply('get', '/clans/{tag}/war', () => LATER_STATUS);

    await advanceTime(PULL_INTERVAL_MS + 100);

    expect(screen.getByText('2 have not attacked')).toBeOnTheScreen();
  });

  it('pulls while the socket is down', async () => {
    const {server, socketServer} = await openLiveWar();
    server.reply('get', '/clans/{tag}/war', () => LATER_STATUS);

    await act(async () => socketServer.setReachable(false));
    await advanceTime(PULL_INTERVAL_MS);

    expect(await screen.findByText('1 has not attacked')).toBeOnTheScreen();
    expect(screen.getByText('Every 30 s')).toBeOnTheScreen();
  });

  it('rejoins after a reconnection and catches up', async () => {
    const {server, socketServer} = await openLiveWar();
    await act(async () => socketServer.setReachable(false));
    server.reply('get', '/clans/{tag}/war', () => LATER_STATUS);

    await act(async () => socketServer.setReachable(true));

    expect(await screen.findByText('1 has not attacked')).toBeOnTheScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('retries a refused join', async () => {
    const {socketServer} = await openLiveWar();
    socketServer.isFull = true;
    await act(async () => socketServer.setReachable(true));
    await screen.findByText('Every 30 s');

    socketServer.isFull = false;
    await advanceTime(JOIN_RETRY_DELAY_MS);

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  it('disconnects in the background', async () => {
    const {socketServer} = await openLiveWar();

    await act(async () => focusManager.setFocused(false));

    expect(socketServer.sockets.size).toBe(0);
  });

  it('disconnects when the screen closes', async () => {
    const {socketServer} = await openLiveWar();

    await act(async () => navigationRef.goBack());

    expect(socketServer.sockets.size).toBe(0);
  });
});
