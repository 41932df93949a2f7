import type en from '../en/notifications';

export default {
  errors: {},
} satisfies typeof en;
