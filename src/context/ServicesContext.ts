import { createContext, useSyncExternalStore } from 'react';
import type { ApiClient } from '../api/ApiClient';
import type { Services } from '../services/createServices';
import type { Session, SessionState } from '../services/Session';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useApiClient(): ApiClient {
  return useRequiredContext(ServicesContext).api;
}

/** The server's origin, without the API prefix. */
export function useServerUrl(): string {
  return useRequiredContext(ServicesContext).serverUrl;
}

export function useSession(): Session {
  return useRequiredContext(ServicesContext).session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
