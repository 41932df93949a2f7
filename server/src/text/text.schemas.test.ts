import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextSchema } from './text.schemas.ts';

const schema = createTextSchema({
  minLength: 2,
  maxLength: 4,
  isSingleLine: true,
});

test('length counts code points', () => {
  expect(schema.parse('𠮷𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷𠮷');
});

test('surrounding white space is removed', () => {
  expect(schema.parse('\u3000はな ')).toBe('はな');
});

test('a right-to-left override is removed', () => {
  expect(schema.parse('a\u202Eb')).toBe('ab');
});

test.each([
  [' \u3000', 'required'],
  ['\u200B\u3164', 'required'],
  ['a', 'too_short'],
  ['abcde', 'too_long'],
  ['a\0b', 'invalid_characters'],
  ['a\uD800b', 'invalid_characters'],
  ['a\nb', 'invalid_characters'],
])('%j is refused as %s', (text, expectedCode) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedCode);
});

test('accepted text is accepted again unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 6 }), text => {
      const result = schema.safeParse(text);
      fc.pre(result.success);
      expect(schema.parse(result.data)).toBe(result.data);
    }),
    { seed: 1 },
  );
});
