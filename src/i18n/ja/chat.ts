import type en from '../en/chat';

export default {
  errors: {},
} satisfies typeof en;
