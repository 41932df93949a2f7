import {
  ANY_AGE,
  moveRangeEnd,
  selectNearestEnd,
  setAgeRange,
  toggleFilterValue,
} from './searchFilters';

test('the full age range sets no age filter', () => {
  expect(setAgeRange({ min_age: 20, max_age: 30 }, ANY_AGE)).toEqual({});
});

test('the last slider position sets no upper limit', () => {
  expect(setAgeRange({}, { min: 40, max: 60 })).toEqual({ min_age: 40 });
});

test.each([
  [{ min: 20, max: 40 }, 29, 'min'],
  [{ min: 20, max: 40 }, 31, 'max'],
  [{ min: 18, max: 18 }, 18, 'max'],
  [{ min: 60, max: 60 }, 60, 'min'],
])('in %j a touch at %i moves %s', (range, age, expectedEnd) => {
  expect(selectNearestEnd(range, age)).toBe(expectedEnd);
});

test('an end that passes the other takes it along', () => {
  expect(moveRangeEnd({ min: 20, max: 30 }, 'min', 35)).toEqual({
    min: 35,
    max: 35,
  });
});

test('a drag beyond the track stops at its end', () => {
  expect(moveRangeEnd({ min: 20, max: 30 }, 'min', 3)).toEqual({
    min: 18,
    max: 30,
  });
});

test('removing the last value of a list removes the filter', () => {
  expect(toggleFilterValue({ tags: ['cats'] }, 'tags', 'cats')).toEqual({});
});
