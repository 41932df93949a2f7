import { expect, test } from 'vitest';
import { createDevEnvironment } from '../../dev/dev-configuration.ts';
import { Configuration } from './configuration.ts';

test.each([
  'DATABASE_URL',
  'JWT_SECRET',
  'HASH_SECRET',
  'ENCRYPTION_KEY',
  'SMTP_URL',
])('an empty %s is refused by name', name => {
  const environment = { ...createDevEnvironment(), [name]: '' };

  expect(() => new Configuration(environment)).toThrow(`${name}: not set`);
});

test('a short secret is refused', () => {
  const environment = createDevEnvironment({ JWT_SECRET: 'secret' });

  expect(() => new Configuration(environment)).toThrow('openssl rand -hex 32');
});
