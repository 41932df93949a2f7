import type en from '../en/safety';

export default {
  errors: {},
} satisfies typeof en;
