import type en from '../en/community';

export default {
  post: '投稿',
  writePost: '投稿を書く',
  latestPosts: '新着の投稿',
  allBoards: '掲示板一覧',
  detailTitle: '投稿',
  reply: '返信',
  replyTo: '{{nickname}}さんに返信',
  writeReply: '返信を書く',
  sendReply: '返信を送る',
  noReplies: 'まだ返信はありません',
  firstReply: 'まだ返信はありません。ひとこと送ってみませんか？',
  replyOrders: { oldest_first: '古い順', newest_first: '新しい順' },
  reverseOrder: '{{order}}。並び順を切り替える',
  counts: {
    posts_one: '投稿{{count}}件',
    posts_other: '投稿{{count}}件',
    replies_one: '返信{{count}}件',
    replies_other: '返信{{count}}件',
  },
  cappedCounts: {
    posts: '投稿{{limit}}件以上',
    replies: '返信{{limit}}件以上',
  },
  boards: {
    introductions: {
      name: 'はじめまして',
      description: 'まずは気軽に、自己紹介からどうぞ。',
    },
    cooking: {
      name: '料理',
      description: 'レシピや時短ごはん、今日の自信作。',
    },
    outdoors: {
      name: 'アウトドア',
      description: '山歩き、キャンプ、週末のお散歩。',
    },
    cafes: {
      name: 'カフェ',
      description: '落ち着くお店と、コーヒーと甘いもの。',
    },
    entertainment: {
      name: '映画・音楽',
      description: '最近観たもの、聴いたもの、読んだもの。',
    },
    pets: { name: 'ペット', description: 'うちの子の話を聞かせてください。' },
    travel: {
      name: '旅行',
      description: '日帰り旅や温泉、いつか行きたい場所。',
    },
    relationships: {
      name: 'お悩み相談',
      description: '友達づくりや恋愛、結婚のこと。',
    },
  },
  empty: {
    title: '最初の話題を投稿してみませんか？',
    accent: '最初の話題',
    action: '最初の投稿を書く',
  },
  unavailable: {
    title: 'この投稿は表示できません',
    accent: '表示できません',
    action: '戻る',
  },
  entry: {
    openProfile: '{{nickname}}さんのプロフィールを見る',
    reportOrBlock: '{{nickname}}さんを通報・ブロック',
    post: {
      menuTitle: '{{nickname}}さんの投稿',
      report: 'この投稿を通報',
      delete: '自分の投稿を削除',
      deleteTitle: 'この投稿を削除しますか？',
      deleteMessage: '返信もすべて削除されます。元に戻すことはできません。',
      deleted: '投稿を削除しました',
    },
    reply: {
      menuTitle: '{{nickname}}さんの返信',
      report: 'この返信を通報',
      delete: '自分の返信を削除',
      deleteTitle: 'この返信を削除しますか？',
      deleteMessage: '元に戻すことはできません。',
      deleted: '返信を削除しました',
    },
  },
  statuses: {
    pending: {
      title: '確認中',
      message:
        'リンクやIDが含まれている可能性があります。運営の確認が終わるまで、あなたにだけ表示されます。',
    },
    rejected: {
      title: '公開されませんでした',
      message: 'あなたにだけ表示されています。',
    },
    hidden: {
      title: '運営が非表示にしました',
      message:
        'コミュニティのルールに沿っていないため、あなたにだけ表示されています。',
    },
  },
  composer: {
    title: '新しい投稿',
    board: '掲示板',
    boardRequired: '投稿する掲示板を選んでください。',
    body: '本文',
    placeholder: '話したいことや、聞いてみたいことをどうぞ。',
    guidance:
      '掲示板はすべての会員が読めます。本名、電話番号、メールアドレスは書かないでください。',
    submit: '投稿する',
    posted: '投稿しました',
    held: '運営の確認後に公開されます',
  },
  verification: {
    postTitle: '投稿するには年齢確認が必要です',
    accent: '年齢確認',
    replyTitle: '返信するには年齢確認が必要です',
    required: {
      message:
        '公的な本人確認書類があれば、1分ほどで提出できます。掲示板は今のままでも読めます。',
      action: '年齢確認に進む',
    },
    pending: {
      message:
        '書類を確認しています。完了したらお知らせします。掲示板は今のままでも読めます。',
      action: '状況を見る',
    },
  },
  errors: {
    contact_details: '電話番号やメールアドレスは削除してください。',
    too_long: '文字数が多すぎます。短くしてください。',
    post_not_published: 'この投稿には返信できません。',
    rate_limited: '投稿が続いています。しばらくしてからお試しください。',
  },
} satisfies typeof en;
