import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { NotFoundError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';
import { MembersRepository } from './members.repository.ts';
import type { MemberSummary } from './members.schemas.ts';
import { presentSummary } from './present-summary.ts';

@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly repository: MembersRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns summaries by id, without the members that the viewer may not see. */
  async getSummaries(
    viewerId: string,
    memberIds: string[],
    queryable: Queryable = this.database,
  ): Promise<Map<string, MemberSummary>> {
    const rows = await this.repository.listVisibleMembers(
      queryable,
      viewerId,
      memberIds,
    );
    const time = this.clock.getTime();
    return new Map(rows.map(row => [row.id, presentSummary(row, time)]));
  }

  /** Throws NotFoundError when the viewer may not see the member. */
  async getSummary(
    viewerId: string,
    memberId: string,
    queryable: Queryable = this.database,
  ): Promise<MemberSummary> {
    const summaries = await this.getSummaries(viewerId, [memberId], queryable);
    const summary = summaries.get(memberId);
    if (!summary) {
      throw new NotFoundError();
    }
    return summary;
  }
}
