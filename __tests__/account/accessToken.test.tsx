import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {ACCESS_TOKEN_KEY} from '~/api/accessToken';
import {signOut} from '~/api/auth';
import {callApi} from '~/api/client';
import {useAccountStore} from '~/store/accountStore';
import {
  addAccountRoutes,
  INSTALLATION_TOKEN,
} from '../../dev/fakeServer/accountRoutes';
import {flushMacrotask} from '../../dev/testing/actions';
import {renderApp, restartApp} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';
import {findRequests, getRouteName, submitCredentials} from './actions';

const callOwnerRoute = () => callApi('delete', '/me', {});

describe('access token', () => {
  it('registers one installation for concurrent requests, and repeats them', async () => {
    const {server} = await renderApp();

    await act(() => Promise.all([callOwnerRoute(), callOwnerRoute()]));

    expect(findRequests(server, '/auth/installations')).toHaveLength(1);
    expect(findRequests(server, '/me').at(-1).authorization).toContain(
      INSTALLATION_TOKEN,
    );
  });

  it('gives up when a new installation token is refused too', async () => {
    const {server} = await renderApp();
    server.replyWithError('delete', '/me', 401, 'invalid_token');

    await act(() =>
      expect(callOwnerRoute()).rejects.toMatchObject({status: 401}),
    );

    expect(findRequests(server, '/me')).toHaveLength(2);
  });

  it('sends the installation token at sign-in, so that its records move', async () => {
    const {server} = await renderApp({route: ['SignIn']});
    await act(callOwnerRoute);

    await submitCredentials('Sign in');

    expect(findRequests(server, '/auth/login')[0].authorization).toContain(
      INSTALLATION_TOKEN,
    );
  });

  it('leads from a 401 to sign-in and back', async () => {
    const {server} = await renderAppAs('pro', {route: ['Credits']});
    server.replyWithError('get', '/me', 401, 'sign_in_required');
    await act(() => callApi('get', '/me', {}).catch(() => {}));
    await screen.findByText('You were signed out');
    addAccountRoutes(server, 'pro');

    await submitCredentials('Sign in');

    await waitFor(() => expect(getRouteName()).toBe('Credits'));
  });

  it('keeps the explanation when concurrent requests find the session ended', async () => {
    const {server} = await renderAppAs('pro');
    server.replyWithError('get', '/me', 401, 'invalid_token');
    const requestAccount = () => callApi('get', '/me', {});

    await act(() => Promise.allSettled([requestAccount(), requestAccount()]));

    expect(screen.getByText('You were signed out')).toBeTruthy();
  });

  it('does not open sign-in when signing out of an expired session', async () => {
    const {server} = await renderAppAs('pro', {route: ['Credits']});
    server.replyWithError('post', '/auth/logout', 401, 'invalid_token');

    await act(signOut);
    await flushMacrotask();

    expect(getRouteName()).toBe('Credits');
  });

  it('starts signed out when the keychain cannot be read', async () => {
    const {services} = await renderAppAs('pro');
    services.secrets.getSecret = () => Promise.reject(new Error('Key lost'));

    await restartApp(services);

    expect(useAccountStore.getState().account).toBeNull();
  });

  it('starts signed in without waiting for the server', async () => {
    const {server, services} = await renderAppAs('pro');
    server.withholdReply('get', '/me');

    await restartApp(services);

    expect(useAccountStore.getState().account.entitlement.pro).toBe(true);
  });

  it('discards a keychain token that outlived a reinstall', async () => {
    const {services} = await renderAppAs('pro');
    await AsyncStorage.clear();

    await restartApp(services);

    expect(await services.secrets.getSecret(ACCESS_TOKEN_KEY)).toBeNull();
  });

  it('signs out when a restored backup has no keychain token', async () => {
    const {services} = await renderAppAs('pro');
    await services.secrets.deleteSecret(ACCESS_TOKEN_KEY);

    await restartApp(services);

    expect(useAccountStore.getState().account).toBeNull();
  });
});
