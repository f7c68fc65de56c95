import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {expect, seedStore} from './fixtures';

export const TEST_PASSWORD = 'deckhand-dev';

export function createTestEmail(): string {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account on the server and returns its email. Call before `openApp`. */
export async function signInAs(
  page: Page,
  tier: 'free' | 'pro' | 'grace' | 'expired',
): Promise<string> {
  const email = createTestEmail();
  const signup = await page.request.post('/auth/signup', {
    data: {email, password: TEST_PASSWORD},
  });
  await expect(signup).toBeOK();
  const {token} = await signup.json();
  const headers = {Authorization: `Bearer ${token}`};
  const account = await (await page.request.get('/me', {headers})).json();

  if (tier !== 'free') {
    const status = tier === 'pro' ? 'active' : tier;
    const purchase = await page.request.post('/billing/purchases', {
      headers,
      data: {
        store: 'app_store',
        purchaseId: `fake.${status}.pro_yearly.${account.id}`,
        accountToken: account.id,
      },
    });
    await expect(purchase).toBeOK();
    account.entitlement = await purchase.json();
  }

  await seedStore(page, 'account', {account, hasToken: true});
  await page.addInitScript(value => {
    if (location.protocol === 'http:') {
      localStorage.setItem('secret.accessToken', value);
    }
  }, token);
  return email;
}
