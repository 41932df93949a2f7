import { focusManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { refetchModerationQueries } from '../../../api/moderation';
import {
  type ModeratorCommand,
  type QueueName,
  removeCachedItem,
  sendCommand,
} from '../../../api/moderationQueues';
import { useToast } from '../../../components/ToastProvider';
import { useApiClient } from '../../../context/ServicesContext';
import { useRequiredContext } from '../../../context/useRequiredContext';
import { type UndoEntry, UndoQueue } from '../../../services/UndoQueue';

type Commands = {
  undoQueue: UndoQueue<ModeratorCommand>;
  /** Support answers by item id, which an undo or a change of queue must not lose. */
  answerDrafts: Map<string, string>;
};

const CommandsContext = createContext<Commands | null>(null);
CommandsContext.displayName = 'CommandsContext';

export default function CommandsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  const commands = useMemo<Commands>(
    () => ({
      answerDrafts: new Map(),
      undoQueue: new UndoQueue({
        async sendCommand(command) {
          await sendCommand(api, command);
          if ('itemId' in command) {
            removeCachedItem(queryClient, command.itemId);
          }
          await refetchModerationQueries(queryClient);
        },
        onRefusal(error) {
          showErrorToast(error, 'moderation');
          refetchModerationQueries(queryClient);
        },
      }),
    }),
    [api, queryClient, showErrorToast],
  );

  useEffect(() => {
    // Timers do not run in the background, where the system can also end the app.
    const unsubscribe = focusManager.subscribe(isFocused => {
      if (!isFocused) {
        commands.undoQueue.sendAllEntries();
      }
    });
    return () => {
      unsubscribe();
      commands.undoQueue.cancelAllEntries();
    };
  }, [commands]);

  return <CommandsContext value={commands}>{children}</CommandsContext>;
}

export function useCommands(): Commands {
  return useRequiredContext(CommandsContext);
}

export function useUndoEntries(): readonly UndoEntry<ModeratorCommand>[] {
  const { entries } = useCommands().undoQueue;
  return useSyncExternalStore(entries.subscribe, entries.getValue);
}

/** The items whose decision the server has not confirmed yet. */
export function useDecidedItems(): { id: string; queue: QueueName }[] {
  return useUndoEntries().flatMap(({ command }) =>
    'decision' in command
      ? { id: command.itemId, queue: command.decision.queue }
      : [],
  );
}
