import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { TemporaryFiles } from '../device/adapters';
import type { Session } from '../services/Session';
import { ApiError } from './ApiError';
import type {
  ApiPath,
  HttpMethod,
  RequestArguments,
  RequestParameters,
  ResponseBody,
} from './types';

const UPLOAD_TIMEOUT_MS = 60_000;

type UntypedOptions = {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
};

type UploadOptions = {
  /** A JPEG file, sent as the last multipart field, named `file`. */
  fileUri: string;
  fields?: Record<string, string>;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

type TypedRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: RequestArguments<Method, Path>
) => Promise<ResponseBody<Method, Path>>;

/** Calls the routes of `server/openapi.json` as the signed-in account. Rejects with `ApiError`. */
export class ApiClient {
  readonly get = this.createTypedRequest('get');
  readonly post = this.createTypedRequest('post');
  readonly put = this.createTypedRequest('put');
  readonly patch = this.createTypedRequest('patch');
  readonly delete = this.createTypedRequest('delete');

  constructor(
    private readonly http: AxiosInstance,
    private readonly session: Session,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  async uploadImage<Path extends ApiPath<'post'>>(
    path: Path,
    options: RequestParameters<'post', Path> & UploadOptions,
  ): Promise<ResponseBody<'post', Path>> {
    const form = new FormData();
    for (const [name, value] of Object.entries(options.fields ?? {})) {
      form.append(name, value);
    }
    const file = await this.temporaryFiles.createFormFile(options.fileUri);
    form.append('file', file as Blob);
    return this.sendAuthenticatedRequest({
      ...createRequestConfig('post', path, options as UntypedOptions),
      data: form,
      // The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => options.onProgress?.(event.progress ?? 0),
    });
  }

  /** Downloads a private image into memory, where no image cache can keep a copy. */
  async getDataUri<Path extends ApiPath<'get'>>(
    path: Path,
    options: RequestParameters<'get', Path>,
  ): Promise<string> {
    const blob = await this.sendAuthenticatedRequest<Blob>({
      ...createRequestConfig('get', path, options as UntypedOptions),
      responseType: 'blob',
    });
    return readDataUri(blob);
  }

  private createTypedRequest<Method extends HttpMethod>(
    method: Method,
  ): TypedRequest<Method> {
    return (path, ...[options]) =>
      this.sendAuthenticatedRequest(
        createRequestConfig(method, path, options as UntypedOptions),
      );
  }

  private async sendAuthenticatedRequest<Body>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const userId = this.session.getUserId();
    const accessToken = await this.session.getAccessToken();
    try {
      return await this.sendWithToken<Body>(config, accessToken);
    } catch (error) {
      const isTokenRejected =
        accessToken !== null &&
        error instanceof ApiError &&
        error.status === 401;
      // A request must never be repeated as another account.
      if (!isTokenRejected || this.session.getUserId() !== userId) {
        throw error;
      }
      const currentToken = await this.session.getAccessToken();
      return this.sendWithToken<Body>(
        config,
        currentToken === accessToken
          ? await this.session.refreshAccessToken()
          : currentToken,
      );
    }
  }

  private async sendWithToken<Body>(
    config: AxiosRequestConfig,
    accessToken: string | null,
  ): Promise<Body> {
    const response = await this.http.request<Body>({
      ...config,
      headers: {
        ...config.headers,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
    return response.data;
  }
}

function createRequestConfig(
  method: HttpMethod,
  pathTemplate: string,
  { path = {}, query, header, body, signal }: UntypedOptions = {},
): AxiosRequestConfig {
  return {
    method,
    url: pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
      encodeURIComponent(String(path[name])),
    ),
    params: query,
    // Fastify refuses the form content type that axios gives a request without a body.
    headers: {
      ...header,
      ...(body === undefined && { 'Content-Type': false }),
    },
    data: body,
    signal,
  };
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
