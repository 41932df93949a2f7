import type en from '../en/relationships';

export default {
  requests: {
    title: 'リクエスト',
    incoming: '受信',
    outgoing: '送信済み',
    hints: {
      incoming: '承認すると友達になり、トークを始められます。',
      outgoing: '相手が承認するとトークが始まります。',
    },
    approve: '承認',
    approveLabel: '{{nickname}}さんのリクエストを承認',
    decline: '見送る',
    declineLabel: '{{nickname}}さんのリクエストを見送る',
    cancel: 'リクエストを取り消す',
    cancelLabel: '{{nickname}}さんへのリクエストを取り消す',
    empty: {
      incoming: {
        title: '新しいリクエストは\nありません',
        accent: '新しいリクエスト',
        message: '友達リクエストが届くと、\nここに表示されます。',
      },
      outgoing: {
        title: '気になる人に\n声をかけてみよう',
        accent: '声をかけてみよう',
        message: '送ったリクエストは、返事が届くまでここに表示されます。',
      },
    },
    findPeople: 'お相手をさがす',
  },
  profile: {
    send: '友達リクエストを送る',
    outgoing: 'リクエストを送りました。{{nickname}}さんの返事を待っています。',
    incoming: '{{nickname}}さんから友達リクエストが届いています。',
    nextRequest: '{{nickname}}さんへのリクエストは{{date}}から送れます。',
    message: '{{nickname}}さんとトーク',
    privateOffline:
      '顔写真と詳細プロフィールは端末に保存されません。オンラインのときに表示されます。',
    unavailableTitle: 'このプロフィールは\n表示できません',
    unavailableAccent: '表示できません',
    goBack: '戻る',
  },
  menu: {
    propose: {
      special: '特別な友達になる提案をする',
      couple: 'カップルになる提案をする',
    },
    nextProposal: '{{date}}から再び提案できます',
    verifyFirst: '先に年齢確認が必要です',
    withdraw: '提案を取り下げる',
    stepBack: {
      special: '友達に戻る',
      couple: '特別な友達に戻る',
    },
    unfriend: '友達を解除する',
    report: '通報する',
    block: 'ブロックする',
  },
  confirmations: {
    goBack: 'やめておく',
    decline: {
      title: '{{nickname}}さんのリクエストを見送りますか？',
      message:
        '相手に通知は届きません。相手は30日間、あなたにリクエストを送れなくなります。',
      confirm: '見送る',
    },
    cancel: {
      title: '{{nickname}}さんへのリクエストを取り消しますか？',
      message: '24時間後に、もう一度送れるようになります。',
      confirm: '取り消す',
    },
    proposeSpecial: {
      title: '{{nickname}}さんに、特別な友達になる提案をしますか？',
      message:
        '相手が承諾すると、お互いの顔写真と詳細プロフィールが見られるようになります。いつでも友達に戻れます。',
      confirm: '提案する',
    },
    proposeCouple: {
      title: '{{nickname}}さんに、カップルになる提案をしますか？',
      message:
        'カップルになれる相手はひとりだけです。どちらからでも、いつでも元の関係に戻れます。',
      confirm: '提案する',
    },
    withdraw: {
      title: '提案を取り下げますか？',
      message: '24時間後に、もう一度提案できるようになります。',
      confirm: '取り下げる',
    },
    leaveSpecial: {
      title: '{{nickname}}さんと友達に戻りますか？',
      message:
        'お互いの顔写真と詳細プロフィールは、すぐに見られなくなります。トークはそのまま残ります。',
      confirm: '友達に戻る',
    },
    leaveCouple: {
      title: '{{nickname}}さんと特別な友達に戻りますか？',
      message:
        'トークはそのまま残り、顔写真と詳細プロフィールも引き続き見られます。',
      confirm: '特別な友達に戻る',
    },
    unfriend: {
      title: '{{nickname}}さんとの友達を解除しますか？',
      message:
        'トークはお互いの画面から消え、元に戻せません。相手は30日間、あなたにリクエストを送れなくなります。',
      confirm: '解除する',
    },
  },
  proposal: {
    special: {
      incoming: '{{nickname}}さんから\n特別な友達になる提案です',
      outgoing: '特別な友達になる提案をしました',
      accent: '特別な友達',
      message:
        'お互いの顔写真と詳細プロフィールが見られます。\n見送っても、友達のままです。',
    },
    couple: {
      incoming: '{{nickname}}さんから\nカップルになる提案です',
      outgoing: 'カップルになる提案をしました',
      accent: 'カップル',
      message:
        'カップルになれる相手はひとりだけです。\n見送っても、特別な友達のままです。',
    },
    waiting: '{{nickname}}さんの返事を待っています。',
    photoCounts:
      '顔写真：{{nickname}}さん {{partnerCount}}枚・あなた {{ownCount}}枚',
    accept: '承諾する',
    verifyToAccept: '年齢確認して承諾',
    decline: '見送る',
    withdraw: '取り下げる',
  },
  celebration: {
    overline: {
      friend: 'ひとつめの結び目',
      special: 'ふたつめの結び目',
      couple: 'みっつめの結び目',
    },
    title: '{{nickname}}さんと今日から',
    headline: {
      friend: '友達',
      special: '特別な友達',
      couple: 'カップル',
    },
    shared: 'ふたりでできること',
    benefits: {
      chat: {
        title: 'ふたりのトーク',
        message: '年齢確認が済めば、無料で何通でも',
      },
      motions: {
        title: 'アバターのモーション',
        message: '顔を見せなくても気持ちが伝わります',
      },
      photos: { title: '顔写真', message: 'スタッフが確認した写真を3枚まで' },
      details: {
        title: '詳細プロフィール',
        message: '身長・職業・学歴・お酒・タバコ',
      },
      exclusive: {
        title: 'ふたりだけの関係',
        message: 'お互い、ほかの人とはカップルになれません',
      },
      heart: {
        title: 'ハートの結び目',
        message: 'トーク画面でふたりのアバターを結びます',
      },
    },
    sayHello: 'あいさつする',
    seeProfile: '{{nickname}}さんのプロフィールを見る',
    backToChat: 'トークに戻る',
    later: 'あとで',
  },
  errors: {
    request_cooldown: 'この方には、まだ次のリクエストを送れません。',
    proposal_cooldown: '次の提案までは24時間お待ちください。',
    request_limit_reached:
      'リクエストは1日30件までです。明日もう一度お試しください。',
    member_not_accepting_requests:
      'この方は現在リクエストを受け付けていません。',
    verified_requests_only:
      'この方は年齢確認済みの方からのリクエストのみ受け付けています。',
    request_not_pending: 'このリクエストはすでに終了しています。',
    proposal_not_pending: 'この提案はすでに終了しています。',
    proposal_already_pending:
      '相手からも同じ提案が届いています。そちらに返事をしてください。',
    stage_changed: '関係が変わりました。もう一度ご確認ください。',
    already_in_couple:
      'すでにカップルの相手がいます。先にその関係を戻してください。',
    couple_unavailable: 'この提案は現在承諾できません。',
  },
} satisfies typeof en;
