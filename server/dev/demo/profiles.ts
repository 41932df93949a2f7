import sharp from 'sharp';
import { TAGS } from '../../src/catalog/tags.ts';
import { Database } from '../../src/database/database.ts';
import type { PhotoKind } from '../../src/photos/photos.schemas.ts';
import { PhotosService } from '../../src/photos/photos.service.ts';
import type { ProfileChanges } from '../../src/profiles/profiles.schemas.ts';
import { ProfilesService } from '../../src/profiles/profiles.service.ts';
import { DAY_MS, HOUR_MS } from '../../src/time/durations.ts';
import { VerificationService } from '../../src/verification/verification.service.ts';
import type { DemoContext, DemoMember, DemoSeeder } from './demo-context.ts';
import {
  EDUCATIONS,
  INTRO_BY_NAME,
  INTRO_TEMPLATES,
  JOBS,
  PENDING_INTRO_BY_NAME,
} from './profile-texts.ts';
import { drawFacePicture } from './sample-images/face-picture.ts';
import { HOBBY_PICTURES } from './sample-images/hobby-pictures.ts';
import { drawIdPicture, ID_PICTURE_MASKS } from './sample-images/id-picture.ts';

const FACE_PHOTO_MEMBER_COUNT = 12;
const SUB_PHOTO_MEMBER_COUNT = 24;
const PENDING_VERIFICATION_NAMES = ['leo', 'haruto', 'yui', 'mei'];

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function getName(member: DemoMember): string {
  return member.identifier.replace(/@.*/, '');
}

function renderPicture(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

function createChanges(member: DemoMember, index: number): ProfileChanges {
  const { language } = member;
  const hobby =
    TAGS.find(tag => tag.id === member.tags[0])?.name[language] ?? '';
  return {
    intro:
      INTRO_BY_NAME[getName(member)] ??
      pickItem(INTRO_TEMPLATES[language], index).replace(
        '{hobby}',
        hobby.toLowerCase(),
      ),
    detail: {
      height: (member.gender === 'male' ? 166 : 153) + ((index * 7 + 8) % 16),
      job: pickItem(JOBS[language], index),
      education: pickItem(EDUCATIONS[language], index),
      drinking: pickItem(['sometimes', 'often', 'sometimes', 'never'], index),
      smoking: index % 9 === 5 ? 'sometimes' : 'never',
    },
  };
}

async function addPhoto(
  { services }: DemoContext,
  member: DemoMember,
  kind: PhotoKind,
  svg: string,
): Promise<void> {
  await services
    .get(PhotosService)
    .addPhoto(member.id, await renderPicture(svg), { kind });
}

function addFacePhoto(
  context: DemoContext,
  member: DemoMember,
  variant: number,
): Promise<void> {
  return addPhoto(
    context,
    member,
    'face',
    drawFacePicture(variant, member.gender === 'female'),
  );
}

async function fillProfile(
  context: DemoContext,
  member: DemoMember,
  index: number,
): Promise<void> {
  await context.services
    .get(ProfilesService)
    .updateProfile(member.id, createChanges(member, index));
  // The first member has no sub photo, so her completion meter shows a next step.
  const subPhotoCount =
    index > 0 && index < SUB_PHOTO_MEMBER_COUNT
      ? pickItem([1, 3, 2, 4], index)
      : 0;
  for (let offset = 0; offset < subPhotoCount; offset += 1) {
    await addPhoto(
      context,
      member,
      'sub',
      pickItem(HOBBY_PICTURES, (index - 1) * 3 + offset),
    );
  }
  if (index < FACE_PHOTO_MEMBER_COUNT) {
    await addFacePhoto(context, member, index);
    // A multiple of 3 keeps the hair color.
    await addFacePhoto(context, member, index + 3);
  }
}

/** Uses the services' own approval, then drops the notifications that it creates. */
async function approveEverything({
  services,
  moderator,
}: DemoContext): Promise<void> {
  const request = {
    moderatorId: moderator.id,
    decision: { review: 'approved' },
  } as const;
  await services.get(Database).runTransaction(async transaction => {
    for (const { id } of await transaction.query<{ id: string }>(
      'SELECT id FROM text_revisions',
    )) {
      await services
        .get(ProfilesService)
        .decideTextRevision(transaction, { ...request, revisionId: id });
    }
    for (const { id } of await transaction.query<{ id: string }>(
      'SELECT id FROM photos',
    )) {
      await services
        .get(PhotosService)
        .decidePhoto(transaction, { ...request, photoId: id });
    }
    await transaction.query(
      `DELETE FROM notifications WHERE kind IN ('text_approved', 'photo_approved')`,
    );
  });
}

async function fillQueues(context: DemoContext): Promise<void> {
  const { services, clock, getMember } = context;
  for (const name of PENDING_VERIFICATION_NAMES) {
    const member = getMember(name);
    const picture = await renderPicture(drawIdPicture(member.birth_date));
    await services
      .get(VerificationService)
      .submitVerification(member.id, picture, ID_PICTURE_MASKS);
    clock.advanceTime(HOUR_MS / 2);
  }
  for (const [name, intro] of Object.entries(PENDING_INTRO_BY_NAME)) {
    await services
      .get(ProfilesService)
      .updateProfile(getMember(name).id, { intro });
  }
  await addFacePhoto(context, getMember('hana'), 6);
  await addPhoto(context, getMember('jin'), 'sub', pickItem(HOBBY_PICTURES, 7));
  await addPhoto(context, getMember('sota'), 'sub', drawFacePicture(2, false));
}

export const seedProfiles: DemoSeeder = async context => {
  context.clock.advanceTime(-30 * DAY_MS);
  await Promise.all(
    context.members.map((member, index) => fillProfile(context, member, index)),
  );
  await approveEverything(context);

  context.clock.resetTime();
  context.clock.advanceTime(-3 * HOUR_MS);
  await fillQueues(context);
};
