import type en from '../en/app';

export default {
  crashTitle: '画面を表示できませんでした',
  tabWithBadge: '{{label}}、新着{{badgeCount}}件',
  channels: { messages: 'メッセージ', activity: 'リクエストとお知らせ' },
  errors: {},
} satisfies typeof en;
