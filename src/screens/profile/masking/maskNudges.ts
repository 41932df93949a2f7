import type { MaskEditorAction } from './maskEditorReducer';

const STEP = 0.03;

/** Fixed-size changes, for members who cannot drag. */
const NUDGES = {
  left: { offset: { dx: -STEP, dy: 0 } },
  right: { offset: { dx: STEP, dy: 0 } },
  up: { offset: { dx: 0, dy: -STEP } },
  down: { offset: { dx: 0, dy: STEP } },
  wider: { offset: { dx: STEP, dy: 0 }, corner: 'bottomRight' },
  narrower: { offset: { dx: -STEP, dy: 0 }, corner: 'bottomRight' },
  taller: { offset: { dx: 0, dy: STEP }, corner: 'bottomRight' },
  shorter: { offset: { dx: 0, dy: -STEP }, corner: 'bottomRight' },
} as const;

export type NudgeName = keyof typeof NUDGES;

export const NUDGE_NAMES = Object.keys(NUDGES) as NudgeName[];

export function createNudgeAction(
  index: number,
  name: NudgeName,
): MaskEditorAction {
  return { type: 'nudge', index, ...NUDGES[name] };
}
