import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import type { TextRejectionReason } from '../profiles/profiles.schemas.ts';
import { type ReviewDecision, ReviewOutdatedError } from '../reviews/review.ts';
import {
  EntriesRepository,
  type Entry,
  type EntryKind,
} from './entries.repository.ts';
import { RepliesService } from './replies.service.ts';

/** Operations that apply to a post and to a reply alike. */
@Injectable()
export class EntriesService {
  constructor(
    private readonly database: Database,
    private readonly repository: EntriesRepository,
    private readonly replies: RepliesService,
  ) {}

  findVisibleEntry(
    kind: EntryKind,
    viewerId: string,
    id: string,
  ): Promise<Entry | undefined> {
    return this.repository.findVisibleEntry(this.database, kind, viewerId, id);
  }

  /** Throws `review_outdated` unless the entry is pending. */
  async decideEntry(
    transaction: Transaction,
    kind: EntryKind,
    id: string,
    decision: ReviewDecision<TextRejectionReason>,
  ): Promise<Entry> {
    const entry = await this.repository.recordDecision(
      transaction,
      kind,
      id,
      decision,
    );
    if (!entry) {
      throw new ReviewOutdatedError();
    }
    if (kind === 'reply' && decision.review === 'approved') {
      await this.replies.notifyPostAuthor(transaction, entry);
    }
    return entry;
  }

  /** Succeeds when the author has already deleted the entry. */
  hideEntry(
    transaction: Transaction,
    kind: EntryKind,
    id: string,
  ): Promise<void> {
    return this.repository.hideEntry(transaction, kind, id);
  }

  async deleteEntry(
    kind: EntryKind,
    authorId: string,
    id: string,
  ): Promise<void> {
    if (
      !(await this.repository.deleteEntry(this.database, kind, authorId, id))
    ) {
      throw new NotFoundError();
    }
  }

  deleteAuthoredEntries(
    transaction: Transaction,
    authorId: string,
  ): Promise<void> {
    return this.repository.deleteAuthoredEntries(transaction, authorId);
  }
}
