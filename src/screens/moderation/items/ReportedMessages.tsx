import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMotionName } from '../../../api/avatars';
import type { Schemas } from '../../../api/types';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { createThemedStyles } from '../../../theme';
import { formatDateTime } from '../../../utils/format';
import TextPanel from './TextPanel';

const INITIAL_MESSAGE_COUNT = 4;

type Message = Schemas['ReportSnapshotMessage'];

type Props = {
  /** Oldest first. */
  messages: Message[];
  targetName: string | null;
  isLastReported: boolean;
};

export default function ReportedMessages({
  messages,
  targetName,
  isLastReported,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getMotionName = useMotionName();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMessages = isExpanded
    ? messages
    : messages.slice(-INITIAL_MESSAGE_COUNT);
  const hiddenCount = messages.length - shownMessages.length;

  function getText({ body, motion_code }: Message): string {
    return (
      body ??
      (motion_code
        ? t('moderation.report.motion', { name: getMotionName(motion_code) })
        : t('moderation.report.facePhoto'))
    );
  }

  return (
    <TextPanel label={t('moderation.report.conversation')}>
      {hiddenCount > 0 && (
        <Button
          label={t('moderation.report.showEarlier', { count: hiddenCount })}
          icon={ChevronUp}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {shownMessages.map((message, index) => {
        const isReported = isLastReported && index === shownMessages.length - 1;
        const caption = [
          isReported && t('moderation.report.reportedMessage'),
          message.is_from_target ? targetName : t('moderation.report.reporter'),
          formatDateTime(message.sent_at),
        ];
        return (
          <View
            key={message.id}
            style={[
              styles.bubble,
              !message.is_from_target && styles.reporterBubble,
              isReported && styles.reportedBubble,
            ]}
          >
            <AppText
              variant="caption"
              color={isReported ? 'primaryText' : 'textSecondary'}
            >
              {caption.filter(Boolean).join(' · ')}
            </AppText>
            <AppText>{getText(message)}</AppText>
          </View>
        );
      })}
    </TextPanel>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  reporterBubble: { alignSelf: 'flex-end', backgroundColor: colors.ownBubble },
  reportedBubble: { borderWidth: 1.5, borderColor: colors.primaryText },
}));
