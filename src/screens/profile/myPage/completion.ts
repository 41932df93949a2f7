import type { OwnPhoto, PhotoKind } from '../../../api/photos';
import type { OwnProfile } from '../../../api/profile';
import type { Schemas } from '../../../api/types';

/** In the order in which they are suggested. */
export const COMPLETION_STEPS = [
  'verification',
  'intro',
  'subPhoto',
  'detail',
  'facePhoto',
] as const;

export type CompletionStep = (typeof COMPLETION_STEPS)[number];

/** A step in review counts as complete, and a rejected one does not. */
export function listRemainingSteps(
  verification: Schemas['VerificationStatus'],
  profile: OwnProfile,
  photos: OwnPhoto[],
): CompletionStep[] {
  function hasPhoto(kind: PhotoKind): boolean {
    return photos.some(
      photo => photo.kind === kind && photo.review !== 'rejected',
    );
  }

  function hasValue([field, value]: [string, unknown]): boolean {
    const isRejected = profile.reviews.some(
      review => review.field === field && review.review === 'rejected',
    );
    return Boolean(value) && !isRejected;
  }

  const isComplete: Record<CompletionStep, boolean> = {
    verification: verification === 'pending' || verification === 'approved',
    intro: profile.published.intro !== '' || hasValue(['intro', profile.intro]),
    subPhoto: hasPhoto('sub'),
    detail: Object.entries(profile.detail).some(hasValue),
    facePhoto: hasPhoto('face'),
  };
  return COMPLETION_STEPS.filter(step => !isComplete[step]);
}
