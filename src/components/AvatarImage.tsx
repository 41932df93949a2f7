import { type ReactElement, useState } from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MotionCode } from '../../avatar/motion-codes';
import { API_PREFIX } from '../api/httpClient';
import { useServerUrl } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme';

export type AvatarImageVariant = 'card' | 'portrait' | MotionCode;

type Props = {
  avatarHash: string | null | undefined;
  variant: AvatarImageVariant;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
};

/** A decorative image: the surrounding element names the member for screen readers. */
export default function AvatarImage({
  avatarHash,
  variant,
  style,
}: Props): ReactElement {
  const uri = `${useServerUrl()}${API_PREFIX}/avatar-images/${avatarHash}/${variant}`;
  // The key includes the network status, so a failed image is requested again on reconnecting.
  const requestKey = `${uri} ${useIsOnline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  return (
    <View aria-hidden accessibilityIgnoresInvertColors style={style}>
      {avatarHash && requestKey !== failedRequestKey ? (
        <Image
          source={{ uri }}
          onError={() => setFailedRequestKey(requestKey)}
          style={styles.image}
        />
      ) : (
        <Silhouette />
      )}
    </View>
  );
}

function Silhouette(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMax meet"
    >
      <Circle cx={50} cy={42} r={18} fill={colors.text} fillOpacity={0.14} />
      <Path
        d="M16 100C16 76 30 66 50 66S84 76 84 100Z"
        fill={colors.text}
        fillOpacity={0.14}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
