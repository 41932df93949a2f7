import {
  createOwnPhoto,
  createOwnProfile,
  EMPTY_DETAIL,
} from '../../../../dev/testing/createOwnProfile';
import { COMPLETION_STEPS, listRemainingSteps } from './completion';

describe('listRemainingSteps', () => {
  it('lists every step for a new member', () => {
    expect(listRemainingSteps('none', createOwnProfile(), [])).toEqual(
      COMPLETION_STEPS,
    );
  });

  it('counts content in review as complete', () => {
    const profile = createOwnProfile({
      intro: 'Hello',
      detail: { ...EMPTY_DETAIL, smoking: 'never' },
    });
    const photos = [
      createOwnPhoto({ kind: 'sub', review: 'pending' }),
      createOwnPhoto({ kind: 'face', review: 'pending' }),
    ];
    expect(listRemainingSteps('pending', profile, photos)).toEqual([]);
  });

  it('does not count rejected content', () => {
    const profile = createOwnProfile({
      intro: 'Hello',
      reviews: [
        { field: 'intro', review: 'rejected', reason: 'other', note: null },
      ],
    });
    expect(
      listRemainingSteps('rejected', profile, [
        createOwnPhoto({ review: 'rejected' }),
      ]),
    ).toEqual(COMPLETION_STEPS);
  });
});
