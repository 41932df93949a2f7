import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

type Props = {
  title?: string;
  /** `none` gives the large, left-aligned title of a tab. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** Use `surface` over an illustration. */
  buttonVariant?: 'neutral' | 'surface';
  trailing?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
};

export default function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  buttonVariant = 'neutral',
  trailing,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const hasButton = leading !== 'none';
  const isCentered = hasButton && children === undefined;
  return (
    <View style={styles.header}>
      {hasButton && (
        <View style={isCentered && styles.balancedSide}>
          <IconButton
            icon={leading === 'close' ? X : ChevronLeft}
            variant={buttonVariant}
            accessibilityLabel={t(`common.${leading}`)}
            onPress={onBack ?? navigation.goBack}
          />
        </View>
      )}
      <View style={isCentered ? styles.centeredContent : styles.content}>
        {children}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={hasButton ? 'header' : 'display'}
            align={isCentered ? 'center' : undefined}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={isCentered && styles.balancedSide}>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  balancedSide: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_TARGET },
  centeredContent: { flexShrink: 1 },
  content: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
