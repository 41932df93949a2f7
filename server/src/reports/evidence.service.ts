import { Injectable } from '@nestjs/common';
import { BlocksService } from '../blocks/blocks.service.ts';
import { MessageEvidenceService } from '../chat/message-evidence.service.ts';
import type { StoredMessage } from '../chat/present-message.ts';
import type { EntryKind } from '../community/entries.repository.ts';
import { EntriesService } from '../community/entries.service.ts';
import { Database } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { ReportsRepository } from './reports.repository.ts';
import type { NewReport } from './reports.schemas.ts';

export interface Evidence {
  targetUserId: string;
  /** The name that the reporter knows, for an account that has since lost its own. */
  knownNickname?: string | null;
  text?: string | null;
  messages?: StoredMessage[];
  photo?: Buffer;
}

/** Copies what a report is about. Throws NotFoundError for what the reporter could not have seen. */
@Injectable()
export class EvidenceService {
  constructor(
    private readonly database: Database,
    private readonly repository: ReportsRepository,
    private readonly blocks: BlocksService,
    private readonly entries: EntriesService,
    private readonly messageEvidence: MessageEvidenceService,
    private readonly photos: PhotosService,
  ) {}

  collectEvidence(
    reporterId: string,
    { target_kind, target_ref, includes_messages = false }: NewReport,
  ): Promise<Evidence> {
    switch (target_kind) {
      case 'profile':
        return this.collectProfile(reporterId, target_ref, includes_messages);
      case 'message':
        return this.collectMessage(reporterId, target_ref);
      case 'photo':
        return this.collectPhoto(reporterId, target_ref);
      case 'post':
      case 'reply':
        return this.collectEntry(reporterId, target_kind, target_ref);
    }
  }

  private async collectProfile(
    reporterId: string,
    memberId: string,
    includesMessages: boolean,
  ): Promise<Evidence> {
    const member = await this.blocks.getKnownMember(reporterId, memberId);
    const { text } = await this.repository.getProfileTexts(
      this.database,
      memberId,
    );
    const messages =
      includesMessages || member.is_ended_connection
        ? await this.messageEvidence.listFinalMessages(
            this.database,
            reporterId,
            memberId,
          )
        : [];
    return {
      targetUserId: memberId,
      knownNickname: member.nickname,
      text,
      messages,
    };
  }

  private async collectMessage(
    reporterId: string,
    messageId: string,
  ): Promise<Evidence> {
    const evidence = await this.messageEvidence.findMessageEvidence(
      this.database,
      reporterId,
      messageId,
    );
    if (!evidence) {
      throw new NotFoundError();
    }
    const { reportedMessage, precedingMessages } = evidence;
    return {
      targetUserId: reportedMessage.sender_id,
      messages: [...precedingMessages, reportedMessage],
      photo: reportedMessage.photo_id
        ? await this.findSharedPhoto(reportedMessage.photo_id)
        : undefined,
    };
  }

  private async collectPhoto(
    reporterId: string,
    photoId: string,
  ): Promise<Evidence> {
    const photo = await this.photos.readPhoto(reporterId, photoId, 'full');
    const owner = await this.repository.findPhotoOwner(this.database, photoId);
    if (!owner) {
      throw new NotFoundError();
    }
    return { targetUserId: owner.user_id, photo };
  }

  private async collectEntry(
    reporterId: string,
    kind: EntryKind,
    id: string,
  ): Promise<Evidence> {
    const entry = await this.entries.findVisibleEntry(kind, reporterId, id);
    if (!entry) {
      throw new NotFoundError();
    }
    return { targetUserId: entry.author, text: entry.body };
  }

  // The sender may have deleted the photo since sharing it.
  private async findSharedPhoto(photoId: string): Promise<Buffer | undefined> {
    const owner = await this.repository.findPhotoOwner(this.database, photoId);
    return owner && this.photos.readPhotoForModerator(photoId, 'full');
  }
}
