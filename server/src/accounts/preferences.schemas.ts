import { z } from 'zod';
import { languageSchema } from '../http/common.schemas.ts';

export const preferencesSchema = z
  .object({
    language: languageSchema,
    notifies_messages: z.boolean(),
    notifies_relationships: z.boolean(),
    notifies_community: z.boolean(),
    notifies_reviews: z.boolean(),
    shows_message_previews: z.boolean(),
    sends_read_marks: z.boolean(),
    sends_typing_indicator: z.boolean(),
    is_paused: z.boolean(),
    accepts_verified_requests_only: z.boolean(),
  })
  .meta({ id: 'Preferences' });

export const preferenceChangesSchema = preferencesSchema
  .partial()
  .meta({ id: 'PreferenceChanges' });

export type Preferences = z.output<typeof preferencesSchema>;
export type PreferenceChanges = z.output<typeof preferenceChangesSchema>;
