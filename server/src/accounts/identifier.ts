import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

export interface Identifier {
  kind: 'email' | 'phone';
  /** A lower-case e-mail address, or a phone number in E.164 format. */
  value: string;
}

// Japanese carriers issued addresses with consecutive or trailing dots before
// the @, which this pattern accepts and zod's default does not.
const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/@.+\.[a-z]{2,}$/);

// 060 to 090, without the toll-free 0800. Other countries invite SMS toll fraud.
const MOBILE_NUMBER_PATTERN = /^\+81(?!800)[6-9]0\d{8}$/;

/** Normalizes every spelling of an identifier to one value. */
export function parseIdentifier(text: string): Identifier | undefined {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalizedText.includes('@')) {
    return emailSchema.safeParse(normalizedText).success
      ? { kind: 'email', value: normalizedText }
      : undefined;
  }
  const phoneNumber = parsePhoneNumberFromString(normalizedText, {
    defaultCountry: 'JP',
    extract: false,
  });
  return phoneNumber && MOBILE_NUMBER_PATTERN.test(phoneNumber.number)
    ? { kind: 'phone', value: phoneNumber.number }
    : undefined;
}

export const identifierSchema = z
  .string()
  .max(320)
  .transform((text, context) => {
    const identifier = parseIdentifier(text);
    if (!identifier) {
      context.addIssue('invalid_identifier');
      return z.NEVER;
    }
    return identifier;
  })
  .describe('An e-mail address or a Japanese mobile number, in any spelling.');
