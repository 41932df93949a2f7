import ChatRoomScreen from '../../screens/chat/ChatRoomScreen';
import NotificationCenterScreen from '../../screens/notifications/NotificationCenterScreen';
import { Stack } from '../stack';

export type ChatRouteParams = {
  ChatRoom: { conversationId: string };
  NotificationCenter: undefined;
};

export const chatRoutes = (
  <Stack.Group>
    <Stack.Screen name="ChatRoom" component={ChatRoomScreen} />
    <Stack.Screen
      name="NotificationCenter"
      component={NotificationCenterScreen}
    />
  </Stack.Group>
);
