import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToDismiss } from '../hooks/useDragToDismiss';
import { createThemedStyles, useTheme } from '../theme';
import AccentTitle from './AccentTitle';
import ActionBar from './ActionBar';
import IconButton from './IconButton';
import ModalOverlay from './ModalOverlay';
import OverlayScrollView from './OverlayScrollView';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet is dismissed: open another modal or leave the route here. */
  onHidden?: () => void;
  title: string;
  titleAccent?: string;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as in a searchable list. */
  isFullHeight?: boolean;
  /** Set it when the sheet is the content of an overlay route. */
  isInline?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export default function BottomSheet({
  isVisible,
  onClose,
  onHidden,
  title,
  titleAccent,
  footer,
  isFullHeight = false,
  isInline,
  contentStyle,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { panHandlers, dragStyle } = useDragToDismiss(onClose);
  return (
    <ModalOverlay
      isVisible={isVisible}
      position="bottom"
      onClose={onClose}
      onHidden={onHidden}
      isInline={isInline}
    >
      <Animated.View
        style={[
          styles.sheet,
          dragStyle,
          isFullHeight && styles.fullHeight,
          !footer && { paddingBottom: insets.bottom },
        ]}
      >
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AccentTitle
              text={title}
              accent={titleAccent}
              variant={titleAccent ? 'title' : 'header'}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            />
            <IconButton
              icon={X}
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
        <OverlayScrollView contentStyle={[styles.content, contentStyle]}>
          {children}
        </OverlayScrollView>
        {footer ? (
          <ActionBar
            horizontalPadding={spacing.xl}
            bottomInset={insets.bottom}
            backgroundColor={colors.surface}
          >
            {footer}
          </ActionBar>
        ) : null}
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: 20,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
