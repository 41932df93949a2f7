import type en from '../en/settings';

export default {
  errors: {},
} satisfies typeof en;
