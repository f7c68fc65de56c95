import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  EndpointPath,
  HttpMethod,
  RequestBody,
  ResponseBody,
} from '~/api/endpoints';
import type {ErrorResponse} from '~/api/schema';

export interface FakeRequest<Body = unknown> {
  method: string;
  url: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  authorization: string | undefined;
}

/** Thrown by a handler to answer with an error status. */
export class ErrorReply extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Fake server replied ${status} ${code}.`);
  }
}

interface Route {
  method: string;
  pattern: RegExp;
  handle(request: FakeRequest<never>): unknown;
}

/** Serves fixed JSON through axios's adapter interface. The newest matching route answers. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  private readonly routes: Route[] = [];

  reply<Method extends HttpMethod, Path extends EndpointPath<Method>>(
    method: Method,
    pathTemplate: Path,
    handle: (
      request: FakeRequest<RequestBody<Method, Path>>,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ): void {
    const source = String(pathTemplate).replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    this.routes.unshift({method, pattern: new RegExp(`^${source}$`), handle});
  }

  replyWithError<Method extends HttpMethod>(
    method: Method,
    pathTemplate: EndpointPath<Method>,
    status = 500,
    code = 'internal_error',
  ): void {
    this.reply(method, pathTemplate, () =>
      Promise.reject(new ErrorReply(status, code)),
    );
  }

  /** Fails as axios does when a reply takes longer than the request's timeout. */
  replyTooSlowly<Method extends HttpMethod>(
    method: Method,
    pathTemplate: EndpointPath<Method>,
  ): void {
    this.reply(method, pathTemplate, () =>
      Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT)),
    );
  }

  /** Never replies, which keeps a screen in its loading state. */
  withholdReply<Method extends HttpMethod>(
    method: Method,
    pathTemplate: EndpointPath<Method>,
  ): void {
    this.reply(method, pathTemplate, () => new Promise<never>(() => {}));
  }

  /** While false, every request fails as it does without a connection. */
  isReachable = true;

  readonly httpAdapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      return {...response, data: await this.dispatchRequest(config)};
    } catch (error) {
      if (!(error instanceof ErrorReply)) {
        throw error;
      }
      const data: ErrorResponse = {code: error.code, message: error.message};
      throw new AxiosError(
        error.message,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        {
          ...response,
          status: error.status,
          data,
        },
      );
    }
  };

  private dispatchRequest({
    method = 'get',
    url = '',
    ...config
  }: InternalAxiosRequestConfig): unknown {
    const route = this.routes.find(
      candidate => candidate.method === method && candidate.pattern.test(url),
    );
    const request: FakeRequest = {
      method,
      url,
      path: {...route?.pattern.exec(url)?.groups},
      query: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.get('Authorization')?.toString(),
    };
    this.requests.push(request);
    if (!route) {
      throw new ErrorReply(404, 'not_found');
    }
    return route.handle(request as FakeRequest<never>);
  }
}
