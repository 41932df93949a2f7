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

test('TRUSTED_PROXIES takes addresses and ranges, with spaces', () => {
  const environment = createDevEnvironment({
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(new Configuration(environment).settings.TRUSTED_PROXIES).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});

test.each(['true', '10.0.0.0/33', '0.0.0.0/0', '::/0', 'proxy.example.com'])(
  'TRUSTED_PROXIES=%s is refused by name',
  value => {
    const environment = createDevEnvironment({ TRUSTED_PROXIES: value });

    expect(() => new Configuration(environment)).toThrow('TRUSTED_PROXIES: ');
  },
);
