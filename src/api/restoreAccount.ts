import type {Services} from '~/services/services';
import {loadAccessToken} from './accessToken';
import {installAuthInterceptors} from './authInterceptors';

/** Reads only the device, so that startup never waits for the network. */
export async function restoreAccount({secrets}: Services): Promise<void> {
  await loadAccessToken(secrets);
  installAuthInterceptors();
}
