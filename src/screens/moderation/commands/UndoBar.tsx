import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ModeratorCommand } from '../../../api/moderationQueues';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCountdown } from '../../../hooks/useCountdown';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { UndoEntry } from '../../../services/UndoQueue';
import { createThemedStyles, ThemeProvider } from '../../../theme';
import { useCommands, useUndoEntries } from './CommandsProvider';
import { describeCommand } from './describeCommand';

/** Shows a failed command if there is one, and otherwise the latest. */
export default function UndoBar(): ReactElement | null {
  const entries = useUndoEntries();
  const entry =
    entries.find(({ status }) => status === 'failed') ??
    entries[entries.length - 1];
  return entry ? (
    <ThemeProvider preference="dark">
      <EntryBar key={entry.id} entry={entry} />
    </ThemeProvider>
  ) : null;
}

function EntryBar({
  entry,
}: {
  entry: UndoEntry<ModeratorCommand>;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { undoQueue } = useCommands();
  const [initialSeconds] = useState(() =>
    Math.ceil((entry.sendTime - Date.now()) / 1000),
  );
  const { remainingSeconds } = useCountdown(initialSeconds);
  const description = describeCommand(entry.command);
  const isFailed = entry.status === 'failed';
  useAnnouncement(isFailed ? t('moderation.undo.failed') : description);

  return (
    <View
      testID="undo-bar"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 10) }]}
    >
      <View style={isLargeText ? styles.fullWidth : styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {description}
        </AppText>
        <AppText
          variant="secondary"
          color={isFailed ? 'error' : 'textSecondary'}
        >
          {t(`moderation.undo.${entry.status}`, { seconds: remainingSeconds })}
        </AppText>
      </View>
      {isFailed && (
        <Button
          label={t('common.retry')}
          size="small"
          isPill
          onPress={() => undoQueue.sendEntry(entry.id)}
        />
      )}
      <Button
        label={t('moderation.undo.action')}
        icon={isFailed ? undefined : Undo2}
        variant="neutral"
        size="small"
        isPill
        isPending={entry.status === 'sending'}
        onPress={() => undoQueue.cancelEntry(entry.id)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  fullWidth: { width: '100%' },
}));
