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

/** The form input of a command, which an undo, a skip or a change of queue must not lose. */
type CommandDraft = { reason?: string; text: string };

type Commands = {
  undoQueue: UndoQueue<ModeratorCommand>;
  /** By item id, or by member id for an account action. A draft lasts until its command is sent. */
  drafts: Map<string, CommandDraft>;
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

  const commands = useMemo<Commands>(() => {
    const drafts = new Map<string, CommandDraft>();
    return {
      drafts,
      undoQueue: new UndoQueue({
        async sendCommand(command) {
          await sendCommand(api, command);
          if ('itemId' in command) {
            drafts.delete(command.itemId);
            removeCachedItem(
              queryClient,
              command.itemId,
              command.decision.queue,
            );
            // Not awaited: an entry that outlived the new count would be subtracted from it again.
            refetchModerationQueries(queryClient);
          } else {
            drafts.delete(command.member.id);
            await refetchModerationQueries(queryClient);
          }
        },
        onRefusal(error) {
          showErrorToast(error, 'moderation');
          refetchModerationQueries(queryClient);
        },
      }),
    };
  }, [api, queryClient, showErrorToast]);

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
