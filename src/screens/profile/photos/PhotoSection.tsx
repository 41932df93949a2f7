import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_PHOTO_COUNTS,
  type OwnPhoto,
  type PhotoKind,
} from '../../../api/photos';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Notice from '../../../components/Notice';
import PhotoGrid from '../../../components/photos/PhotoGrid';
import PhotoTile, {
  TILE_ASPECT_RATIOS,
} from '../../../components/photos/PhotoTile';
import PhotoViewer from '../../../components/photos/PhotoViewer';
import SectionHeader from '../../../components/SectionHeader';
import StatusBadge from '../../../components/StatusBadge';
import TextLink from '../../../components/TextLink';
import Touchable from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCaptureProtection } from '../../../hooks/useCaptureProtection';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { translateError } from '../../../i18n/translateError';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme';
import RejectionNotice from '../RejectionNotice';
import ReviewPill from '../ReviewPill';
import { useImagePicker } from '../useImagePicker';
import DeletePhotoDialog from './DeletePhotoDialog';
import EmptyTile from './EmptyTile';
import UploadTile from './UploadTile';
import type { PhotoUploadState } from './usePhotoUpload';

const COLUMN_COUNTS = { sub: 2, face: 3 };
const LARGE_TEXT_COLUMN_COUNT = 2;
const AUDIENCE_PILLS = {
  sub: { icon: Globe, tone: 'neutral' },
  face: { icon: Lock, tone: 'primary' },
} as const;

type Props = { kind: PhotoKind; photos: OwnPhoto[]; upload: PhotoUploadState };

export default function PhotoSection({
  kind,
  photos,
  upload,
}: Props): ReactElement {
  const { t } = useTranslation();
  const picker = useImagePicker(
    t(`profile.photos.add.${kind}`),
    upload.startUpload,
  );
  const isLargeText = useIsLargeText();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [deletedId, setDeletedId] = useState<string | null>(null);
  useCaptureProtection(kind === 'face' && upload.image !== null);
  useAnnouncement(upload.error && t('profile.photos.uploadFailed'));
  const emptyTileCount =
    MAX_PHOTO_COUNTS[kind] - photos.length - (upload.image ? 1 : 0);

  function getPhotoName(index: number): string {
    return t(`profile.numberedPhotos.${kind}`, { number: index + 1 });
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeader
          title={t(`profile.photos.sections.${kind}`)}
          trailing={
            <StatusBadge
              {...AUDIENCE_PILLS[kind]}
              label={t(`profile.photos.audiences.${kind}`)}
            />
          }
        />
        <AppText variant="secondary" color="textSecondary">
          {t(`profile.photos.guidance.${kind}`)}
        </AppText>
      </View>
      <PhotoGrid
        columnCount={
          isLargeText ? LARGE_TEXT_COLUMN_COUNT : COLUMN_COUNTS[kind]
        }
        aspectRatio={TILE_ASPECT_RATIOS[kind]}
      >
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.tile}>
            <PhotoTile
              photo={photo}
              index={index}
              aria-label={`${getPhotoName(index)}, ${t(
                `profile.reviews.${photo.review}`,
              )}`}
              onPress={() => setViewedId(photo.id)}
            >
              <ReviewPill review={photo.review} style={styles.review} />
            </PhotoTile>
            <Touchable
              aria-label={t('profile.photos.delete', {
                photo: getPhotoName(index),
              })}
              onPress={() => setDeletedId(photo.id)}
              style={styles.deleteButton}
            >
              <IconTile icon={Trash} tone="neutral" size={30} isRound />
            </Touchable>
          </View>
        ))}
        {upload.image && (
          <UploadTile
            uri={upload.image.uri}
            progress={upload.progress}
            hasFailed={upload.error !== null}
          />
        )}
        {Array.from({ length: emptyTileCount }, (_value, index) => (
          <EmptyTile
            key={index}
            kind={kind}
            onPress={
              index === 0 && !upload.image ? picker.openSourceMenu : undefined
            }
          />
        ))}
      </PhotoGrid>
      {upload.error && (
        <Notice
          tone="primary"
          icon={CircleAlert}
          title={t('profile.photos.uploadFailed')}
          message={translateError(upload.error, 'profile')}
        >
          <View style={styles.actions}>
            <TextLink
              icon={RotateCw}
              label={t('common.retry')}
              onPress={upload.retryUpload}
            />
            <TextLink
              label={t('common.discard')}
              onPress={upload.discardUpload}
            />
          </View>
        </Notice>
      )}
      {photos.map(
        ({ id, reason, note }, index) =>
          reason && (
            <RejectionNotice
              key={id}
              title={t('profile.photos.rejectedTitle', {
                photo: getPhotoName(index),
              })}
              reason={t(`profile.photoReasons.${reason}`)}
              note={note}
            />
          ),
      )}
      {picker.overlays}
      <PhotoViewer
        photos={photos}
        photoId={viewedId}
        onClose={() => setViewedId(null)}
      />
      <DeletePhotoDialog
        photoId={deletedId}
        onClose={() => setDeletedId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { gap: 6 },
  tile: { flex: 1 },
  review: { position: 'absolute', bottom: 6, left: 6, maxWidth: '90%' },
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { flexDirection: 'row', gap: spacing.xxl, marginTop: spacing.xs },
});
