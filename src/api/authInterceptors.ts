/** Sends the bearer token with each request, and recovers when the server refuses it. */
import {isAxiosError, type InternalAxiosRequestConfig} from 'axios';
import {navigationRef} from '~/navigation/navigationRef';
import {useAccountStore} from '~/store/accountStore';
import {
  buildAuthorization,
  deleteAccessToken,
  getAccessToken,
  saveAccessToken,
} from './accessToken';
import {ACCOUNT_QUERY_KEY} from './account';
import {callApi, httpClient} from './client';
import {queryClient} from './queryClient';
import type {ErrorResponse} from './schema';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The token that the interceptor attached; absent if the caller set its own header. */
    attachedToken?: string | null;
    isRetry?: boolean;
  }
}

let installationRequest: Promise<void> | null = null;

export function installAuthInterceptors(): void {
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();
  httpClient.interceptors.request.use(attachToken);
  httpClient.interceptors.response.use(null, handleRefusal);
}

function attachToken(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  if (config.isRetry || !config.headers.has('Authorization')) {
    config.attachedToken = getAccessToken();
  }
  if (config.attachedToken) {
    config.headers.set(buildAuthorization(config.attachedToken));
  }
  return config;
}

async function handleRefusal(error: unknown): Promise<unknown> {
  if (!isAxiosError<Partial<ErrorResponse>>(error) || !error.response) {
    throw error;
  }
  const {config, data} = error.response;
  if (config.attachedToken === undefined) {
    throw error;
  }
  const isTokenCurrent = config.attachedToken === getAccessToken();
  const isSignedIn = useAccountStore.getState().account !== null;

  if (data?.code === 'invalid_token' && !isSignedIn && !config.isRetry) {
    if (isTokenCurrent) {
      await registerInstallation();
    }
    // There is no token if a concurrent request has just ended the session.
    if (getAccessToken() !== null) {
      return httpClient.request({...config, isRetry: true});
    }
  }
  const needsSignIn =
    data?.code === 'sign_in_required' || data?.code === 'invalid_token';
  if (needsSignIn && isTokenCurrent) {
    await redirectToSignIn(isSignedIn);
  }
  if (data?.code === 'pro_required') {
    queryClient.invalidateQueries({queryKey: ACCOUNT_QUERY_KEY});
  }
  throw error;
}

/** Concurrent requests share one registration, so that their records have one owner. */
function registerInstallation(): Promise<void> {
  installationRequest ??= callApi('post', '/auth/installations', {})
    .then(({token}) => saveAccessToken(token, null))
    .finally(() => {
      installationRequest = null;
    });
  return installationRequest;
}

async function redirectToSignIn(hasSessionEnded: boolean): Promise<void> {
  if (hasSessionEnded) {
    await deleteAccessToken();
  }
  navigationRef.navigate('SignIn', {hasSessionEnded});
}
