import { addHours } from 'date-fns/addHours';
import { differenceInYears } from 'date-fns/differenceInYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

export const MINIMUM_AGE = 18;

// Asia/Tokyo has no daylight saving time.
const JAPAN_OFFSET_HOURS = 9;

// Noon exists on every local date; a daylight saving transition can skip midnight.
function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** Returns the calendar date in Asia/Tokyo as `YYYY-MM-DD`. */
export function getJapanDate(now: Date = new Date()): string {
  return addHours(now, JAPAN_OFFSET_HOURS).toISOString().slice(0, 10);
}

export function subtractYears(date: string, yearCount: number): string {
  return lightFormat(
    subYears(parseCalendarDate(date), yearCount),
    'yyyy-MM-dd',
  );
}

/** Whole years in Asia/Tokyo. A `birthDate` of 29 February gains a year on 1 March. */
export function calculateAge(
  birthDate: string,
  now: Date = new Date(),
): number {
  return differenceInYears(
    parseCalendarDate(getJapanDate(now)),
    parseCalendarDate(birthDate),
  );
}
