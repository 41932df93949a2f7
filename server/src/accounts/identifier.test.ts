import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseIdentifier } from './identifier.ts';

test.each([
  '09001234567',
  '090-0123-4567',
  ' 090 0123 4567 ',
  '90 0123 4567',
  '０９０ー０１２３ー４５６７',
  '+81 90-0123-4567',
  '+81 090-0123-4567',
  '＋８１９００１２３４５６７',
  '090(0123)4567',
])('the phone number %j is normalized to E.164', text => {
  expect(parseIdentifier(text)).toEqual({
    kind: 'phone',
    value: '+819001234567',
  });
});

test.each([' Hana@Example.com ', 'ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'the address %j is normalized to lower-case ASCII',
  text => {
    expect(parseIdentifier(text)).toEqual({
      kind: 'email',
      value: 'hana@example.com',
    });
  },
);

test('a carrier address with a dot before the @ is accepted', () => {
  expect(parseIdentifier('hana.@example.ne.jp')?.kind).toBe('email');
});

test.each([
  '',
  'hana',
  'hana@example',
  'hana@example.com, ren@example.com',
  'hana@example.com\r\nBcc: ren@example.com',
  '03-1234-5678',
  '0800-123-4567',
  '+1 202 555 0100',
  '090-0123-456',
])('%j is refused', text => {
  expect(parseIdentifier(text)).toBeUndefined();
});

test('normalizing an identifier twice changes nothing', () => {
  const spelling = fc.oneof(
    fc.emailAddress(),
    fc.stringMatching(/^0[79]0[- ]?\d{4}[- ]?\d{4}$/),
  );
  fc.assert(
    fc.property(spelling, text => {
      const identifier = parseIdentifier(text);
      fc.pre(identifier !== undefined);
      expect(parseIdentifier(identifier.value)).toEqual(identifier);
    }),
    { seed: 1 },
  );
});
