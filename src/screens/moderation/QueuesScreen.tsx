import { type ReactElement, useCallback, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  type QueueName,
  type QueueStatus,
  useQueueStatuses,
} from '../../api/moderationQueues';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { ThemeProvider } from '../../theme';
import { useDecidedItems } from './commands/CommandsProvider';
import ConsoleHeader from './queue/ConsoleHeader';
import ConsoleMenu from './queue/ConsoleMenu';
import QueueSkeleton from './queue/QueueSkeleton';
import QueueTab from './queue/QueueTab';
import QueueView from './queue/QueueView';

const QUEUE_NAMES: QueueName[] = [
  'verifications',
  'photos',
  'texts',
  'reports',
  'support',
];

export default function QueuesScreen(): ReactElement {
  const query = useQueueStatuses();
  const decidedItems = useDecidedItems();
  const [selectedQueue, setSelectedQueue] =
    useState<QueueName>('verifications');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToTop = useCallback(
    () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
    [],
  );

  /** The count leaves out decisions that are not sent yet. */
  function getStatus(queue: QueueName): QueueStatus | undefined {
    const status = query.data?.find(candidate => candidate.queue === queue);
    const decidedCount = decidedItems.filter(
      item => item.queue === queue,
    ).length;
    return (
      status && {
        ...status,
        item_count: Math.max(0, status.item_count - decidedCount),
      }
    );
  }

  const header = (
    <ThemeProvider preference="dark">
      <ConsoleHeader onOpenMenu={() => setIsMenuVisible(true)}>
        {QUEUE_NAMES.map(queue => (
          <QueueTab
            key={queue}
            queue={queue}
            status={getStatus(queue)}
            isSelected={queue === selectedQueue}
            onPress={() => setSelectedQueue(queue)}
          />
        ))}
      </ConsoleHeader>
    </ThemeProvider>
  );

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      background="canvas"
      hasTopInset={false}
      header={header}
    >
      <QueryContent query={query} skeleton={<QueueSkeleton />}>
        {() => (
          <QueueView
            key={selectedQueue}
            queue={selectedQueue}
            itemCount={getStatus(selectedQueue)?.item_count ?? 0}
            onOpenItemChange={scrollToTop}
          />
        )}
      </QueryContent>
      <ConsoleMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
