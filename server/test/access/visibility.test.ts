import { beforeAll, describe, expect, test } from 'vitest';
import { ROUTES } from '../../dev/routes/openapi-routes.ts';
import { createApiDriver } from '../support/api-driver.ts';
import { useTestServer } from '../support/test-server.ts';
import { getExpectedOutcome, observeOutcome } from './outcomes.ts';
import { DECLARED_PROBES, type Probe } from './probes.ts';
import {
  createPopulatedScenario,
  type PopulatedScenario,
} from './subject-data.ts';
import { EVERYONE } from './viewers.ts';

// Every other GET route without required input must reveal nothing about the subject.
const DEFAULT_PROBES: Probe[] = ROUTES.filter(
  ({ name, parameters }) =>
    name.startsWith('GET') &&
    !parameters.some(({ required }) => required) &&
    !DECLARED_PROBES.some(({ route }) => route === name),
).map(({ name }) => ({ route: name }));

const TITLED_PROBES = [...DECLARED_PROBES, ...DEFAULT_PROBES].map(
  probe =>
    [
      probe.variant ? `${probe.route} (${probe.variant})` : probe.route,
      probe,
    ] as const,
);

const server = useTestServer();

describe.each(EVERYONE)('%s', viewerName => {
  let scenario: PopulatedScenario;

  beforeAll(async () => {
    scenario = await createPopulatedScenario(
      createApiDriver(server),
      viewerName,
    );
  });

  test.each(TITLED_PROBES)(
    '%s reveals exactly the permitted facts',
    async (
      _title,
      { route, createRequest, existsFor = EVERYONE, reveals = {} },
    ) => {
      const request = { ...createRequest?.(scenario), as: scenario.caller };

      const { outcome, text } = await observeOutcome(
        scenario.api,
        route,
        request,
      );

      const foundFacts = Object.entries(scenario.facts).filter(([, value]) =>
        text.includes(value),
      );
      const permittedFacts = Object.entries(reveals).filter(([, viewers]) =>
        viewers.includes(viewerName),
      );
      expect(outcome).toBe(getExpectedOutcome(route, viewerName, existsFor));
      expect(foundFacts.map(([name]) => name).sort()).toEqual(
        permittedFacts.map(([name]) => name).sort(),
      );
    },
  );
});
