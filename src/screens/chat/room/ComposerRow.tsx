import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { createThemedStyles, MIN_TOUCH_TARGET } from '../../../theme';

type Props = {
  /** The button that switches between text and motions. */
  modeButton: { icon: LucideIcon; label: string; onPress: () => void };
  canSend: boolean;
  onSend: () => void;
  /** The content of the pill-shaped field. */
  children: ReactNode;
};

export default function ComposerRow({
  modeButton,
  canSend,
  onSend,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={modeButton.icon}
        variant="tinted"
        accessibilityLabel={modeButton.label}
        onPress={modeButton.onPress}
      />
      <View style={styles.field}>{children}</View>
      <IconButton
        icon={ArrowUp}
        variant="primary"
        accessibilityLabel={t('chat.composer.send')}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.fill,
  },
}));
