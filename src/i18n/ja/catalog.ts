import type en from '../en/catalog';

export default {
  errors: {},
} satisfies typeof en;
