import fc from 'fast-check';
import { calculateAge, getJapanDate, subtractYears } from './age';

test.each([
  ['2027-01-09T14:59:59Z', 17],
  ['2027-01-09T15:00:00Z', 18],
])('the age changes at midnight in Tokyo: %s gives %d', (time, expectedAge) => {
  expect(calculateAge('2009-01-10', new Date(time))).toBe(expectedAge);
});

test.each([
  ['2026-02-28', 17],
  ['2026-03-01', 18],
])(
  'a 29 February birthday counts from 1 March: %s gives %d',
  (date, expectedAge) => {
    expect(calculateAge('2008-02-29', new Date(`${date}T03:00Z`))).toBe(
      expectedAge,
    );
  },
);

test('a birth date n years before today gives the age n', () => {
  const times = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(times, fc.nat(100), (now, yearCount) => {
      expect(
        calculateAge(subtractYears(getJapanDate(now), yearCount), now),
      ).toBe(yearCount);
    }),
    { seed: 1 },
  );
});
