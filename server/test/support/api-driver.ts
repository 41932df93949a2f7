import { ApiDriver } from '../../dev/routes/api-driver.ts';
import type { TestServer } from './test-server.ts';

export function createApiDriver(server: TestServer) {
  return new ApiDriver(server.application, server.url, server.recorder);
}
