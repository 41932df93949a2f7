import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { createQueryClient } from '../api/queryClient';
import {
  createQueryPersister,
  type QueryPersister,
} from '../api/queryPersister';
import type { KeyValueStorage } from '../device/adapters';
import { createAccountStorage } from '../services/accountStorage';
import { useAdapters } from './AdaptersContext';
import { useSession } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type AccountData = { storage: KeyValueStorage; persister: QueryPersister };

const AccountDataContext = createContext<AccountData | null>(null);
AccountDataContext.displayName = 'AccountDataContext';

type Props = {
  /** `null` while signed out, when nothing is stored. */
  userId: string | null;
  children: ReactNode;
};

/** Gives each account its own query cache, storage and component state. */
export default function AccountScope({
  userId,
  children,
}: Props): ReactElement {
  const { keyValueStorage } = useAdapters();
  const session = useSession();

  const scope = useMemo(() => {
    const storage = createAccountStorage(keyValueStorage, session, userId);
    const persister = createQueryPersister(storage);
    return { storage, persister, queryClient: createQueryClient(persister) };
  }, [keyValueStorage, session, userId]);

  useEffect(() => () => scope.queryClient.clear(), [scope]);

  return (
    <AccountDataContext key={userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountDataContext>
  );
}

/** Storage of the signed-in account. Sign-out clears it; an expired session keeps it. */
export function useAccountStorage(): KeyValueStorage {
  return useRequiredContext(AccountDataContext).storage;
}

export function useQueryPersister(): QueryPersister {
  return useRequiredContext(AccountDataContext).persister;
}
