import { randomUUID } from 'node:crypto';
import type {
  LiveStage,
  Relationship,
} from '../../src/relationships/relationships.schemas.ts';
import { RelationshipsService } from '../../src/relationships/relationships.service.ts';
import {
  UPGRADE_STAGES,
  type UpgradeStage,
} from '../../src/relationships/state-machine.ts';
import { SearchIndexService } from '../../src/search/search-index.service.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time/durations.ts';
import type { DemoSeeder, ServiceLocator } from './demo-context.ts';

const DEMO_RELATIONSHIPS: [
  requester: string,
  recipient: string,
  stage: LiveStage,
  ageMs: number,
][] = [
  ['theo', 'lina', 'couple', 45 * DAY_MS],
  ['sayo', 'hana', 'special', 42 * DAY_MS],
  ['jin', 'hana', 'friend', 25 * DAY_MS],
  ['hana', 'yuki', 'special', 40 * DAY_MS],
  ['mio', 'hana', 'friend', 21 * DAY_MS],
  ['ren', 'hana', 'friend', 12 * DAY_MS],
  ['kai', 'hana', 'friend', 10 * DAY_MS],
  ['hana', 'sota', 'friend', 9 * DAY_MS],
  ['ren', 'emi', 'friend', 5 * DAY_MS],
  ['aoi', 'hana', 'friend', 4 * DAY_MS],
  ['hana', 'daichi', 'requested', 2 * DAY_MS],
  ['riku', 'hana', 'requested', 26 * HOUR_MS],
  ['hana', 'sam', 'requested', 6 * HOUR_MS],
  ['maya', 'ren', 'requested', 5 * HOUR_MS],
  ['nina', 'hana', 'requested', 3 * HOUR_MS],
  ['riku', 'emi', 'requested', HOUR_MS],
  ['taku', 'hana', 'requested', 12 * MINUTE_MS],
];

/** Returns the id of the proposal. */
export async function createDemoProposal(
  services: ServiceLocator,
  proposerId: string,
  recipientId: string,
  stage: UpgradeStage,
): Promise<string> {
  const proposalId = randomUUID();
  await services
    .get(RelationshipsService)
    .performAction(proposerId, recipientId, {
      type: 'propose',
      stage,
      proposalId,
    });
  return proposalId;
}

/** Takes two strangers to `stage`. The requester makes each proposal; the result is the requester's view. */
export async function createDemoRelationship(
  services: ServiceLocator,
  requesterId: string,
  recipientId: string,
  stage: LiveStage,
): Promise<Relationship> {
  const relationships = services.get(RelationshipsService);
  await relationships.performAction(requesterId, recipientId, {
    type: 'send_request',
  });
  if (stage !== 'requested') {
    await relationships.performAction(recipientId, requesterId, {
      type: 'approve_request',
    });
  }
  const upgradeCount =
    UPGRADE_STAGES.findIndex(upgrade => upgrade === stage) + 1;
  for (const upgrade of UPGRADE_STAGES.slice(0, upgradeCount)) {
    const proposalId = await createDemoProposal(
      services,
      requesterId,
      recipientId,
      upgrade,
    );
    await relationships.performAction(recipientId, requesterId, {
      type: 'accept_proposal',
      proposalId,
    });
  }
  return relationships.getRelationship(requesterId, recipientId);
}

export const seedRelationships: DemoSeeder = async ({
  services,
  clock,
  getMember,
}) => {
  for (const [requester, recipient, stage, ageMs] of DEMO_RELATIONSHIPS) {
    clock.advanceTime(-ageMs);
    await createDemoRelationship(
      services,
      getMember(requester).id,
      getMember(recipient).id,
      stage,
    );
    clock.resetTime();
  }
  await createDemoProposal(
    services,
    getMember('sota').id,
    getMember('hana').id,
    'special',
  );
  await services.get(SearchIndexService).refreshTagCounts();
};
