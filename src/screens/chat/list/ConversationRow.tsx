import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import CounterBadge from '../../../components/CounterBadge';
import MemberPortrait from '../../../components/MemberPortrait';
import StageBadge from '../../../components/StageBadge';
import Touchable from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Conversation } from '../../../services/conversationUpdates';
import { createThemedStyles, useTheme } from '../../../theme';
import { formatTimeOrDay } from '../../../utils/format';
import { useConversationPreview } from './useConversationPreview';

type Props = { conversation: Conversation };

function ConversationRow({ conversation }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { id, partner, stage, unread_count, is_muted } = conversation;
  const {
    icon: Icon,
    statusLabel,
    text,
  } = useConversationPreview(conversation);
  const isUnread = unread_count > 0;
  const previewColor = isUnread ? 'text' : 'textSecondary';
  const time = formatTimeOrDay(conversation.last_activity_at);
  const label = [
    partner.nickname,
    t(`common.stages.${stage}`),
    isUnread && t('chat.list.unreadCount', { count: unread_count }),
    is_muted && t('chat.list.muted'),
    statusLabel,
    text,
    time,
  ];

  return (
    <Touchable
      feedback="fade"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ChatRoom', { conversationId: id })}
      style={styles.row}
    >
      <MemberPortrait member={partner} size={56} />
      <View style={styles.content}>
        <View style={[styles.line, isLargeText && styles.wrapping]}>
          <AppText variant="button" numberOfLines={1} style={styles.nickname}>
            {partner.nickname}
          </AppText>
          <StageBadge stage={stage} />
          {is_muted && <BellOff size={14} color={colors.textSecondary} />}
          <AppText
            variant="caption"
            font={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'primaryText' : 'textSecondary'}
            numberOfLines={1}
            style={styles.time}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {Icon && (
            <Icon
              size={15}
              color={colors[statusLabel ? 'primaryText' : previewColor]}
            />
          )}
          {statusLabel && (
            <AppText
              font="semibold"
              color="primaryText"
              style={styles.previewText}
            >
              {statusLabel}
            </AppText>
          )}
          <AppText
            font={isUnread ? 'medium' : 'regular'}
            color={previewColor}
            numberOfLines={1}
            style={[styles.previewText, styles.preview]}
          >
            {text.replace(/\s+/g, ' ')}
          </AppText>
          <CounterBadge count={unread_count} />
        </View>
      </View>
    </Touchable>
  );
}

export default memo(ConversationRow);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 3,
    minHeight: 76,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  nickname: { flexShrink: 1, marginRight: 2 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  previewText: { fontSize: 14 },
  preview: { flex: 1 },
}));
