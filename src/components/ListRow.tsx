import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with a portrait. */
  leading?: ReactNode;
  value?: string;
  /** A pill beside the label. Like `value`, it moves below the label with large text. */
  status?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export default function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  status,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const style = [styles.row, isDisabled && styles.disabled];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} />)}
      <View style={styles.texts}>
        <AppText font="medium" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
        {value !== undefined && isStacked && (
          <AppText color="textSecondary">{value}</AppText>
        )}
        {isStacked && status ? (
          <View style={styles.stackedStatus}>{status}</View>
        ) : null}
      </View>
      {value !== undefined && !isStacked && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {!isStacked && status}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );
  return onPress ? (
    <Touchable
      feedback="fade"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  stackedStatus: { flexDirection: 'row', marginTop: spacing.xs },
}));
