import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CROPS, type CropName, formatViewBox } from '../../../avatar/geometry';
import { useTheme } from '../../theme';
import IconButton from '../IconButton';

const SILHOUETTE =
  'M200 50C166 50 146 76 146 116C146 150 160 178 180 188L178 208C150 218 118 226 114 262L100 500L138 504L150 872L250 872L262 504L300 500L286 262C282 226 250 218 222 208L220 188C240 178 254 150 254 116C254 76 234 50 200 50Z';

type Props = {
  crop: CropName;
  height: number;
  /** Set after a failed load. */
  onRetry?: () => void;
};

export function getAvatarSize(
  crop: CropName,
  height: number,
): { width: number; height: number } {
  return {
    width: Math.round((height * CROPS[crop].width) / CROPS[crop].height),
    height,
  };
}

export default function AvatarPlaceholder({
  crop,
  height,
  onRetry,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const size = getAvatarSize(crop, height);
  return (
    <View style={[styles.container, size]}>
      <Svg
        {...size}
        viewBox={formatViewBox(CROPS[crop])}
        style={StyleSheet.absoluteFill}
      >
        <Path d={SILHOUETTE} fill={colors.text} fillOpacity={0.08} />
      </Svg>
      {onRetry && (
        <IconButton
          icon={RotateCw}
          variant="surface"
          accessibilityLabel={t('avatar.retryLoading')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
