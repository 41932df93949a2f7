import type en from '../en/verification';

export default {
  errors: {},
} satisfies typeof en;
