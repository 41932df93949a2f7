import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../../http/access.decorator.ts';
import { idSchema } from '../../http/common.schemas.ts';
import type { Page } from '../../http/pagination.ts';
import { Responds } from '../../http/responds.decorator.ts';
import { AccountActionsService } from './account-actions.service.ts';
import {
  type AccountAction,
  accountActionSchema,
  type CaseNote,
  caseNoteSchema,
  type CaseSummary,
  caseSummaryPageSchema,
  type MemberCase,
  memberCaseSchema,
  type MemberLookup,
  memberLookupSchema,
} from './cases.schemas.ts';
import { CasesService } from './cases.service.ts';

@Controller('moderation')
@Access('moderator')
export class CasesController {
  constructor(
    private readonly accountActions: AccountActionsService,
    private readonly cases: CasesService,
  ) {}

  // A POST keeps e-mail addresses and phone numbers out of URLs and their logs.
  @Post('member-lookup')
  @Responds(200, caseSummaryPageSchema)
  findMembers(
    @Body({ schema: memberLookupSchema }) lookup: MemberLookup,
  ): Promise<Page<CaseSummary>> {
    return this.cases.findMembers(lookup);
  }

  @Get('members/:id')
  @Responds(200, memberCaseSchema)
  getCase(
    @Param('id', { schema: idSchema }) memberId: string,
  ): Promise<MemberCase> {
    return this.cases.getCase(memberId);
  }

  @Post('members/:id/actions')
  @Responds(204)
  performAction(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) memberId: string,
    @Body({ schema: accountActionSchema }) action: AccountAction,
  ): Promise<void> {
    return this.accountActions.performAction(
      { moderatorId: user.id, memberId },
      action,
    );
  }

  @Post('members/:id/notes')
  @Responds(204)
  addNote(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) memberId: string,
    @Body({ schema: caseNoteSchema }) { note, client_id }: CaseNote,
  ): Promise<void> {
    return this.cases.addNote(
      { moderatorId: user.id, memberId, clientId: client_id },
      note,
    );
  }
}
