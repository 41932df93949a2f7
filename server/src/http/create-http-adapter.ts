import { randomUUID } from 'node:crypto';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Configuration } from '../configuration/configuration.ts';
import { sendError } from './api-error.filter.ts';
import { ApiError } from './api-error.ts';

export const API_PREFIX = 'api/v1';
const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
// The largest file, with the form's other fields and delimiters.
const MAX_REQUEST_BYTES = MAX_UPLOAD_BYTES + 256 * 1024;
// To receive a whole request: time for the largest upload at 0.7 Mbit/s.
const REQUEST_TIMEOUT_MS = 120_000;

export function createHttpAdapter({ settings }: Configuration): FastifyAdapter {
  const adapter = new FastifyAdapter({
    frameworkErrors: (
      error: Error,
      _request: FastifyRequest,
      reply: FastifyReply,
    ) => sendError(reply, error),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The database pool closes last, so a request during shutdown can still be served.
    return503OnClosing: false,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    genReqId: () => randomUUID(),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        // The route pattern only: URLs and addresses identify members.
        req: (request: FastifyRequest) => ({
          method: request.method,
          url: request.routeOptions.url,
        }),
      },
    },
  });
  adapter.getInstance().addHook('onRequest', (request, reply, done) => {
    void reply.headers({
      'x-request-id': request.id,
      'cache-control': 'no-store',
    });
    // The multipart parser reports an oversized file only after receiving all of it.
    if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
      sendError(
        reply,
        new ApiError(
          413,
          'payload_too_large',
          `content-length exceeds ${MAX_REQUEST_BYTES} bytes.`,
        ),
      );
      return;
    }
    done();
  });
  return adapter;
}
