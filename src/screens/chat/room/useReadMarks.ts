import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useRealtime } from '../../../context/RealtimeContext';
import type { Conversation } from '../../../services/conversationUpdates';
import type { Message } from '../../../services/socketEvents';
import { useIsConnected } from '../useIsConnected';

/** Marks the loaded messages as read while the chat is on screen. */
export function useReadMarks(
  { id, unread_count }: Conversation,
  newestMessage: Message | undefined,
): void {
  const { connection } = useRealtime();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const sequence =
    newestMessage?.is_locked === false ? newestMessage.sequence : 0;
  const canMarkRead =
    isConnected &&
    isFocused &&
    isForeground &&
    unread_count > 0 &&
    sequence > 0;

  useEffect(() => {
    if (canMarkRead) {
      connection.emitEvent('read', { conversation_id: id, sequence });
    }
  }, [canMarkRead, connection, id, sequence]);
}
