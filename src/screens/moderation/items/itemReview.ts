import type {
  Decision,
  ItemContent,
  QueueItem,
} from '../../../api/moderationQueues';

/** The props of the component that reviews items of one kind. */
export type ItemReviewProps<Kind extends QueueItem['content']['kind']> = {
  item: QueueItem;
  content: ItemContent<Kind>;
  onDecide: (decision: Decision) => void;
};
