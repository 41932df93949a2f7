/** Error code of each invalid request field, by field name. */
export type FieldErrors = Record<string, string>;

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    /** The HTTP status, or 0 when no response arrived. */
    readonly status: number,
    /** The server's error code, `network_error` or `unknown`. */
    readonly code: string,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed later. After such an error its outcome is unknown. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 0 || error.status >= 500)
  );
}
