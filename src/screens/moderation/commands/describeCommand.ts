import type { AccountAction } from '../../../api/moderation';
import type { Decision, ModeratorCommand } from '../../../api/moderationQueues';
import { i18n } from '../../../i18n';
import { getMemberName } from '../members/getMemberName';

type Outcome =
  | AccountAction['type']
  | 'approved'
  | 'rejected'
  | 'dismissed'
  | 'actioned'
  | 'hidden'
  | 'answered';

function getOutcome(decision: Decision): Outcome {
  switch (decision.queue) {
    case 'support':
      return decision.reinstates_member ? 'reinstate' : 'answered';
    case 'reports':
      if (decision.verdict.status === 'dismissed') {
        return 'dismissed';
      }
      return (
        decision.verdict.account_action?.type ??
        (decision.verdict.hides_content ? 'hidden' : 'actioned')
      );
    default:
      return decision.verdict.review === 'rejected' &&
        decision.verdict.reason === 'underage'
        ? 'remove'
        : decision.verdict.review;
  }
}

/** `Approved · Leo` */
export function describeCommand(command: ModeratorCommand): string {
  const outcome =
    'decision' in command ? getOutcome(command.decision) : command.action.type;
  return `${i18n.t(`moderation.outcomes.${outcome}`)} · ${getMemberName(
    command.member,
  )}`;
}
