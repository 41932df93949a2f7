import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ImageSize } from '../../../device/adapters';
import { spacing, THEMES } from '../../../theme';
import { CANVAS_MARGIN } from './MaskCanvas';
import { fitSize } from './maskGeometry';

const MAX_HEIGHT_FRACTION = 0.5;

type Props = { image: ImageSize; children: (size: ImageSize) => ReactNode };

/** A dark, full-width band. `children` receives the size at which `image` fits it. */
export default function DocumentPanel({
  image,
  children,
}: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = fitSize(image, {
    width: width - 2 * CANVAS_MARGIN,
    height: height * MAX_HEIGHT_FRACTION,
  });
  return <View style={styles.panel}>{children(size)}</View>;
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: -spacing.lg,
    backgroundColor: THEMES.dark.colors.fill,
  },
});
