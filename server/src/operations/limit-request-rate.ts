import rateLimit from '@fastify/rate-limit';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AccessTokensService } from '../auth/access-tokens.service.ts';
import { getBearerToken } from '../auth/access.guard.ts';
import { Configuration } from '../configuration/configuration.ts';
import { API_PREFIX } from '../http/create-http-adapter.ts';
import { MINUTE_MS } from '../time/durations.ts';

/**
 * Limits each account, or each IP address for signed-out requests. The counters
 * are per process, so a refusal costs no query.
 */
export async function limitRequestRate(
  application: NestFastifyApplication,
): Promise<void> {
  const accessTokens = application.get(AccessTokensService);
  await application.register(rateLimit, {
    max: application.get(Configuration).settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    cache: 100_000,
    // A refused probe would take a working process out of service.
    allowList: request =>
      request.routeOptions.url?.startsWith(`/${API_PREFIX}/health/`) ?? false,
    keyGenerator: request =>
      accessTokens.readClaims(getBearerToken(request))?.sub ?? request.ip,
  });
}
