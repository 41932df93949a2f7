import type { Language } from '../http/common.schemas.ts';

export type NotificationToggle =
  | 'notifies_relationships'
  | 'notifies_community'
  | 'notifies_reviews';

interface KindDefinition {
  /** The preference that silences the kind; null when it always alerts. */
  toggle: NotificationToggle | null;
  /** `{nickname}` stands for the actor's nickname. */
  text: Record<Language, string>;
}

const KIND_DEFINITIONS = {
  friend_request: {
    toggle: 'notifies_relationships',
    text: {
      en: '{nickname} sent you a friend request.',
      ja: '{nickname}さんから友達リクエストが届きました。',
    },
  },
  request_approved: {
    toggle: 'notifies_relationships',
    text: {
      en: 'You and {nickname} are now friends. Say hello!',
      ja: '{nickname}さんと友達になりました。あいさつしてみましょう。',
    },
  },
  stage_proposed: {
    toggle: 'notifies_relationships',
    text: {
      en: '{nickname} would like to take the next step with you.',
      ja: '{nickname}さんから、次のステージへの提案が届きました。',
    },
  },
  stage_accepted: {
    toggle: 'notifies_relationships',
    text: {
      en: '{nickname} accepted your proposal.',
      ja: '{nickname}さんが提案を受け入れました。',
    },
  },
  verification_approved: {
    toggle: 'notifies_reviews',
    text: {
      en: 'Your age is verified. You can now send messages.',
      ja: '年齢確認が完了しました。メッセージを送れるようになりました。',
    },
  },
  verification_rejected: {
    toggle: 'notifies_reviews',
    text: {
      en: 'We couldn’t verify your age. See why and try again.',
      ja: '年齢確認ができませんでした。理由をご確認のうえ、再提出してください。',
    },
  },
  photo_approved: {
    toggle: 'notifies_reviews',
    text: { en: 'Your photo was approved.', ja: '写真が承認されました。' },
  },
  photo_rejected: {
    toggle: 'notifies_reviews',
    text: {
      en: 'One of your photos wasn’t approved. See why.',
      ja: '承認されなかった写真があります。理由をご確認ください。',
    },
  },
  text_approved: {
    toggle: 'notifies_reviews',
    text: {
      en: 'Your profile text was approved.',
      ja: 'プロフィールの文章が承認されました。',
    },
  },
  text_rejected: {
    toggle: 'notifies_reviews',
    text: {
      en: 'Your profile text wasn’t approved. See why.',
      ja: 'プロフィールの文章が承認されませんでした。理由をご確認ください。',
    },
  },
  post_replied: {
    toggle: 'notifies_community',
    text: {
      en: '{nickname} replied to your post.',
      ja: '{nickname}さんがあなたの投稿に返信しました。',
    },
  },
  report_resolved: {
    toggle: 'notifies_reviews',
    text: {
      en: 'We reviewed your report. Thank you for helping keep Yuito safe.',
      ja: '通報の内容を確認しました。ご協力ありがとうございます。',
    },
  },
  warning: {
    toggle: null,
    text: {
      en: 'You received a warning from the Yuito team.',
      ja: 'Yuito運営から警告が届いています。',
    },
  },
  support_answered: {
    toggle: null,
    text: {
      en: 'Support answered your message.',
      ja: 'お問い合わせへの回答が届きました。',
    },
  },
  moderation_alert: {
    toggle: null,
    text: {
      en: 'A moderation queue needs attention.',
      ja: '対応が必要な審査があります。',
    },
  },
} satisfies Record<string, KindDefinition>;

export type NotificationKind = keyof typeof KIND_DEFINITIONS;

export const NOTIFICATION_KINDS = Object.keys(
  KIND_DEFINITIONS,
) as NotificationKind[];

export function isKindEnabled(
  kind: NotificationKind,
  preferences: Record<NotificationToggle, boolean>,
): boolean {
  const { toggle } = KIND_DEFINITIONS[kind];
  return toggle === null || preferences[toggle];
}

export function formatNotificationText(
  kind: NotificationKind,
  nickname = '',
): Record<Language, string> {
  const { en, ja } = KIND_DEFINITIONS[kind].text;
  // A replacer function keeps a "$&" in the nickname literal.
  return {
    en: en.replace('{nickname}', () => nickname),
    ja: ja.replace('{nickname}', () => nickname),
  };
}
