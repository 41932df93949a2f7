import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoImage, type VisiblePhoto } from '../../api/photos';
import { MIN_TOUCH_TARGET, spacing, ThemeProvider } from '../../theme';
import AppText from '../AppText';
import ErrorState from '../ErrorState';
import IconButton from '../IconButton';
import ModalOverlay from '../ModalOverlay';
import PrivatePhoto from './PrivatePhoto';
import ZoomableView from './ZoomableView';

type Props = {
  photos: readonly VisiblePhoto[];
  /** The photo to show first. The viewer is hidden while it is not in `photos`. */
  photoId: string | null;
  onClose: () => void;
  /** Adds a report button. Called once the viewer is hidden, so it can present a modal. */
  onReport?: (photoId: string) => void;
};

export default function PhotoViewer({
  photos,
  photoId,
  onClose,
  onReport,
}: Props): ReactElement {
  const reportedPhotoId = useRef<string | null>(null);
  const firstPhoto = photos.find(({ id }) => id === photoId);

  function closeForReport(id: string): void {
    reportedPhotoId.current = id;
    onClose();
  }

  function openReport(): void {
    if (reportedPhotoId.current !== null) {
      onReport?.(reportedPhotoId.current);
      reportedPhotoId.current = null;
    }
  }

  return (
    <ModalOverlay
      isVisible={firstPhoto !== undefined}
      position="fill"
      onClose={onClose}
      onHidden={openReport}
    >
      <ThemeProvider preference="dark">
        {firstPhoto && (
          <PhotoPager
            photos={photos}
            firstPhoto={firstPhoto}
            onClose={onClose}
            onReport={onReport && closeForReport}
          />
        )}
      </ThemeProvider>
    </ModalOverlay>
  );
}

function PhotoPager({
  photos,
  firstPhoto,
  onClose,
  onReport,
}: Omit<Props, 'photoId'> & { firstPhoto: VisiblePhoto }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [currentId, setCurrentId] = useState(firstPhoto.id);
  const photo = photos.find(({ id }) => id === currentId) ?? firstPhoto;
  const index = photos.indexOf(photo);
  const image = usePhotoImage(photo, 'full');

  function showAdjacentPhoto(step: number): void {
    setCurrentId((photos[index + step] ?? photo).id);
  }

  return (
    // On Android, gestures inside a modal need a root view of their own.
    <GestureHandlerRootView
      style={[
        styles.pager,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <IconButton
          icon={X}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
        {onReport && (
          <IconButton
            icon={Flag}
            accessibilityLabel={t('profile.viewer.report')}
            onPress={() => onReport(photo.id)}
          />
        )}
      </View>
      {image.isError && !image.data ? (
        <ErrorState error={image.error} onRetry={image.refetch} />
      ) : (
        <ZoomableView key={photo.id} onSwipe={showAdjacentPhoto}>
          <PrivatePhoto
            photoId={photo.id}
            kind={photo.kind}
            size="full"
            resizeMode="contain"
            style={styles.photo}
          />
        </ZoomableView>
      )}
      <View style={styles.bar}>
        {photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('profile.viewer.previous')}
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <AppText variant="label">
              {t('profile.countOfTotal', {
                value: index + 1,
                total: photos.length,
              })}
            </AppText>
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={t('profile.viewer.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TOUCH_TARGET + spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
