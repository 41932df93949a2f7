import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, MAX_FONT_SCALE, useTheme } from '../theme';
import { formatNumber } from '../utils/format';
import { countCodePoints } from '../utils/text';
import AppText from './AppText';
import FieldError from './FieldError';

// `maxLength` is omitted because truncation breaks Japanese IME composition.
type Props = Omit<TextInputProps, 'maxLength' | 'style' | 'value'> & {
  label: string;
  value: string;
  /** Exposes `label` to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Shows a code point counter. The form validates the limit on submit. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  value,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          (isFocused || Boolean(error)) && styles.highlightedBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          value={value}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primaryText}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="secondary" color="textSecondary">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <CharacterCounter
              length={countCodePoints(value)}
              limit={characterLimit}
            />
          )}
        </View>
      )}
    </View>
  );
}

function CharacterCounter({
  length,
  limit,
}: {
  length: number;
  limit: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      aria-label={t('common.characterCount', { length, limit })}
      variant="secondary"
      color={length > limit ? 'error' : 'textSecondary'}
    >
      {`${formatNumber(length)}/${formatNumber(limit)}`}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radii, spacing }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  highlightedBox: {
    borderColor: colors.primaryText,
    boxShadow: `0 0 0 0.5px ${colors.primaryText}`,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 128,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
