import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import type { Message } from '../../../services/socketEvents';
import { spacing } from '../../../theme';
import { formatTime } from '../../../utils/format';
import MessageBubble from './MessageBubble';

type Props = {
  message: Message;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  isOwn: boolean;
  isRead: boolean;
  senderName: string;
  avatarHash: string | null;
  /** False hides a cached face photo at once after a step back. */
  sharesFacePhotos: boolean;
  onOpenMenu: (message: Message) => void;
  onOpenPhoto: (message: Message) => void;
};

function MessageRow({
  message,
  dayLabel,
  isOwn,
  isRead,
  senderName,
  avatarHash,
  sharesFacePhotos,
  onOpenMenu,
  onOpenPhoto,
}: Props): ReactElement {
  const { t } = useTranslation();
  const content = sharesFacePhotos ? message : { ...message, photo_id: null };
  return (
    <View>
      {dayLabel !== null && (
        <AppText
          role="heading"
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.day}
        >
          {dayLabel}
        </AppText>
      )}
      <View style={[styles.row, isOwn && styles.ownRow]}>
        <MessageBubble
          content={content}
          variant={isOwn ? 'own' : 'partner'}
          senderName={senderName}
          avatarHash={avatarHash}
          onPress={content.photo_id ? () => onOpenPhoto(message) : undefined}
          onLongPress={() => onOpenMenu(message)}
        />
        <View accessible style={isOwn && styles.ownDetails}>
          {isRead && (
            <AppText variant="tab" font="regular" color="textSecondary">
              {t('chat.message.read')}
            </AppText>
          )}
          <AppText variant="tab" font="regular" color="textSecondary">
            {formatTime(message.sent_at)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  ownRow: { flexDirection: 'row-reverse' },
  ownDetails: { alignItems: 'flex-end' },
});
