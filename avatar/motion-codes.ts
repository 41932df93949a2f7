/** The motions that a member can send. Each has a row in motions.json. */
export const MOTION_CODES = [
  'smile',
  'laugh',
  'shy',
  'surprised',
  'sad',
  'angry',
  'love',
  'wave',
  'bow',
] as const;

export type MotionCode = (typeof MOTION_CODES)[number];
