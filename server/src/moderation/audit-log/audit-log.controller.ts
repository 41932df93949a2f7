import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../../http/access.decorator.ts';
import type { Page } from '../../http/pagination.ts';
import { Responds } from '../../http/responds.decorator.ts';
import {
  type AuditEntry,
  auditPageSchema,
  type AuditQuery,
  auditQuerySchema,
} from './audit-log.schemas.ts';
import { AuditLogService } from './audit-log.service.ts';

@Controller('moderation/audit-log')
@Access('moderator')
export class AuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @Responds(200, auditPageSchema)
  listEntries(
    @Query({ schema: auditQuerySchema }) query: AuditQuery,
  ): Promise<Page<AuditEntry>> {
    return this.auditLog.listEntries(query);
  }
}
