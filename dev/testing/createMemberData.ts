import type { MemberCard } from '../../src/api/memberCards';
import type { MemberProfile } from '../../src/api/members';
import type { Relationship } from '../../src/api/relationships';

/** Defaults to Ren, a verified stranger whose id is `ren`. */
export function createMemberCard(
  overrides: Partial<MemberCard> = {},
): MemberCard {
  return {
    id: 'ren',
    nickname: 'Ren',
    age: 29,
    prefecture: 'tokyo',
    gender: 'male',
    purpose: 'dating',
    is_verified: true,
    avatar_hash: null,
    score: 35,
    tag_points: 10,
    purpose_points: 20,
    prefecture_points: 5,
    shared_tags: ['cooking'],
    stage: null,
    is_favorite: false,
    ...overrides,
  };
}

export function createMemberProfile(
  overrides: Partial<MemberProfile> = {},
): MemberProfile {
  return {
    ...createMemberCard(),
    intro: 'I cook on weekends.',
    tags: ['cooking'],
    detail: null,
    photos: [],
    ...overrides,
  };
}

export function createRelationship(
  overrides: Partial<Relationship> = {},
): Relationship {
  return {
    member_id: 'ren',
    stage: null,
    request_direction: null,
    conversation_id: null,
    friends_since: null,
    proposal: null,
    next_request_at: null,
    next_proposal_at: null,
    ...overrides,
  };
}
