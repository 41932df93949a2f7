import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { AccountStatus } from '../../accounts/accounts.schemas.ts';
import { AccountsService } from '../../accounts/accounts.service.ts';
import { parseIdentifier } from '../../accounts/identifier.ts';
import { Database, type Transaction } from '../../database/database.ts';
import type { Queryable } from '../../database/queryable.ts';
import { NotFoundError } from '../../http/api-error.ts';
import { idSchema } from '../../http/common.schemas.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { Clock } from '../../time/clock.ts';
import { calculateAge } from '../../time/japan-calendar.ts';
import type { AuditContext } from '../audit-log/audit-log.repository.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { CasesRepository } from './cases.repository.ts';
import type { CaseSummary, MemberCase, MemberLookup } from './cases.schemas.ts';

const positionSchema = z.object({
  nickname: z.string().regex(/^[^\0]*$/),
  id: idSchema,
});

@Injectable()
export class CasesService {
  constructor(
    private readonly database: Database,
    private readonly repository: CasesRepository,
    private readonly accounts: AccountsService,
    private readonly auditLog: AuditLogService,
    private readonly clock: Clock,
  ) {}

  async listSummaries(
    memberIds: string[],
    queryable: Queryable = this.database,
  ): Promise<CaseSummary[]> {
    const time = this.clock.getTime();
    const rows = await this.repository.listMembers(queryable, memberIds);
    return rows.map(({ birth_date, ...member }) => ({
      ...member,
      age: birth_date === null ? null : calculateAge(birth_date, time),
    }));
  }

  async getSummary(
    memberId: string,
    queryable: Queryable = this.database,
  ): Promise<CaseSummary> {
    const [summary] = await this.listSummaries([memberId], queryable);
    if (!summary) {
      throw new NotFoundError();
    }
    return summary;
  }

  async getCase(memberId: string): Promise<MemberCase> {
    return {
      ...(await this.getSummary(memberId)),
      intro: await this.repository.getIntro(this.database, memberId),
      resolved_reports: await this.repository.listResolvedReports(
        this.database,
        memberId,
      ),
    };
  }

  async findMembers({
    text,
    ...query
  }: MemberLookup): Promise<Page<CaseSummary>> {
    const memberId = await this.findExactMatch(text);
    if (memberId) {
      return { items: await this.listSummaries([memberId]), next_cursor: null };
    }
    const page = await loadPage(
      query,
      positionSchema,
      (position, limit) =>
        this.repository.listByNicknamePrefix(
          this.database,
          text,
          position,
          limit,
        ),
      row => row,
    );
    return {
      ...page,
      items: await this.listSummaries(page.items.map(({ id }) => id)),
    };
  }

  /** A case note is an audit entry, so it cannot be edited or deleted. */
  addNote(context: AuditContext, note: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await this.lockMember(transaction, context.memberId);
      if (!(await this.auditLog.hasEntry(transaction, context))) {
        await this.auditLog.recordAction(transaction, context, {
          action: 'note_added',
          note,
        });
      }
    });
  }

  /** Serializes actions on the member until the transaction ends, and returns the status. */
  async lockMember(
    transaction: Transaction,
    memberId: string,
  ): Promise<AccountStatus> {
    const member = await this.repository.lockMemberStatus(
      transaction,
      memberId,
    );
    if (!member) {
      throw new NotFoundError();
    }
    return member.status;
  }

  private async findExactMatch(text: string): Promise<string | undefined> {
    const identifier = parseIdentifier(text);
    return identifier
      ? this.accounts.findUserId(identifier)
      : idSchema.safeParse(text).data;
  }
}
