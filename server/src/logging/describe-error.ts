import pg from 'pg';

export interface ErrorDescription {
  error_name: string;
  error_code?: string;
  constraint?: string;
  stack?: string;
}

/**
 * Describes an error for the log. Messages of PostgreSQL and SMTP errors quote
 * parameter values and recipients, so only their codes and stack frames remain.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { error_name: typeof error };
  }
  const isDatabaseError = error instanceof pg.DatabaseError;
  const mayQuoteData = isDatabaseError || 'responseCode' in error;
  return {
    error_name: error.constructor.name,
    error_code: 'code' in error ? String(error.code) : undefined,
    constraint: isDatabaseError ? error.constraint : undefined,
    stack: mayQuoteData ? error.stack?.replace(error.message, '') : error.stack,
  };
}
