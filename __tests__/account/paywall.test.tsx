import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {isProEntitlement} from '~/domain/entitlement';
import {useAccountStore} from '~/store/accountStore';
import {buildFakeClaim} from '../../dev/fakeBilling';
import {FAKE_ACCOUNT_ID} from '../../dev/fakeServer/accountRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';
import {getRouteName, submitCredentials} from './actions';

const PAYWALL = {route: ['Paywall']};

function isPro() {
  return isProEntitlement(useAccountStore.getState().account?.entitlement);
}

async function pressAfterPricesLoad(name) {
  await screen.findByText('$29.99');
  await pressButton(name);
}

describe('paywall', () => {
  it('returns to the screen that opened it with Pro', async () => {
    await renderAppAs('free', {route: ['Settings']});
    await pressButton(/Free plan/);

    await pressAfterPricesLoad('Start Pro');

    await waitFor(() => expect(getRouteName()).toBe('Settings'));
    expect(screen.getByText('Active')).toBeTruthy();
  });

  it('buys the selected plan for the signed-in account', async () => {
    const {services} = await renderAppAs('free', PAYWALL);
    await fireEventAsync.press(
      await screen.findByRole('radio', {name: /Monthly/}),
    );

    await pressButton('Start Pro');

    await screen.findByText('Pro is on');
    expect(services.billing.claim).toEqual(
      buildFakeClaim(FAKE_ACCOUNT_ID, 'active', 'pro_monthly'),
    );
  });

  it('asks a signed-out user to sign up first', async () => {
    await renderApp(PAYWALL);
    await pressAfterPricesLoad('Sign up to continue');

    await submitCredentials('Create account');

    expect(await screen.findByRole('button', {name: 'Start Pro'})).toBeTruthy();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'Payment pending'],
    ['error', 'Store problem'],
    ['expired', 'Pro has ended'],
  ])('stays free and explains the outcome "%s"', async (outcome, title) => {
    const {services} = await renderAppAs('free', PAYWALL);
    services.billing.outcome = outcome;

    await pressAfterPricesLoad('Start Pro');

    expect(await screen.findByText(title)).toBeTruthy();
    expect(isPro()).toBe(false);
  });

  it.each([
    [409, 'purchase_in_use', 'Already in use'],
    [400, 'purchase_invalid', 'Not confirmed'],
    [503, 'store_unavailable', 'Almost there'],
  ])(
    'stays free when the server answers %d %s',
    async (status, code, title) => {
      const {server} = await renderAppAs('free', PAYWALL);
      server.replyWithError('post', '/billing/purchases', status, code);

      await pressAfterPricesLoad('Start Pro');

      expect(await screen.findByText(title)).toBeTruthy();
      expect(isPro()).toBe(false);
    },
  );

  it('submits an unconfirmed purchase at the next start', async () => {
    const {server, services} = await renderAppAs('free', PAYWALL);
    server.isReachable = false;
    await pressAfterPricesLoad('Start Pro');
    await screen.findByText('Almost there');
    server.isReachable = true;

    await restartApp(services);

    await waitFor(() => expect(isPro()).toBe(true));
  });

  it('restores the store account’s subscription', async () => {
    const {services} = await renderAppAs('free', PAYWALL);
    await screen.findByText('$29.99');
    services.billing.claim = buildFakeClaim(FAKE_ACCOUNT_ID);

    await pressButton('Restore purchase');

    expect(await screen.findByText('Pro is on')).toBeTruthy();
  });

  it('says when there is nothing to restore', async () => {
    await renderAppAs('free', PAYWALL);

    await pressButton('Restore purchase');

    expect(await screen.findByText('Nothing to restore')).toBeTruthy();
  });

  it('disables checkout offline', async () => {
    await renderAppAs('free', PAYWALL);
    await screen.findByText('$29.99');

    await setOnline(false);

    expect(screen.getByRole('button', {name: 'Start Pro'})).toBeDisabled();
  });

  it('offers no second purchase to a subscriber', async () => {
    await renderAppAs('grace', PAYWALL);

    expect(await screen.findByText(/Payment failed/)).toBeTruthy();
    expect(screen.queryByRole('button', {name: 'Start Pro'})).toBeNull();
  });
});
