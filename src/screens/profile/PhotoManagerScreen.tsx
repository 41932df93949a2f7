import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnPhotos } from '../../api/photos';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import PhotoSection from './photos/PhotoSection';
import { usePhotoUpload } from './photos/usePhotoUpload';

export default function PhotoManagerScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnPhotos();
  const subUpload = usePhotoUpload('sub');
  const faceUpload = usePhotoUpload('face');
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('profile.photos.title')} />}
      contentStyle={styles.content}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <Skeleton height={330} radius={radii.card} />
            <Skeleton
              height={220}
              radius={radii.card}
              style={styles.secondSkeleton}
            />
          </>
        }
      >
        {photos => (
          <>
            <PhotoSection
              kind="sub"
              upload={subUpload}
              photos={photos.filter(({ kind }) => kind === 'sub')}
            />
            <PhotoSection
              kind="face"
              upload={faceUpload}
              photos={photos.filter(({ kind }) => kind === 'face')}
            />
            <Notice
              icon={ShieldCheck}
              message={t('profile.photos.reviewNote')}
            />
          </>
        )}
      </QueryContent>
      <DiscardChangesDialog
        hasChanges={subUpload.image !== null || faceUpload.image !== null}
        title={t('profile.photos.discardTitle')}
        message={t('profile.photos.discardMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  secondSkeleton: { marginTop: spacing.xl },
});
