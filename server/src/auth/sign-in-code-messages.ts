import type { Language } from '../http/common.schemas.ts';

export interface CodeMessage {
  subject: string;
  text: string;
}

export function createCodeMessage(
  code: string,
  language: Language,
): CodeMessage {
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
