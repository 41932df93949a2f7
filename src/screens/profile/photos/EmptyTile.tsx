import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoKind } from '../../../api/photos';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { createThemedStyles, useTheme } from '../../../theme';

type Props = {
  kind: PhotoKind;
  /** Without it the tile only marks unused capacity. */
  onPress?: () => void;
};

export default function EmptyTile({ kind, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  if (!onPress) {
    return <View style={styles.tile} />;
  }
  return (
    <Touchable
      aria-label={t(`profile.photos.add.${kind}`)}
      onPress={onPress}
      style={[styles.tile, styles.pressableTile]}
    >
      <Plus size={24} color={colors.primaryText} />
      <AppText variant="chip" font="semibold" color="primaryText">
        {t('profile.photos.addShort')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.input,
  },
  pressableTile: { borderColor: colors.disabled, backgroundColor: colors.tint },
}));
