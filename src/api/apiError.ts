import {AxiosError} from 'axios';
import type {ErrorResponse} from './schema';

/** `code` is the server's error code, or `timeout` or `unreachable` when there was no response. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function toApiError(
  error: AxiosError<Partial<ErrorResponse>>,
): ApiError {
  if (error.response) {
    // A proxy in front of the server can answer without the `{code, message}` body.
    const {data, status} = error.response;
    return new ApiError(
      data?.code ?? 'internal_error',
      status,
      data?.message ?? error.message,
    );
  }
  const isTimeout = error.code === AxiosError.ETIMEDOUT;
  return new ApiError(
    isTimeout ? 'timeout' : 'unreachable',
    null,
    error.message,
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
