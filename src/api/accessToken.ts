/** The one bearer token: a login session's while signed in, otherwise the installation's. */
import type {SecretStorage} from '~/services/services';
import {useAccountStore} from '~/store/accountStore';
import type {AccountDetails} from './schema';

export const ACCESS_TOKEN_KEY = 'accessToken';

let secrets: SecretStorage;
let accessToken: string | null = null;

export function buildAuthorization(token: string): {Authorization: string} {
  return {Authorization: `Bearer ${token}`};
}

export function getAccessToken(): string | null {
  return accessToken;
}

export async function loadAccessToken(storage: SecretStorage): Promise<void> {
  secrets = storage;
  // Android rejects every read once its keystore has lost the key; that must not block startup.
  accessToken = await secrets.getSecret(ACCESS_TOKEN_KEY).catch(() => null);
  // A reinstall keeps only the keychain; a backup restored on a new phone keeps only the store.
  if (useAccountStore.getState().hasToken !== (accessToken !== null)) {
    await deleteAccessToken();
  }
}

/** `account` is null for an installation's token. */
export async function saveAccessToken(
  token: string,
  account: AccountDetails | null,
): Promise<void> {
  await secrets.setSecret(ACCESS_TOKEN_KEY, token);
  accessToken = token;
  useAccountStore.setState({account, hasToken: true});
}

export async function deleteAccessToken(): Promise<void> {
  accessToken = null;
  useAccountStore.setState({account: null, hasToken: false});
  await secrets.deleteSecret(ACCESS_TOKEN_KEY);
}
