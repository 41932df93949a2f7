import type { Adapters } from '../../src/device/adapters';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import type { TokenPair } from '../../src/services/credentials';
import { createTestAdapters } from './createTestAdapters';
import { createTokens } from './createTokens';
import { FakeServer } from './FakeServer';

/** Port 0 accepts no connection, so a socket never reaches another process. */
export const TEST_SERVER_URL = 'http://127.0.0.1:0';

/** The session and API client without React, for tests of plain TypeScript. */
export async function createSignedInServices(
  tokens: TokenPair = createTokens(),
): Promise<Services & { server: FakeServer; adapters: Adapters }> {
  const server = new FakeServer();
  const adapters = createTestAdapters(server.transport);
  const services = createServices(TEST_SERVER_URL, adapters);
  await services.session.signIn(tokens);
  return { ...services, server, adapters };
}
