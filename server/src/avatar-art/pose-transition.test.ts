import { expect, test } from 'vitest';
import { getJointTransforms } from '../../../avatar/joints.ts';
import { MOTION_CODES } from '../../../avatar/motion-codes.ts';
import { resolvePose } from '../../../avatar/pose.ts';
import {
  createPoseTransition,
  interpolateJointTransforms,
} from '../../../avatar/pose-transition.ts';
import { catalog } from '../../test/support/avatar-art.ts';

const poses = MOTION_CODES.map(code =>
  getJointTransforms(resolvePose(catalog, code, 'feminine')),
);
const transitions = poses.flatMap(from =>
  poses.map(to => createPoseTransition(from, to)),
);

test.each(['right_forearm', 'left_forearm'] as const)(
  '%s turns at most 180 degrees between any two motions',
  joint => {
    const angles = transitions.map(({ from, to }) =>
      Math.abs(to[joint].rotation - from[joint].rotation),
    );

    expect(Math.max(...angles)).toBeLessThanOrEqual(180);
  },
);

test('a wide sleeve hangs vertically halfway between any two motions', () => {
  for (const transition of transitions) {
    const { right_shoulder, right_forearm, right_drape } =
      interpolateJointTransforms(transition, 0.5, 0);

    expect(
      right_shoulder.rotation + right_forearm.rotation + right_drape.rotation,
    ).toBeCloseTo(0);
  }
});
