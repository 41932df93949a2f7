import { AccountsService } from '../../src/accounts/accounts.service.ts';
import { PostsService } from '../../src/community/posts.service.ts';
import { Database } from '../../src/database/database.ts';
import { AccountActionsService } from '../../src/moderation/cases/account-actions.service.ts';
import type { AccountAction } from '../../src/moderation/cases/cases.schemas.ts';
import { CasesService } from '../../src/moderation/cases/cases.service.ts';
import { WatchListService } from '../../src/moderation/watch-list/watch-list.service.ts';
import { ReportsService } from '../../src/reports/reports.service.ts';
import { SupportService } from '../../src/support/support.service.ts';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.ts';
import { createDemoMessage } from './chat.ts';
import type { DemoContext, DemoSeeder } from './demo-context.ts';
import { createDemoRelationship } from './relationships.ts';

const ACTIONS: [name: string, action: AccountAction][] = [
  [
    'zack',
    {
      type: 'warn',
      reason: 'harassment',
      note: 'When someone says no, please stop asking.',
    },
  ],
  [
    'goro',
    { type: 'warn', reason: 'spam', note: 'お店の宣伝はご遠慮ください。' },
  ],
  ['vic', { type: 'remove', reason: 'fraud' }],
  [
    'zack',
    {
      type: 'suspend',
      reason: 'harassment',
      day_count: 30,
      note: 'You kept messaging a member after our warning.',
    },
  ],
];
const REPORTED_CHAT: [sender: string, body: string][] = [
  ['theo', 'Hello! I saw that you like sushi too.'],
  ['iris', 'I do! There is a tiny place near my office.'],
  ['theo', 'I eat out every night, thanks to my investments.'],
  ['iris', 'Lucky you.'],
  ['theo', 'You could too. Send me 50,000 yen and I will double it in a week.'],
];
const FILTER_HIT_COUNT = 5;

async function applyActions({
  services,
  clock,
  moderator,
  getMember,
}: DemoContext): Promise<void> {
  // The member list creates vic as removed, which would make the removal below a no-op.
  await services
    .get(Database)
    .runTransaction(transaction =>
      services
        .get(AccountsService)
        .setStatus(transaction, getMember('vic').id, { status: 'active' }),
    );
  clock.advanceTime(-ACTIONS.length * DAY_MS);
  for (const [name, action] of ACTIONS) {
    await services
      .get(AccountActionsService)
      .performAction(
        { moderatorId: moderator.id, memberId: getMember(name).id },
        action,
      );
    clock.advanceTime(DAY_MS);
  }
}

async function fillWatchList({
  services,
  moderator,
  getMember,
}: DemoContext): Promise<void> {
  const watchList = services.get(WatchListService);
  const context = { moderatorId: moderator.id, memberId: getMember('leo').id };
  await watchList.addMember(context);
  await services
    .get(CasesService)
    .addNote(
      context,
      'Mentions investments in several places. Check any new intro.',
    );
  for (let index = 0; index < FILTER_HIT_COUNT; index += 1) {
    await watchList.recordFilterHit(getMember('goro').id);
  }
  await watchList.detectSignals();
}

async function fillSupportQueue({
  services,
  clock,
  getMember,
}: DemoContext): Promise<void> {
  const support = services.get(SupportService);
  clock.advanceTime(-45 * MINUTE_MS);
  await support.createRequest(getMember('zack').id, {
    topic: 'appeal',
    body: 'I understand why I was suspended and I won’t contact her again. Could you shorten it?',
  });
  clock.advanceTime(30 * MINUTE_MS);
  await support.createRequest(getMember('noriko').id, {
    topic: 'account',
    body: '機種変更をする予定です。新しいスマホでも同じアカウントを使えますか？',
  });
}

async function reportMessage({
  services,
  clock,
  getMember,
}: DemoContext): Promise<void> {
  clock.resetTime();
  clock.advanceTime(-40 * MINUTE_MS);
  const { conversation_id } = await createDemoRelationship(
    services,
    getMember('theo').id,
    getMember('iris').id,
    'friend',
  );
  let lastMessageId = '';
  for (const [sender, body] of REPORTED_CHAT) {
    const message = await createDemoMessage(
      services,
      conversation_id ?? '',
      getMember(sender).id,
      { type: 'text', body },
    );
    lastMessageId = message.id;
    clock.advanceTime(2 * MINUTE_MS);
  }
  await services.get(ReportsService).fileReport(getMember('iris').id, {
    target_kind: 'message',
    target_ref: lastMessageId,
    reason: 'solicitation',
    note: 'He asked for money on the first day.',
  });
}

async function addBoardItems({
  services,
  clock,
  getMember,
}: DemoContext): Promise<void> {
  const posts = services.get(PostsService);
  await posts.createPost(getMember('hayato').id, {
    board: 'introductions',
    body: '気軽に連絡ください。LINE ID: example_hayato',
  });
  clock.advanceTime(-4 * DAY_MS);
  const post = await posts.createPost(getMember('minato').id, {
    board: 'cafes',
    body: 'Any cafés that let you stay late? I study for my university entrance exams after school.',
  });
  clock.advanceTime(4 * DAY_MS);
  await services.get(ReportsService).fileReport(getMember('maya').id, {
    target_kind: 'post',
    target_ref: post.id,
    reason: 'suspected_minor',
    note: 'This sounds like a high-school student.',
  });
}

export const seedModeration: DemoSeeder = async context => {
  await applyActions(context);
  await fillWatchList(context);
  await fillSupportQueue(context);
  await reportMessage(context);
  await addBoardItems(context);
};
