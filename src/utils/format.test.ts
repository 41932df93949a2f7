import { i18n } from '../i18n';
import { formatFullDate, formatRelativeTime, formatTimeOrDay } from './format';

const NOW = new Date('2027-01-10T12:00');

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-01-10T12:05', 'Now'],
  ['2027-01-10T11:59:30', 'Now'],
  ['2027-01-10T11:48', '12 min'],
  ['2027-01-10T08:30', '3 h'],
  ['2027-01-08T11:00', '2 d'],
  ['2027-01-02T11:00', 'Jan 2'],
  ['2026-12-24T11:00', 'Dec 24, 2026'],
])('formatRelativeTime shows %s as %s', (time, expectedText) => {
  expect(formatRelativeTime(time, NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-10T00:05', '0:05'],
  ['2027-01-09T23:55', 'Yesterday'],
  ['2027-01-08T10:00', 'Fri'],
  ['2027-01-03T10:00', 'Jan 3'],
])('formatTimeOrDay shows %s as %s', (time, expectedText) => {
  expect(formatTimeOrDay(time, NOW)).toBe(expectedText);
});

test('formatFullDate follows the current language', async () => {
  await i18n.changeLanguage('ja');

  expect(formatFullDate('1999-04-01')).toBe('1999年4月1日');
});
