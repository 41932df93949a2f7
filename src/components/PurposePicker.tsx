import type { LucideIcon } from 'lucide-react-native';
import Gem from 'lucide-react-native/icons/gem';
import Heart from 'lucide-react-native/icons/heart';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type BackdropName,
  createThemedStyles,
  THEMES,
  useTheme,
} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

export const PURPOSES = ['friends', 'dating', 'marriage'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const PURPOSE_ICONS: Record<Purpose, LucideIcon> = {
  friends: UsersRound,
  dating: Heart,
  marriage: Gem,
};

const PURPOSE_BACKDROPS: Record<Purpose, BackdropName> = {
  friends: 'mint',
  dating: 'rose',
  marriage: 'lilac',
};

type Props = {
  selectedPurposes: readonly Purpose[];
  onSelect: (purpose: Purpose) => void;
  /** Gives the options the checkbox role instead of the radio role. */
  isMultiple?: boolean;
};

export default function PurposePicker({
  selectedPurposes,
  onSelect,
  isMultiple = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { backdrops } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {PURPOSES.map(purpose => {
        const Icon = PURPOSE_ICONS[purpose];
        const isSelected = selectedPurposes.includes(purpose);
        return (
          <Touchable
            key={purpose}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            onPress={() => onSelect(purpose)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View
              style={[
                styles.iconCircle,
                { backgroundColor: backdrops[PURPOSE_BACKDROPS[purpose]] },
              ]}
            >
              <Icon size={20} color={THEMES.light.colors.text} />
            </View>
            <AppText
              variant="chip"
              font={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primaryText' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t(`common.purposes.${purpose}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: spacing.xs,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.primaryText,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  },
  iconCircle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
