import type { OwnPhoto } from '../../src/api/photos';
import type { OwnProfile, ProfileDetail } from '../../src/api/profile';

export const EMPTY_DETAIL: ProfileDetail = {
  height: null,
  job: '',
  education: '',
  drinking: null,
  smoking: null,
};

export function createOwnProfile(
  overrides: Partial<OwnProfile> = {},
): OwnProfile {
  const published = { nickname: 'Hana', intro: '', detail: EMPTY_DETAIL };
  return {
    ...published,
    tags: ['cooking', 'hiking', 'cats'],
    purpose: 'dating',
    prefecture: 'tokyo',
    reviews: [],
    published,
    ...overrides,
  };
}

export function createOwnPhoto(overrides: Partial<OwnPhoto> = {}): OwnPhoto {
  return {
    id: 'photo-1',
    kind: 'face',
    review: 'approved',
    reason: null,
    note: null,
    created_at: '2026-04-01T00:00:00.000Z',
    ...overrides,
  };
}
