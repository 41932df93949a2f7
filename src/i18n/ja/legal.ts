import type en from '../en/legal';

export default {
  errors: {},
} satisfies typeof en;
