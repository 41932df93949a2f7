import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  type QueueItem,
  type QueueName,
  useClaimedItems,
} from '../../../api/moderationQueues';
import { useDecidedItems } from '../commands/CommandsProvider';

const MAX_SKIPPED_COUNT = 50;

type QueueCursor = {
  query: UseQueryResult<QueueItem[]>;
  openItem: QueueItem | undefined;
  nextItems: QueueItem[];
  skippedCount: number;
  selectItem: (id: string) => void;
  skipItem: (id: string) => void;
  restoreSkippedItems: () => void;
};

/**
 * The open item is the first undecided one that has been opened, so an urgent
 * arrival does not replace it, and an undone decision brings its item back.
 */
export function useQueueCursor(
  queue: QueueName,
  itemCount: number,
): QueueCursor {
  const decidedIds = useDecidedItems().map(({ id }) => id);
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const query = useClaimedItems({
    queue,
    held_ids: [...decidedIds, ...openedIds],
    skipped_ids: skippedIds,
  });

  const items = (query.data ?? []).filter(({ id }) => !skippedIds.includes(id));
  const undecidedItems = items.filter(({ id }) => !decidedIds.includes(id));
  const liveOpenedIds = openedIds.filter(openedId =>
    items.some(({ id }) => id === openedId),
  );
  const openId = liveOpenedIds.find(id => !decidedIds.includes(id));
  const openItem =
    undecidedItems.find(({ id }) => id === openId) ?? undecidedItems[0];
  if (openItem && openItem.id !== openId) {
    setOpenedIds([...liveOpenedIds, openItem.id]);
  }

  const { refetch } = query;
  useEffect(() => {
    refetch();
  }, [refetch, itemCount, decidedIds.length, skippedIds]);

  return {
    query,
    openItem,
    nextItems: undecidedItems.filter(item => item !== openItem),
    skippedCount: skippedIds.length,
    selectItem: id =>
      setOpenedIds([
        ...liveOpenedIds.filter(openedId => decidedIds.includes(openedId)),
        id,
      ]),
    skipItem(id) {
      setOpenedIds(liveOpenedIds.filter(openedId => openedId !== id));
      setSkippedIds([...skippedIds, id].slice(-MAX_SKIPPED_COUNT));
    },
    restoreSkippedItems: () => setSkippedIds([]),
  };
}
