import type en from '../en/settings';

export default {
  title: '設定',
  privacy: 'プライバシー',
  notifications: '通知',
  safety: '安全',
  about: 'ヘルプと規約',
  account: 'アカウント',
  endedConnectionsHint: '関係が終わった相手の通報・ブロック',
  credentials: {
    title: 'ログイン情報',
    add: '追加',
    description:
      '確認のため認証コードをお送りします。ほかの会員には公開されません。',
    replaces: '{{identifier}} ではログインできなくなります。',
    phone: {
      add: '携帯電話番号を追加',
      change: '携帯電話番号を変更',
      accent: '携帯電話番号',
      saved: '携帯電話番号を保存しました',
    },
    email: {
      add: 'メールアドレスを追加',
      change: 'メールアドレスを変更',
      accent: 'メールアドレス',
      saved: 'メールアドレスを保存しました',
    },
  },
  display: {
    title: '表示',
    language: '言語',
    theme: 'テーマ',
    themes: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  },
  switches: {
    is_paused: {
      label: 'プロフィールをお休み',
      description:
        '検索に表示されず、新しいリクエストも届きません。トークは続けられます。',
    },
    accepts_verified_requests_only: {
      label: '年齢確認済みの人のみ',
      description: '年齢確認が済んだ会員からのリクエストだけを受け取ります。',
    },
    sends_read_marks: {
      label: '既読をつける',
      description: '読んだことが友達に伝わります。',
    },
    sends_typing_indicator: {
      label: '入力中を表示',
      description: '入力中だと友達に伝わります。',
    },
    notifies_messages: {
      label: 'メッセージ',
      description: '友達からメッセージが届いたとき',
    },
    shows_message_previews: {
      label: 'メッセージの内容を表示',
      description: '通知に本文を表示します。',
    },
    notifies_relationships: {
      label: 'リクエストと関係',
      description: '新しいリクエスト、承認、提案',
    },
    notifies_community: {
      label: 'コミュニティ',
      description: '自分の投稿への返信',
    },
    notifies_reviews: {
      label: '審査の結果',
      description: '年齢確認、写真、プロフィール文',
    },
  },
  devices: {
    title: 'ログイン中の端末',
    unknown: '不明な端末',
    current: 'この端末',
    signedIn: 'ログイン：{{date}}',
    lastUsed: '最終利用：{{date}}',
    hint: '心当たりのない端末はログアウトさせてください。',
    noOthers: 'ほかの端末ではログインしていません。',
    signOutDevice: '{{name}}からログアウト',
    signOutOthers: 'ほかの端末からすべてログアウト',
    confirmOne: '{{name}}からログアウトしますか？',
    confirmOthers: 'ほかの端末からすべてログアウトしますか？',
    confirmMessage: 'その端末で再びログインするには、認証コードが必要です。',
  },
  export: {
    label: 'データを書き出す',
    description: 'プロフィール、写真、トーク、履歴をファイルに保存します。',
  },
  signOut: {
    title: 'ログアウトしますか？',
    message:
      'この端末の下書きと未送信のメッセージは消去されます。それ以外は、次のログイン時もそのまま使えます。',
  },
  deletion: {
    title: 'アカウントを削除',
    paidPointsTitle: '未使用の有償ポイント：{{points}}',
    paidPointsMessage:
      '払い戻しはできません。削除の前にショップでお使いください。',
    consequencesTitle: '削除すると',
    consequences: {
      profile: {
        title: 'プロフィールはすぐに消去されます',
        text: 'アバター、写真、投稿、返信も消去されます。',
      },
      chats: {
        title: '友達関係はすべて終了します',
        text: 'トークはお互いに表示されなくなり、30日以内に消去されます。',
      },
      points: {
        title: 'ポイントとアイテムは失効します',
        text: '未使用の有償ポイントも払い戻しはできません。',
      },
      records: {
        title: '一部の記録は保管されます',
        text: '安全と法令遵守のため、通報、運営の対応、購入の記録を保管します。',
      },
    },
    returning: {
      title: '再登録について',
      active:
        '同じ電話番号やメールアドレスでは、少なくとも30日間は登録できません。',
      suspended:
        '少なくとも30日間、また利用停止の期間中は再登録できません。異議申し立ては取り下げとなります。',
      removed: '再登録も異議申し立てもできなくなります。',
    },
    alternatives: '削除の前に',
    acknowledgment: '元に戻せないことを理解しました',
    submit: 'アカウントを削除する',
    confirmTitle: 'アカウントを削除しますか？',
    confirmMessage: 'プロフィール、友達、アイテム、ポイントは元に戻せません。',
    done: 'アカウントを削除しました。Yuitoをご利用いただき、ありがとうございました。',
  },
  support: {
    title: 'お問い合わせ',
    formTab: '新規作成',
    historyTab: '履歴',
    topic: '種類',
    topicPlaceholder: '種類を選ぶ',
    topics: {
      account: 'アカウント',
      verification: '年齢確認',
      purchase: 'ポイント・購入',
      safety: '安全に関する相談',
      bug: 'アプリの不具合',
      appeal: '異議申し立て',
      other: 'その他',
    },
    body: 'お問い合わせ内容',
    bodyPlaceholder: 'いつ、どのようなことがありましたか？',
    appealPlaceholder: '判断が誤りだと思う理由をお書きください。',
    hint: '回答は「履歴」に表示されます。認証コードやカード番号は書かないでください。',
    send: '送信',
    sent: '送信しました。回答はここに届きます。',
    waiting: '回答待ち',
    answered: '回答済み',
    emptyTitle: 'お問い合わせはまだありません',
    emptyAccent: 'まだありません',
    emptyMessage:
      'お送りいただいた内容と運営からの回答が、ここに表示されます。',
    write: '問い合わせる',
    discardTitle: '入力した内容を破棄しますか？',
    discardMessage: 'まだ送信されていません。',
  },
  help: {
    title: 'ヘルプと安全',
    questionsTab: 'よくある質問',
    safetyTab: '安全のヒント',
    disclaimer:
      'Yuitoは、会員どうしが出会うための場です。お相手の紹介や、お相手が見つかることの保証は行っていません。',
    groups: {
      meeting: '出会いとトーク',
      reviews: '確認と審査',
      points: 'ポイント',
      account: 'アカウント',
    },
    questions: {
      stages: {
        question: '3つの関係はどう進みますか？',
        answer:
          'リクエストが承認されると友達になり、トークができます。その後、どちらからでも「特別な友達」、さらに「カップル」を提案できます。進むには2人の同意が必要で、いつでも1つ前に戻せます。',
      },
      face: {
        question: '顔写真は誰に見えますか？',
        answer:
          '顔写真と詳しいプロフィールが見えるのは、特別な友達とカップルの相手だけです。どちらかが関係を友達に戻したり、友達の解除やブロックをしたりすると、すぐに見えなくなります。',
      },
      score: {
        question: '相性スコアとは何ですか？',
        answer:
          '共通のタグなどから、2人の共通点の多さを表したものです。内訳は相手のプロフィールで確認できます。',
      },
      unavailable: {
        question: 'トークが消えたのはなぜですか？',
        answer:
          '関係が終了したか、相手が利用できない状態になったためです。理由は表示されません。30日間は、設定の「終了したつながり」から通報やブロックができます。',
      },
      verification: {
        question: 'なぜ年齢確認が必要ですか？',
        answer:
          'メッセージのやりとりの前に18歳以上であることを確認するよう、法律で定められているためです。確認前でも、検索、リクエスト、着せ替え、掲示板の閲覧はできます。',
      },
      idImage: {
        question: '証明書の画像はどうなりますか？',
        answer:
          '暗号化して保管し、運営スタッフだけが確認します。審査が終わり次第、または72時間後に削除します。氏名と番号は、送信前に隠せます。',
      },
      pending: {
        question: '写真や自己紹介が公開されません',
        answer:
          '写真とプロフィール文は、運営スタッフの審査後に公開されます。結果は通知でお知らせし、承認されなかった場合は理由もお伝えします。',
      },
      cost: {
        question: '料金はかかりますか？',
        answer:
          '検索、リクエスト、メッセージは無料です。ポイントはアバターのアイテムにだけ使い、有効期限はありません。ショップで毎月の購入上限も設定できます。',
      },
      missingPoints: {
        question: '購入したポイントが反映されません',
        answer:
          '通信できる状態でショップを開くと、購入が完了します。二重に請求されることはありません。それでも反映されない場合は、購入日と金額を添えてお問い合わせください。',
      },
      newPhone: {
        question: '機種や電話番号が変わります',
        answer:
          '新しい端末では、同じ電話番号かメールアドレスでログインしてください。電話番号が変わる場合は、先に設定で番号を変更するか、メールアドレスを追加してください。',
      },
      pause: {
        question: 'しばらく休むことはできますか？',
        answer:
          '設定で「プロフィールをお休み」をオンにしてください。検索に表示されず、新しいリクエストも届きません。友達、トーク、アイテムはそのまま残ります。',
      },
    },
    tips: {
      money: {
        title: 'お金は送らない',
        text: '投資、暗号資産、副業、急な出費の話は詐欺の入口です。どんなに親しくても応じないでください。',
      },
      details: {
        title: '個人情報は教えない',
        text: '本名、住所、勤務先は伏せておきましょう。ほかのアプリへ急いで誘う相手には注意してください。',
      },
      pace: {
        title: '自分のペースで',
        text: '写真を見せることも、関係を進めることも義務ではありません。見せたものは複製されるおそれがあります。',
      },
      meeting: {
        title: '会うときは人目のある場所で',
        text: '昼間のにぎやかな場所を選び、行き帰りは自分で。行き先は誰かに伝えておきましょう。',
      },
      code: {
        title: '認証コードは教えない',
        text: '認証コードを知られると、アカウントを使われてしまいます。運営がたずねることはありません。',
      },
      report: {
        title: '通報とブロック',
        text: 'プロフィール、トーク、投稿のメニューから行えます。相手に通知されず、誰が通報したかも伝わりません。',
      },
    },
    hotlinesTitle: '相談窓口',
    hotlines: {
      emergency: '警察（緊急時）',
      consumer: '消費者ホットライン',
      police: '警察相談専用電話',
      violence: '性暴力被害の相談',
    },
  },
  errors: {
    identifier_unchanged: '現在のログイン情報と同じです。',
    identifier_in_use:
      'この電話番号またはメールアドレスは、別のアカウントで使われています。',
    identifier_reserved:
      'この電話番号またはメールアドレスは以前のアカウントで使われていたため、現在は利用できません。削除や変更のあとは、少なくとも30日間お待ちください。',
    topic_required: '種類を選んでください。',
    support_body_required: 'お問い合わせ内容を入力してください。',
    support_body_too_long: '2,000文字以内で入力してください。',
    support_limit_reached:
      '回答待ちのお問い合わせが5件あります。回答をお待ちください。',
    dialing_unavailable: 'この端末では電話をかけられません。',
  },
} satisfies typeof en;
