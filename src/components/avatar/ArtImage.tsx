import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Frame } from '../../../avatar/appearance';
import { useArtImageUri } from '../../api/avatars';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme';

type Props = {
  /** `items/<id>` or `options/<kind>/<slug>`. */
  path: string;
  frame: Frame;
  size: number;
};

/** A square, server-rendered thumbnail. It is decorative: label the control around it. */
export default function ArtImage({ path, frame, size }: Props): ReactElement {
  const { colors } = useTheme();
  const uri = useArtImageUri(frame, path);
  // The key changes on reconnection, which loads a failed image again.
  const attemptKey = `${uri}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const dimensions = { width: size, height: size };
  if (uri === undefined || failedAttemptKey === attemptKey) {
    return (
      <View style={[styles.placeholder, dimensions]}>
        {uri && <ImageOff size={20} color={colors.controlBorder} />}
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      style={dimensions}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
