import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';

export const reviewStatusSchema = z
  .enum(['pending', 'approved', 'rejected'])
  .meta({ id: 'ReviewStatus' });

export type ReviewStatus = z.output<typeof reviewStatusSchema>;

export type ReviewDecision<Reason extends string> =
  | { review: 'approved'; reason?: never; note?: never }
  /** The member reads `note`. */
  | { review: 'rejected'; reason: Reason; note?: string };

export class ReviewOutdatedError extends ApiError {
  constructor() {
    super(
      409,
      'review_outdated',
      'The submission was already decided, replaced or deleted.',
    );
  }
}
