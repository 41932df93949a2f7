import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { useMemberProfile, usePrivateProfile } from '../../api/members';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import ProfileContent from './ProfileContent';

export default function MemberProfileScreen({
  navigation,
  route,
}: RootScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const query = useMemberProfile(route.params.memberId);
  const privateProfile = usePrivateProfile(route.params.memberId);
  const isUnavailable = hasErrorCode(query.error, 'not_found');

  if (query.data && !isUnavailable) {
    return <ProfileContent member={{ ...query.data, ...privateProfile }} />;
  }
  return (
    <Screen header={<ScreenHeader />} isScrollable gutter="none">
      {isUnavailable ? (
        <EmptyState
          title={t('relationships.profile.unavailableTitle')}
          titleAccent={t('relationships.profile.unavailableAccent')}
          icon={UserRoundX}
          motion="calm"
          action={{
            label: t('relationships.profile.goBack'),
            onPress: navigation.goBack,
          }}
        />
      ) : (
        <QueryContent query={query} skeleton={<ProfileSkeleton />}>
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={280} radius={radii.card} />
      <Skeleton width="80%" height={28} radius={radii.pill} />
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton height={84} radius={radii.input} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
});
