import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

/** A `Date`, an ISO 8601 instant, or a calendar date such as `1999-04-01`. */
type DateInput = Date | string;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

const DATE_OPTIONS = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// parseISO reads a calendar date as local midnight; `new Date` would read it as UTC.
function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

function formatWithOptions(
  date: Date,
  options: Intl.DateTimeFormatOptions,
): string {
  return date.toLocaleDateString(i18n.language, options);
}

function formatShortDate(date: Date, now: Date): string {
  const isCurrentYear = date.getFullYear() === now.getFullYear();
  return formatWithOptions(
    date,
    isCurrentYear ? DATE_OPTIONS.monthAndDay : DATE_OPTIONS.full,
  );
}

/** `1,240` */
export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language);
}

/** `Apr 1, 1999` */
export function formatFullDate(input: DateInput): string {
  return formatWithOptions(toDate(input), DATE_OPTIONS.full);
}

/** `20:14` */
export function formatTime(input: DateInput): string {
  return lightFormat(toDate(input), 'H:mm');
}

/** `Apr 1, 1999 20:14` */
export function formatDateTime(input: DateInput): string {
  return `${formatFullDate(input)} ${formatTime(input)}`;
}

/** `Today`, `Yesterday`, `Fri` within a week, then the date. */
export function formatDay(input: DateInput, now: Date = new Date()): string {
  const date = toDate(input);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) {
    return i18n.t('common.time.today');
  }
  if (dayCount === 1) {
    return i18n.t('common.time.yesterday');
  }
  return dayCount < DAYS_PER_WEEK
    ? formatWithOptions(date, DATE_OPTIONS.weekday)
    : formatShortDate(date, now);
}

/** The time for today, and `formatDay` for earlier days. */
export function formatTimeOrDay(
  input: DateInput,
  now: Date = new Date(),
): string {
  return differenceInCalendarDays(now, toDate(input)) <= 0
    ? formatTime(input)
    : formatDay(input, now);
}

/** `Now`, `12 min`, `3 h`, `2 d` within a week, then the date. */
export function formatRelativeTime(
  input: DateInput,
  now: Date = new Date(),
): string {
  const date = toDate(input);
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) {
    return i18n.t('common.time.now');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('common.time.minutes', { value: minuteCount });
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return i18n.t('common.time.hours', {
      value: Math.floor(minuteCount / MINUTES_PER_HOUR),
    });
  }
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  return dayCount < DAYS_PER_WEEK
    ? i18n.t('common.time.days', { value: dayCount })
    : formatShortDate(date, now);
}
