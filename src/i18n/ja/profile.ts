import type en from '../en/profile';

export default {
  errors: {},
} satisfies typeof en;
