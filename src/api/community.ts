import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useQueryPersister } from '../context/AccountScope';
import { useApiClient } from '../context/ServicesContext';
import { hasErrorCode } from './ApiError';
import {
  flattenPages,
  type Pages,
  removeCachedItems,
  transformCachedPages,
} from './pages';
import type { Schemas } from './types';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type Board = Schemas['Board'];
export type BoardId = Schemas['BoardId'];
export type Post = Schemas['Post'];
export type Reply = Schemas['Reply'];
export type Entry = Post | Reply;
export type ReplyOrder = 'oldest_first' | 'newest_first';

export const COMMUNITY_KEY = ['community'] as const;
const BOARDS_KEY = [...COMMUNITY_KEY, 'boards'];
const POST_LISTS_KEY = [...COMMUNITY_KEY, 'postLists'];
const POSTS_KEY = [...COMMUNITY_KEY, 'posts'];
const REPLY_LISTS_KEY = [...COMMUNITY_KEY, 'replyLists'];

export function getEntryKind(entry: Entry): 'post' | 'reply' {
  return 'post_id' in entry ? 'reply' : 'post';
}

export function isPublished(entry: Entry): boolean {
  return entry.review === 'approved' && !entry.hidden;
}

function getPostListKey(board?: BoardId): string[] {
  return [...POST_LISTS_KEY, board ?? 'latest'];
}

/** A reply that was added locally can be out of order, and arrives again in a later page. */
function flattenReplyPages(data: Pages<Reply>, order: ReplyOrder): Reply[] {
  const sign = order === 'oldest_first' ? 1 : -1;
  const repliesById = new Map(
    flattenPages(data).map(reply => [reply.id, reply]),
  );
  return [...repliesById.values()].sort(
    (first, second) =>
      sign * (Date.parse(first.created_at) - Date.parse(second.created_at)),
  );
}

function refetchReplyCounts(queryClient: QueryClient, postId: string): void {
  queryClient.invalidateQueries({ queryKey: [...POSTS_KEY, postId] });
  queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
}

export function useBoards(): UseQueryResult<Board[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: BOARDS_KEY,
    queryFn: async () => (await api.get('/boards')).items,
    meta: { persist: true },
  });
}

/** Newest first. Without `board`, lists the posts of every board. */
export function usePosts(board?: BoardId): PagedQuery<Post[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getPostListKey(board),
    queryFn: ({ pageParam }) =>
      api.get('/posts', { query: { board, cursor: pageParam || undefined } }),
    select: flattenPages<Post>,
    meta: { persist: true },
  });
}

export function getCachedPost(
  queryClient: QueryClient,
  postId: string,
): Post | undefined {
  return queryClient.getQueryData<Post>([...POSTS_KEY, postId]);
}

export function usePost(postId: string): UseQueryResult<Post> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...POSTS_KEY, postId],
    async queryFn() {
      try {
        return await api.get('/posts/{id}', { path: { id: postId } });
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          removeCachedItems<Post>(
            queryClient,
            POST_LISTS_KEY,
            ({ id }) => id === postId,
          );
          // After a block, the author's other posts are unavailable too.
          queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
        }
        throw error;
      }
    },
    initialData: () =>
      queryClient
        .getQueriesData<Pages<Post>>({ queryKey: POST_LISTS_KEY })
        .flatMap(([, data]) => (data ? flattenPages(data) : []))
        .find(post => post.id === postId),
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useReplies(
  postId: string,
  order: ReplyOrder,
): PagedQuery<Reply[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...REPLY_LISTS_KEY, postId, order],
    queryFn: ({ pageParam }) =>
      api.get('/posts/{id}/replies', {
        path: { id: postId },
        query: { order, cursor: pageParam || undefined },
      }),
    select: useCallback(
      (data: Pages<Reply>) => flattenReplyPages(data, order),
      [order],
    ),
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useCreatePost(): UseMutationResult<
  Post,
  Error,
  Schemas['NewPost']
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/posts', { body }),
    onSuccess(post) {
      for (const queryKey of [getPostListKey(), getPostListKey(post.board)]) {
        transformCachedPages<Post>(queryClient, queryKey, (posts, pageIndex) =>
          pageIndex === 0
            ? [post, ...posts.filter(({ id }) => id !== post.id)]
            : posts,
        );
      }
      queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
    },
  });
}

export function useCreateReply(
  postId: string,
): UseMutationResult<Reply, Error, Schemas['NewReply']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = [...REPLY_LISTS_KEY, postId];
  return useMutation({
    mutationFn: body =>
      api.post('/posts/{id}/replies', { path: { id: postId }, body }),
    onSuccess(reply) {
      transformCachedPages<Reply>(queryClient, queryKey, (replies, pageIndex) =>
        pageIndex === 0 ? [...replies, reply] : replies,
      );
      // A response that is in flight would overwrite the appended reply.
      queryClient.refetchQueries({
        queryKey,
        predicate: ({ state }) =>
          state.fetchStatus === 'fetching' || state.data === undefined,
      });
      refetchReplyCounts(queryClient, postId);
    },
    onError(error) {
      if (hasErrorCode(error, 'not_found', 'post_not_published')) {
        refetchReplyCounts(queryClient, postId);
      }
    },
  });
}

export function useDeleteEntry(): UseMutationResult<void, Error, Entry> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  return useMutation({
    async mutationFn(entry) {
      const path =
        getEntryKind(entry) === 'post' ? '/posts/{id}' : '/replies/{id}';
      try {
        await api.delete(path, { path: { id: entry.id } });
      } catch (error) {
        // The retry after a lost response finds the entry already deleted.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    onSuccess(_response, entry) {
      const isDeleted = ({ id }: Entry): boolean => id === entry.id;
      if ('post_id' in entry) {
        removeCachedItems(
          queryClient,
          [...REPLY_LISTS_KEY, entry.post_id],
          isDeleted,
        );
        refetchReplyCounts(queryClient, entry.post_id);
      } else {
        removeCachedItems(queryClient, POST_LISTS_KEY, isDeleted);
        persister.removeQueries({ queryKey: [...POSTS_KEY, entry.id] });
        queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
        queryClient.invalidateQueries({ queryKey: BOARDS_KEY });
      }
    },
  });
}

function omitReplier(post: Post, memberId: string): Post {
  return {
    ...post,
    recent_repliers: post.recent_repliers.filter(({ id }) => id !== memberId),
  };
}

/** Removes a member's posts, replies and replier portraits from the lists in memory. */
export function removeCachedEntries(
  queryClient: QueryClient,
  authorId: string,
): void {
  transformCachedPages<Post>(queryClient, POST_LISTS_KEY, posts =>
    posts
      .filter(post => post.author.id !== authorId)
      .map(post => omitReplier(post, authorId)),
  );
  removeCachedItems<Reply>(
    queryClient,
    REPLY_LISTS_KEY,
    reply => reply.author.id === authorId,
  );
}
