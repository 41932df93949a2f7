import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import type { ApiClient } from './ApiClient';
import { type AccountAction, MODERATION_KEY } from './moderation';
import type { Schemas } from './types';

export type Decision = Schemas['Decision'];
export type QueueItem = Schemas['QueueItem'];
export type QueueName = Schemas['QueueName'];
export type QueueStatus = Schemas['QueueStatus'];
export type ReportSnapshot = Schemas['ReportSnapshot'];

export type ItemContent<Kind extends QueueItem['content']['kind']> = Extract<
  QueueItem['content'],
  { kind: Kind }
>;

/** A decision on a queue item, or an action on an account alone. */
export type ModeratorCommand =
  | { member: QueueItem['member']; itemId: string; decision: Decision }
  | { member: QueueItem['member']; action: AccountAction };

const STATUSES_KEY = [...MODERATION_KEY, 'queues'] as const;
const QUEUE_ITEMS_KEY = [...MODERATION_KEY, 'queueItems'] as const;
// Outside MODERATION_KEY: the server logs each read, so nothing may refetch these.
const EVIDENCE_KEY = ['moderationEvidence'] as const;
const EVIDENCE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

const STATUS_INTERVAL_MS = 5000;
// A claim expires after 60 seconds.
const CLAIM_RENEWAL_INTERVAL_MS = 15_000;

export function useQueueStatuses(): UseQueryResult<QueueStatus[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: STATUSES_KEY,
    queryFn: async () => (await api.get('/moderation/queues')).items,
    refetchInterval: STATUS_INTERVAL_MS,
    staleTime: 0,
  });
}

/** Each fetch renews the moderator's claims. A change of `request` alone does not fetch. */
export function useClaimedItems(
  request: Schemas['ClaimRequest'],
): UseQueryResult<QueueItem[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...QUEUE_ITEMS_KEY, request.queue],
    queryFn: async () =>
      (await api.put('/moderation/claims', { body: request })).items,
    refetchInterval: CLAIM_RENEWAL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useMemberQueueItems(id: string): UseQueryResult<QueueItem[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...QUEUE_ITEMS_KEY, 'member', id],
    queryFn: async () =>
      (await api.get('/moderation/members/{id}/queue-items', { path: { id } }))
        .items,
    staleTime: 0,
  });
}

/** The data is a data URI of the ID, the photo or the reported photo. */
export function useItemImage(
  id: string,
  { isEnabled = true } = {},
): UseQueryResult<string> {
  const api = useApiClient();
  return useQuery({
    ...EVIDENCE_OPTIONS,
    queryKey: [...EVIDENCE_KEY, 'image', id],
    queryFn: ({ signal }) =>
      api.getDataUri('/moderation/queue-items/{id}/image', {
        path: { id },
        signal,
      }),
    enabled: isEnabled,
  });
}

export function useReportSnapshot(id: string): UseQueryResult<ReportSnapshot> {
  const api = useApiClient();
  return useQuery({
    ...EVIDENCE_OPTIONS,
    queryKey: [...EVIDENCE_KEY, 'report', id],
    queryFn: () =>
      api.get('/moderation/reports/{id}/snapshot', { path: { id } }),
  });
}

export function sendCommand(
  api: ApiClient,
  command: ModeratorCommand,
): Promise<undefined> {
  return 'decision' in command
    ? api.post('/moderation/queue-items/{id}/decision', {
        path: { id: command.itemId },
        body: command.decision,
      })
    : api.post('/moderation/members/{id}/actions', {
        path: { id: command.member.id },
        body: command.action,
      });
}

/** Removes a decided item from the cached lists and from its queue's count. */
export function removeCachedItem(
  queryClient: QueryClient,
  itemId: string,
  queue: QueueName,
): void {
  queryClient.setQueriesData<QueueItem[]>(
    { queryKey: QUEUE_ITEMS_KEY },
    items => items?.filter(({ id }) => id !== itemId),
  );
  queryClient.setQueryData<QueueStatus[]>(STATUSES_KEY, statuses =>
    statuses?.map(status =>
      status.queue === queue
        ? { ...status, item_count: status.item_count - 1 }
        : status,
    ),
  );
}
