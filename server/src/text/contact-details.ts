import { containsEmailAddress, containsUrl } from './internet-addresses.ts';
import { containsMessengerId } from './messenger-ids.ts';
import { containsPhoneNumber } from './phone-numbers.ts';

export type ContactDetailsVerdict = 'accept' | 'flag' | 'reject';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}|\p{Me}/gu;

function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ');
}

/**
 * Returns `reject` for a phone number or an e-mail address, and `flag` for a
 * messenger id or a URL, which a moderator must see first.
 *
 * Runs in linear time: every pattern either has bounded quantifiers or cannot
 * fail after an unbounded one.
 */
export function checkContactDetails(text: string): ContactDetailsVerdict {
  const normalizedText = normalizeText(text);
  if (
    containsPhoneNumber(normalizedText) ||
    containsEmailAddress(normalizedText)
  ) {
    return 'reject';
  }
  if (containsUrl(normalizedText) || containsMessengerId(normalizedText)) {
    return 'flag';
  }
  return 'accept';
}
