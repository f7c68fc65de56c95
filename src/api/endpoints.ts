/** Request and response types of each route, derived from the generated schema. */
import type {paths} from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type EndpointPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Value> = Value extends {
  content: {'application/json': infer Body};
}
  ? Body
  : void;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {responses: infer Responses}
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {requestBody: infer Body}
    ? JsonContent<Body>
    : undefined;

export type RequestParameters<
  Method extends HttpMethod,
  Path extends keyof paths,
> =
  Operation<Method, Path> extends {parameters: infer Parameters}
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;
