import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsHeightLimited } from '../hooks/useIsHeightLimited';
import { createThemedStyles, useTheme } from '../theme';
import AccentTitle from './AccentTitle';
import AppText from './AppText';
import { STAGE_STROKE_WIDTH } from './stagePaths';

const CIRCLE_SIZE = 72;
const LINE_PATH =
  'M0 46C30 58 56 52 72 42C86 33 80 18 69 18C58 18 55 35 72 42C100 53 140 44 195 35C260 22 320 22 390 42';

type Props = {
  icon: LucideIcon;
  title: string;
  accent: string;
  description?: string;
};

/** The icon, title and description at the top of a single-topic screen. */
export default function StepIntro({
  icon: Icon,
  title,
  accent,
  description,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isHeightLimited = useIsHeightLimited();
  return (
    <View style={styles.intro}>
      {!isHeightLimited && (
        <View style={[styles.illustration, { width }]}>
          <Svg
            width={width}
            height={CIRCLE_SIZE}
            viewBox={`0 0 390 ${CIRCLE_SIZE}`}
            preserveAspectRatio="none"
            style={styles.line}
          >
            <Path
              d={LINE_PATH}
              fill="none"
              stroke={colors.disabled}
              strokeWidth={STAGE_STROKE_WIDTH}
              strokeLinecap="round"
            />
          </Svg>
          <View style={styles.circle}>
            <Icon size={30} strokeWidth={1.8} color={colors.primaryText} />
          </View>
        </View>
      )}
      <AccentTitle
        text={title}
        accent={accent}
        variant="display"
        align="center"
      />
      {description !== undefined && (
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  intro: { gap: spacing.sm, paddingTop: 6 },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    marginBottom: spacing.sm,
  },
  line: { position: 'absolute' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
