import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import AppText from './AppText';
import LogoMark from './LogoMark';

type Props = { score: number; style?: StyleProp<ViewStyle> };

export default function ScorePill({ score, style }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.matchScore', { score })}
      style={[styles.pill, style]}
    >
      <LogoMark size={17} />
      <AppText
        variant="secondary"
        font="semibold"
        color="primaryText"
        maxFontSizeMultiplier={1.3}
      >
        {score}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
