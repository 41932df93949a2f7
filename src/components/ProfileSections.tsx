import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoKind, VisiblePhoto } from '../api/photos';
import type { ProfileDetail } from '../api/profile';
import { spacing } from '../theme';
import AppText from './AppText';
import ChipGroup from './ChipGroup';
import LockedProfileCard from './photos/LockedProfileCard';
import PhotoGrid from './photos/PhotoGrid';
import PhotoTile, { TILE_ASPECT_RATIOS } from './photos/PhotoTile';
import PhotoViewer from './photos/PhotoViewer';
import ProfileDetailList from './ProfileDetailList';
import SectionHeader from './SectionHeader';
import StatusBadge from './StatusBadge';
import TagChip from './TagChip';

type Props = {
  /** A null `detail` locks the face photos too. */
  profile: {
    intro: string;
    tags: readonly string[];
    detail: ProfileDetail | null;
  };
  photos: readonly VisiblePhoto[];
  /** Listed first and marked. */
  sharedTags?: readonly string[];
  onReportPhoto?: (photoId: string) => void;
};

/** The body of a profile: tags, intro, sub photos, then face photos and details or their lock. */
export default function ProfileSections({
  profile: { intro, tags, detail },
  photos,
  sharedTags = [],
  onReportPhoto,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const subPhotos = photos.filter(({ kind }) => kind === 'sub');
  const facePhotos = detail ? photos.filter(({ kind }) => kind === 'face') : [];
  const isSubPhotoOpen = subPhotos.some(({ id }) => id === openPhotoId);
  const orderedTags = [
    ...tags.filter(tagId => sharedTags.includes(tagId)),
    ...tags.filter(tagId => !sharedTags.includes(tagId)),
  ];

  function renderGrid(
    kind: PhotoKind,
    gridPhotos: VisiblePhoto[],
  ): ReactElement {
    const columnCount = kind === 'face' || gridPhotos.length === 3 ? 3 : 2;
    return (
      <PhotoGrid
        columnCount={columnCount}
        aspectRatio={TILE_ASPECT_RATIOS[kind]}
      >
        {gridPhotos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            onPress={() => setOpenPhotoId(photo.id)}
          />
        ))}
      </PhotoGrid>
    );
  }

  return (
    <View style={styles.sections}>
      <ChipGroup>
        {orderedTags.map(tagId => (
          <TagChip
            key={tagId}
            tagId={tagId}
            isSelected={sharedTags.includes(tagId)}
          />
        ))}
      </ChipGroup>
      {intro !== '' && <AppText>{intro}</AppText>}
      {subPhotos.length > 0 && renderGrid('sub', subPhotos)}
      {detail ? (
        <View style={styles.unlocked}>
          <SectionHeader
            title={t('profile.locked.title')}
            trailing={
              <StatusBadge
                icon={LockOpen}
                tone="primary"
                label={t('profile.unlocked')}
              />
            }
          />
          {facePhotos.length > 0 ? (
            renderGrid('face', facePhotos)
          ) : (
            <AppText color="textSecondary">{t('profile.noFacePhotos')}</AppText>
          )}
          <ProfileDetailList detail={detail} />
        </View>
      ) : (
        <LockedProfileCard />
      )}
      <PhotoViewer
        photos={isSubPhotoOpen ? subPhotos : facePhotos}
        photoId={openPhotoId}
        onClose={() => setOpenPhotoId(null)}
        onReport={onReportPhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 14 },
  unlocked: { gap: spacing.md, marginTop: spacing.sm },
});
