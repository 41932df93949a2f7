export type SignInMethod = 'phone' | 'email';

export const JAPAN_CALLING_CODE = '+81';

// Includes the dashes and the prolonged sound mark that Japanese keyboards type for a hyphen.
const PHONE_SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u2212\u30FC]/g;
const MOBILE_NUMBER_PATTERN = /^(?:\+?81)?0?([6-9]0\d{8})$/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(?:\.[^\s@.]+)+$/;

/** Returns an E.164 number or a lower-case address, or `null` if `text` is not valid for `method`. */
export function parseIdentifier(
  method: SignInMethod,
  text: string,
): string | null {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (method === 'email') {
    return EMAIL_PATTERN.test(normalizedText) ? normalizedText : null;
  }
  const match = MOBILE_NUMBER_PATTERN.exec(
    normalizedText.replace(PHONE_SEPARATOR_PATTERN, ''),
  );
  return match ? `${JAPAN_CALLING_CODE}${match[1]}` : null;
}

export function getSignInMethod(identifier: string): SignInMethod {
  return identifier.includes('@') ? 'email' : 'phone';
}

/** Groups the digits of an E.164 number, as in `+81 90 1234 5678`. An address is unchanged. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(/^(\+81)(\d{2})(\d{4})(\d{4})$/, '$1 $2 $3 $4');
}
