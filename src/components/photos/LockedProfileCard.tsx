import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createThemedStyles, THEMES, useTheme } from '../../theme';
import AppText from '../AppText';

const TILE_BACKDROPS = ['rose', 'lilac'] as const;

/** The same for every member, so that it reveals nothing about the locked content. */
export default function LockedProfileCard(): ReactElement {
  const styles = useStyles();
  const { backdrops, colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible style={styles.card}>
      <View style={styles.tiles}>
        {TILE_BACKDROPS.map(name => (
          <View
            key={name}
            style={[styles.tile, { backgroundColor: backdrops[name] }]}
          >
            <View style={StyleSheet.absoluteFill}>
              <Svg width="100%" height="100%" viewBox="0 0 46 54">
                <Circle
                  cx={23}
                  cy={20}
                  r={10}
                  fill={colors.backdropHighlight}
                />
                <Path
                  d="M4 54c0-26 38-26 38 0z"
                  fill={colors.backdropHighlight}
                />
              </Svg>
            </View>
            <View>
              <Lock size={18} color={THEMES.light.colors.text} />
            </View>
          </View>
        ))}
      </View>
      <View style={styles.texts}>
        <AppText variant="chip" font="semibold">
          {t('profile.locked.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('profile.locked.message')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  tiles: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    width: 46,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 2 },
}));
