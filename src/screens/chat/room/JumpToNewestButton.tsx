import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CounterBadge from '../../../components/CounterBadge';
import IconButton from '../../../components/IconButton';
import type { Message } from '../../../services/socketEvents';
import { createThemedStyles } from '../../../theme';

type Props = { history: Message[]; partnerId: string; onPress: () => void };

/** Counts the partner's messages that arrived since it was mounted. */
export default function JumpToNewestButton({
  history,
  partnerId,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [initialSequence] = useState(history[0]?.sequence ?? 0);
  const count = history.filter(
    ({ sequence, sender_id }) =>
      sequence > initialSequence && sender_id === partnerId,
  ).length;

  return (
    <View style={styles.container}>
      <IconButton
        icon={ArrowDown}
        variant="surface"
        accessibilityLabel={
          count > 0
            ? t('chat.room.jumpToNew', { count })
            : t('chat.room.jumpToNewest')
        }
        onPress={onPress}
        style={styles.button}
      />
      <View aria-hidden style={styles.badge}>
        <CounterBadge count={count} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  button: { borderWidth: 1, borderColor: colors.outline },
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
}));
