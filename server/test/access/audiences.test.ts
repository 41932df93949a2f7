import { beforeAll, expect, test } from 'vitest';
import type { SignedInAccount } from '../../dev/routes/api-driver.ts';
import { ROUTES } from '../../dev/routes/openapi-routes.ts';
import {
  createRequestContext,
  type RequestContext,
} from '../../dev/routes/request-context.ts';
import { createValidRequest } from '../../dev/routes/valid-requests.ts';
import { createApiDriver } from '../support/api-driver.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  ACCOUNT_FACTORIES,
  ACCOUNT_KINDS,
  type AccountKind,
} from './accounts.ts';
import { isRefusal, ROUTE_AUDIENCES } from './route-audiences.ts';

// These routes change the caller's kind or end its session.
const SINGLE_USE_ROUTES = ['POST /me', 'DELETE /me', 'DELETE /auth/session'];

const server = useTestServer();
const accounts = new Map<AccountKind, SignedInAccount | undefined>();
let context: RequestContext;

beforeAll(async () => {
  context = await createRequestContext(createApiDriver(server));
  for (const kind of ACCOUNT_KINDS) {
    accounts.set(kind, await ACCOUNT_FACTORIES[kind](context.api));
  }
});

test('every route of openapi.json has a declared audience', () => {
  expect([...ROUTE_AUDIENCES.keys()].sort()).toEqual(
    ROUTES.map(({ name }) => name).sort(),
  );
});

test.each(ROUTES.map(route => [route.name, route] as const))(
  '%s admits exactly its audience',
  async (name, route) => {
    const request = await createValidRequest(context, route);

    const admittedKinds = [];
    for (const kind of ACCOUNT_KINDS) {
      const as = SINGLE_USE_ROUTES.includes(name)
        ? await ACCOUNT_FACTORIES[kind](context.api)
        : accounts.get(kind);
      const { status, text } = await context.api.sendRequest(name, {
        ...request,
        as,
      });
      expect(status, `${kind}: ${text}`).toBeLessThan(500);
      if (!isRefusal(status)) {
        admittedKinds.push(kind);
      }
    }

    expect(admittedKinds.sort()).toEqual(ROUTE_AUDIENCES.get(name)?.toSorted());
  },
);
