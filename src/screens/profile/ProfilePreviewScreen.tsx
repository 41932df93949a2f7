import Globe from 'lucide-react-native/icons/globe';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { type OwnPhoto, useOwnPhotos } from '../../api/photos';
import { type OwnProfile, useOwnProfile } from '../../api/profile';
import MemberPortrait from '../../components/MemberPortrait';
import Notice from '../../components/Notice';
import ProfileSections from '../../components/ProfileSections';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import MemberHeadline from './MemberHeadline';

type Viewer = 'stranger' | 'special';

export default function ProfilePreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const profileQuery = useOwnProfile();
  const photosQuery = useOwnPhotos();
  const [viewer, setViewer] = useState<Viewer>('stranger');

  const skeleton = <Skeleton height={280} radius={radii.card} />;

  function renderProfile(
    { published, tags, reviews }: OwnProfile,
    photos: OwnPhoto[],
  ): ReactElement {
    const hasUnapprovedContent = [
      ...reviews.filter(({ field }) => field !== 'nickname'),
      ...photos,
    ].some(({ review }) => review !== 'approved');
    return (
      <>
        <ProfileSections
          profile={{
            intro: published.intro,
            tags,
            detail: viewer === 'special' ? published.detail : null,
          }}
          photos={photos.filter(({ review }) => review === 'approved')}
        />
        {hasUnapprovedContent && (
          <Notice
            tone="warning"
            message={t('profile.preview.unapprovedNote')}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('profile.preview.title')} />}
      contentStyle={styles.content}
    >
      <SegmentedTabs
        value={viewer}
        onChange={setViewer}
        options={[
          {
            value: 'stranger',
            label: t('profile.preview.viewers.stranger'),
            icon: Globe,
          },
          {
            value: 'special',
            label: t('profile.preview.viewers.special'),
            icon: LockOpen,
          },
        ]}
      />
      <View style={styles.summary}>
        <MemberPortrait member={user} size={88} />
        <View style={styles.headline}>
          <MemberHeadline />
        </View>
      </View>
      <QueryContent query={profileQuery} skeleton={skeleton}>
        {profile => (
          <QueryContent query={photosQuery} skeleton={skeleton}>
            {photos => renderProfile(profile, photos)}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headline: { flex: 1 },
});
