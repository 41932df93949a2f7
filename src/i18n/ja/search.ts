import type en from '../en/search';

export default {
  errors: {},
} satisfies typeof en;
