import type en from '../en/relationships';

export default {
  errors: {},
} satisfies typeof en;
