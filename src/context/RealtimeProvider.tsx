import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { CURRENT_USER_KEY } from '../api/queryClient';
import { Drafts } from '../services/Drafts';
import { Outbox } from '../services/Outbox';
import { RealtimeConnection } from '../services/RealtimeConnection';
import { useAccountStorage } from './AccountScope';
import { RealtimeContext } from './RealtimeContext';
import RealtimeSubscriptions from './RealtimeSubscriptions';
import { useServerUrl, useSession } from './ServicesContext';

type Props = { children: ReactNode };

/** Owns the signed-in member's socket connection, outbox and drafts. */
export default function RealtimeProvider({ children }: Props): ReactElement {
  const queryClient = useQueryClient();
  const serverUrl = useServerUrl();
  const session = useSession();
  const storage = useAccountStorage();

  const realtime = useMemo(() => {
    const connection = new RealtimeConnection({
      serverUrl,
      session,
      onRefusal: () =>
        queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY }),
    });
    return {
      connection,
      outbox: new Outbox(storage, connection),
      drafts: new Drafts(storage),
    };
  }, [queryClient, serverUrl, session, storage]);

  useEffect(() => {
    const { connection } = realtime;
    function reportDeviceState(): void {
      connection.setDeviceState({
        isOnline: onlineManager.isOnline(),
        isForeground: focusManager.isFocused(),
      });
    }
    const subscriptions = [
      onlineManager.subscribe(reportDeviceState),
      focusManager.subscribe(reportDeviceState),
    ];
    reportDeviceState();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      connection.stopConnection();
    };
  }, [realtime]);

  return (
    <RealtimeContext value={realtime}>
      {children}
      {/* Last, so that the navigator is ready when an effect opens a pressed notification. */}
      <RealtimeSubscriptions />
    </RealtimeContext>
  );
}
