import { randomUUID } from 'node:crypto';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Configuration } from '../configuration/configuration.ts';
import { sendError } from './api-error.filter.ts';

export const API_PREFIX = 'api/v1';
export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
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
    done();
  });
  return adapter;
}
