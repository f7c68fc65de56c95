import {ApiError} from '~/api/apiError';
import {errors} from './en/errors';
import {i18n} from './i18n';

/** The cause of a failure in the player's words; never the error's own message. */
export function getErrorMessage(error: unknown): string {
  const code =
    error instanceof ApiError && isKnownCode(error.code)
      ? error.code
      : 'unknown';
  return i18n.t(`errors.${code}`);
}

function isKnownCode(code: string): code is keyof typeof errors {
  return Object.keys(errors).includes(code);
}
