import { containsEmailAddress, containsUrl } from './internet-addresses.ts';
import { containsMessengerId } from './messenger-ids.ts';
import { containsPhoneNumber } from './phone-numbers.ts';

export type ContactDetailsVerdict = 'accept' | 'flag' | 'reject';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}|\p{Me}/gu;
/** Negative circled and squared letters, which NFKC leaves alone. Each block starts at A. */
const ENCLOSED_LETTERS = /[\u{1F150}-\u{1F169}\u{1F170}-\u{1F189}]/gu;
/** A period with no space after it, before a capitalized word that starts a sentence. */
const UNSPACED_SENTENCE_END = /(?<=[a-z])\.(?=[A-Z][A-Za-z]{0,15} [A-Za-z])/g;

function convertEnclosedLetter(letter: string): string {
  const alphabetIndex = (Number(letter.codePointAt(0)) - 0x1f150) % 0x20;
  return String.fromCharCode('a'.charCodeAt(0) + alphabetIndex);
}

function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(ENCLOSED_LETTERS, convertEnclosedLetter)
    .replace(UNSPACED_SENTENCE_END, '. ')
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
