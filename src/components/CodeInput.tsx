import { type ReactElement, useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';

export const CODE_LENGTH = 6;

const SHAKE_OFFSETS = [-8, 8, -4, 0];
const SHAKE_STEP_MS = 50;

type Props = {
  label: string;
  value: string;
  onChange: (code: string) => void;
  hasError?: boolean;
};

/** Extracts the digits of typed or pasted `text`. Input after a complete code starts a new one. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isNewCode =
    previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return digits.slice(isNewCode ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
}

/** One transparent input covers the boxes, so pasting and one-time-code autofill work natively. */
export default function CodeInput({
  label,
  value,
  onChange,
  hasError = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  useEffect(() => {
    if (hasError) {
      offset.value = withSequence(
        ...SHAKE_OFFSETS.map(x => withTiming(x, { duration: SHAKE_STEP_MS })),
      );
    }
  }, [hasError, offset]);

  return (
    <View>
      <Animated.View aria-hidden style={[styles.boxes, shakeStyle]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filledBox,
                (isActive || hasError) && styles.highlightedBox,
              ]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="title" maxFontSizeMultiplier={1.4}>
                  {value[index]}
                </AppText>
              )}
            </View>
          );
        })}
      </Animated.View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(parseCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 52,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  filledBox: { borderColor: colors.tintBorder, backgroundColor: colors.tint },
  highlightedBox: { borderWidth: 2, borderColor: colors.primaryText },
  caret: {
    width: 2,
    height: 24,
    borderRadius: 1,
    backgroundColor: colors.primaryText,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
}));
