import axios, {isAxiosError} from 'axios';
import type {ServerConnection} from '~/services/services';
import {toApiError} from './apiError';
import type {
  EndpointPath,
  HttpMethod,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './endpoints';

export const REQUEST_TIMEOUT_MS = 10_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
  // Arrays are sent as `cardIds=1&cardIds=2`.
  paramsSerializer: {indexes: null},
});

export function configureHttpClient({
  url,
  httpAdapter,
}: ServerConnection): void {
  httpClient.defaults.baseURL = url;
  httpClient.defaults.adapter = httpAdapter ?? axios.defaults.adapter;
}

interface RequestOptions<Body> {
  body?: Body;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Calls a route of the server's OpenAPI file. Rejects with `ApiError`. */
export async function callApi<
  Method extends HttpMethod,
  Path extends EndpointPath<Method>,
>(
  method: Method,
  pathTemplate: Path,
  options: RequestParameters<Method, Path> &
    RequestOptions<RequestBody<Method, Path>>,
): Promise<ResponseBody<Method, Path>> {
  const {body, headers, signal} = options;
  const {path = {}, query} = options as {
    path?: Record<string, string | number>;
    query?: object;
  };
  try {
    const response = await httpClient.request({
      method,
      url: fillPathTemplate(pathTemplate, path),
      params: query,
      data: body,
      headers,
      signal,
    });
    return response.data;
  } catch (error) {
    throw isAxiosError(error) ? toApiError(error) : error;
  }
}

/** A tag in a path has no `#`. */
function fillPathTemplate(
  template: string,
  values: Record<string, string | number>,
): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(values[name]).replace(/^#/, '')),
  );
}
