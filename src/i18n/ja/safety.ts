import type en from '../en/safety';

export default {
  reasons: {
    harassment: '嫌がらせ・脅迫',
    sexual_content: '性的な内容',
    solicitation: '詐欺・宣伝・勧誘',
    impersonation: 'なりすまし',
    personal_information: '個人情報の公開',
    suspected_minor: '18歳未満・高校生の疑い',
    other: 'その他',
  },
  report: {
    titles: {
      profile: '{{nickname}}さんを通報',
      message: '{{nickname}}さんのメッセージを通報',
      post: '{{nickname}}さんの投稿を通報',
      reply: '{{nickname}}さんの返信を通報',
      photo: '{{nickname}}さんの写真を通報',
    },
    reason: '理由',
    reasonHint:
      '理由を選んでください。誰が通報したかは、お相手に伝わりません。',
    note: '詳しい状況（任意）',
    notePlaceholder: '状況がわかると、より早く対応できます。',
    evidence:
      '通報は対象の内容とともに、運営だけが確認します。身の危険を感じたら110番してください。',
    messageEvidence:
      '通報はこのメッセージと直前の最大20件とともに、運営だけが確認します。身の危険を感じたら110番してください。',
    includeMessages: '直近50件のメッセージを添付する',
    submit: '通報する',
    discardTitle: '通報をやめますか？',
    discardMessage: 'まだ送信されていません。入力した内容は消去されます。',
    unavailableTitle: 'この内容は表示できなくなりました',
    unavailableMessage:
      '通報を送信できませんでした。お問い合わせから運営にご相談いただけます。入力した内容は引き継がれます。',
    contactStaff: '問い合わせる',
    sentTitle: 'ご報告ありがとうございます',
    sentMessage:
      '通報を受け付けました。運営の確認が終わりましたらお知らせします。',
    blockOffer: '{{nickname}}さんをブロックしますか？',
    skipBlock: '今はしない',
  },
  block: {
    title: '{{nickname}}さんをブロックしますか？',
    action: '{{nickname}}さんをブロック',
    confirm: 'ブロック',
    done: '{{nickname}}さんをブロックしました',
    unavailable: '{{nickname}}さんは表示できなくなりました',
    unblockHint: 'マイページの「ブロックリスト」で解除できます。',
    effects: {
      visibility: '検索や掲示板で、お互いに表示されなくなります。',
      relationship: 'リクエスト、友達関係、トークは終了します。',
      notice: 'お相手に通知されることはありません。',
    },
  },
  blocked: {
    title: 'ブロックリスト',
    description:
      'お互いに表示されず、連絡もできません。お相手には通知されません。',
    date: '{{date}}にブロック',
    formerMember: '退会した会員',
    unblock: '解除',
    unblockMember: '{{nickname}}さんのブロックを解除',
    unblockTitle: '{{nickname}}さんのブロックを解除しますか？',
    unblockMessage:
      'お互いに再び表示されるようになります。以前の友達関係やトークは戻りません。',
    emptyTitle: 'ブロック中の会員はいません',
    emptyAccent: 'いません',
    emptyMessage:
      '不快に感じるお相手は、プロフィール、トーク、投稿からブロックできます。',
  },
  ended: {
    title: '終了したつながり',
    description:
      'つながりの終了から30日間は、通報やブロックができます。通報には最後の50件のメッセージが添付されます。',
    date: '{{date}}に終了',
    report: '通報する',
    blocked: 'ブロック中',
    emptyTitle: '最近終了したつながりはありません',
    emptyAccent: 'ありません',
  },
  errors: {},
} satisfies typeof en;
