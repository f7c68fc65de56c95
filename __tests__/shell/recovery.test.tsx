import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {createFakeServices} from '../../dev/testing/fakeServices';
import {renderApp} from '../../dev/testing/renderApp';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

describe('recovery screen', () => {
  it('replaces a screen that fails to render, and restarts at the tabs', async () => {
    const server = createFakeServer();
    server.reply('get', '/meta/archetypes', () => ({items: null}));
    await renderApp({server, route: ['ArchetypeMap', {mode: 'ladder'}]});

    await fireEventAsync.press(
      await screen.findByRole('button', {name: 'Try again'}),
    );

    expect(await screen.findByRole('tab', {name: 'Decks'})).toBeSelected();
  });

  it('discards cached responses on retry and keeps the player’s own data', async () => {
    const server = createFakeServer();
    server.reply('get', '/meta/archetypes', () => ({items: null}));
    await renderApp({
      server,
      playerTag: '#2PP',
      route: ['ArchetypeMap', {mode: 'ladder'}],
    });

    await fireEventAsync.press(
      await screen.findByRole('button', {name: 'Try again'}),
    );
    await screen.findByRole('tab', {name: 'Decks'});

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter(key => key.includes('archetypes'))).toEqual([]);
    expect(keys).toContain('profile');
  });

  it('retries a startup that could not read storage', async () => {
    await AsyncStorage.setItem(
      'profile',
      JSON.stringify({state: {hasFinishedOnboarding: true}, version: 1}),
    );
    jest
      .spyOn(AsyncStorage, 'getItem')
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderAsync(
      <App services={createFakeServices(createFakeServer())} />,
    );

    await fireEventAsync.press(
      await screen.findByRole('button', {name: 'Try again'}),
    );

    expect(await screen.findByRole('tab', {name: 'Decks'})).toBeOnTheScreen();
  });
});
