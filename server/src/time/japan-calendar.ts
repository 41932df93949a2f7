import { addMilliseconds, HOUR_MS } from './durations.ts';

export const MINIMUM_AGE = 18;

// Asia/Tokyo has no daylight saving time.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/** Returns the calendar date in Asia/Tokyo as YYYY-MM-DD. */
export function getJapanDate(time: Date): string {
  return addMilliseconds(time, JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns whole years; a birthDate of 29 February gains a year on 1 March. */
export function calculateAge(birthDate: string, time: Date): number {
  const today = getJapanDate(time);
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}
