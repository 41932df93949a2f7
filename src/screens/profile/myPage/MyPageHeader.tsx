import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useCurrentUser } from '../../../api/account';
import MemberAvatar from '../../../components/avatar/MemberAvatar';
import { useIsScrolledPast } from '../../../components/avatar/useIsScrolledPast';
import Button from '../../../components/Button';
import Sparkle from '../../../components/Sparkle';
import StatusBadge from '../../../components/StatusBadge';
import Touchable from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createThemedStyles } from '../../../theme';
import MemberHeadline from '../MemberHeadline';

const MAX_ARCH_WIDTH = 186;
/** The width that the gutters and the summary need beside the arch. */
const RESERVED_WIDTH = 186;
const ARCH_ASPECT_RATIO = 0.8;

const UNVERIFIED_PILL = {
  labelKey: 'profile.myPage.verifyAge',
  icon: ShieldAlert,
  tone: 'primary',
} as const;
const VERIFICATION_PILLS = {
  none: UNVERIFIED_PILL,
  rejected: UNVERIFIED_PILL,
  pending: {
    labelKey: 'profile.myPage.verificationPending',
    icon: Clock,
    tone: 'warning',
  },
  approved: {
    labelKey: 'common.ageVerified',
    icon: BadgeCheck,
    tone: 'success',
  },
} as const;

type Props = { scrollOffset: SharedValue<number> };

export default function MyPageHeader({ scrollOffset }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isStacked = useIsLargeText();
  const width = Math.floor(
    Math.min(MAX_ARCH_WIDTH, useWindowDimensions().width - RESERVED_WIDTH),
  );
  const height = Math.round(width / ARCH_ASPECT_RATIO);
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const isOffScreen = useIsScrolledPast(scrollOffset, headerHeight);
  const { labelKey, ...pill } = VERIFICATION_PILLS[user.verification];
  return (
    <View
      style={[styles.header, !isStacked && styles.row]}
      onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.summary, !isStacked && styles.fill]}>
        <MemberHeadline />
        <Touchable
          hitSlop={10}
          onPress={() => navigation.navigate('AgeVerification')}
        >
          <StatusBadge label={t(labelKey)} {...pill} style={styles.pill} />
        </Touchable>
        <Button
          label={t('profile.myPage.dressUp')}
          icon={Shirt}
          size="small"
          isPill
          style={styles.button}
          onPress={() => navigation.navigate('DressUp')}
        />
      </View>
      <View
        style={[styles.figure, isStacked && styles.centered, { width, height }]}
      >
        <View style={styles.arch} />
        <MemberAvatar
          memberId={user.id}
          crop="card"
          height={height}
          motion="wave"
          isPaused={isOffScreen}
        />
        <Sparkle size={16} style={styles.sparkle} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  summary: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  pill: { backgroundColor: colors.surface },
  button: { marginTop: spacing.lg },
  figure: { alignSelf: 'flex-end', alignItems: 'center' },
  // Extends under the card below, to fill that card's rounded corner.
  arch: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -radii.card,
    left: 0,
    borderTopLeftRadius: MAX_ARCH_WIDTH / 2,
    borderTopRightRadius: MAX_ARCH_WIDTH / 2,
    backgroundColor: colors.backdropHighlight,
  },
  centered: { alignSelf: 'center' },
  sparkle: { position: 'absolute', top: 0, right: 0 },
}));
