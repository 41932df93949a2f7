import fc from 'fast-check';
import { formatIdentifier, parseIdentifier } from './identifier';

test.each([
  '090-1234-5678',
  '90 1234 5678',
  '+81 90 1234 5678',
  '+81 (0)90 1234 5678',
  '０９０ー１２３４ー５６７８',
])('%s is the mobile number +819012345678', text => {
  expect(parseIdentifier('phone', text)).toBe('+819012345678');
});

test.each(['', '03-1234-5678', '090-1234-567', '+1 415 555 0100'])(
  '%p is not a Japanese mobile number',
  text => {
    expect(parseIdentifier('phone', text)).toBeNull();
  },
);

test('an e-mail address is trimmed and converted to lower-case ASCII', () => {
  expect(parseIdentifier('email', ' Ｈana＠Example.com ')).toBe(
    'hana@example.com',
  );
});

test.each([
  '',
  'hana',
  'hana@example',
  'ha na@example.com',
  'hana@example..com',
])('%p is not an e-mail address', text => {
  expect(parseIdentifier('email', text)).toBeNull();
});

test('a formatted mobile number parses to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+81[789]0[0-9]{8}$/), number => {
      expect(parseIdentifier('phone', formatIdentifier(number))).toBe(number);
    }),
    { seed: 1 },
  );
});
