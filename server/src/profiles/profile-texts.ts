import { checkContactDetails } from '../text/contact-details.ts';
import type { ProfileChanges, TextField } from './profiles.schemas.ts';

export interface TextChangePlan {
  isPublishedAtOnce: boolean;
  needsReview: boolean;
  isFlagged: boolean;
}

export function getText(
  profile: ProfileChanges,
  field: TextField,
): string | undefined {
  return field === 'job' || field === 'education'
    ? profile.detail?.[field]
    : profile[field];
}

/** Returns a copy of `profile` in which `field` is `text`. */
export function replaceText<Profile extends ProfileChanges>(
  profile: Profile,
  field: TextField,
  text: string | undefined,
): Profile {
  return field === 'job' || field === 'education'
    ? { ...profile, detail: { ...profile.detail, [field]: text } }
    : { ...profile, [field]: text };
}

export function planTextChange(
  field: TextField,
  text: string,
  publishedText: string | undefined,
): TextChangePlan {
  const isFlagged = checkContactDetails(text) === 'flag';
  if (field === 'nickname') {
    // A published nickname may be unreviewed, so returning to it needs a review too.
    return { isPublishedAtOnce: !isFlagged, needsReview: true, isFlagged };
  }
  const needsReview = text !== '' && text !== publishedText;
  return { isPublishedAtOnce: !needsReview, needsReview, isFlagged };
}

/** Returns the name shown in place of a rejected or flagged first nickname. */
export function createNeutralNickname(userId: string): string {
  return `member-${userId.slice(0, 4)}`;
}
