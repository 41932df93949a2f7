import { countCodePoints, normalizeSearchText } from './text';

test('a character outside the Basic Multilingual Plane counts once', () => {
  expect(countCodePoints('𠮷田🐈')).toBe(3);
});

test.each([
  ['Cafés', 'cafes'],
  ['ＤＩＹ', 'diy'],
  ['キャンプ', 'きゃんぷ'],
  ['ｹﾞｰﾑ', 'げーむ'],
])('%s is searched as %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
