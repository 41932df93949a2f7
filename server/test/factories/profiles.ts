import type {
  TextField,
  TextRejectionReason,
} from '../../src/profiles/profiles.schemas.ts';
import { ProfilesService } from '../../src/profiles/profiles.service.ts';
import type { ReviewDecision } from '../../src/reviews/review.ts';
import type { TestServer } from '../support/test-server.ts';
import { createModerator } from './accounts.ts';

export async function getRevisionId(
  server: TestServer,
  member: { id: string },
  field: TextField,
) {
  const { id } = await server.database.getRow<{ id: string }>(
    'SELECT id FROM text_revisions WHERE user_id = $1 AND field = $2',
    [member.id, field],
  );
  return id;
}

export async function decideRevision(
  server: TestServer,
  revisionId: string,
  decision: ReviewDecision<TextRejectionReason> = { review: 'approved' },
) {
  const moderator = await createModerator(server);
  return server.database.runTransaction(transaction =>
    server.get(ProfilesService).decideTextRevision(transaction, {
      revisionId,
      moderatorId: moderator.id,
      decision,
    }),
  );
}
