import {screen, waitFor} from '@testing-library/react-native';
import {useAccountStore} from '~/store/accountStore';
import {FAKE_EMAIL, FAKE_RESET_CODE} from '../../dev/fakeServer/accountRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp} from '../../dev/testing/renderApp';
import {
  fillField,
  findRequests,
  getRouteName,
  submitCredentials,
} from './actions';

const SIGN_UP_ROUTE = ['SignIn', {mode: 'signUp'}];

async function submitResetCode(code) {
  await fillField('Email', FAKE_EMAIL);
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await fillField('Code from the email', code);
  await fillField('New password', 'a new password');
  await pressButton('Set password');
}

describe('sign-in', () => {
  it('returns to the screen that opened it, signed in', async () => {
    await renderApp({route: ['Settings']});
    await pressButton(/Sign in or sign up/);

    await submitCredentials('Sign in');

    expect(await screen.findByText(FAKE_EMAIL)).toBeTruthy();
    expect(getRouteName()).toBe('Settings');
  });

  it('shows both field errors without a request', async () => {
    const {server} = await renderApp({route: SIGN_UP_ROUTE});

    await submitCredentials('Create account', {
      email: 'ada@',
      password: 'short',
    });

    expect(await screen.findByText(/look like an email/)).toBeTruthy();
    expect(screen.getByText('Use at least 8 characters.')).toBeTruthy();
    expect(findRequests(server, '/auth/signup')).toEqual([]);
  });

  it('shows a wrong password inline', async () => {
    await renderApp({route: ['SignIn']});

    await submitCredentials('Sign in', {password: 'wrong password'});

    expect(await screen.findByText('Wrong email or password.')).toBeTruthy();
  });

  it('shows a taken email inline', async () => {
    const {server} = await renderApp({route: SIGN_UP_ROUTE});
    server.replyWithError('post', '/auth/signup', 409, 'email_taken');

    await submitCredentials('Create account');

    expect(await screen.findByText(/already has an account/)).toBeTruthy();
  });

  it('keeps the typed values for a retry after a timeout', async () => {
    const {server} = await renderApp({route: ['SignIn']});
    server.replyTooSlowly('post', '/auth/login');
    await submitCredentials('Sign in');
    await screen.findByText(/taking too long/);

    await pressButton('Sign in');

    const [first, second] = findRequests(server, '/auth/login');
    expect(second.body).toEqual(first.body);
  });
});

describe('password reset', () => {
  it('signs in and closes both forms', async () => {
    await renderApp({route: ['Settings']});
    await pressButton(/Sign in or sign up/);

    await submitResetCode(FAKE_RESET_CODE);

    await waitFor(() => expect(getRouteName()).toBe('Settings'));
    expect(useAccountStore.getState().account.email).toBe(FAKE_EMAIL);
  });

  it('shows a wrong code inline', async () => {
    await renderApp({route: ['SignIn']});

    await submitResetCode('000000');

    expect(await screen.findByText(/code is wrong/)).toBeTruthy();
  });
});
