import type en from '../en/legal';

export default {
  titles: { terms: '利用規約', privacy: 'プライバシーポリシー' },
  summary: '要点',
  version: '{{date}} 施行',
  operator: '運営者',
  errors: {},
} satisfies typeof en;
