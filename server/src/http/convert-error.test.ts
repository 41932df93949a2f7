import { expect, test } from 'vitest';
import { convertError } from './convert-error.ts';

test.each([
  ['an exhausted pool', new Error('timeout exceeded when trying to connect')],
  ['a database that stops answering', new Error('Query read timeout')],
  ['a statement timeout', Object.assign(new Error(), { code: '57014' })],
  [
    'a full disk',
    Object.assign(new Error(), { code: 'ENOSPC', syscall: 'write' }),
  ],
])('%s becomes service_unavailable', (_name, error) => {
  expect(convertError(error)).toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
});

test('a defect becomes internal_error without its message', () => {
  expect(convertError(new TypeError('secret')).toResponse()).toEqual({
    code: 'internal_error',
    message: 'An unexpected error occurred.',
  });
});
