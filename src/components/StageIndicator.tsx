import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import AppText from './AppText';
import {
  type Stage,
  STAGE_PATHS,
  STAGE_STROKE_WIDTH,
  STAGES,
} from './stagePaths';

const WIDTH = 330;
const HEIGHT = 32;
const BASELINE_Y = 26;

/** Per stage: the x coordinate of its symbol and the path that connects it to the previous one. */
const GEOMETRY: Record<Stage, { x: number; connector: string }> = {
  friend: { x: 55, connector: 'M4 24Q22 28 39 26' },
  special: { x: 165, connector: 'M71 26C95 26 100 30 112 29S132 26 149 26' },
  couple: {
    x: 275,
    connector:
      'M181 26C205 26 210 30 222 29S242 26 259 26M291 26Q308 28 326 24',
  },
};

type Props = { stage: Stage; proposedStage?: Stage | null };

export default function StageIndicator({
  stage,
  proposedStage,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const highlightedStage = proposedStage ?? stage;
  const accessibilityLabel = proposedStage
    ? t('common.proposedStage', {
        stage: t(`common.stages.${stage}`),
        proposed: t(`common.stages.${proposedStage}`),
      })
    : t('common.currentStage', { stage: t(`common.stages.${stage}`) });
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.container}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {STAGES.map((segment, index) => {
            const isReached = index <= STAGES.indexOf(stage);
            const isActive = isReached || segment === proposedStage;
            return (
              <G
                key={segment}
                fill="none"
                stroke={isActive ? colors.primaryText : colors.inactiveStage}
                strokeWidth={STAGE_STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              >
                <Path
                  d={GEOMETRY[segment].connector}
                  strokeDasharray={isReached ? undefined : '1 5'}
                />
                <Path
                  d={STAGE_PATHS[segment]}
                  transform={`translate(${GEOMETRY[segment].x} ${BASELINE_Y})`}
                />
              </G>
            );
          })}
        </Svg>
      </View>
      <View style={styles.labels}>
        {STAGES.map(segment => (
          <AppText
            key={segment}
            variant="caption"
            font={segment === highlightedStage ? 'semibold' : 'regular'}
            color={
              segment === highlightedStage ? 'primaryText' : 'textSecondary'
            }
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {t(`common.stages.${segment}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: WIDTH, gap: 2 },
  drawing: { aspectRatio: WIDTH / HEIGHT },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
