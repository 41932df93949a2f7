import { ACCOUNT_REQUESTS } from './account-requests.ts';
import type { RouteRequest } from './api-driver.ts';
import { AVATAR_REQUESTS } from './avatar-requests.ts';
import { MODERATION_REQUESTS } from './moderation-requests.ts';
import type { Route } from './openapi-routes.ts';
import type { RequestContext, RequestFactories } from './request-context.ts';
import { SHOP_REQUESTS } from './shop-requests.ts';
import { SOCIAL_REQUESTS } from './social-requests.ts';

const REQUEST_FACTORIES: RequestFactories = {
  ...ACCOUNT_REQUESTS,
  ...AVATAR_REQUESTS,
  ...MODERATION_REQUESTS,
  ...SHOP_REQUESTS,
  ...SOCIAL_REQUESTS,
};

/**
 * Returns a request that the route answers with 2xx. A route without required
 * input needs no factory. The default caller is the context's member or moderator.
 */
export async function createValidRequest(
  context: RequestContext,
  route: Route,
): Promise<RouteRequest> {
  const createRequest = REQUEST_FACTORIES[route.name];
  const requiresInput =
    route.requestBody || route.parameters.some(({ required }) => required);
  if (!createRequest && requiresInput) {
    throw new Error(
      `${route.name} requires input: add a request factory in dev/routes/.`,
    );
  }
  // Callers repeat a request more often than the abuse limits allow.
  await context.api.database.query('DELETE FROM rate_limits');
  return {
    as: route['x-access'] === 'moderator' ? context.moderator : context.member,
    ...(await createRequest?.(context)),
  };
}
