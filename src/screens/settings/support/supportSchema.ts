import { type InferType, object, string } from 'yup';
import type { SupportTopic } from '../../../api/support';
import { countCodePoints, isBlank } from '../../../utils/text';

export const MAX_BODY_LENGTH = 2000;

export const SUPPORT_TOPICS: SupportTopic[] = [
  'account',
  'verification',
  'purchase',
  'safety',
  'bug',
  'appeal',
  'other',
];

/** Error messages are codes for `translateError`. */
export const supportSchema = object({
  topic: string<SupportTopic>().required('topic_required'),
  body: string()
    .trim()
    .defined()
    .test('presence', 'support_body_required', text => !isBlank(text))
    .test(
      'length',
      'support_body_too_long',
      text => countCodePoints(text) <= MAX_BODY_LENGTH,
    ),
});

export type SupportValues = InferType<typeof supportSchema>;
