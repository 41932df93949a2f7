import { useQueryClient } from '@tanstack/react-query';
import { useCurrentUser } from '../api/account';
import {
  CONVERSATIONS_KEY,
  getConversationKey,
  UNREAD_MESSAGE_COUNT_KEY,
  updateCachedConversation,
} from '../api/conversations';
import { addCachedMessage, createHistoryOptions } from '../api/messages';
import { useQueryPersister } from '../context/AccountScope';
import { useRealtime } from '../context/RealtimeContext';
import { useApiClient } from '../context/ServicesContext';
import { applyMessage, applyRead } from '../services/conversationUpdates';
import { createSentMessage } from '../services/messageHistory';
import type { Message } from '../services/socketEvents';
import { useSocketEvent } from './useSocketEvent';

/** Applies socket events to the cached conversations and histories. */
export function useChatSync(): void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  const { outbox, drafts } = useRealtime();
  const userId = useCurrentUser().id;

  function refetchChats(): void {
    queryClient.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
  }

  function refetchUnreadCount(): void {
    queryClient.invalidateQueries({ queryKey: UNREAD_MESSAGE_COUNT_KEY });
  }

  function addMessage(message: Message): void {
    addCachedMessage(
      queryClient,
      createHistoryOptions(api, outbox, message.conversation_id),
      message,
    );
    updateCachedConversation(
      queryClient,
      message.conversation_id,
      conversation => applyMessage(conversation, message),
    );
    outbox.removeMessages([message.client_id]);
    refetchUnreadCount();
  }

  function removeChat(conversationId: string): void {
    const queryKey = getConversationKey(conversationId);
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    persister.removeQueries({ queryKey });
    outbox.removeConversation(conversationId);
    drafts.setDraft(conversationId, '');
  }

  useSocketEvent('connect', () => {
    refetchChats();
    // The history shows whether a message arrived although its acknowledgement did not.
    for (const { event } of outbox.entries.getValue()) {
      queryClient.prefetchQuery(
        createHistoryOptions(api, outbox, event.conversation_id),
      );
    }
  });

  useSocketEvent('message.new', addMessage);

  useSocketEvent('message.ack', ack => {
    const entry = outbox.findEntry(ack.client_id);
    if (entry) {
      addMessage(createSentMessage(entry.event, ack, userId));
    }
  });

  useSocketEvent('read', event => {
    updateCachedConversation(queryClient, event.conversation_id, conversation =>
      applyRead(conversation, event),
    );
    if (event.reader_id === userId) {
      refetchUnreadCount();
    }
  });

  useSocketEvent('relationship.updated', ({ stage, conversation_id }) => {
    // A request has no conversation.
    if (conversation_id === null || stage === 'requested') {
      return;
    }
    if (stage === 'ended') {
      removeChat(conversation_id);
    } else {
      // A slow refetch must not keep a face photo on screen after a step back.
      updateCachedConversation(queryClient, conversation_id, conversation => ({
        ...conversation,
        stage,
      }));
    }
    refetchChats();
  });

  useSocketEvent('conversation.updated', refetchChats);
  useSocketEvent('account.updated', refetchChats);
}
