import { z } from 'zod';

// Bidirectional embeddings, overrides and isolates reorder neighboring text.
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
const LINE_BREAK_OR_CONTROL_PATTERN = /[\p{Cc}\u2028\u2029]/u;

interface TextLimits {
  /** In code points. Defaults to 1; 0 makes the text optional. */
  minLength?: number;
  /** In code points. */
  maxLength: number;
  isSingleLine?: boolean;
}

function normalizeText(text: string): string {
  return VISIBLE_CHARACTER_PATTERN.test(text)
    ? text.replace(BIDI_CONTROL_PATTERN, '').trim()
    : '';
}

function findTextError(
  text: string,
  { minLength = 1, maxLength, isSingleLine = false }: TextLimits,
): string | undefined {
  if (
    text.includes('\0') ||
    !text.isWellFormed() ||
    (isSingleLine && LINE_BREAK_OR_CONTROL_PATTERN.test(text))
  ) {
    return 'invalid_characters';
  }
  const length = [...text].length;
  if (length < minLength) {
    return length === 0 ? 'required' : 'too_short';
  }
  return length > maxLength ? 'too_long' : undefined;
}

/** Creates the schema of text that a person types. The output is trimmed. */
export function createTextSchema(limits: TextLimits): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const errorCode = findTextError(text, limits);
      if (errorCode) {
        context.addIssue(errorCode);
      }
    })
    .meta({ minLength: limits.minLength ?? 1, maxLength: limits.maxLength });
}
