import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { LiveStage } from '../../src/relationships/relationships.schemas.ts';
import { createDemoMessage } from '../demo/chat.ts';
import { createDemoRelationship } from '../demo/relationships.ts';
import type {
  ApiDriver,
  Identified,
  RouteRequest,
  SignedInAccount,
} from './api-driver.ts';

/** The accounts and resources that valid requests refer to. */
export interface RequestContext {
  api: ApiDriver;
  member: SignedInAccount;
  friend: SignedInAccount;
  moderator: SignedInAccount;
  conversationId: string;
  /** A post by `friend`. */
  postId: string;
}

/** Creates whatever the request consumes, so that each call returns one that succeeds. */
export type RequestFactory = (
  context: RequestContext,
) => RouteRequest | Promise<RouteRequest>;

export type RequestFactories = Record<string, RequestFactory>;

const SAMPLE_IMAGE = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();

export function createImageForm(fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([new Uint8Array(SAMPLE_IMAGE)]), 'image.jpg');
  return form;
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export function uploadPhoto(
  api: ApiDriver,
  owner: SignedInAccount,
  kind = 'sub',
): Promise<Identified> {
  return api.callRoute('POST /me/photos', {
    as: owner,
    body: createImageForm({ kind }),
  });
}

export function publishPost(
  api: ApiDriver,
  author: SignedInAccount,
  body = 'What is for dinner?',
): Promise<Identified> {
  return api.callRoute('POST /posts', {
    as: author,
    body: { board: 'cooking', body },
  });
}

export function publishReply(
  api: ApiDriver,
  author: SignedInAccount,
  postId: string,
  body = 'Curry.',
): Promise<Identified> {
  return api.callRoute('POST /posts/{id}/replies', {
    as: author,
    path: { id: postId },
    body: { body },
  });
}

/** Returns the id of the report. */
export async function fileReport(
  api: ApiDriver,
  reporter: SignedInAccount,
  report: object,
): Promise<string> {
  await api.callRoute('POST /reports', {
    as: reporter,
    body: { reason: 'harassment', ...report },
  });
  const { id } = await api.database.getRow<Identified>(
    'SELECT id FROM reports WHERE reporter = $1 ORDER BY created_at DESC LIMIT 1',
    [reporter.id],
  );
  return id;
}

/** Creates a member who requested the relationship, and made each proposal. */
export async function createPartner(
  { api, member }: RequestContext,
  stage: LiveStage,
): Promise<SignedInAccount> {
  const partner = await api.createMember();
  await createDemoRelationship(api.services, partner.id, member.id, stage);
  return partner;
}

export async function createRequestContext(
  api: ApiDriver,
): Promise<RequestContext> {
  const [member, friend, moderator] = await Promise.all([
    api.createMember({ has_avatar: true }),
    api.createMember({ has_avatar: true }),
    api.createModerator(),
  ]);
  const relationship = await createDemoRelationship(
    api.services,
    member.id,
    friend.id,
    'special',
  );
  const conversationId = relationship.conversation_id ?? '';
  await createDemoMessage(api.services, conversationId, friend.id, {
    type: 'text',
    body: 'Hello',
  });
  const post = await publishPost(api, friend);
  await publishReply(api, member, post.id);
  return { api, member, friend, moderator, conversationId, postId: post.id };
}
