import type { ParseKeys } from 'i18next';
import en from './en';
import { i18n } from './index';

export type Feature = keyof typeof en;

const FEATURES = Object.keys(en) as Feature[];

function getErrorCode(error: unknown): string {
  if (typeof error === 'object' && error !== null && 'code' in error) {
    return String(error.code);
  }
  return String(error);
}

/**
 * Returns the user-facing text for an API error or an error code. The code is looked up in the
 * `errors` section of `feature`, then of `common`, then of every other feature.
 */
export function translateError(
  error: unknown,
  feature: Feature = 'common',
): string {
  const code = getErrorCode(error);
  const owner = [feature, 'common' as const, ...FEATURES].find(name =>
    Object.keys(en[name].errors).includes(code),
  );
  const key = owner ? `${owner}.errors.${code}` : 'common.errors.unknown';
  return i18n.t(key as ParseKeys);
}
