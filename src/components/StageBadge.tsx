import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, spacing, useToneColors } from '../theme';
import AppText from './AppText';
import { type Stage, STAGE_PATHS } from './stagePaths';

type Props = { stage: Stage };

export default function StageBadge({ stage }: Props): ReactElement {
  const { t } = useTranslation();
  const { foreground, background } = useToneColors(
    stage === 'friend' ? 'neutral' : 'primary',
  );
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Svg width={18} height={13} viewBox="-18 -23 36 26">
        <Path
          d={STAGE_PATHS[stage]}
          fill="none"
          stroke={foreground}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText
        variant="tab"
        font="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color: foreground }]}
      >
        {t(`common.stages.${stage}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 20,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
