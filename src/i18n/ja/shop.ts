import type en from '../en/shop';

export default {
  errors: {},
} satisfies typeof en;
