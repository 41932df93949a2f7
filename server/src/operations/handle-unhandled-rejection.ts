import { Logger } from '@nestjs/common';
import { convertError } from '../http/convert-error.ts';
import { describeError } from '../logging/describe-error.ts';

/**
 * pg-boss 10 does not await the statement that completes or fails a job, so a
 * database outage rejects it unhandled. The job expires and runs again. Any
 * other unhandled rejection is a defect, and ends the process.
 */
export function handleUnhandledRejection(error: unknown): void {
  if (convertError(error).status !== 503) {
    throw error;
  }
  Logger.error(describeError(error), 'UnhandledRejection');
}
