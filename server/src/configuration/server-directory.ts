import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** The directory that holds package.json, migrations/ and assets/. */
export const SERVER_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('#package'),
);
