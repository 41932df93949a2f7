import { Logger } from '@nestjs/common';
import { expect, test, vi } from 'vitest';
import { handleUnhandledRejection } from './handle-unhandled-rejection.ts';

test('a lost database connection is logged instead of thrown', () => {
  const logError = vi.spyOn(Logger, 'error').mockReturnValue();

  handleUnhandledRejection(new Error('Connection terminated unexpectedly'));

  expect(logError).toHaveBeenCalledOnce();
});

test('a defect is thrown again', () => {
  expect(() => handleUnhandledRejection(new TypeError('defect'))).toThrow(
    'defect',
  );
});
