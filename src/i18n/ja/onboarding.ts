import type en from '../en/onboarding';

export default {
  errors: {},
} satisfies typeof en;
