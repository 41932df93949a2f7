import { join } from 'node:path';
import {
  Configuration,
  type Environment,
} from '../src/configuration/configuration.ts';
import { SERVER_DIRECTORY } from '../src/configuration/server-directory.ts';
import { getDatabaseName } from './database-admin.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/yuito_dev';

/** Fixed, public secrets: the dev entry and the tests hold no real data. */
export function createDevEnvironment(overrides: Environment = {}): Environment {
  const databaseUrl = overrides.DATABASE_URL || DEV_DATABASE_URL;
  return {
    // Dev routes sign anyone in, so other machines get access only on request.
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    JWT_SECRET: '1'.repeat(64),
    HASH_SECRET: '2'.repeat(64),
    ENCRYPTION_KEY: '3'.repeat(64),
    STORAGE_DIRECTORY: join(
      SERVER_DIRECTORY,
      '.data',
      getDatabaseName(databaseUrl),
    ),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Yuito <no-reply@yuito.example>',
    CODE_REQUESTS_PER_IP_PER_HOUR: '10000',
    REQUESTS_PER_MINUTE: '10000000',
    OPERATOR_NAME: 'Yuito Development',
    OPERATOR_ADDRESS: '1-1 Example, Tokyo',
    OPERATOR_EMAIL: 'support@yuito.example',
    ...overrides,
    DATABASE_URL: databaseUrl,
  };
}

export function createDevConfiguration(
  overrides: Environment = {},
): Configuration {
  return new Configuration(createDevEnvironment(overrides));
}
