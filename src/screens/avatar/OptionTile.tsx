import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Frame } from '../../../avatar/appearance';
import AppText from '../../components/AppText';
import ArtImage from '../../components/avatar/ArtImage';
import Touchable from '../../components/Touchable';
import { createThemedStyles, spacing, useTheme } from '../../theme';

const MIN_COLUMN_COUNT = 4;
const MAX_TILE_SIZE = 110;
const INSET_IMAGE_RATIO = 0.82;

type Props = {
  label: string;
  /** The thumbnail's path. Without it, the tile stands for "none". */
  imagePath?: string;
  frame: Frame;
  isSelected: boolean;
  onPress: () => void;
  /** Leaves a margin around the thumbnail, for a garment shown alone. */
  isInset?: boolean;
  caption?: string;
  role?: 'radio' | 'checkbox';
  /** Badges drawn over the thumbnail. */
  children?: ReactNode;
};

function useTileSize(): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg + spacing.sm;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.ceil(rowWidth / MAX_TILE_SIZE),
  );
  return Math.floor(rowWidth / columnCount - spacing.sm);
}

export default function OptionTile({
  label,
  imagePath,
  frame,
  isSelected,
  onPress,
  isInset = false,
  caption,
  role = 'radio',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useTileSize();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.container, { width: size }]}
    >
      <View
        style={[
          styles.tile,
          { height: size },
          isSelected && styles.selectedTile,
        ]}
      >
        {imagePath ? (
          <ArtImage
            path={imagePath}
            frame={frame}
            size={isInset ? Math.round(size * INSET_IMAGE_RATIO) : size}
          />
        ) : (
          <Ban size={26} color={colors.textSecondary} />
        )}
        {children}
        {isSelected && (
          <View style={styles.selection}>
            <View style={styles.check}>
              <Check size={12} strokeWidth={3.5} color={colors.onPrimary} />
            </View>
          </View>
        )}
      </View>
      {caption !== undefined && (
        <AppText
          variant="caption"
          align="center"
          color={isSelected ? 'primaryText' : 'textSecondary'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ backdrops, colors, radii, scheme }) => ({
    container: { gap: 2 },
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.button,
      // Black garments and hair need a lighter ground than the dark theme's fill.
      backgroundColor: scheme === 'dark' ? colors.controlBorder : colors.fill,
    },
    selectedTile: {
      backgroundColor: scheme === 'dark' ? backdrops.rose : colors.tint,
    },
    selection: {
      position: 'absolute',
      inset: 0,
      alignItems: 'flex-end',
      padding: 4,
      borderWidth: 2,
      borderColor: colors.primaryText,
      borderRadius: radii.button,
    },
    check: {
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  }),
);
