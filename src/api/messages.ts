import {
  type FetchQueryOptions,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRealtime } from '../context/RealtimeContext';
import { useApiClient } from '../context/ServicesContext';
import {
  getCatchUpSequence,
  hasSequenceGap,
  mergeCatchUpPage,
  mergeMessages,
} from '../services/messageHistory';
import type { Outbox } from '../services/Outbox';
import type { Message } from '../services/socketEvents';
import type { ApiClient } from './ApiClient';
import { hasErrorCode } from './ApiError';
import {
  CATCH_UP_INTERVAL_MS,
  findCachedConversation,
  getConversationKey,
} from './conversations';
import { sharesPrivateProfile } from './relationships';

export const MESSAGE_PAGE_SIZE = 50;
/** Messages kept for a closed chat. At 1,000 characters each they fit one cache entry. */
export const RETAINED_MESSAGE_COUNT = 150;

function getHistoryKey(conversationId: string): string[] {
  return [...getConversationKey(conversationId), 'messages'];
}

/** Each fetch asks only for what the cached history lacks, and merges it in. */
export function createHistoryOptions(
  api: ApiClient,
  outbox: Outbox,
  conversationId: string,
): FetchQueryOptions<Message[]> {
  const queryKey = getHistoryKey(conversationId);
  return {
    queryKey,
    async queryFn({ client }) {
      const getHistory = (): Message[] => client.getQueryData(queryKey) ?? [];
      const stage =
        findCachedConversation(client, conversationId)?.stage ?? null;
      const page = await api
        .get('/conversations/{id}/messages', {
          path: { id: conversationId },
          query: {
            after_sequence: getCatchUpSequence(
              getHistory(),
              sharesPrivateProfile(stage),
            ),
            limit: MESSAGE_PAGE_SIZE,
          },
        })
        .catch((error: unknown) => {
          // The chat ended while the socket was closed, so no event removed its unsent messages.
          if (hasErrorCode(error, 'not_found')) {
            outbox.removeConversation(conversationId);
          }
          throw error;
        });
      outbox.removeMessages(page.items.map(message => message.client_id));
      return mergeCatchUpPage(getHistory(), page);
    },
    staleTime: 0,
    // Structural sharing compares by index, so a new message would give every older one a new identity.
    structuralSharing: false,
    meta: { persist: true },
  };
}

/**
 * Adds a live message to its history, and catches up after a gap. A closed
 * chat's history is loaded first, so the message is readable offline.
 */
export async function addCachedMessage(
  queryClient: QueryClient,
  historyOptions: FetchQueryOptions<Message[]>,
  message: Message,
): Promise<void> {
  const { queryKey } = historyOptions;
  const isChatOpen = (): boolean =>
    queryClient.getQueryCache().find({ queryKey })?.isActive() ?? false;
  if (!isChatOpen() && !queryClient.getQueryData(queryKey)) {
    await queryClient.prefetchQuery(historyOptions);
    // The chat may have ended during the request.
    if (!queryClient.getQueryData(queryKey)) {
      return;
    }
  }
  const history = mergeMessages(queryClient.getQueryData(queryKey) ?? [], [
    message,
  ]);
  queryClient.setQueryData(
    queryKey,
    isChatOpen() ? history : history.slice(0, RETAINED_MESSAGE_COUNT),
  );
  if (hasSequenceGap(history)) {
    queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
  }
}

/** The loaded messages of a conversation, newest first. */
export function useMessageHistory(
  conversationId: string,
): UseQueryResult<Message[]> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { outbox } = useRealtime();

  useEffect(
    () => () => {
      // Writing the history of a chat that has just ended would store it on the device again.
      if (
        !queryClient.getQueryState(getConversationKey(conversationId))?.error
      ) {
        queryClient.setQueryData<Message[]>(
          getHistoryKey(conversationId),
          history => history?.slice(0, RETAINED_MESSAGE_COUNT),
        );
      }
    },
    [queryClient, conversationId],
  );

  return useQuery({
    ...createHistoryOptions(api, outbox, conversationId),
    refetchInterval: CATCH_UP_INTERVAL_MS,
  });
}

/** Loads the page before the sequence that is passed to `mutate`. */
export function useLoadOlderMessages(
  conversationId: string,
): UseMutationResult<Message[], Error, number> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { outbox } = useRealtime();
  return useMutation({
    async mutationFn(beforeSequence) {
      const page = await api.get('/conversations/{id}/messages', {
        path: { id: conversationId },
        query: { before_sequence: beforeSequence, limit: MESSAGE_PAGE_SIZE },
      });
      return page.items;
    },
    onSuccess(messages) {
      outbox.removeMessages(messages.map(message => message.client_id));
      queryClient.setQueryData<Message[]>(
        getHistoryKey(conversationId),
        history => history && mergeMessages(history, messages),
      );
    },
  });
}
