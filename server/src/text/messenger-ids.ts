const FILLER = '[ ._・*/-]?';
const CENSOR_MARK = '[〇○◯●*×]';

const LATIN_SERVICE_NAMES = [
  `l${FILLER}(?:[i1!]|${CENSOR_MARK})${FILLER}(?:n|${CENSOR_MARK})${FILLER}e`,
  'insta(?:gram)?',
  'ig',
  'kakao(?: ?talk)?',
  'twitter',
  'x(?= ?(?:[はの:@]|id))',
  'discord',
  'we ?chat',
  'whats ?app',
  'telegram',
  'signal',
  'skype',
  'snap(?:chat)?',
  'tik ?tok',
  'facebook',
  'fb',
  'messenger',
  'threads',
  'bereal',
  'gmail',
  'green app',
].join('|');

const JAPANESE_SERVICE_NAMES = [
  // The lookarounds exclude オンライン, アイライン and ラインナップ.
  `(?<![ァ-ー])ラ${FILLER}(?:イ|${CENSOR_MARK})${FILLER}ン(?![ァ-ー])`,
  'らいん',
  '(?:緑|みどり|ミドリ)色?の(?:アプリ|やつ|sns)',
  'インスタ(?!ント|レーション)(?:グラム)?',
  'いんすた',
  'カカオ(?:トーク)?',
  'カトク',
  'ツイッター',
  'エックス',
  'ディスコード',
  'ウィーチャット',
  '微信',
  'ワッツアップ',
  'テレグラム',
  'スカイプ',
  'スナチャ',
  'ティックトック',
  'フェイスブック',
].join('|');

const SERVICE = `(?:(?<![a-z\\d])(?:${LATIN_SERVICE_NAMES})(?![a-z\\d])|${JAPANESE_SERVICE_NAMES})`;
/** A word that a digit, an underscore or a dot sets apart from prose. */
const HANDLE = '(?<![a-z\\d])[a-z]{2,30}(?:\\d{2}|[._][a-z\\d]|\\d[a-z\\d])';

const MESSENGER_ID_PATTERNS = [
  `${SERVICE}.{0,24}${HANDLE}`,
  `${HANDLE}.{0,24}${SERVICE}`,
  `${SERVICE} ?(?:[:=→⇒]|は) ?@?[a-z][a-z\\d._]{3}`,
  `(?:${JAPANESE_SERVICE_NAMES}) ?[a-z]{5}`,
  // A service and one word, outside any English sentence.
  `(?<![a-z] )${SERVICE} (?!dancing|drawing|manager|worker)[a-z]{5,30}(?! ?[a-z])`,
  `${SERVICE} ?[のでを]? ?(?:id\\b|アイディー|交換|追加|検索|qr)`,
  `\\b(?:add|dm|follow|find|message|text) me on ${SERVICE}`,
  '(?:\\b|line)id ?(?:[:=→⇒]|は) ?@?[a-z\\d._-]{4}',
  `\\bid.{0,4}${HANDLE}`,
  '(?:^|[ :はも→(])@[a-z\\d._]{3}',
  `@${HANDLE}`,
  '[a-z\\d_]{2}#\\d{4}\\b',
].map(pattern => new RegExp(pattern));

/** `text` must be NFKC-normalized and lowercase, with single spaces. */
export function containsMessengerId(text: string): boolean {
  return MESSENGER_ID_PATTERNS.some(pattern => pattern.test(text));
}
