import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {ACCESS_TOKEN_KEY} from '~/api/accessToken';
import {navigationRef} from '~/navigation/navigationRef';
import {useProfileStore} from '~/store/profileStore';
import {
  addAccountRoutes,
  SESSION_TOKEN,
} from '../../dev/fakeServer/accountRoutes';
import {
  FAKE_PLAYER_TAGS,
  SAMPLE_PROFILE,
} from '../../dev/fakeServer/playersRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, restartApp} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';
import {findRequests, getRouteName} from './actions';

const playerTag = FAKE_PLAYER_TAGS.member;
const SETTINGS = {playerTag, route: ['Settings']};
const MORE = {playerTag, route: ['Tabs', {screen: 'More'}]};

async function confirmDeletion() {
  await pressButton(/Delete data/);
  await pressButton('Delete');
}

describe('More', () => {
  it('shows the linked player', async () => {
    await renderApp(MORE);

    expect(await screen.findByText(SAMPLE_PROFILE.name)).toBeTruthy();
  });

  it('offers Pro again after it has expired, and keeps the tag', async () => {
    await renderAppAs('expired', MORE);

    expect(await screen.findByText('Go Pro')).toBeTruthy();
    expect(useProfileStore.getState().playerTag).toBe(playerTag);
  });

  it.each([
    ['free', 'Go Pro'],
    ['pro', 'Deckhand Pro'],
  ])(
    'keeps a %s account as it is, with a banner, when the server is slow',
    async (tier, text) => {
      const {server, services} = await renderAppAs(tier, {playerTag});
      server.replyTooSlowly('get', '/me');

      await restartApp(services);
      await act(async () => navigationRef.navigate(...MORE.route));

      expect(
        await screen.findByText('Couldn’t check your account'),
      ).toBeTruthy();
      expect(screen.getByText(text)).toBeTruthy();
    },
  );
});

describe('Settings', () => {
  it('revokes the session at sign-out', async () => {
    const {server} = await renderAppAs('pro', SETTINGS);

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByText('Free plan')).toBeTruthy();
    expect(findRequests(server, '/auth/logout')[0].authorization).toContain(
      SESSION_TOKEN,
    );
  });

  it('leaves no key in storage or the keychain after Delete data', async () => {
    const {server, services} = await renderAppAs('pro', SETTINGS);

    await confirmDeletion();

    await screen.findByText('Your data is deleted');
    expect(findRequests(server, '/me').at(-1).method).toBe('delete');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await services.secrets.getSecret(ACCESS_TOKEN_KEY)).toBeNull();
    expect(getRouteName()).toBe('Onboarding');
  });

  it('keeps the data and allows a retry when the server fails', async () => {
    const {server} = await renderAppAs('free', SETTINGS);
    server.replyWithError('delete', '/me');
    await confirmDeletion();
    await screen.findByText(/wasn’t deleted/);
    expect(useProfileStore.getState().playerTag).toBe(playerTag);
    addAccountRoutes(server);

    await pressButton('Retry');

    await waitFor(() => expect(getRouteName()).toBe('Onboarding'));
  });

  it('deletes without a request when the server has no records', async () => {
    const {server} = await renderApp(SETTINGS);

    await confirmDeletion();

    await screen.findByText('Your data is deleted');
    expect(findRequests(server, '/me')).toEqual([]);
  });

  it('warns that deleting does not cancel a subscription', async () => {
    await renderAppAs('pro', SETTINGS);

    await pressButton(/Delete data/);

    expect(await screen.findByText(/doesn’t cancel Pro/)).toBeTruthy();
  });
});
