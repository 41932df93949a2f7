import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateAge, getJapanDate } from './japan-calendar.ts';

test.each([
  ['2026-04-11T23:59:59+09:00', 17],
  ['2026-04-12T00:00:00+09:00', 18],
])('at %s the age for 2008-04-12 is %i', (time, expectedAge) => {
  expect(calculateAge('2008-04-12', new Date(time))).toBe(expectedAge);
});

test.each([
  ['2026-02-28T12:00:00+09:00', 17],
  ['2026-03-01T00:00:00+09:00', 18],
])('at %s the age for 29 February 2008 is %i', (time, expectedAge) => {
  expect(calculateAge('2008-02-29', new Date(time))).toBe(expectedAge);
});

test('the date equals the Asia/Tokyo date of Intl', () => {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Tokyo' });
  const times = fc.date({
    min: new Date('1960-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(times, time => {
      expect(getJapanDate(time)).toBe(format.format(time));
    }),
    { seed: 1 },
  );
});
