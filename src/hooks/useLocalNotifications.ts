import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../api/account';
import { usePreferences } from '../api/preferences';
import { useAdapters } from '../context/AdaptersContext';
import { useApiClient } from '../context/ServicesContext';
import type { LocalNotification } from '../device/adapters';
import { useLanguage } from '../i18n';
import { navigationRef } from '../navigation/navigationRef';
import { openNotification } from '../navigation/notificationActions';
import type { Message } from '../services/socketEvents';
import { usePushRegistration } from './usePushRegistration';
import { useSocketEvent } from './useSocketEvent';

function isConversationOnScreen(conversationId: string): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  return (
    focusManager.isFocused() &&
    route?.name === 'ChatRoom' &&
    route.params.conversationId === conversationId
  );
}

/** Shows socket events as system notifications, and opens the screen of a pressed one. */
export function useLocalNotifications(): void {
  const api = useApiClient();
  const { localNotifications } = useAdapters();
  const { t } = useTranslation();
  const language = useLanguage();
  const userId = useCurrentUser().id;
  const preferences = usePreferences().data;
  const hasPushToken = usePushRegistration();

  useEffect(() => {
    const unsubscribe = localNotifications.subscribeToPresses(openNotification);
    return () => {
      unsubscribe();
      localNotifications.cancelAllNotifications();
    };
  }, [localNotifications]);

  async function showNotification(
    notification: LocalNotification,
  ): Promise<void> {
    const isDeliveredByPush = hasPushToken && !focusManager.isFocused();
    if (
      !isDeliveredByPush &&
      (await localNotifications.getPermission()) === 'granted'
    ) {
      await localNotifications.showNotification(notification);
    }
  }

  async function showMessage({
    conversation_id: id,
    body,
  }: Message): Promise<void> {
    const conversation = await api.get('/conversations/{id}', { path: { id } });
    if (conversation.is_muted || conversation.unread_count === 0) {
      return;
    }
    await showNotification({
      id,
      channel: 'messages',
      title: conversation.partner.nickname,
      body:
        (preferences?.shows_message_previews && body) ||
        t('notifications.messageWithoutPreview'),
      data: { kind: 'message', target_id: id },
    });
  }

  // A notification that cannot be shown is dropped: the badges still count it.
  useSocketEvent('message.new', message => {
    if (
      message.sender_id !== userId &&
      preferences?.notifies_messages &&
      !isConversationOnScreen(message.conversation_id)
    ) {
      showMessage(message).catch(() => undefined);
    }
  });

  useSocketEvent(
    'notification.new',
    ({ id, kind, text, target_id, is_silent }) => {
      if (!is_silent && !(target_id && isConversationOnScreen(target_id))) {
        showNotification({
          id,
          channel: 'activity',
          title: t('common.appName'),
          body: text[language],
          data: { kind, ...(target_id && { target_id }) },
        }).catch(() => undefined);
      }
    },
  );

  useSocketEvent('read', ({ conversation_id, reader_id }) => {
    if (reader_id === userId) {
      localNotifications.cancelNotification(conversation_id);
    }
  });

  // An ended chat's nickname and preview must not stay in the notification tray.
  useSocketEvent('relationship.updated', ({ stage, conversation_id }) => {
    if (stage === 'ended' && conversation_id !== null) {
      localNotifications.cancelNotification(conversation_id);
    }
  });
}
