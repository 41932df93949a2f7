import { HttpException } from '@nestjs/common';
import { ApiError, NotFoundError } from './api-error.ts';

const CODE_BY_STATUS: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

// The PostgreSQL classes 08 (connection), 53 (insufficient resources) and 57
// (shutdown, statement timeout), and the codes of the AggregateError that Node
// throws when every address of a host fails.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ETIMEDOUT|E(HOST|NET)UNREACH|(08|53|57)\w{3})$/;

// pg reports these conditions without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(timeout exceeded when trying to connect|Query read timeout|Connection terminated|Client has encountered a connection error)/;

function getFrameworkStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'statusCode' in error ? Number(error.statusCode) : 500;
}

function isUnavailable(error: Error): boolean {
  return (
    // A failed system call: the disk or the network, whatever its code.
    'syscall' in error ||
    ('code' in error && UNAVAILABLE_CODE_PATTERN.test(String(error.code))) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

/** Converts anything thrown into the error that the client may see. */
export function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof Error) {
    const status = getFrameworkStatus(error);
    if (status === 404) {
      return new NotFoundError();
    }
    if (status < 500) {
      const code = CODE_BY_STATUS[status] ?? 'malformed_request';
      return new ApiError(status, code, error.message);
    }
    if (isUnavailable(error)) {
      return new ApiError(
        503,
        'service_unavailable',
        'The database or file storage is unavailable. Retry the request.',
      );
    }
  }
  return new ApiError(500, 'internal_error', 'An unexpected error occurred.');
}
