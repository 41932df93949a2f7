import type { Role, TokenPair } from '../../src/services/credentials';

type Options = { userId?: string; role?: Role; lifetimeSeconds?: number };

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

let tokenCount = 0;

/** Creates a distinct, unsigned token pair on every call. */
export function createTokens({
  userId = TEST_USER_ID,
  role = 'member',
  lifetimeSeconds = 900,
}: Options = {}): TokenPair {
  tokenCount += 1;
  const claims = { sub: userId, role, iat: 0, exp: lifetimeSeconds };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {
    access_token: `header.${payload}.signature${tokenCount}`,
    refresh_token: `refresh${tokenCount}`,
  };
}
