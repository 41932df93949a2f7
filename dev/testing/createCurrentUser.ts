import type { CurrentUser } from '../../src/api/account';
import { TEST_USER_ID } from './createTokens';

/** Defaults to a registered, verified member with an avatar. */
export function createCurrentUser(
  overrides: Partial<CurrentUser> = {},
): CurrentUser {
  return {
    id: TEST_USER_ID,
    role: 'member',
    status: 'active',
    status_reason: null,
    status_note: null,
    suspended_until: null,
    verification: 'approved',
    is_registered: true,
    email: 'aoi@example.com',
    phone: null,
    nickname: 'Aoi',
    birth_date: '1998-04-12',
    age: 28,
    prefecture: 'tokyo',
    gender: 'female',
    purpose: 'dating',
    tags: ['cooking', 'hiking', 'movies'],
    avatar_hash: 'a1b2c3',
    ...overrides,
  };
}
