import type { QueueItemRow } from '../queues/queues.repository.ts';

/** An AuditContext in which a moderator acts on a queue item. */
export interface ItemContext {
  moderatorId: string;
  memberId: string;
  itemId: string;
}

export function createItemContext(
  moderatorId: string,
  item: QueueItemRow,
): ItemContext {
  return { moderatorId, memberId: item.member_id, itemId: item.id };
}
