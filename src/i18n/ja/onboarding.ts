import type en from '../en/onboarding';

export default {
  welcome: {
    headline: 'アバターで出会って、',
    tagline: '少しずつ、結ばれていく。',
    switchLanguage: '{{language}}に切り替える',
    ageBadge: '18+',
    ageRule: '18歳以上の方のためのアプリです',
    studentRule: '高校生はご利用いただけません。',
    methods: { phone: '電話番号', email: 'メール' },
    labels: { phone: '携帯電話番号', email: 'メールアドレス' },
    placeholders: { phone: '90 1234 5678', email: 'you@example.com' },
    consent: {
      terms: '利用規約に同意する',
      privacy: 'プライバシーポリシーに同意する',
    },
    read: '読む',
    readDocument: '{{title}}を読む',
    sendCode: '認証コードを受け取る',
    disclaimer: 'お相手の紹介や出会いの保証は行いません。',
    sessionExpired: 'ログアウトされました。もう一度ログインしてください。',
  },
  code: {
    title: '6桁のコードを入力',
    titleAccent: '6桁のコード',
    label: '6桁の認証コード',
    sentTo: '送信先',
    validity: '有効期限は10分です。',
    change: { phone: '番号を変更', email: 'アドレスを変更' },
    resendCountdown: '{{seconds}}秒後に再送信できます',
    resend: 'コードを再送信',
    resent: '新しいコードを送信しました。',
  },
  registration: {
    progress: '{{step}} / {{total}}',
    progressLabel: '登録の進み具合',
    leaveTitle: '登録をやめますか？',
    leaveMessage: 'ログアウトし、ここまでの入力内容は消去されます。',
    leave: 'やめる',
    stay: '続ける',
    steps: {
      age: {
        title: 'お誕生日はいつ？',
        accent: 'お誕生日',
        description:
          '公開されるのは年齢だけです。変更できないため、証明書と同じ日付を入力してください。',
      },
      nickname: {
        title: 'ニックネームは？',
        accent: 'ニックネーム',
        description:
          '呼ばれたい名前をつけましょう。\n本名は使わないでください。',
      },
      basics: {
        title: 'あなたについて',
        accent: 'あなた',
        description:
          'お相手さがしに使われます。アバターの見た目は、このあと自由に選べます。',
      },
      tags: {
        title: '好きなことは？',
        accent: '好きなこと',
        description:
          '趣味を3つ以上選んでください。共通のタグが多いほど、相性スコアが上がります。',
      },
      purpose: {
        title: 'さがしている出会いは？',
        accent: '出会い',
        description:
          '今の気持ちに近いものを選んでください。あとからいつでも変更できます。',
      },
    },
    birthDate: '生年月日',
    birthDatePlaceholder: '日付を選択',
    displayedAge: 'プロフィールには「{{age}}歳」と表示されます',
    notStudent: '私は高校生ではありません',
    nickname: 'ニックネーム',
    nicknameHint: '2〜12文字',
    gender: '性別',
    prefecture: 'お住まい',
    prefecturePlaceholder: '都道府県を選択',
    continueWithTags_one: '{{count}}個のタグで次へ',
    continueWithTags_other: '{{count}}個のタグで次へ',
    stagesTitle: 'あなたのペースで',
    stagesMessage: 'ふたりが「特別な友達」になるまで、顔写真は表示されません。',
    submit: 'アバターをつくる',
  },
  status: {
    suspended: {
      title: '現在、利用停止中です',
      accent: '利用停止中',
      message:
        'ほかの会員に表示されず、メッセージも届きません。友達、トーク、アイテムは残ります。',
    },
    removed: {
      title: '強制退会となりました',
      accent: '強制退会',
      message:
        '利用規約への違反が確認されたため、このアカウントはご利用いただけません。',
    },
    reason: '理由',
    endsAt: '解除予定',
    noEndDate: 'スタッフの確認が終わりしだい',
    appealHint: 'お心当たりがない場合は、改めて確認いたします。',
    appeal: '異議を申し立てる',
    checkAgain: '最新の状況を確認',
    unchanged: '状況に変更はありません。',
    deleteAccount: 'アカウントを削除',
  },
  errors: {
    invalid_phone:
      '日本の携帯電話番号を入力してください（例：090 1234 5678）。',
    invalid_email:
      'メールアドレスを正しく入力してください（例：you@example.com）。',
    invalid_identifier:
      '日本の携帯電話番号かメールアドレスを入力してください。',
    consent_required: '続けるには、両方への同意が必要です。',
    phone_sign_in_unavailable:
      'ただいまSMSを送信できません。メールをご利用ください。',
    code_delivery_failed:
      'コードを送信できませんでした。もう一度お試しください。',
    resend_too_soon: 'コードを送信したばかりです。30秒ほどお待ちください。',
    code_invalid: 'コードが違います。確認して、もう一度入力してください。',
    code_expired: 'コードの有効期限が切れました。再送信してください。',
    code_attempts_exceeded:
      '入力回数の上限に達しました。コードを再送信してください。',
    birth_date_required: '生年月日を選択してください。',
    underage: '申し訳ありません。18歳未満の方はYuitoに登録できません。',
    student_confirmation_required:
      '18歳でも高校生は登録できません。高校生でないことをご確認ください。',
    nickname_length: '2〜12文字で入力してください。',
    gender_required: '性別を選択してください。',
    prefecture_required: '都道府県を選択してください。',
    purpose_required: '利用目的を選択してください。',
    too_few_hobbies: '趣味を3つ以上選んでください。',
  },
} satisfies typeof en;
