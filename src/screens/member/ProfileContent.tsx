import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useCurrentUser } from '../../api/account';
import type { MemberProfile } from '../../api/members';
import { sharesPrivateProfile } from '../../api/relationships';
import FavoriteButton from '../../components/members/FavoriteButton';
import Notice from '../../components/Notice';
import ProfileSections from '../../components/ProfileSections';
import StageProposalCard from '../../components/relationship/StageProposalCard';
import Screen from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../theme';
import ProfileActions from './ProfileActions';
import ProfileHeader from './ProfileHeader';
import ProfileHero from './ProfileHero';
import ProfileMenu from './ProfileMenu';
import StageSection from './StageSection';

export default function ProfileContent({
  member,
}: {
  member: MemberProfile;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const { id: memberId, nickname, stage } = member;
  const isOtherMember = memberId !== useCurrentUser().id;
  const lacksPrivateProfile =
    sharesPrivateProfile(stage) && member.detail === null;

  function reportPhoto(photoId: string): void {
    navigation.navigate('ReportForm', {
      targetKind: 'photo',
      targetRef: photoId,
      memberId,
      nickname,
    });
  }

  return (
    <Screen
      testID="member-profile"
      hasTopInset={false}
      hasOfflineBanner={false}
      footer={
        isOtherMember && (
          <ProfileActions memberId={memberId} nickname={nickname} />
        )
      }
    >
      <ProfileHeader nickname={nickname} scrollOffset={scrollOffset}>
        {isOtherMember && <FavoriteButton member={member} />}
        {isOtherMember && (
          <ProfileMenu memberId={memberId} nickname={nickname} />
        )}
      </ProfileHeader>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        bounces={false}
      >
        <ProfileHero
          member={member}
          hasScore={isOtherMember}
          scrollOffset={scrollOffset}
        />
        <View style={styles.sections}>
          {!isOnline && (
            <Notice
              tone="warning"
              message={t(
                lacksPrivateProfile
                  ? 'relationships.profile.privateOffline'
                  : 'common.offline',
              )}
            />
          )}
          {isOtherMember && (
            <StageProposalCard memberId={memberId} nickname={nickname} />
          )}
          <ProfileSections
            profile={member}
            photos={member.photos}
            sharedTags={member.shared_tags}
            onReportPhoto={isOtherMember ? reportPhoto : undefined}
          />
          {stage && stage !== 'requested' && (
            <StageSection
              memberId={memberId}
              nickname={nickname}
              stage={stage}
            />
          )}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  sections: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
