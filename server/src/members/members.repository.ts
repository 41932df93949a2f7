import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { SummaryRow } from './present-summary.ts';

@Injectable()
export class MembersRepository {
  listVisibleMembers(
    queryable: Queryable,
    viewerId: string,
    memberIds: string[],
  ): Promise<SummaryRow[]> {
    return queryable.query(
      {
        name: 'list_visible_members',
        text: `SELECT member_summaries.*
               FROM member_summaries JOIN visible_members($1) USING (id)
               WHERE id = ANY($2)`,
      },
      [viewerId, memberIds],
    );
  }
}
