import { randomUUID } from 'node:crypto';
import { createDemoMessage } from '../../dev/demo/chat.ts';
import { createDemoRelationship } from '../../dev/demo/relationships.ts';
import type {
  ApiDriver,
  Identified,
  SignedInAccount,
} from '../../dev/routes/api-driver.ts';
import {
  fileReport,
  publishPost,
  publishReply,
  uploadPhoto,
} from '../../dev/routes/request-context.ts';
import { FLAGGED_TEXT } from '../factories/community.ts';
import { createScenario, type Scenario } from './scenario.ts';
import { type ViewerName, VIEWERS } from './viewers.ts';

const SUBJECT_BIRTH_DATE = '1951-03-09';

interface Setup extends Scenario {
  moderator: SignedInAccount;
  /** A friend of the subject, and a stranger to the viewer. */
  thirdMember: SignedInAccount;
}

/** Unique text without digits, which the contact-detail filter accepts. */
function createMarker() {
  return randomUUID()
    .slice(-12)
    .replace(/\d/g, digit => 'ghijklmnop'.charAt(Number(digit)));
}

function decideItem(
  { api, moderator }: Setup,
  id: string,
  queue: string,
  verdict: object,
) {
  return api.callRoute('POST /moderation/queue-items/{id}/decision', {
    as: moderator,
    path: { id },
    body: { queue, verdict },
  });
}

async function createProfile(setup: Setup) {
  const { api, subject } = setup;
  const [intro, job, pendingIntro, pendingEducation] = [
    createMarker(),
    createMarker(),
    createMarker(),
    createMarker(),
  ];
  await api.callRoute('PATCH /me/profile', {
    as: subject,
    body: { intro, detail: { job } },
  });
  const revisions = await api.database.query<Identified>(
    `SELECT id FROM text_revisions WHERE user_id = $1 AND review = 'pending'`,
    [subject.id],
  );
  for (const { id } of revisions) {
    await decideItem(setup, id, 'texts', { review: 'approved' });
  }
  await api.callRoute('PATCH /me/profile', {
    as: subject,
    body: { intro: pendingIntro, detail: { education: pendingEducation } },
  });
  return { intro, job, pendingIntro, pendingEducation };
}

async function createPhotos(setup: Setup) {
  const upload = async (kind: string) =>
    (await uploadPhoto(setup.api, setup.subject, kind)).id;
  const photos = {
    subPhoto: await upload('sub'),
    facePhoto: await upload('face'),
    pendingPhoto: await upload('sub'),
    rejectedPhoto: await upload('face'),
  };
  await decideItem(setup, photos.subPhoto, 'photos', { review: 'approved' });
  await decideItem(setup, photos.facePhoto, 'photos', { review: 'approved' });
  await decideItem(setup, photos.rejectedPhoto, 'photos', {
    review: 'rejected',
    reason: 'someone_else',
  });
  return photos;
}

async function createEntries(setup: Setup) {
  const { api, subject, thirdMember } = setup;
  const texts = {
    post: createMarker(),
    reply: createMarker(),
    flaggedPost: createMarker(),
    flaggedReply: createMarker(),
    hiddenPost: createMarker(),
  };
  const repliedPostId = (await publishPost(api, thirdMember)).id;
  const ids = {
    repliedPost: repliedPostId,
    post: (await publishPost(api, subject, texts.post)).id,
    reply: (await publishReply(api, subject, repliedPostId, texts.reply)).id,
    flaggedPost: (
      await publishPost(api, subject, `${texts.flaggedPost} ${FLAGGED_TEXT}`)
    ).id,
    flaggedReply: (
      await publishReply(
        api,
        subject,
        repliedPostId,
        `${texts.flaggedReply} ${FLAGGED_TEXT}`,
      )
    ).id,
    hiddenPost: (await publishPost(api, subject, texts.hiddenPost)).id,
  };
  const reportId = await fileReport(api, thirdMember, {
    target_kind: 'post',
    target_ref: ids.hiddenPost,
  });
  await decideItem(setup, reportId, 'reports', {
    status: 'actioned',
    hides_content: true,
  });
  return { texts, ids };
}

async function createMessages(
  { api, subject, thirdMember, conversationId }: Setup,
  viewerName: ViewerName,
  facePhotoId: string,
) {
  const { stage = 'requested' } = VIEWERS[viewerName];
  const texts = { message: createMarker(), thirdMemberMessage: createMarker() };
  const sendText = (id: string, body: string) =>
    createDemoMessage(api.services, id, subject.id, { type: 'text', body });

  const friendship = await createDemoRelationship(
    api.services,
    thirdMember.id,
    subject.id,
    'friend',
  );
  const thirdMemberMessage = await sendText(
    friendship.conversation_id ?? '',
    texts.thirdMemberMessage,
  );
  if (stage === 'special' || stage === 'couple') {
    await createDemoMessage(api.services, conversationId, subject.id, {
      type: 'face_share',
      photo_id: facePhotoId,
    });
  }
  const message =
    stage === 'requested'
      ? undefined
      : await sendText(conversationId, texts.message);
  const ids = {
    message: message?.id ?? randomUUID(),
    thirdMemberMessage: thirdMemberMessage.id,
    thirdMemberConversation: thirdMemberMessage.conversation_id,
  };
  return { texts, ids };
}

async function createModerationRecords({
  api,
  subject,
  viewer,
  moderator,
  thirdMember,
}: Setup) {
  const texts = {
    supportRequest: createMarker(),
    caseNote: createMarker(),
    reportNote: createMarker(),
  };
  await api.callRoute('POST /me/support-requests', {
    as: subject,
    body: { topic: 'other', body: texts.supportRequest },
  });
  await api.callRoute('POST /moderation/members/{id}/notes', {
    as: moderator,
    path: { id: subject.id },
    body: { note: texts.caseNote },
  });
  await fileReport(api, subject, {
    target_kind: 'profile',
    target_ref: viewer.id,
    note: texts.reportNote,
  });
  const report = await fileReport(api, thirdMember, {
    target_kind: 'profile',
    target_ref: subject.id,
  });
  return { texts, ids: { report } };
}

/** Gives the subject one of everything. Each fact is a string that occurs in no other member's data. */
export async function createPopulatedScenario(
  api: ApiDriver,
  viewerName: ViewerName,
) {
  const nickname = createMarker();
  const scenario = await createScenario(api, viewerName, {
    nickname,
    birth_date: SUBJECT_BIRTH_DATE,
    has_avatar: true,
  });
  const setup = {
    ...scenario,
    moderator: await api.createModerator(),
    thirdMember: await api.createMember(),
  };
  const profile = await createProfile(setup);
  const photos = await createPhotos(setup);
  const entries = await createEntries(setup);
  const messages = await createMessages(setup, viewerName, photos.facePhoto);
  const records = await createModerationRecords(setup);
  const { storage_path } = await api.database.getRow<{ storage_path: string }>(
    'SELECT storage_path FROM photos WHERE id = $1',
    [photos.subPhoto],
  );
  await api.callRoute('PUT /favorites/{member_id}', {
    as: scenario.viewer,
    path: { member_id: scenario.subject.id },
  });
  await scenario.applyChange();

  return {
    ...scenario,
    ids: { ...photos, ...entries.ids, ...messages.ids, ...records.ids },
    facts: {
      nickname,
      birthDate: SUBJECT_BIRTH_DATE,
      identifier: scenario.subject.identifier,
      storagePath: storage_path,
      ...profile,
      ...photos,
      ...entries.texts,
      ...messages.texts,
      ...records.texts,
    },
  };
}

export type PopulatedScenario = Awaited<
  ReturnType<typeof createPopulatedScenario>
>;
export type FactName = keyof PopulatedScenario['facts'];
export type ResourceName = keyof PopulatedScenario['ids'];
