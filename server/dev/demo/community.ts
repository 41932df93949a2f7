import { BlocksService } from '../../src/blocks/blocks.service.ts';
import type { NewPost } from '../../src/community/community.schemas.ts';
import { PostsService } from '../../src/community/posts.service.ts';
import { RepliesService } from '../../src/community/replies.service.ts';
import { MINUTE_MS } from '../../src/time/durations.ts';
import type { DemoSeeder } from './demo-context.ts';
import { createDemoRelationship } from './relationships.ts';

type DemoPost = [
  minutesAgo: number,
  board: NewPost['board'],
  author: string,
  body: string,
  replies: Record<string, string>,
];

// prettier-ignore
const POSTS: DemoPost[] = [
  [9000, 'introductions', 'hiroshi', '長野で畑をしながら暮らしています。同年代の話し相手ができたらうれしいです。', { keiko: 'はじめまして。何を育てていらっしゃいますか？', hiroshi: '今は大根と白菜です。' }],
  [7200, 'travel', 'shiori', 'ひとり旅におすすめの温泉地はありますか？車なしで行けるところを探しています。', { kenji: '城崎温泉は駅から歩いて回れますよ。', misaki: '道後温泉も路面電車で行けて便利でした。', yuki: '別府もバスだけで十分楽しめます！' }],
  [5600, 'relationships', 'naoki', '特別な友達を提案するタイミング、みなさんはどう決めていますか？', { ayaka: '毎日の何気ない話が楽しみになったら、かなと思います。', satoru: '断られても友達のままなので、気楽に聞いてみました。' }],
  [4300, 'entertainment', 'sota', 'Which film do you rewatch when you need cheering up?', { mio: 'Anything with a long cooking scene.', ren: 'Old jazz concert films, with the volume up.' }],
  [2900, 'pets', 'hana', 'My cat has decided that the laundry basket is her apartment. Does yours have a strange favourite spot?', { ren: 'The rice cooker. It is warm, so I understand.', nina: 'The bathroom sink, every single morning.' }],
  [1500, 'cooking', 'koharu', '今朝は全粒粉のベーグルを焼きました。はちみつを少し入れると、もちもちになります。', { sakura: 'おいしそう！発酵は何分くらいですか？', koharu: '冷蔵庫でひと晩です。' }],
  [700, 'introductions', 'maya', 'Hello! I moved to Tokyo last spring and I am looking for weekend walking company.', {}],
  [400, 'outdoors', 'shun', '冬キャンプデビューしました。寒さ対策で「これは必須」というものを教えてください。', { ryo: '地面からの冷えが一番つらいので、厚いマットです。' }],
  [180, 'cafes', 'sayo', 'Looking for a quiet Kyoto coffee shop where nobody minds if you read for two hours.', { theo: 'Try the side streets north of the palace, on a weekday.', yuki: 'The old kissaten near the university are perfect for that.' }],
  [70, 'outdoors', 'kai', 'First sunrise from Mt. Takao, and Fuji was out! Which beginner trail should I try next?', { riku: 'Mt. Mitake. The rock garden is lovely.', nina: 'Mt. Oyama, and tofu afterwards.', jin: 'Walk on to Mt. Jinba if your legs allow.' }],
  [25, 'cooking', 'mio', 'What’s your ten-minute dinner after a late shift? I’ve had egg on rice four nights running.', { taku: 'Frozen udon, butter and soy sauce.', ren: 'Miso soup with everything left in the fridge.', aoi: 'Tofu, kimchi and sesame oil. No cooking at all.', jin: 'Egg on rice, but with canned mackerel.' }],
];

export const seedCommunity: DemoSeeder = async ({
  services,
  clock,
  getMember,
}) => {
  for (const [minutesAgo, board, author, body, replies] of POSTS) {
    clock.resetTime();
    clock.advanceTime(-minutesAgo * MINUTE_MS);
    const post = await services
      .get(PostsService)
      .createPost(getMember(author).id, { board, body });
    for (const [name, replyBody] of Object.entries(replies)) {
      clock.advanceTime(4 * MINUTE_MS);
      await services
        .get(RepliesService)
        .createReply(getMember(name).id, post.id, { body: replyBody });
    }
  }

  const hanaId = getMember('hana').id;
  await services.get(BlocksService).blockMember(hanaId, getMember('marco').id);
  await createDemoRelationship(services, getMember('sam').id, hanaId, 'friend');
  await services.get(BlocksService).blockMember(getMember('sam').id, hanaId);
};
