import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ApiError } from '../../src/api/ApiError';

export type FakeRequest = {
  /** Method and path, such as `GET /me`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  accessToken: string | undefined;
};

/** Returns the response body, or throws an `ApiError` to respond with that error. */
export type FakeHandler = (request: FakeRequest) => unknown;

/** An HTTP transport that answers from handlers. A route without one responds with 404. */
export class FakeServer {
  isReachable = true;
  private readonly handlers = new Map<string, FakeHandler>();
  private readonly requests: FakeRequest[] = [];

  /** `response` is a response body or a handler. */
  setResponse(route: string, response: FakeHandler | object | undefined): void {
    this.handlers.set(
      route,
      typeof response === 'function'
        ? (response as FakeHandler)
        : () => response,
    );
  }

  setError(route: string, status: number, code: string): void {
    this.setResponse(route, () => {
      throw new ApiError(status, code, `${route} failed with ${code}.`);
    });
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  readonly transport: AxiosAdapter = async config => {
    try {
      const data = await this.handleRequest(parseRequest(config));
      return { status: 200, statusText: '', headers: {}, config, data };
    } catch (error) {
      throw error instanceof ApiError ? createAxiosError(error, config) : error;
    }
  };

  private handleRequest(request: FakeRequest): unknown {
    if (!this.isReachable) {
      throw new ApiError(0, 'network_error', 'Network Error');
    }
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) {
      throw new ApiError(404, 'not_found', `No handler for ${request.route}.`);
    }
    return handler(request);
  }
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { method = '', url, params = {}, data, headers } = config;
  return {
    route: `${method.toUpperCase()} ${url}`,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    accessToken: headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

function createAxiosError(
  { status, code, message, fields }: ApiError,
  config: InternalAxiosRequestConfig,
): AxiosError {
  const data = { code, message, fields };
  const response = { status, statusText: '', headers: {}, config, data };
  return new AxiosError(
    message,
    undefined,
    config,
    undefined,
    status === 0 ? undefined : response,
  );
}
