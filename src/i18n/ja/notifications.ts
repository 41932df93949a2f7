import type en from '../en/notifications';

export default {
  title: 'お知らせ',
  bellWithUnread_one: 'お知らせ、未読{{count}}件',
  bellWithUnread_other: 'お知らせ、未読{{count}}件',
  unread: '未読',
  messageWithoutPreview: 'メッセージが届きました。',
  emptyTitle: 'お知らせはありません',
  emptyAccent: 'お知らせ',
  emptyMessage: '友達リクエストや提案、審査の結果が\nここに届きます。',
  permissionTitle: '返信を見逃さないために',
  permissionMessage:
    'プレビューをオンにしない限り、通知にメッセージの内容は表示されません。',
  allow: '通知をオンにする',
  deniedTitle: '通知がオフになっています',
  deniedMessage:
    'アプリ内のバッジは引き続き表示されます。通知を受け取るには、端末の設定で許可してください。',
  errors: {},
} satisfies typeof en;
