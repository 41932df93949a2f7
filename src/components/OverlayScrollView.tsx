import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { FOCUSED_FIELD_MARGIN } from '../theme';

type Props = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/**
 * The scrolling content of a sheet or dialog. The keyboard shrinks it, and iOS does not then
 * scroll the focused input back into view.
 */
export default function OverlayScrollView({
  contentStyle,
  children,
}: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedInput = useRef<FocusEvent['target']>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    if (content.current) {
      focusedInput.current?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const bottom = top + height + FOCUSED_FIELD_MARGIN;
          const y = Math.min(top, bottom - viewportHeight);
          if (y > scrollOffset.current) {
            scrollView.current?.scrollTo({ y, animated: false });
          }
        },
      );
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={scrollToFocusedInput}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={content}
        onFocus={event => {
          focusedInput.current = event.target;
        }}
        onBlur={() => {
          focusedInput.current = null;
        }}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
