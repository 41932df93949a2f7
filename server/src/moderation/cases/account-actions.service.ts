import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { AccountStatus } from '../../accounts/accounts.schemas.ts';
import { AccountsService } from '../../accounts/accounts.service.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { JobsService } from '../../jobs/jobs.service.ts';
import { RelationshipsService } from '../../relationships/relationships.service.ts';
import { Clock } from '../../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../../time/durations.ts';
import { WarningsService } from '../../warnings/warnings.service.ts';
import type { AuditContext } from '../audit-log/audit-log.repository.ts';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { CasesRepository } from './cases.repository.ts';
import type { AccountAction } from './cases.schemas.ts';
import { CasesService } from './cases.service.ts';

type ActionOfType<Type extends AccountAction['type']> = Extract<
  AccountAction,
  { type: Type }
>;

const ALLOWED_STATUSES: Record<AccountAction['type'], AccountStatus[]> = {
  warn: ['active', 'suspended'],
  suspend: ['active', 'suspended'],
  remove: ['active', 'suspended', 'deleted'],
  reinstate: ['suspended', 'removed'],
};

function isAlreadyApplied(
  { type }: AccountAction,
  status: AccountStatus,
): boolean {
  return (
    (type === 'remove' && status === 'removed') ||
    (type === 'reinstate' && status === 'active')
  );
}

@Injectable()
export class AccountActionsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: CasesRepository,
    private readonly accounts: AccountsService,
    private readonly auditLog: AuditLogService,
    private readonly cases: CasesService,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly relationships: RelationshipsService,
    private readonly warnings: WarningsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('end-suspensions', '* * * * *', () =>
      this.endExpiredSuspensions(),
    );
  }

  performAction(context: AuditContext, action: AccountAction): Promise<void> {
    return this.database.runTransaction(transaction =>
      this.applyAction(
        transaction,
        { ...context, clientId: action.client_id },
        action,
      ),
    );
  }

  /** Throws `action_not_applicable` when the account's status excludes the action. */
  async applyAction(
    transaction: Transaction,
    context: AuditContext,
    action: AccountAction,
  ): Promise<void> {
    const status = await this.cases.lockMember(transaction, context.memberId);
    if (
      isAlreadyApplied(action, status) ||
      (await this.auditLog.hasEntry(transaction, context))
    ) {
      return;
    }
    if (!ALLOWED_STATUSES[action.type].includes(status)) {
      throw new ApiError(
        409,
        'action_not_applicable',
        `"${action.type}" does not apply to an account with status "${status}".`,
      );
    }
    switch (action.type) {
      case 'warn':
        return this.warnMember(transaction, context, action);
      case 'suspend':
        return this.suspendMember(transaction, context, action);
      case 'remove':
        return this.removeMember(transaction, context, action);
      case 'reinstate':
        return this.activateMember(transaction, context, 'member_reinstated');
    }
  }

  endExpiredSuspensions(): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const members = await this.repository.lockExpiredSuspensions(
        transaction,
        this.clock.getTime(),
      );
      for (const { id } of members) {
        await this.activateMember(
          transaction,
          { moderatorId: null, memberId: id },
          'suspension_ended',
        );
      }
    });
  }

  private async warnMember(
    transaction: Transaction,
    context: AuditContext,
    { reason, note }: ActionOfType<'warn'>,
  ): Promise<void> {
    await this.warnings.createWarning(transaction, {
      userId: context.memberId,
      reason,
      note,
    });
    await this.auditLog.recordAction(transaction, context, {
      action: 'member_warned',
      reason,
      note,
    });
  }

  private async suspendMember(
    transaction: Transaction,
    context: AuditContext,
    action: ActionOfType<'suspend'>,
  ): Promise<void> {
    const { memberId } = context;
    const suspendedUntil = addMilliseconds(
      this.clock.getTime(),
      action.day_count * DAY_MS,
    );
    await this.accounts.setStatus(transaction, memberId, {
      status: 'suspended',
      reason: action.reason,
      note: action.note,
      suspendedUntil,
    });
    await this.relationships.publishAccountVisibility(
      transaction,
      memberId,
      false,
    );
    await this.auditLog.recordAction(transaction, context, {
      action: 'member_suspended',
      reason: action.reason,
      note: action.note,
      suspendedUntil,
    });
  }

  private async removeMember(
    transaction: Transaction,
    context: AuditContext,
    action: ActionOfType<'remove'>,
  ): Promise<void> {
    const { memberId } = context;
    await this.accounts.setStatus(transaction, memberId, {
      status: 'removed',
      reason: action.reason,
      note: action.note,
    });
    await this.relationships.endAllRelationships(
      transaction,
      memberId,
      'removed',
    );
    await this.auditLog.recordAction(transaction, context, {
      action: 'member_removed',
      reason: action.reason,
      note: action.note,
    });
  }

  private async activateMember(
    transaction: Transaction,
    context: AuditContext,
    action: 'member_reinstated' | 'suspension_ended',
  ): Promise<void> {
    await this.accounts.setStatus(transaction, context.memberId, {
      status: 'active',
    });
    await this.relationships.publishAccountVisibility(
      transaction,
      context.memberId,
      true,
    );
    await this.auditLog.recordAction(transaction, context, { action });
  }
}
