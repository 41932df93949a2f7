import { object, string, type StringSchema } from 'yup';
import { countCodePoints } from '../../../utils/text';

export const MAX_NOTE_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 2000;

/** Error messages are codes for `translateError`. */
function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test(
      'length',
      'text_too_long',
      text => countCodePoints(text) <= maxLength,
    );
}

export const explanationSchema = object({
  reason: string().required('reason_required'),
  note: createTextSchema(MAX_NOTE_LENGTH).when('reason', {
    is: 'other',
    then: schema => schema.required('explanation_required'),
  }),
});

export const caseNoteSchema = object({
  note: createTextSchema(MAX_NOTE_LENGTH).required('text_required'),
});

export const answerSchema = object({
  answer: createTextSchema(MAX_ANSWER_LENGTH).required('text_required'),
});
