import { jwtDecode } from 'jwt-decode';

export type TokenPair = { access_token: string; refresh_token: string };
export type Role = 'member' | 'moderator';

export type Credentials = {
  accessToken: string;
  refreshToken: string;
  userId: string;
  role: Role;
  /** Epoch milliseconds on the device's clock. */
  expiresAt: number;
};

type Claims = { sub: string; role: Role; iat: number; exp: number };

const EXPIRY_MARGIN_MS = 30_000;

/** Counts the token's lifetime from its receipt, so a wrong device clock has no effect. */
export function createCredentials(tokens: TokenPair): Credentials {
  const claims = jwtDecode<Claims>(tokens.access_token);
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    userId: claims.sub,
    role: claims.role,
    expiresAt: Date.now() + (claims.exp - claims.iat) * 1000,
  };
}

export function isExpiring(credentials: Credentials): boolean {
  return credentials.expiresAt - Date.now() < EXPIRY_MARGIN_MS;
}
