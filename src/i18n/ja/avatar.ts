import type en from '../en/avatar';

export default {
  errors: {},
} satisfies typeof en;
