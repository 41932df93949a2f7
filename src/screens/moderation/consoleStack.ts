import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { QueueItem } from '../../api/moderationQueues';

type ConsoleParamList = {
  Queues: undefined;
  QueueItem: { item: QueueItem };
  MemberLookup: undefined;
  MemberCase: { memberId: string };
  AuditLog: undefined;
};

type ConsoleNavigation = NativeStackNavigationProp<ConsoleParamList>;

export type ConsoleScreenProps<Name extends keyof ConsoleParamList> =
  NativeStackScreenProps<ConsoleParamList, Name>;

export const ConsoleStack = createNativeStackNavigator<ConsoleParamList>();

export function useConsoleNavigation(): ConsoleNavigation {
  return useNavigation<ConsoleNavigation>();
}
