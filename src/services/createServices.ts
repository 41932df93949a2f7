import { ApiClient } from '../api/ApiClient';
import { createHttpClient } from '../api/httpClient';
import type { Adapters } from '../device/adapters';
import { clearAccountData } from './accountStorage';
import type { TokenPair } from './credentials';
import { Session } from './Session';

export type Services = { serverUrl: string; session: Session; api: ApiClient };

export function createServices(
  serverUrl: string,
  adapters: Adapters,
): Services {
  const http = createHttpClient(serverUrl, adapters.httpTransport);

  const session = new Session({
    tokenStorage: adapters.tokenStorage,
    async refreshTokens(refreshToken) {
      const response = await http.post<TokenPair>('/auth/tokens/refresh', {
        refresh_token: refreshToken,
      });
      return response.data;
    },
    async revokeSession(accessToken) {
      await http.delete('/auth/session', {
        headers: { Authorization: `Bearer ${accessToken}` },
      });
    },
    async clearData(userId, reason) {
      await clearAccountData(adapters.keyValueStorage, userId, reason);
      await adapters.localNotifications.cancelAllNotifications();
      await adapters.sharing.deleteSharedFiles();
    },
  });

  const api = new ApiClient(http, session, adapters.temporaryFiles);
  return { serverUrl, session, api };
}
