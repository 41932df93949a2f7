import { useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { RealtimeContext } from '../context/RealtimeContext';
import type { ServerEvents } from '../services/socketEvents';

/** Calls the latest `handler` for each event. Only members have a connection; elsewhere no event arrives. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
): void {
  const connection = useContext(RealtimeContext)?.connection;
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(
    () => connection?.subscribe(event, payload => handlerRef.current(payload)),
    [connection, event],
  );
}
