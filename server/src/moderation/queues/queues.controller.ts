import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../../http/access.decorator.ts';
import { idSchema } from '../../http/common.schemas.ts';
import { Responds } from '../../http/responds.decorator.ts';
import {
  type ClaimRequest,
  claimRequestSchema,
  type QueueItem,
  queueItemListSchema,
  type QueueStatus,
  queueStatusListSchema,
} from './queues.schemas.ts';
import { QueuesService } from './queues.service.ts';

@Controller('moderation')
@Access('moderator')
export class QueuesController {
  constructor(private readonly queues: QueuesService) {}

  @Get('queues')
  @Responds(200, queueStatusListSchema)
  async listStatuses(): Promise<{ items: QueueStatus[] }> {
    return { items: await this.queues.listStatuses() };
  }

  @Put('claims')
  @Responds(200, queueItemListSchema)
  async claimItems(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: claimRequestSchema }) request: ClaimRequest,
  ): Promise<{ items: QueueItem[] }> {
    return { items: await this.queues.claimItems(user.id, request) };
  }

  @Get('members/:id/queue-items')
  @Responds(200, queueItemListSchema)
  async listMemberItems(
    @Param('id', { schema: idSchema }) memberId: string,
  ): Promise<{ items: QueueItem[] }> {
    return { items: await this.queues.listMemberItems(memberId) };
  }
}
