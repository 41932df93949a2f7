import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

const ROSETTE_PATH =
  'M12 1.5Q14.4 1.5 15.5 3.6Q17.8 2.9 19.4 4.6Q21.1 6.2 20.4 8.5Q22.5 9.6 22.5 12Q22.5 14.4 20.4 15.5Q21.1 17.8 19.4 19.4Q17.8 21.1 15.5 20.4Q14.4 22.5 12 22.5Q9.6 22.5 8.5 20.4Q6.2 21.1 4.6 19.4Q2.9 17.8 3.6 15.5Q1.5 14.4 1.5 12Q1.5 9.6 3.6 8.5Q2.9 6.2 4.6 4.6Q6.2 2.9 8.5 3.6Q9.6 1.5 12 1.5Z';

type Props = { size?: number };

export default function VerifiedMark({ size = 17 }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.ageVerified')}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ROSETTE_PATH} fill={colors.success} />
        <Path
          d="M8 12.3l2.8 2.8L16 9.6"
          fill="none"
          stroke={colors.surface}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
