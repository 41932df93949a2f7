import { Injectable } from '@nestjs/common';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import type { ReviewStatus } from '../reviews/review.ts';
import { checkContactDetails } from '../text/contact-details.ts';
import { HOUR_MS } from '../time/durations.ts';

const MAX_ENTRIES_PER_HOUR = 60;

@Injectable()
export class EntryAdmissionService {
  constructor(private readonly rateLimits: RateLimitService) {}

  /** Applies the hourly limit, and returns the review status that a new post or reply starts with. */
  async admitEntry(authorId: string, body: string): Promise<ReviewStatus> {
    await this.rateLimits.countRequest({
      key: `community:${authorId}`,
      maxCount: MAX_ENTRIES_PER_HOUR,
      windowMs: HOUR_MS,
    });
    return checkContactDetails(body) === 'flag' ? 'pending' : 'approved';
  }
}
