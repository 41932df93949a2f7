export const STAGES = ['friend', 'special', 'couple'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_STROKE_WIDTH = 2.2;

/** Each path runs from (-16, 0) to (16, 0) and extends at most 22 units upward. */
export const STAGE_PATHS: Record<Stage, string> = {
  friend: 'M-16 0C-6 0 6-3 6-11C6-19-6-19-6-11C-6-3 6 0 16 0',
  special:
    'M-16 0C-10 0-5 0 0-4C6-8 17-8 16-15C15-22 3-17 0-4C-3-17-15-22-16-15C-17-8-6-8 0-4C5 0 10 0 16 0',
  couple:
    'M-16 0C-9 0-4 0 0-3C5-7 10-10 10-15C10-21 2-22 0-16C-2-22-10-21-10-15C-10-10-5-7 0-3C4 0 9 0 16 0',
};
