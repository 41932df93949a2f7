import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QueueName, QueueStatus } from '../../../api/moderationQueues';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { createThemedStyles, ThemeProvider } from '../../../theme';
import { formatNumber, formatRelativeTime } from '../../../utils/format';

const MAX_FONT_SCALE = 1.2;

type Props = {
  queue: QueueName;
  /** Undefined until the counts have loaded. */
  status: QueueStatus | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export default function QueueTab(props: Props): ReactElement {
  return (
    <ThemeProvider preference={props.isSelected ? 'light' : 'dark'}>
      <TabContent {...props} />
    </ThemeProvider>
  );
}

function TabContent({
  queue,
  status,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`moderation.queues.${queue}`);
  const count = status?.item_count ?? 0;
  const oldestAge =
    count > 0 && status?.oldest_queued_at
      ? formatRelativeTime(status.oldest_queued_at)
      : undefined;
  const isUrgent = count > 0 && Boolean(status?.urgent_count);
  const label = [
    name,
    status && t('moderation.queue.waiting', { count }),
    oldestAge && t('moderation.queue.oldest', { age: oldestAge }),
    isUrgent && t('moderation.queue.urgent'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <AppText
        variant="header"
        color={isSelected ? 'primaryText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {status ? formatNumber(count) : '–'}
      </AppText>
      <AppText
        variant="caption"
        font="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </AppText>
      <AppText
        variant="tab"
        font="regular"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {oldestAge ?? '–'}
      </AppText>
      {isUrgent && <View style={styles.urgentMark} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.divider,
  },
  selectedTab: { backgroundColor: colors.surface },
  urgentMark: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryText,
  },
}));
