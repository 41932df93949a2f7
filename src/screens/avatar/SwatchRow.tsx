import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getBrightness } from '../../../avatar/color';
import type { PaletteColor } from '../../../avatar/catalog';
import Touchable from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_TARGET, THEMES } from '../../theme';

const LIGHT_SWATCH_BRIGHTNESS = 0.6;

type Props<Swatch> = {
  label: string;
  swatches: Swatch[];
  selectedSlug: string | undefined;
  onSelect: (swatch: Swatch) => void;
  /** Shown after the swatches. */
  children?: ReactNode;
};

export default function SwatchRow<Swatch extends PaletteColor>({
  label,
  swatches,
  selectedSlug,
  onSelect,
  children,
}: Props<Swatch>): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {swatches.map(swatch => {
        const isSelected = swatch.slug === selectedSlug;
        const scheme =
          getBrightness(swatch.color) > LIGHT_SWATCH_BRIGHTNESS
            ? 'light'
            : 'dark';
        return (
          <Touchable
            key={swatch.slug}
            role="radio"
            aria-checked={isSelected}
            aria-label={swatch.name[language]}
            onPress={() => onSelect(swatch)}
            style={styles.target}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: swatch.color }]}>
                {isSelected && (
                  <Check
                    size={16}
                    strokeWidth={3}
                    color={THEMES[scheme].colors.text}
                  />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    gap: 1,
    paddingHorizontal: spacing.md + 2,
  },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.primaryText },
  swatch: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
}));
