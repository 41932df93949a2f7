const FILLER = '[ ._・*/-]?';
const CENSOR_MARK = '[〇○◯●*×]';

const LATIN_SERVICE_NAMES = [
  // U+0456 and U+0435 are the Cyrillic homoglyphs of i and e.
  `l${FILLER}(?:[il1!\u0456]|${CENSOR_MARK})${FILLER}(?:n|${CENSOR_MARK})${FILLER}[e\u0435]`,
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
  'bluesky',
  'viber',
  'zoom',
  'qq',
  'gmail',
  'green app',
].join('|');

const JAPANESE_SERVICE_NAMES = [
  // The lookarounds exclude オンライン, アイライン and ラインナップ.
  `(?<![ァ-ー])ラ${FILLER}(?:イ|${CENSOR_MARK})${FILLER}[ンソ](?![ァ-ー])`,
  'らいん',
  '(?:緑|みどり|ミドリ)色?の(?:アプリ|やつ|sns)',
  'インスタ(?!ント|レーション)(?:グラム)?',
  'いんすた',
  'カカオ(?:トーク)?',
  'カトク',
  'ツイッター',
  'ついったー',
  'スレッズ',
  'エックス',
  'ディスコ(?:ード)?',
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
const ID_LABEL =
  '(?:(?:\\b|line|kakao|insta)i ?d(?![a-z])|アイディー|あいでぃー|アカウント名?|ユーザー名)';
/** What stands between a label and its value. */
const LABEL_SEPARATOR = ' ?(?:[:=→⇒@「『【(\\[]|は) ?@?';
/** A word that a digit, an underscore or a dot sets apart from prose. Idol groups such as AKB48 are excluded. */
const HANDLE =
  '(?<![a-z\\d])(?![a-z]{3}48\\b|no\\.\\d)(?:[a-z]{2,30}(?:\\d{2}|[._][a-z\\d]|\\d[a-z\\d])|\\d{2,8}[a-z]{4})';
const JOB_WORD =
  '(?:dancing|drawing|manage|worker|engineer|market|design|operator|supervisor)';
/** Words after which an at sign means "at". */
const LOCATION_WORD =
  '(?:home|work|office|school|gym|cafe|cosme|zepp|tokyo|osaka|kyoto|nagoya|fukuoka|sapporo|yokohama|kobe)(?!\\w|\\.\\w)';
/** Follows an invitation that the author declines, as in LINE交換はしません. */
const REFUSAL = '(?:は|しません|しない|できません|お断り|ng|と言|とい|って)';

/** Service names that are also common English nouns, so that a plain word after them is prose. */
const AMBIGUOUS_SERVICE = '(?:signal|zoom|threads|snap|messenger)\\b';
/** Describes an account instead of naming it, as in "my Instagram is private". */
const ENGLISH_PREDICATE =
  '(?:private|public|secret|empty|dead|busy|quiet|locked|closed|deleted|inactive|boring|broken|gone)\\b';
/** Adverbs and predicates occur in a statement about a service, as in ラインはあまりやってません, and rarely in a name. */
const KANA_ADVERB =
  '(?:あまり|あんまり|たまに|まだ|ほとんど|ほどほど|まったり|ゆっくり|のんびり|ちょっと)';
const KANA_PREDICATE =
  '(?:ません|ない|ます|ました|てる|ている|たら|から|だけ|ばかり|しい|ひみつ|ヒミツ|ナイショ|にがて|ニガテ|すき|きらい|むり|ムリ|だめ|ダメ|なし|ナシ|メイン)';
/** A run of kana that ends its phrase: a kanji after it makes it part of a sentence. */
const KANA_NAME = `(?!${KANA_ADVERB}|[ぁ-ー]{0,16}${KANA_PREDICATE})[ぁ-ヺー]{3,16}(?![ぁ-ー一-龠a-z\\d])`;
/** After a comma, a katakana word is the next item of a list, as in インスタ、カフェ、サウナ. */
const NAME_SEPARATOR = '(?: |、(?![ァ-ヺ]))';

const MESSENGER_ID_PATTERNS = [
  // A service with an id.
  `${SERVICE}.{0,24}${HANDLE}`,
  `${HANDLE}.{0,24}${SERVICE}`,
  `${SERVICE}(?: me| live)?${LABEL_SEPARATOR}(?:[a-z][a-z\\d._]{3}|[ぁ-ー]{2,8}\\d{2,4}(?![\\d一-龠]))`,
  `${SERVICE} (?:[a-z]{3,30}\\d|\\d{6})`,
  `(?:${JAPANESE_SERVICE_NAMES})[ 、]?[a-z]{5}`,
  `\\bmy (?!${AMBIGUOUS_SERVICE} is)${SERVICE} (?:(?:user)?name |handle )?is (?!${ENGLISH_PREDICATE})[a-z]{4,30}(?! ?[a-z])`,
  `${SERVICE}(?:${LABEL_SEPARATOR}|${NAME_SEPARATOR})${KANA_NAME}`,
  `${ID_LABEL}(?:${LABEL_SEPARATOR}|[ 、])${KANA_NAME}`,
  `${SERVICE}.{1,20}(?:で|って|[」』]を)(?:検索|けんさく|探して|さがして)(?!する|してい|い|しま)`,
  // A service and one word, outside any English sentence.
  `(?<![a-z] )(?!${AMBIGUOUS_SERVICE})${SERVICE} (?!${JOB_WORD})[a-z][a-z-]{4,30}(?! ?[a-z])`,
  // An invitation to a service.
  `${SERVICE} ?[のでを]? ?(?:id\\b|アイディー|交換|追加|検索|qr)(?!${REFUSAL})`,
  `${SERVICE} ?[にでを]?(?:教えて|送って|ください|しよ|しましょ|しませんか|してね|して下さい|してください)(?!${REFUSAL})`,
  `(?:連絡|dm|メッセージ)は${SERVICE}`,
  `\\b(?:add|dm|follow|find|message|text|hit) me (?:up )?on ${SERVICE}`,
  // An id without a service.
  `${ID_LABEL}(?:${LABEL_SEPARATOR}| is )[a-z\\d._-]{4}`,
  `${ID_LABEL}.{0,4}${HANDLE}`,
  `${ID_LABEL} [a-z]{5,30}(?! ?[a-z])`,
  `(?:^|[a-z :はもねよ、。!→(])@(?!${LOCATION_WORD})[a-z\\d._]{3}`,
  `@${HANDLE}`,
  '[a-z\\d_]{2}#\\d{4}\\b',
].map(pattern => new RegExp(pattern));

/** `text` must be NFKC-normalized and lowercase, with single spaces. */
export function containsMessengerId(text: string): boolean {
  return MESSENGER_ID_PATTERNS.some(pattern => pattern.test(text));
}
