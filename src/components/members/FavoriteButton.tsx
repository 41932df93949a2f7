import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useFavoriteToggle } from '../../api/favorites';
import type { MemberCard } from '../../api/memberCards';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles, MIN_TOUCH_TARGET, useTheme } from '../../theme';
import { useToast } from '../ToastProvider';
import Touchable from '../Touchable';

type Props = {
  member: MemberCard;
  /** Draws a smaller circle inside the same touch target. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function FavoriteButton({
  member,
  isCompact = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { showErrorToast } = useToast();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(member);

  function handlePress(): void {
    haptics.triggerHaptic('selection');
    toggleFavorite().catch(showErrorToast);
  }

  return (
    <Touchable
      aria-label={t(
        isFavorite ? 'search.favorites.remove' : 'search.favorites.add',
        { nickname: member.nickname },
      )}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, isCompact && styles.compact]}>
        <Star
          size={isCompact ? 15 : 20}
          color={
            isFavorite
              ? colors.primaryText
              : colors[isCompact ? 'textSecondary' : 'text']
          }
          fill={isFavorite ? colors.primaryText : 'none'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  compact: { width: 28, height: 28 },
}));
