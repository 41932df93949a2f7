import type {
  Gender,
  Purpose,
} from '../../src/catalog/member-attributes.schemas.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/durations.ts';
import { getJapanDate } from '../../src/time/japan-calendar.ts';
import type { MemberOptions } from './accounts.ts';

export interface FeaturedAccount {
  identifier: string;
  nickname: string;
  role: 'member' | 'moderator';
  description: string;
}

export const MODERATOR_IDENTIFIER = 'moderator@example.com';

/** The accounts that the preview's panel lists. */
// prettier-ignore
export const FEATURED_ACCOUNTS: FeaturedAccount[] = [
  { identifier: 'hana@example.com', nickname: 'Hana', role: 'member', description: 'Verified, with requests and chats' },
  { identifier: 'ren@example.com', nickname: 'Ren', role: 'member', description: 'A friend of Hana' },
  { identifier: 'yuki@example.com', nickname: 'Yuki', role: 'member', description: 'A special friend of Hana' },
  { identifier: 'emi@example.com', nickname: 'Emi', role: 'member', description: 'Age not verified' },
  { identifier: 'zack@example.com', nickname: 'Zack', role: 'member', description: 'Suspended' },
  { identifier: 'vic@example.com', nickname: 'Vic', role: 'member', description: 'Removed' },
  { identifier: MODERATOR_IDENTIFIER, nickname: 'Moderator', role: 'moderator', description: 'Staff console' },
];

const UNVERIFIED_NAMES = [
  'emi',
  'leo',
  'haruto',
  'yui',
  'mei',
  'yuto',
  'nanami',
  'noah',
  'goro',
];
const STATUS_BY_NAME: Record<string, MemberOptions['status']> = {
  zack: 'suspended',
  vic: 'removed',
};

type MemberRow = [
  name: string,
  nickname: string,
  gender: Gender,
  age: number,
  prefecture: string,
  purpose: Purpose,
  tags: string,
];

// prettier-ignore
const MEMBER_ROWS: MemberRow[] = [
  ['hana', 'Hana', 'female', 27, 'tokyo', 'dating', 'cooking cafes films hiking cats books take_it_slow honest_talk'],
  ['ren', 'Ren', 'male', 29, 'tokyo', 'dating', 'cooking cafes films hiking cats jazz camping take_it_slow'],
  ['sota', 'Sota', 'male', 27, 'kanagawa', 'dating', 'cooking films cats gaming books honest_talk'],
  ['mio', 'Mio', 'female', 26, 'tokyo', 'friends', 'cooking cafes films cats art books take_it_slow'],
  ['jin', 'Jin', 'male', 33, 'tokyo', 'marriage', 'cooking cafes hiking books sake honest_talk'],
  ['taku', 'Taku', 'male', 31, 'tokyo', 'dating', 'cooking films cats cafes baseball'],
  ['nina', 'Nina', 'female', 28, 'tokyo', 'friends', 'cafes hiking films cats yoga'],
  ['riku', 'Riku', 'male', 26, 'saitama', 'dating', 'hiking cats camping honest_talk'],
  ['yuki', 'Yuki', 'female', 30, 'chiba', 'dating', 'cooking books hot_springs cafes calm'],
  ['aoi', 'Aoi', 'female', 25, 'tokyo', 'friends', 'fashion cafes travel family_first says_thank_you'],
  ['sayo', 'Sayo', 'female', 34, 'kyoto', 'marriage', 'hip_hop cafes shopping martial_arts cooking yoga'],
  ['kai', 'Kai', 'male', 28, 'kanagawa', 'friends', 'hiking films surfing photography optimistic'],
  ['leo', 'Leo', 'male', 34, 'osaka', 'dating', 'cooking cosplay interior_design kimono gaming tidy'],
  ['emi', 'Emi', 'female', 23, 'tokyo', 'dating', 'cooking cats strength_training dance coffee laugh_together calm'],
  ['daichi', 'Daichi', 'male', 38, 'aichi', 'marriage', 'cooking overseas_travel films cafes volleyball camping careful_with_money'],
  ['akari', 'あかり', 'female', 24, 'osaka', 'dating', 'j_pop sake tv_dramas films'],
  ['haruto', 'はると', 'male', 22, 'fukuoka', 'friends', 'cafes cooking gardening keeps_promises'],
  ['misaki', 'みさき', 'female', 31, 'kanagawa', 'marriage', 'cooking tea live_music'],
  ['kenji', 'けんじ', 'male', 46, 'tokyo', 'marriage', 'dance travel cooking films driving'],
  ['noriko', 'のりこ', 'female', 52, 'hyogo', 'friends', 'wine overseas_travel dogs shy_at_first family_first'],
  ['shun', 'しゅん', 'male', 30, 'hokkaido', 'dating', 'board_games motorcycles fishing'],
  ['chihiro', 'ちひろ', 'other', 29, 'tokyo', 'friends', 'music_festivals gaming cooking history take_it_slow'],
  ['takeshi', 'たけし', 'male', 57, 'shizuoka', 'friends', 'dance hot_springs handicrafts beauty laugh_together curious'],
  ['yui', 'ゆい', 'female', 20, 'miyagi', 'friends', 'cooking shopping soccer history gaming radio'],
  ['ryo', 'りょう', 'male', 35, 'saitama', 'marriage', 'films cooking j_pop camping'],
  ['kaori', 'かおり', 'female', 43, 'tokyo', 'marriage', 'travel cafes houseplants music_festivals overseas_travel gaming'],
  ['minato', 'みなと', 'male', 25, 'kyoto', 'dating', 'films idols beauty castles streamers'],
  ['sakura', 'さくら', 'female', 28, 'aichi', 'dating', 'sushi sake cooking strength_training yoga hot_springs homebody'],
  ['hiroshi', 'ひろし', 'male', 61, 'nagano', 'friends', 'cooking sauna live_music'],
  ['mei', 'めい', 'female', 19, 'chiba', 'friends', 'bouldering diving driving take_it_slow'],
  ['kota', 'こうた', 'male', 32, 'hiroshima', 'marriage', 'picnics camping idols strength_training cooking'],
  ['natsu', 'なつ', 'other', 24, 'osaka', 'dating', 'art hot_springs overseas_travel take_it_slow'],
  ['ayaka', 'あやか', 'female', 36, 'fukuoka', 'marriage', 'gaming cats tea k_pop stargazing yakiniku personality_first'],
  ['yuto', 'ゆうと', 'male', 21, 'tokyo', 'dating', 'museums streamers hiking cooking'],
  ['keiko', 'けいこ', 'female', 58, 'kanagawa', 'friends', 'vocaloid art cooking driving rock travel take_it_slow'],
  ['naoki', 'なおき', 'male', 41, 'osaka', 'marriage', 'beach art manga calm daily_messages'],
  ['rin', 'りん', 'female', 27, 'hokkaido', 'dating', 'ramen wine vocaloid'],
  ['tsubasa', 'つばさ', 'male', 29, 'okinawa', 'friends', 'gardening gaming hiking anime honest_talk'],
  ['megumi', 'めぐみ', 'female', 47, 'saitama', 'dating', 'winter_sports cooking hiking cafes travel'],
  ['satoru', 'さとる', 'male', 49, 'chiba', 'dating', 'travel gaming overseas_travel cycling films craft_beer'],
  ['koharu', '週末パン職人こはる', 'female', 33, 'tokyo', 'friends', 'tennis books films yakiniku cooking calligraphy active_weekends'],
  ['itsuki', 'いつき', 'male', 26, 'ishikawa', 'dating', 'comedy cooking yakiniku gaming'],
  ['tomomi', 'ともみ', 'female', 39, 'niigata', 'marriage', 'basketball writing cooking tea books diving careful_with_money'],
  ['makoto', 'まこと', 'male', 53, 'tokyo', 'dating', 'live_music vintage_clothes cooking craft_beer camping take_it_slow always_learning'],
  ['nanami', 'ななみ', 'female', 22, 'kumamoto', 'dating', 'jazz dogs travel work_life_balance says_thank_you'],
  ['goro', 'ごろう', 'male', 44, 'miyagi', 'friends', 'films aquariums cycling cooking says_thank_you take_it_slow'],
  ['shiori', 'しおり', 'female', 30, 'nara', 'marriage', 'hiking shrines_and_temples driving cooking'],
  ['hayato', 'はやと', 'male', 36, 'kanagawa', 'dating', 'tennis comedy aquariums vocaloid ramen'],
  ['yoko', 'ようこ', 'female', 50, 'tokyo', 'marriage', 'surfing cafes camping live_music winter_sports'],
  ['sora', 'そら', 'other', 32, 'hyogo', 'friends', 'cooking hiking sushi handicrafts radio optimistic family_first'],
  ['maya', 'Maya', 'female', 35, 'tokyo', 'dating', 'cafes cooking live_music museums shy_at_first take_it_slow'],
  ['theo', 'Theo', 'male', 40, 'kyoto', 'marriage', 'curry cooking sauna'],
  ['iris', 'Iris', 'female', 42, 'osaka', 'friends', 'cooking camping films sushi cafes calm'],
  ['sam', 'Sam', 'other', 27, 'kanagawa', 'friends', 'cats cooking travel films take_it_slow night_owl'],
  ['marco', 'Marco', 'male', 37, 'fukuoka', 'dating', 'manga cooking karaoke bouldering'],
  ['alexandria', 'Alexandriana', 'female', 29, 'kagoshima', 'dating', 'films travel driving keeps_promises early_riser'],
  ['noah', 'Noah', 'male', 24, 'ibaraki', 'friends', 'ramen theme_parks films cooking walking health_conscious'],
  ['june', 'June', 'female', 45, 'gunma', 'dating', 'manga ramen yoga jazz homebody'],
  ['ken', 'Ken', 'male', 55, 'okayama', 'marriage', 'curry manga motorcycles cafes health_conscious shy_at_first'],
  ['lina', 'Lina', 'female', 32, 'tokyo', 'marriage', 'cooking cafes hip_hop streamers photography walking early_riser'],
  ['zack', 'Zack', 'male', 30, 'tokyo', 'dating', 'hot_springs cafes cooking drawing cycling'],
  ['vic', 'Vic', 'male', 35, 'osaka', 'dating', 'films anime cats museums'],
];

/** Each member signs in as <name>@example.com. */
export function listDemoMembers(time: Date): MemberOptions[] {
  return MEMBER_ROWS.map(
    ([name, nickname, gender, age, prefecture, purpose, tags]) => ({
      identifier: `${name}@example.com`,
      nickname,
      gender,
      birth_date: getJapanDate(
        addMilliseconds(time, -(age + 0.4) * 365.25 * DAY_MS),
      ),
      prefecture,
      purpose,
      tags: tags.split(' '),
      language: /^[A-Z]/.test(nickname) ? 'en' : 'ja',
      is_verified: !UNVERIFIED_NAMES.includes(name),
      status: STATUS_BY_NAME[name],
    }),
  );
}
