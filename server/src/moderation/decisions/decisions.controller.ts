import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  StreamableFile,
} from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../../http/access.decorator.ts';
import { idSchema } from '../../http/common.schemas.ts';
import { Responds, RespondsWithImage } from '../../http/responds.decorator.ts';
import {
  type ReportSnapshot,
  reportSnapshotSchema,
} from '../../reports/reports.schemas.ts';
import { type Decision, decisionSchema } from './decisions.schemas.ts';
import { DecisionsService } from './decisions.service.ts';
import { ItemContentService } from './item-content.service.ts';

@Controller('moderation')
@Access('moderator')
export class DecisionsController {
  constructor(
    private readonly decisions: DecisionsService,
    private readonly itemContent: ItemContentService,
  ) {}

  @Post('queue-items/:id/decision')
  @Responds(204)
  decideItem(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) itemId: string,
    @Body({ schema: decisionSchema }) decision: Decision,
  ): Promise<void> {
    return this.decisions.decideItem(user.id, itemId, decision);
  }

  @Get('queue-items/:id/image')
  @RespondsWithImage('image/jpeg', 'image/png')
  async readImage(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) itemId: string,
  ): Promise<StreamableFile> {
    const { content, type } = await this.itemContent.readImage(user.id, itemId);
    return new StreamableFile(content, { type });
  }

  @Get('reports/:id/snapshot')
  @Responds(200, reportSnapshotSchema)
  readReportSnapshot(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) reportId: string,
  ): Promise<ReportSnapshot> {
    return this.itemContent.readReportSnapshot(user.id, reportId);
  }
}
