import type { ReactElement } from 'react';
import { useLanguageSync } from '../../hooks/useLanguageSync';
import AuditLogScreen from './AuditLogScreen';
import CommandsProvider from './commands/CommandsProvider';
import UndoBar from './commands/UndoBar';
import { ConsoleStack } from './consoleStack';
import MemberCaseScreen from './MemberCaseScreen';
import MemberLookupScreen from './MemberLookupScreen';
import QueueItemScreen from './QueueItemScreen';
import QueuesScreen from './QueuesScreen';

/** A stack of its own, so that unsent decisions and their bar outlive each screen. */
export default function ModerationConsoleScreen(): ReactElement {
  useLanguageSync(true);
  return (
    <CommandsProvider>
      <ConsoleStack.Navigator screenOptions={{ headerShown: false }}>
        <ConsoleStack.Screen name="Queues" component={QueuesScreen} />
        <ConsoleStack.Screen name="QueueItem" component={QueueItemScreen} />
        <ConsoleStack.Screen
          name="MemberLookup"
          component={MemberLookupScreen}
        />
        <ConsoleStack.Screen name="MemberCase" component={MemberCaseScreen} />
        <ConsoleStack.Screen name="AuditLog" component={AuditLogScreen} />
      </ConsoleStack.Navigator>
      <UndoBar />
    </CommandsProvider>
  );
}
