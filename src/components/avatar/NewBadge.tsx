import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import AppText from '../AppText';
import { createThemedStyles } from '../../theme';

export default function NewBadge({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="tab"
        font="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={1.2}
      >
        {t('avatar.new')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
