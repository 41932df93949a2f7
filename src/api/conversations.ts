import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import type { Conversation } from '../services/conversationUpdates';
import { flattenPages, type Pages, transformCachedPages } from './pages';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** Events keep chats current; this interval recovers from a lost one. */
export const CATCH_UP_INTERVAL_MS = 30_000;

export const CONVERSATIONS_KEY = ['conversations'] as const;
export const UNREAD_MESSAGE_COUNT_KEY = [...CONVERSATIONS_KEY, 'unreadCount'];
export const CONVERSATION_LIST_KEY = [...CONVERSATIONS_KEY, 'list'];

/** Also the prefix of the conversation's history key. */
export function getConversationKey(conversationId: string): string[] {
  return [...CONVERSATIONS_KEY, conversationId];
}

/** Newest activity first. A conversation that moved between two page requests appears once. */
function sortConversations(pages: Pages<Conversation>): Conversation[] {
  const conversationsById = new Map(
    flattenPages(pages)
      .reverse()
      .map(item => [item.id, item]),
  );
  return [...conversationsById.values()]
    .reverse()
    .sort(
      (a, b) => Date.parse(b.last_activity_at) - Date.parse(a.last_activity_at),
    );
}

function findListedConversation(
  queryClient: QueryClient,
  conversationId: string,
): Conversation | undefined {
  const pages = queryClient.getQueryData<Pages<Conversation>>(
    CONVERSATION_LIST_KEY,
  );
  return pages && flattenPages(pages).find(({ id }) => id === conversationId);
}

export function findCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
): Conversation | undefined {
  return (
    queryClient.getQueryData<Conversation>(
      getConversationKey(conversationId),
    ) ?? findListedConversation(queryClient, conversationId)
  );
}

/** Drops the later pages of the list, which every refetch would request again. */
export function trimConversationList(queryClient: QueryClient): void {
  queryClient.setQueryData<Pages<Conversation>>(
    CONVERSATION_LIST_KEY,
    list =>
      list && {
        pages: list.pages.slice(0, 1),
        pageParams: list.pageParams.slice(0, 1),
      },
  );
  // A conversation of a dropped page may have moved to the first one.
  queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
}

/** Applies `update` to the conversation in the list and in its own query. */
export function updateCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
): void {
  const conversationKey = getConversationKey(conversationId);
  queryClient.setQueryData<Conversation>(
    conversationKey,
    current => current && update(current),
  );
  transformCachedPages<Conversation>(
    queryClient,
    CONVERSATION_LIST_KEY,
    items =>
      items.map(item => (item.id === conversationId ? update(item) : item)),
  );
  if (!findListedConversation(queryClient, conversationId)) {
    queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
  }
  // A response that is already on its way would overwrite the update.
  for (const queryKey of [CONVERSATION_LIST_KEY, conversationKey]) {
    queryClient.refetchQueries({
      queryKey,
      exact: true,
      fetchStatus: 'fetching',
    });
  }
}

/** A refetch requests every loaded page, so the list is polled only while `isVisible`. */
export function useConversations(
  isVisible: boolean,
): PagedQuery<Conversation[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: CONVERSATION_LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/conversations', {
        query: { cursor: pageParam || undefined, limit: 50 },
        signal,
      }),
    select: sortConversations,
    // Structural sharing compares by index, so a row that moves up would give those it passes a new identity.
    structuralSharing: false,
    refetchInterval: isVisible && CATCH_UP_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: () =>
      api.get('/conversations/{id}', { path: { id: conversationId } }),
    initialData: () => findListedConversation(queryClient, conversationId),
    refetchOnMount: 'always',
    refetchInterval: CATCH_UP_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useUnreadMessageCount(): number {
  const api = useApiClient();
  const { data } = useQuery({
    queryKey: UNREAD_MESSAGE_COUNT_KEY,
    queryFn: () => api.get('/conversations/unread-count'),
    refetchInterval: CATCH_UP_INTERVAL_MS,
    meta: { persist: true },
  });
  return data?.unread_count ?? 0;
}

export function useUpdateMute(
  conversationId: string,
): UseMutationResult<undefined, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isMuted =>
      api.patch('/conversations/{id}', {
        path: { id: conversationId },
        body: { is_muted: isMuted },
      }),
    onSuccess: (_response, isMuted) =>
      updateCachedConversation(queryClient, conversationId, conversation => ({
        ...conversation,
        is_muted: isMuted,
      })),
  });
}
