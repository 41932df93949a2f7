import type { Language } from '../http/common.schemas.ts';

export interface AccountMessage {
  subject: string;
  text: string;
}

export function createCodeMessage(
  code: string,
  language: Language,
): AccountMessage {
  return language === 'ja'
    ? {
        subject: 'Yuitoの認証コード',
        text: `Yuitoの認証コードは ${code} です。10分間有効です。このコードは誰にも教えないでください。`,
      }
    : {
        subject: 'Your Yuito code',
        text: `Your Yuito code is ${code}. It works for 10 minutes. Never share it with anyone.`,
      };
}

/** Names no identifier: the recipient may no longer be the member. */
export function createIdentifierChangeMessage(
  language: Language,
  operatorEmail: string,
): AccountMessage {
  return language === 'ja'
    ? {
        subject: 'Yuitoのログイン情報が変更されました',
        text: `Yuitoアカウントの電話番号またはメールアドレスが追加・変更されました。お心当たりがない場合は ${operatorEmail} までご連絡ください。`,
      }
    : {
        subject: 'Your Yuito sign-in details changed',
        text: `A phone number or e-mail address was added to or changed on your Yuito account. If this wasn’t you, write to ${operatorEmail}.`,
      };
}
