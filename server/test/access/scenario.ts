import { randomUUID } from 'node:crypto';
import type { MemberOptions } from '../../dev/demo/accounts.ts';
import { createDemoRelationship } from '../../dev/demo/relationships.ts';
import type {
  ApiDriver,
  SignedInAccount,
} from '../../dev/routes/api-driver.ts';
import { type Pair, type ViewerName, VIEWERS } from './viewers.ts';

export interface Scenario extends Pair {
  /** The pair's conversation, or an unknown id if they never were friends. */
  conversationId: string;
  /** The viewer, a moderator, or nobody when signed out. */
  caller?: SignedInAccount;
  /** Takes the pair from the viewer's `stage` to its final state. */
  applyChange: () => Promise<unknown>;
}

export async function createScenario(
  api: ApiDriver,
  viewerName: ViewerName,
  subjectOptions?: MemberOptions,
): Promise<Scenario> {
  const { kind, stage, change } = VIEWERS[viewerName];
  const [subject, viewer] = await Promise.all([
    api.createMember(subjectOptions),
    api.createMember({ is_verified: kind !== 'unverified' }),
  ]);
  const relationship =
    stage &&
    (await createDemoRelationship(api.services, viewer.id, subject.id, stage));
  const account = kind === 'moderator' ? await api.createModerator() : viewer;
  return {
    api,
    subject,
    viewer,
    conversationId: relationship?.conversation_id ?? randomUUID(),
    caller: kind === 'signed out' ? undefined : account,
    applyChange: async () => change?.({ api, subject, viewer }),
  };
}
