import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import {
  getCreationPosition,
  loadTimePage,
  type Page,
} from '../http/pagination.ts';
import { MembersService } from '../members/members.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { Clock } from '../time/clock.ts';
import type { NewReply, Reply, ReplyQuery } from './community.schemas.ts';
import { EntriesRepository, type Entry } from './entries.repository.ts';
import { EntryAdmissionService } from './entry-admission.service.ts';
import { RepliesRepository } from './replies.repository.ts';

@Injectable()
export class RepliesService {
  constructor(
    private readonly database: Database,
    private readonly repository: RepliesRepository,
    private readonly entries: EntriesRepository,
    private readonly admission: EntryAdmissionService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsService,
    private readonly clock: Clock,
  ) {}

  async listReplies(
    viewerId: string,
    postId: string,
    query: ReplyQuery,
  ): Promise<Page<Reply>> {
    if (
      !(await this.entries.findVisibleEntry(
        this.database,
        'post',
        viewerId,
        postId,
      ))
    ) {
      throw new NotFoundError();
    }
    const page = await loadTimePage(
      query,
      (after, limit) =>
        this.repository.listReplies(this.database, viewerId, postId, {
          order: query.order,
          after,
          limit,
        }),
      getCreationPosition,
    );
    const summaries = await this.members.getSummaries(
      viewerId,
      page.items.map(row => row.author),
    );
    const items = page.items.flatMap(row => {
      const author = summaries.get(row.author);
      return author ? { ...row, author } : [];
    });
    return { ...page, items };
  }

  async createReply(
    authorId: string,
    postId: string,
    reply: NewReply,
  ): Promise<Reply> {
    const review = await this.admission.admitEntry(authorId, reply.body);
    const row = await this.database.runTransaction(async transaction => {
      await this.assertAcceptsReplies(transaction, authorId, postId);
      const insertedRow = await this.repository.insertReply(transaction, {
        ...reply,
        postId,
        author: authorId,
        review,
        time: this.clock.getTime(),
      });
      if (insertedRow?.review === 'approved') {
        await this.notifyPostAuthor(transaction, insertedRow);
      }
      return (
        insertedRow ??
        this.repository.getReplyByClientId(
          transaction,
          authorId,
          reply.client_id,
        )
      );
    });
    return {
      ...row,
      author: await this.members.getSummary(authorId, authorId),
    };
  }

  async notifyPostAuthor(
    transaction: Transaction,
    reply: Entry,
  ): Promise<void> {
    const post = await this.repository.getPostAuthor(
      transaction,
      reply.post_id,
    );
    if (post.author !== reply.author) {
      await this.notifications.createNotification(transaction, {
        userId: post.author,
        kind: 'post_replied',
        actorId: reply.author,
        targetId: reply.post_id,
      });
    }
  }

  private async assertAcceptsReplies(
    transaction: Transaction,
    authorId: string,
    postId: string,
  ): Promise<void> {
    const post = await this.repository.lockPost(transaction, authorId, postId);
    if (!post) {
      throw new NotFoundError();
    }
    if (!post.is_published) {
      throw new ApiError(
        409,
        'post_not_published',
        'The post is hidden or not approved.',
      );
    }
  }
}
