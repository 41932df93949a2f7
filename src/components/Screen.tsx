import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import {
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOCUSED_FIELD_MARGIN, spacing, useTheme } from '../theme';
import ActionBar from './ActionBar';
import OfflineBanner from './OfflineBanner';

const GUTTERS = { none: 0, regular: spacing.lg, form: spacing.xl };

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Actions pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Leave it unset when the content is a list, which scrolls itself. */
  isScrollable?: boolean;
  /** Horizontal padding. Defaults to `regular` when scrollable and to `none` otherwise. */
  gutter?: keyof typeof GUTTERS;
  background?: 'background' | 'canvas';
  /** Drawn behind everything, the status bar included. */
  backdrop?: ReactNode;
  /** `false` lets the content extend under the status bar. */
  hasTopInset?: boolean;
  hasOfflineBanner?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Receives the scroll view of a scrollable screen. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
};

export default function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  gutter = isScrollable ? 'regular' : 'none',
  background = 'background',
  backdrop,
  hasTopInset = true,
  hasOfflineBanner = true,
  refreshControl,
  scrollRef,
  contentStyle,
  testID,
}: Props): ReactElement {
  const backgroundColor = useTheme().colors[background];
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  const paddingTop = hasTopInset ? insets.top : 0;
  const paddingHorizontal = GUTTERS[gutter];
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const actionBar = footer ? (
    <ActionBar
      horizontalPadding={Math.max(paddingHorizontal, spacing.lg)}
      bottomInset={bottomInset}
      backgroundColor={backgroundColor}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </ActionBar>
  ) : null;

  return (
    <View
      testID={testID}
      style={[styles.fill, { backgroundColor, paddingTop }]}
    >
      {backdrop}
      {header}
      {hasOfflineBanner && <OfflineBanner />}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingHorizontal, paddingBottom: contentInset + spacing.xl },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            {actionBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View
            style={[
              styles.fill,
              { paddingHorizontal, marginBottom: contentInset },
              contentStyle,
            ]}
          >
            {children}
          </View>
          {actionBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
