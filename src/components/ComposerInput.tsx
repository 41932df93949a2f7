import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  useTheme,
} from '../theme';

type Props = {
  /** The accessible name. */
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  hasAutoFocus: boolean;
  onChangeText: (text: string) => void;
};

/** The pill-shaped input beside a send button. It grows with its text. */
export default function ComposerInput({
  label,
  placeholder = label,
  value,
  hasAutoFocus,
  onChangeText,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      multiline
      autoFocus={hasAutoFocus}
      aria-label={label}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primaryText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      value={value}
      onChangeText={onChangeText}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fonts, spacing }) => ({
  input: {
    ...fonts.regular,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.fill,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
