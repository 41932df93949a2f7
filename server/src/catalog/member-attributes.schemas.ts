import { z } from 'zod';
import { createPublicTextSchema } from '../text/public-text.schemas.ts';

export const genderSchema = z
  .enum(['female', 'male', 'other'])
  .meta({ id: 'Gender' });

export const purposeSchema = z
  .enum(['friends', 'dating', 'marriage'])
  .meta({ id: 'Purpose' });

export const nicknameSchema = createPublicTextSchema({
  minLength: 2,
  maxLength: 12,
  isSingleLine: true,
});

export const birthDateSchema = z.iso
  .date()
  .refine(date => date >= '1900-01-01', 'invalid');

export type Gender = z.output<typeof genderSchema>;
export type Purpose = z.output<typeof purposeSchema>;
