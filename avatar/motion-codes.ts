/** The motions that a member can send. Each has a row in motions.json. */
export const MOTION_CODES = [
  'wave',
  'smile',
  'laugh',
  'love',
  'shy',
  'surprised',
  'bow',
  'sad',
  'angry',
  'calm',
  'thumbs_up',
  'cheer',
  'thinking',
  'sorry',
  'sleepy',
] as const;

export type MotionCode = (typeof MOTION_CODES)[number];
