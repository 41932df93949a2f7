import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  useTheme,
} from '../theme';
import IconButton from './IconButton';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export default function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
