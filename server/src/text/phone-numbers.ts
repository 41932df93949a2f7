import { isPossiblePhoneNumber } from 'libphonenumber-js';

const MIN_DIGIT_COUNT = 10;
const MAX_DIGIT_COUNT = 15;

/** Index n matches the spellings of the digit n that NFKC leaves alone. */
const DIGIT_SPELLINGS = [
  /[〇零⓿]|ゼロ|ぜろ|マル|まる|レイ|れい|\bzero\b/g,
  /[一壱❶➀➊]|イチ|いち|\bone\b/g,
  /[二弐❷➁➋]|ニ|に|\btwo\b/g,
  /[三参❸➂➌]|サン|さん|\bthree\b/g,
  /[四❹➃➍]|ヨン|よん|\bfour\b/g,
  /[五❺➄➎]|ゴ|ご|\bfive\b/g,
  /[六❻➅➏]|ロク|ろく|\bsix\b/g,
  /[七❼➆➐]|ナナ|なな|\bseven\b/g,
  /[八❽➇➑]|ハチ|はち|\beight\b/g,
  /[九❾➈➒]|キュウ?|きゅう?|\bnine\b/g,
];
const ZERO_HOMOGLYPHS = /(?<![a-z])[o○◯]{1,4}(?![a-z])/g;
const HOMOGLYPHS_BESIDE_DIGIT =
  /(?<![a-z])(?:[oil]{1,4}(?=\d)|(?<=\d)[oil]{1,4}(?![a-z]))/g;
const SEPARATOR_WORDS =
  /ハイフン|はいふん|\bdash\b|\bhyphen\b|[のノとー]|(?<=\d)一(?=\d{3})/g;
const DATE_OR_TIME =
  /(?<!\d)(?:(?:19|20)\d\d(?:[-/.][01]?\d[-/.][0-3]?\d|(?=年))|[0-2]?\d:[0-5]\d)(?!\d)/g;
/** Digit groups with no letter and only a few symbols between them. */
const DIGIT_SEQUENCE = /\+? ?\d+(?:[^\p{L}\d+]{1,6}\d+)*/gu;

/** Mobile, IP and toll-free prefixes are distinctive in any grouping. */
const NON_GEOGRAPHIC_NUMBER = /^(?:(?:0|810?)[5-9]0\d{8}|0(?:120|570)\d{6})$/;
const LANDLINE_NUMBER = /^0[1-9]\d{8}$/;
/** Other groupings of ten digits are more often lists of scores or dates. */
const LANDLINE_GROUPING = /^(?:\d+|\d+-\d+|\d+-\d+-\d{4}|\d(?:-\d)+)$/;
const MOBILE_NUMBER_WITHOUT_TRUNK_PREFIX = /^[7-9]0-\d{4}-\d{4}$/;
/** Groups of 3, 4 and 4 digits with words between them, unless they are a price, a postal code or years. */
const MOBILE_NUMBER_WITH_WORDS =
  /(?<!\d[,.]?|〒 ?)0[5789]0\D{1,16}\d{4}(?![年円])\D{1,16}\d{4}(?![\d年円])/u;
const NORTH_AMERICAN_NUMBER =
  /(?<![\d-])(?:\([2-9]\d\d\) ?|[2-9]\d\d-)[2-9]\d\d-\d{4}(?![\d円-])/;

function normalizeDigits(text: string): string {
  const separatedText = text
    .replace(DATE_OR_TIME, 'date')
    .replace(SEPARATOR_WORDS, '-')
    .replace(HOMOGLYPHS_BESIDE_DIGIT, homoglyphs =>
      homoglyphs.replaceAll('o', '0').replace(/[il]/g, '1'),
    )
    .replace(ZERO_HOMOGLYPHS, homoglyphs => '0'.repeat(homoglyphs.length));
  // A spelled digit becomes its own group, so that the particle に (also "2")
  // cannot extend the number before it.
  return DIGIT_SPELLINGS.reduce(
    (result, spelling, digit) => result.replace(spelling, ` ${digit} `),
    separatedText,
  ).replace(/ +/g, ' ');
}

function isPhoneNumber(groups: string[], hasPlusSign: boolean): boolean {
  const digits = groups.join('');
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
    return false;
  }
  const groupedDigits = groups.join('-');
  return (
    NON_GEOGRAPHIC_NUMBER.test(digits) ||
    (LANDLINE_NUMBER.test(digits) && LANDLINE_GROUPING.test(groupedDigits)) ||
    MOBILE_NUMBER_WITHOUT_TRUNK_PREFIX.test(groupedDigits) ||
    (hasPlusSign && isPossiblePhoneNumber(`+${digits}`))
  );
}

function hasPhoneNumberInSequence(sequence: string): boolean {
  const groups = sequence.match(/\d+/g) ?? [];
  return groups.some((_group, startIndex) => {
    const hasPlusSign = startIndex === 0 && sequence.startsWith('+');
    const candidateGroups = groups.slice(
      startIndex,
      startIndex + MAX_DIGIT_COUNT,
    );
    return candidateGroups.some((_candidate, lastIndex) =>
      isPhoneNumber(candidateGroups.slice(0, lastIndex + 1), hasPlusSign),
    );
  });
}

/** `text` must be NFKC-normalized and lowercase, with single spaces. */
export function containsPhoneNumber(text: string): boolean {
  const sequences = normalizeDigits(text).match(DIGIT_SEQUENCE) ?? [];
  return (
    MOBILE_NUMBER_WITH_WORDS.test(text) ||
    NORTH_AMERICAN_NUMBER.test(text) ||
    sequences.some(hasPhoneNumberInSequence)
  );
}
