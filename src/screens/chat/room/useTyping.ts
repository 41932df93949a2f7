import { useEffect, useRef, useState } from 'react';
import { useRealtime } from '../../../context/RealtimeContext';
import { useSocketEvent } from '../../../hooks/useSocketEvent';

const EMIT_INTERVAL_MS = 3000;
/** Longer than the interval, so the indicator stays on while the partner keeps typing. */
const INDICATOR_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. */
export function useTypingEmitter(conversationId: string): () => void {
  const { connection } = useRealtime();
  const lastEmitTime = useRef(0);
  return () => {
    if (Date.now() - lastEmitTime.current >= EMIT_INTERVAL_MS) {
      lastEmitTime.current = Date.now();
      connection.emitEvent('typing', { conversation_id: conversationId });
    }
  };
}

export function useIsPartnerTyping(conversationId: string): boolean {
  const [eventCount, setEventCount] = useState(0);

  useSocketEvent('typing', event => {
    if (event.conversation_id === conversationId) {
      setEventCount(count => count + 1);
    }
  });
  useSocketEvent('message.new', message => {
    if (message.conversation_id === conversationId) {
      setEventCount(0);
    }
  });
  useEffect(() => {
    if (eventCount > 0) {
      const timer = setTimeout(() => setEventCount(0), INDICATOR_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [eventCount]);

  return eventCount > 0;
}
