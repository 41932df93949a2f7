export type ChatRouteParams = {
  ChatRoom: { conversationId: string };
  NotificationCenter: undefined;
};

export const chatRoutes = <></>;
