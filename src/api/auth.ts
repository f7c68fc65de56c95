import {
  buildAuthorization,
  deleteAccessToken,
  getAccessToken,
  saveAccessToken,
} from './accessToken';
import {callApi} from './client';
import type {
  AccessToken,
  LoginRequest,
  PasswordResetRequest,
  SignupRequest,
} from './schema';

export async function signIn(body: LoginRequest): Promise<void> {
  await startSession(await callApi('post', '/auth/login', {body}));
}

export async function signUp(body: SignupRequest): Promise<void> {
  await startSession(await callApi('post', '/auth/signup', {body}));
}

export async function requestResetCode(email: string): Promise<void> {
  await callApi('post', '/auth/reset-code', {body: {email}});
}

export async function resetPassword(body: PasswordResetRequest): Promise<void> {
  await startSession(await callApi('post', '/auth/reset-password', {body}));
}

/** Also works offline: a session that could not be revoked has no holder left, and expires. */
export async function signOut(): Promise<void> {
  const token = getAccessToken();
  if (token) {
    const headers = buildAuthorization(token);
    callApi('post', '/auth/logout', {headers}).catch(() => {});
  }
  await deleteAccessToken();
}

async function startSession({token}: AccessToken): Promise<void> {
  const headers = buildAuthorization(token);
  await saveAccessToken(token, await callApi('get', '/me', {headers}));
}
