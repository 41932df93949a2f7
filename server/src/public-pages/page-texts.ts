import type { Language } from '../http/common.schemas.ts';

export const PAGE_NAMES = [
  'terms',
  'privacy',
  'child-safety',
  'account-deletion',
] as const;

export type PageName = (typeof PAGE_NAMES)[number];

interface PageTexts {
  languageName: string;
  titles: Record<PageName, string>;
  version: string;
  operator: string;
  disclaimer: string;
}

export const PAGE_TEXTS: Record<Language, PageTexts> = {
  en: {
    languageName: 'English',
    titles: {
      terms: 'Terms of Use',
      privacy: 'Privacy Policy',
      'child-safety': 'Child Safety Standards',
      'account-deletion': 'Delete your account',
    },
    version: 'Effective',
    operator: 'Operator',
    disclaimer:
      'Yuito doesn’t introduce partners or guarantee that you will find one.',
  },
  ja: {
    languageName: '日本語',
    titles: {
      terms: '利用規約',
      privacy: 'プライバシーポリシー',
      'child-safety': '子どもの安全に関する基準',
      'account-deletion': 'アカウントの削除',
    },
    version: '施行日',
    operator: '運営者',
    disclaimer:
      'Yuitoは、お相手の紹介や、お相手が見つかることの保証は行っていません。',
  },
};
