import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import StatusBadge from '../../../components/StatusBadge';
import TextLink from '../../../components/TextLink';
import { useRealtime } from '../../../context/RealtimeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getDisplayContent } from '../../../services/messageHistory';
import type { OutboxEntry } from '../../../services/Outbox';
import { spacing, useTheme } from '../../../theme';
import MessageBubble from './MessageBubble';

type Props = {
  entry: OutboxEntry;
  avatarHash: string | null;
  onOpenMenu: (entry: OutboxEntry) => void;
};

/** An own message that the server has not confirmed. It never shows a time or a read mark. */
function PendingMessageRow({
  entry,
  avatarHash,
  onOpenMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { outbox } = useRealtime();
  const { event, status, reason } = entry;
  const isSending = status === 'sending';
  useAnnouncement(isSending ? undefined : t('chat.notSent'));

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {isSending && (
          <View accessible role="img" aria-label={t('chat.message.sending')}>
            <Clock size={13} color={colors.textSecondary} />
          </View>
        )}
        <MessageBubble
          content={getDisplayContent(event)}
          variant={isSending ? 'own' : 'unsent'}
          senderName={t('chat.message.you')}
          avatarHash={avatarHash}
          onPress={isSending ? undefined : () => onOpenMenu(entry)}
          onLongPress={() => onOpenMenu(entry)}
        />
      </View>
      {reason && (
        <AppText variant="secondary" color="error" align="right">
          {t(`chat.refusals.${reason}`)}
        </AppText>
      )}
      {!isSending && (
        <View style={styles.status}>
          <StatusBadge
            tone="primary"
            icon={CircleAlert}
            label={t('chat.notSent')}
          />
          {status === 'not_sent' ? (
            <TextLink
              icon={RotateCw}
              label={t('common.retry')}
              onPress={() =>
                outbox.retryMessages(event.conversation_id, event.client_id)
              }
            />
          ) : (
            <TextLink
              icon={Trash}
              label={t('common.delete')}
              onPress={() => outbox.removeMessages([event.client_id])}
            />
          )}
        </View>
      )}
    </View>
  );
}

export default memo(PendingMessageRow);

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs, gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    minHeight: 36,
    paddingRight: spacing.xs,
  },
});
