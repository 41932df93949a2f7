import type { Language } from '../http/common.schemas.ts';

const DELETION_TEXTS_EN = {
  introduction:
    'You can delete your Yuito account here without the app. In the app, open Me, then Settings, then Delete account.',
  sections: [
    {
      heading: 'What is deleted',
      paragraphs: [
        'Your profile, avatar, items, photos, posts and replies are erased at once, and all your friendships end. Your chats disappear at once and are erased within 30 days.',
      ],
    },
    {
      heading: 'What we keep',
      paragraphs: [
        'Reports and moderation records, purchase records, and a one-way fingerprint of your phone number and e-mail address. You can’t register with them again for at least 30 days.',
      ],
    },
  ],
  pointsWarning:
    'Unused points, including paid points, are lost and are not refunded. Deletion can’t be undone.',
  identifierLabel: 'Mobile number or e-mail address',
  sendCode: 'Send my code',
  codeSent: 'We sent a 6-digit code to:',
  codeLabel: '6-digit code',
  confirmation:
    'I understand that my account and points will be gone for good.',
  deleteAccount: 'Delete my account',
  startAgain: 'Send a new code',
  deleted: 'Your account has been deleted. Thank you for using Yuito.',
  noAccount:
    'No Yuito account uses this number or address, so there is nothing to delete.',
  errors: {
    unknown: 'Something went wrong. Please try again.',
    identifier: 'Enter a Japanese mobile number or an e-mail address.',
    code: 'Enter the 6 digits that we sent you.',
    confirmation: 'Tick the box to confirm.',
    code_invalid: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code has expired. Send a new one.',
    code_attempts_exceeded: 'Too many wrong tries. Send a new code.',
    code_delivery_failed: 'We couldn’t send your code. Please try again.',
    phone_sign_in_unavailable:
      'We can’t send text messages right now. Please use e-mail.',
    rate_limited: 'That’s too many tries for now. Please try again in an hour.',
    forbidden: 'A staff account can’t be deleted here.',
  },
};

export const DELETION_TEXTS: Record<Language, typeof DELETION_TEXTS_EN> = {
  en: DELETION_TEXTS_EN,
  ja: {
    introduction:
      'アプリがなくても、このページからYuitoのアカウントを削除できます。アプリでは「マイページ」→「設定」→「アカウントを削除」から行えます。',
    sections: [
      {
        heading: '削除されるもの',
        paragraphs: [
          'プロフィール、アバター、アイテム、写真、投稿、返信はすぐに消去され、すべての友達関係が終了します。トークはすぐに非表示になり、30日以内に消去されます。',
        ],
      },
      {
        heading: '保管されるもの',
        paragraphs: [
          '通報と運営の対応の記録、購入記録、電話番号とメールアドレスを元に戻せない形に変換した値を保管します。同じ電話番号やメールアドレスでは、少なくとも30日間は再登録できません。',
        ],
      },
    ],
    pointsWarning:
      '未使用のポイントは、有償ポイントも含めて失効し、払い戻しはできません。削除は取り消せません。',
    identifierLabel: '携帯電話番号またはメールアドレス',
    sendCode: '認証コードを送る',
    codeSent: '次の宛先に6桁の認証コードを送りました。',
    codeLabel: '6桁の認証コード',
    confirmation: 'アカウントとポイントが元に戻せないことを理解しました。',
    deleteAccount: 'アカウントを削除する',
    startAgain: '認証コードを送り直す',
    deleted:
      'アカウントを削除しました。Yuitoをご利用いただき、ありがとうございました。',
    noAccount:
      'この電話番号またはメールアドレスで登録されたアカウントはありません。',
    errors: {
      unknown: '問題が発生しました。もう一度お試しください。',
      identifier: '日本の携帯電話番号またはメールアドレスを入力してください。',
      code: 'お送りした6桁の数字を入力してください。',
      confirmation: '確認のチェックを入れてください。',
      code_invalid: '認証コードが違います。確認してもう一度入力してください。',
      code_expired: '認証コードの有効期限が切れました。送り直してください。',
      code_attempts_exceeded:
        '入力の誤りが続きました。認証コードを送り直してください。',
      code_delivery_failed:
        '認証コードを送れませんでした。もう一度お試しください。',
      phone_sign_in_unavailable:
        '現在SMSを送れません。メールアドレスをご利用ください。',
      rate_limited: '回数の上限に達しました。1時間ほどしてからお試しください。',
      forbidden: '運営スタッフのアカウントは、ここでは削除できません。',
    },
  },
};
