import { z } from 'zod';
import {
  prefectureIdSchema,
  profileTagsSchema,
} from '../catalog/catalog.schemas.ts';
import {
  birthDateSchema,
  genderSchema,
  nicknameSchema,
  purposeSchema,
} from '../catalog/member-attributes.schemas.ts';

const confirmationSchema = z.literal(true, 'required');

export const registrationSchema = z
  .object({
    nickname: nicknameSchema,
    birth_date: birthDateSchema,
    prefecture: prefectureIdSchema,
    purpose: purposeSchema,
    gender: genderSchema,
    tags: profileTagsSchema,
    is_not_high_school_student: confirmationSchema,
    has_accepted_terms: confirmationSchema,
    has_accepted_privacy: confirmationSchema,
  })
  .meta({ id: 'Registration' });

export type Registration = z.output<typeof registrationSchema>;
