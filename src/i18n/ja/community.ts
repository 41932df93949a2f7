import type en from '../en/community';

export default {
  errors: {},
} satisfies typeof en;
