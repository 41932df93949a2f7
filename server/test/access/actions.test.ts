import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ROUTES } from '../../dev/routes/openapi-routes.ts';
import { createRequestContext } from '../../dev/routes/request-context.ts';
import { createValidRequest } from '../../dev/routes/valid-requests.ts';
import { createApiDriver } from '../support/api-driver.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  getExpectedOutcome,
  observeOutcome,
  requestMissingResource,
} from './outcomes.ts';
import { DECLARED_PROBES } from './probes.ts';
import { ROUTE_AUDIENCES } from './route-audiences.ts';
import { createScenario } from './scenario.ts';
import { ENDED, EVERYONE, SEEING, type ViewerName } from './viewers.ts';

const PROPOSAL = { proposal_id: randomUUID() };

// One scenario per viewer runs them in this order: only the last two change whom the viewer sees.
const MEMBER_ACTIONS: [
  route: string,
  existsFor: ViewerName[],
  body?: object,
][] = [
  ['POST /relationships/{member_id}/request', SEEING],
  ['POST /relationships/{member_id}/approve', SEEING],
  ['POST /relationships/{member_id}/decline', SEEING],
  ['POST /relationships/{member_id}/cancel', SEEING],
  ['POST /relationships/{member_id}/propose', SEEING, { stage: 'special' }],
  ['POST /relationships/{member_id}/accept-proposal', SEEING, PROPOSAL],
  ['POST /relationships/{member_id}/decline-proposal', SEEING, PROPOSAL],
  ['POST /relationships/{member_id}/withdraw-proposal', SEEING, PROPOSAL],
  [
    'POST /relationships/{member_id}/step-back',
    SEEING,
    { from_stage: 'special' },
  ],
  ['POST /relationships/{member_id}/unfriend', SEEING],
  ['DELETE /favorites/{member_id}', EVERYONE],
  ['PUT /blocks/{member_id}', [...SEEING, ...ENDED]],
  ['DELETE /blocks/{member_id}', EVERYONE],
];

const OWNER_ONLY_ROUTES = [
  'DELETE /me/photos/{id}',
  'DELETE /me/sessions/{id}',
  'PUT /me/warnings/{id}/acknowledgment',
  'DELETE /posts/{id}',
  'DELETE /replies/{id}',
  'GET /shop/operations/{idempotency_key}',
];

const server = useTestServer();

test('every member route that names a resource has a declared expectation', () => {
  const declaredNames = [
    ...DECLARED_PROBES.map(({ route }) => route),
    ...MEMBER_ACTIONS.map(([route]) => route),
    ...OWNER_ONLY_ROUTES,
  ];

  const undeclaredRoutes = ROUTES.filter(
    ({ name }) =>
      /\{\w*(id|key)\}/.test(name) &&
      ROUTE_AUDIENCES.get(name)?.includes('verified') &&
      !ROUTE_AUDIENCES.get(name)?.includes('signed out') &&
      !declaredNames.includes(name),
  );

  expect(undeclaredRoutes.map(({ name }) => name)).toEqual([]);
});

test.each(EVERYONE)(
  '%s reaches the subject with exactly the permitted actions',
  async viewerName => {
    const { api, subject, caller, applyChange } = await createScenario(
      createApiDriver(server),
      viewerName,
    );
    await applyChange();

    for (const [route, existsFor, body] of MEMBER_ACTIONS) {
      const { outcome, text } = await observeOutcome(api, route, {
        as: caller,
        path: { member_id: subject.id },
        body,
      });

      expect
        .soft(outcome, route)
        .toBe(getExpectedOutcome(route, viewerName, existsFor));
      expect.soft(text, route).not.toContain(subject.identifier);
    }
  },
);

describe.each(ROUTES.filter(({ name }) => OWNER_ONLY_ROUTES.includes(name)))(
  '$name',
  route => {
    test('answers another member as for a missing resource, and leaves it to its owner', async () => {
      const context = await createRequestContext(createApiDriver(server));
      const { api, friend } = context;
      const ownerRequest = await createValidRequest(context, route);
      const friendRequest = { ...ownerRequest, as: friend };

      const response = await api.sendRequest(route.name, friendRequest);

      expect(response).toEqual(
        await requestMissingResource(api, route.name, friendRequest),
      );
      expect(
        (await api.sendRequest(route.name, ownerRequest)).status,
      ).toBeLessThan(300);
    });
  },
);
