import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  isAxiosError,
  isCancel,
} from 'axios';
import { ApiError, type FieldErrors } from './ApiError';

export const API_PREFIX = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;

type ErrorBody = { code?: string; message?: string; fields?: FieldErrors };

/** Creates an axios instance that sends no credentials and rejects with `ApiError`. */
export function createHttpClient(
  serverUrl: string,
  transport: AxiosAdapter,
): AxiosInstance {
  const http = axios.create({
    adapter: transport,
    baseURL: serverUrl + API_PREFIX,
    timeout: REQUEST_TIMEOUT_MS,
    // Fastify ignores the default array format, `tags[]=x`.
    paramsSerializer: { indexes: null },
  });
  http.interceptors.response.use(undefined, error => {
    throw convertError(error);
  });
  return http;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error) || isCancel(error as unknown)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(0, 'network_error', error.message);
  }
  const { status, data } = error.response;
  return new ApiError(
    status,
    data?.code ?? 'unknown',
    data?.message ?? error.message,
    data?.fields,
  );
}
