import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalogNames } from '../../api/catalog';
import type { MemberCard } from '../../api/memberCards';
import AppText from '../../components/AppText';
import MemberAvatar from '../../components/avatar/MemberAvatar';
import { useIsScrolledPast } from '../../components/avatar/useIsScrolledPast';
import MemberName from '../../components/members/MemberName';
import { PURPOSE_ICONS } from '../../components/PurposePicker';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing, useTheme } from '../../theme';
import ProfileLandscape from './ProfileLandscape';
import ScoreBreakdown from './ScoreBreakdown';

const MAX_AVATAR_HEIGHT = 344;
const AVATAR_HEIGHT_PER_WINDOW_WIDTH = 0.88;
const HEADER_HEIGHT = 64;

type Props = {
  member: MemberCard;
  hasScore: boolean;
  scrollOffset: SharedValue<number>;
};

export default function ProfileHero({
  member,
  hasScore,
  scrollOffset,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureName } = useCatalogNames();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const paddingTop = useSafeAreaInsets().top;
  const avatarHeight = Math.min(
    MAX_AVATAR_HEIGHT,
    Math.round(width * AVATAR_HEIGHT_PER_WINDOW_WIDTH),
  );
  const isOffScreen = useIsScrolledPast(
    scrollOffset,
    paddingTop + avatarHeight,
  );
  return (
    <View>
      <ProfileLandscape memberId={member.id} />
      <View
        style={[
          styles.hero,
          isLargeText ? styles.stacked : styles.columns,
          { paddingTop },
        ]}
      >
        <View style={[styles.avatar, !isLargeText && styles.avatarColumn]}>
          <MemberAvatar
            memberId={member.id}
            crop="full"
            height={avatarHeight}
            isPaused={isOffScreen}
          />
        </View>
        <View style={[styles.summary, !isLargeText && styles.summaryColumn]}>
          <MemberName member={member} size="heading" />
          <View style={styles.attributes}>
            <Attribute
              icon={MapPin}
              label={getPrefectureName(member.prefecture)}
            />
            <Attribute
              icon={PURPOSE_ICONS[member.purpose]}
              label={t(`common.purposes.${member.purpose}`)}
            />
          </View>
          {hasScore && <ScoreBreakdown member={member} />}
        </View>
      </View>
    </View>
  );
}

function Attribute({
  icon: Icon,
  label,
}: {
  icon: LucideIcon;
  label: string;
}): ReactElement {
  return (
    <View style={styles.attribute}>
      <Icon size={14} color={useTheme().colors.text} />
      <AppText variant="chip" font="regular">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The profile's sections overlap the bottom by their corner radius.
  hero: { paddingRight: spacing.lg, paddingBottom: radii.sheet + spacing.xs },
  columns: { flexDirection: 'row' },
  stacked: { paddingLeft: spacing.lg },
  avatar: { alignItems: 'center', justifyContent: 'flex-end' },
  avatarColumn: { flex: 1, paddingLeft: spacing.md },
  summary: { justifyContent: 'center', paddingBottom: spacing.lg },
  summaryColumn: { width: '50%', minWidth: 168, paddingTop: HEADER_HEIGHT },
  attributes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: 2,
    marginBottom: 14,
  },
  attribute: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
