import type { z } from 'zod';
import { checkContactDetails } from './contact-details.ts';
import { createTextSchema } from './text.schemas.ts';

/**
 * Creates the schema of text that other members read. A phone number or an
 * e-mail address gets the field code `contact_details`.
 */
export function createPublicTextSchema(
  limits: Parameters<typeof createTextSchema>[0],
): z.ZodString {
  return createTextSchema(limits).refine(
    text => checkContactDetails(text) !== 'reject',
    {
      error: 'contact_details',
      when: ({ issues }) => issues.length === 0,
    },
  );
}
