import type en from '../en/moderation';

export default {
  errors: {},
} satisfies typeof en;
