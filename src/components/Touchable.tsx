import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** `fade` suits full-width rows, whose edges must not move. */
  feedback?: 'scale' | 'fade';
};

export default function Touchable({
  style,
  feedback = 'scale',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  fade: { opacity: 0.6 },
});
