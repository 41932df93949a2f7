import type { components, paths } from './schema';

/** The server's named schemas, such as `Schemas['MemberSummary']`. */
export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Content };
}
  ? Content
  : undefined;

export type RequestBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = Operation<Method, Path> extends { requestBody?: infer Body }
  ? JsonContent<Body>
  : undefined;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = Operation<Method, Path> extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The route's `path`, `query` and `header` parameters. */
export type RequestParameters<
  Method extends HttpMethod,
  Path extends keyof paths,
> = Operation<Method, Path> extends { parameters: infer Parameters }
  ? Omit<Parameters, 'cookie'> & { signal?: AbortSignal }
  : never;

type RequestOptions<
  Method extends HttpMethod,
  Path extends keyof paths,
> = RequestParameters<Method, Path> &
  (undefined extends RequestBody<Method, Path>
    ? { body?: RequestBody<Method, Path> }
    : { body: RequestBody<Method, Path> });

/** The options argument, which is optional when the route requires none of them. */
export type RequestArguments<
  Method extends HttpMethod,
  Path extends keyof paths,
> = Record<never, never> extends RequestOptions<Method, Path>
  ? [options?: RequestOptions<Method, Path>]
  : [options: RequestOptions<Method, Path>];
