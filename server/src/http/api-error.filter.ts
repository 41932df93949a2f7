import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { describeError } from '../logging/describe-error.ts';
import type { ApiError } from './api-error.ts';
import { convertError } from './convert-error.ts';

/** Converts the error for the client, and logs it if the server is at fault. */
export function reportError(reply: FastifyReply, error: unknown): ApiError {
  const apiError = convertError(error);
  if (apiError.status >= 500) {
    reply.log.error(describeError(error), 'request failed');
  }
  return apiError;
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const apiError = reportError(reply, error);
  // A handler's @Header values must not apply to its error response.
  void reply
    .status(apiError.status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(apiError.toResponse());
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}
