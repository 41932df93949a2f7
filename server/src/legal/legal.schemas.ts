import { z } from 'zod';
import { languageSchema } from '../http/common.schemas.ts';

export const documentNameSchema = z.enum(['terms', 'privacy']);

export type DocumentName = z.output<typeof documentNameSchema>;

export const documentQuerySchema = z.object({
  language: languageSchema.default('ja'),
});

export type DocumentQuery = z.output<typeof documentQuerySchema>;

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    version: z.string(),
    summary: z.string(),
    sections: z.array(
      z.object({ heading: z.string(), paragraphs: z.array(z.string()) }),
    ),
    operator: z.object({
      name: z.string(),
      address: z.string(),
      email: z.string(),
    }),
  })
  .meta({ id: 'LegalDocument' });

export type LegalDocument = z.output<typeof legalDocumentSchema>;

export type LegalText = Pick<LegalDocument, 'title' | 'summary' | 'sections'>;
