import { inspect } from 'node:util';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import type { RouteResponse } from '../../dev/routes/api-driver.ts';
import { type Route, ROUTES } from '../../dev/routes/openapi-routes.ts';
import {
  createRequestContext,
  type RequestContext,
} from '../../dev/routes/request-context.ts';
import { createValidRequest } from '../../dev/routes/valid-requests.ts';
import { createApiDriver } from '../support/api-driver.ts';
import { findSchemaErrors } from '../support/schema-validation.ts';
import { useTestServer } from '../support/test-server.ts';
import { applyMutation, createMutation } from './request-mutations.ts';

const SEED = Number(process.env.REQUEST_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.REQUEST_COUNT ?? 40);

const server = useTestServer();
let sharedContext: RequestContext;

beforeAll(async () => {
  sharedContext = await createRequestContext(createApiDriver(server));
});

/** Returns how the response differs from the route's declaration, or undefined when it does not. */
function findResponseError(
  route: Route,
  { status, mediaType, text }: RouteResponse,
) {
  const declaration = route.responses[status < 400 ? status : 'default'];
  if (status >= 500 || !declaration) {
    return `unexpected status ${status}`;
  }
  if (!declaration.content) {
    return text ? `undeclared ${mediaType} body` : undefined;
  }
  const schema = declaration.content[mediaType ?? '']?.schema;
  if (!schema) {
    return `undeclared media type ${mediaType}`;
  }
  return mediaType === 'application/json'
    ? findSchemaErrors(schema, JSON.parse(text))
    : undefined;
}

function createTestCases(routes: Route[]) {
  return routes.map(route => [route.name, route] as const);
}

test.each(createTestCases(ROUTES))(
  '%s answers a valid request with its declared 2xx response',
  async (_name, route) => {
    const request = await createValidRequest(sharedContext, route);

    const response = await sharedContext.api.sendRequest(route.name, request);

    expect(response.status, response.text).toBeLessThan(300);
    expect(findResponseError(route, response)).toBeUndefined();
  },
);

test.each(
  createTestCases(
    ROUTES.filter(route => route.requestBody || route.parameters.length > 0),
  ),
)(
  '%s answers generated requests with declared responses and no 5xx',
  async (_name, route) => {
    // A generated request can block, suspend or pause the context's accounts.
    const context = await createRequestContext(sharedContext.api);
    const { api, member, friend, moderator, conversationId, postId } = context;
    const knownIds = [
      member.id,
      friend.id,
      moderator.id,
      conversationId,
      postId,
    ];
    const mutations = fc.sample(createMutation(route, knownIds), {
      seed: SEED + ROUTES.indexOf(route),
      numRuns: REQUEST_COUNT,
    });

    const failures = [];
    let request = await createValidRequest(context, route);
    for (const mutation of mutations) {
      const mutatedRequest = applyMutation(request, mutation);
      const response = await api.sendRequest(route.name, mutatedRequest);
      const error = findResponseError(route, response);
      if (error) {
        failures.push(
          `${error}: ${inspect(mutatedRequest[mutation.part], {
            depth: null,
          })}`,
        );
      }
      if (response.status < 300 && !route.name.startsWith('GET')) {
        request = await createValidRequest(context, route);
      }
    }

    expect(failures).toEqual([]);
  },
);
