import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { useConversation } from '../../api/conversations';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import ChatRoom from './room/ChatRoom';
import HistorySkeleton from './room/HistorySkeleton';
import UnavailableChat from './room/UnavailableChat';

export default function ChatRoomScreen({
  route,
}: RootScreenProps<'ChatRoom'>): ReactElement {
  const query = useConversation(route.params.conversationId);

  if (hasErrorCode(query.error, 'not_found')) {
    return <UnavailableChat />;
  }
  if (query.data) {
    return <ChatRoom key={query.data.id} conversation={query.data} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryContent query={query} skeleton={<HistorySkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
