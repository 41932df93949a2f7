import { createRequire } from 'node:module';

/** The IANA root zone. The package is a JSON file. */
const TOP_LEVEL_DOMAINS = createRequire(import.meta.url)('tlds') as string[];

const AT_SIGN_SPELLINGS =
  /[([{<【「]? ?(?:アットマーク|あっとまーく|アット|あっと|@) ?[)\]}>】」]|アットマーク|あっとまーく|アット|あっと|[([{<] ?at ?[)\]}>]|(?<=[a-z\d])(?:\(a\)|_at_)(?=[a-z])|\bat ?mark\b/g;
const DOT_SPELLINGS =
  / ?[([{<【「] ?(?:\.|dot|ドット|どっと) ?[)\]}>】」] ?| ?(?:ドット|どっと|\bdot\b) ?/g;
/** Punctuation or spaces count as a dot only before an unambiguous suffix. */
const DOT_BEFORE_SUFFIX =
  /(?<=[a-z\d]) ?[.。・、] ?(?=(?:com|net(?! [a-z]|[ァ-ー一-龠])|org|jp|(?:co|ne|or|ac)[ .。・、]{1,3}jp)\b)/g;
/**
 * An ideographic full stop can precede a sentence that starts with a suffix, as in
 * Twitter。Spaceで話します, so it counts as a dot only where the address visibly ends.
 */
const FULL_STOP_BEFORE_SUFFIX =
  /(?<=[a-z\d])。(?=(?:space|site|website|page|link|bio|fans|info|biz|xyz|io|me)(?: ?$|[)\]」』】]| ?を?(?:見て|みて)(?:ね|ください|$))|(?:ee|ly|gg|me)\/[a-z\d@])/g;
const SPACED_LETTERS = /(?<![a-z\d])(?:[a-z\d@.] ){5,}/g;
const PHONETIC_LABELS: ReadonlyArray<[RegExp, string]> = [
  [/ジーメール|じーめーる|gメール/g, 'gmail'],
  [/(?<=@ ?)アイクラウド/g, 'icloud'],
  [/(?<=@ ?)ヤフー/g, 'yahoo'],
  [/(?<=@ ?)(?:ドコモ|どこも)/g, 'docomo'],
  [/(?<=@ ?)ソフトバンク/g, 'softbank'],
  [/(?:ダブリュー ?){3}/g, 'www '],
  [/(?<=\.|[a-z\d] )(?:コム(?![ァ-ー])|こむ)/g, 'com'],
  [/(?<=\.)(?:ジェーピー|ジェイピー)/g, 'jp'],
  [/(?<=\.)ネット/g, 'net'],
];

const LABELS = '(?:[a-z\\d-]{1,63}\\.){1,4}';
const COMMON_SUFFIX =
  '(?:com|net|org|info|biz|edu|jp|io|me|co|ly|ee|gg|gl|cc|tv|app|dev|xyz|site|link|shop|blog|online|tokyo)(?!\\w|-op)';
const MAIL_ONLY_PROVIDER = '(?:gmail|icloud|hotmail|ezweb|ymail|protonmail)';
const MAIL_PROVIDER = `(?:${MAIL_ONLY_PROVIDER}|yahoo|outlook|docomo|(?:i\\.)?softbank|au)`;

const EMAIL_PATTERNS = [
  `[a-z\\d_]@${LABELS}[a-z]{2}`,
  `[a-z\\d_] ?@ ?${LABELS}${COMMON_SUFFIX}`,
  `[a-z\\d_]@[a-z\\d-]{1,63}, ?(?:com|jp)\\b`,
  // A plain word before a company's name can be a job, as in "engineer@yahoo".
  `[\\d._][a-z]{0,30}@${MAIL_PROVIDER}\\b`,
  `[a-z\\d_](?: ?@ ?| at )${MAIL_ONLY_PROVIDER}\\b`,
  `[a-z\\d_] ?\\p{S}{1,3} ?${MAIL_PROVIDER}\\.[a-z]{2}`,
  `[a-z\\d_] at ${MAIL_PROVIDER}\\.[a-z]{2}`,
  `[a-z\\d_] ?[☆★●○◎■□◆◇#*] ?${LABELS}${COMMON_SUFFIX}`,
].map(pattern => new RegExp(pattern, 'u'));
/** "at" alone is too common; it means "@" when the dot is spelled out too. */
const SPELLED_EMAIL_ADDRESS = new RegExp(
  `[a-z\\d_] at (?:[a-z\\d-]{1,63} dot ){1,4}${COMMON_SUFFIX}`,
);

/** Suffixes that more often end a file name. */
const FILE_EXTENSIONS = ['md', 'py', 'rs', 'sh', 'zip', 'mov', 'java'];
const REGISTERED_SUFFIX = `(?:${TOP_LEVEL_DOMAINS.filter(
  suffix => /^[a-z]+$/.test(suffix) && !FILE_EXTENSIONS.includes(suffix),
).join('|')})(?![\\w'’]|-op)`;
/** Excludes a word that takes a period in prose or in a product's name, as in Mrs.GREEN APPLE, unless it ends a longer label. */
const NOT_AFTER_ABBREVIATION =
  '(?<!(?<![\\w-])(?:asp|vb|mrs?|ms|dr|st|mt|no|vol|feat|etc|vs))';

const URL_PATTERNS = [
  /(?:tps?|xxps?) ?: ?\/ ?\//,
  /\bwww\.[a-z\d-]{1,63}\.[a-z]/,
  new RegExp(`[a-z\\d]{2}${NOT_AFTER_ABBREVIATION}\\.${REGISTERED_SUFFIX}`),
  // A space counts as a dot after "www", or before a suffix that is not a word.
  new RegExp(
    `(?<![a-z])w ?w ?w[ .]{0,2}[a-z\\d-]{2,63}[ .]{1,2}${COMMON_SUFFIX}`,
  ),
  /[a-z\d]{3}(?<!\b(?:rom|sit)) (?:com|(?:co|ne|or|ac)[ .]jp)(?![\w-])/,
  // Any suffix counts before a path, except in "Vue.js/React" and "Dr.Stone/Naruto".
  new RegExp(`[a-z]${NOT_AFTER_ABBREVIATION}\\.(?!js/)[a-z]{2,6}/[a-z\\d@~]`),
];

function normalizeAddresses(text: string): string {
  const punctuatedText = text
    .replace(SPACED_LETTERS, letters => letters.replaceAll(' ', ''))
    .replace(AT_SIGN_SPELLINGS, '@')
    .replace(DOT_SPELLINGS, '.')
    .replace(DOT_BEFORE_SUFFIX, '.')
    .replace(FULL_STOP_BEFORE_SUFFIX, '.');
  return PHONETIC_LABELS.reduce(
    (result, [spelling, label]) => result.replace(spelling, label),
    punctuatedText,
  );
}

/** `text` must be NFKC-normalized and lowercase, with single spaces. */
export function containsEmailAddress(text: string): boolean {
  const normalizedText = normalizeAddresses(text);
  return (
    SPELLED_EMAIL_ADDRESS.test(text) ||
    EMAIL_PATTERNS.some(pattern => pattern.test(normalizedText))
  );
}

/** `text` must be NFKC-normalized and lowercase, with single spaces. */
export function containsUrl(text: string): boolean {
  const normalizedText = normalizeAddresses(text);
  return URL_PATTERNS.some(pattern => pattern.test(normalizedText));
}
