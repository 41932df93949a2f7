import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Frame } from '../../../avatar/appearance';
import { createThemedStyles } from '../../theme';
import ItemImage from './ItemImage';

type Props = {
  itemId: string;
  frame: Frame;
  size: number;
  style?: StyleProp<ViewStyle>;
};

export default function ItemThumbnail({
  style,
  ...imageProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, style]}>
      <ItemImage {...imageProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, scheme, spacing }) => ({
  thumbnail: {
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radii.input,
    // Black and navy items need a light background in the dark theme too.
    backgroundColor: scheme === 'dark' ? colors.textSecondary : colors.fill,
  },
}));
