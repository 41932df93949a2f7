import { z } from 'zod';

/** Lower-cased, so that ids compare in JavaScript as they do in PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

/** Chosen by the app, so that a retried request takes effect once. */
export const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

/** A Date in a service's result; an ISO 8601 string in the response. */
export const timestampSchema = z
  .date()
  .transform(time => time.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const languageSchema = z.enum(['en', 'ja']).meta({ id: 'Language' });

export type Language = z.output<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'ja';

export const localizedTextSchema = z
  .object({ en: z.string(), ja: z.string() })
  .meta({ id: 'LocalizedText' });
