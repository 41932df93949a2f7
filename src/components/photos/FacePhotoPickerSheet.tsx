import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PHOTO_COUNTS, useOwnPhotos } from '../../api/photos';
import { useCaptureProtection } from '../../hooks/useCaptureProtection';
import { createThemedStyles, useTheme } from '../../theme';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import QueryContent from '../QueryContent';
import Skeleton from '../Skeleton';
import PhotoGrid from './PhotoGrid';
import PhotoTile, { TILE_ASPECT_RATIOS } from './PhotoTile';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet is hidden, with one of the member's approved face photos. */
  onSelect: (photoId: string) => void;
};

export default function FacePhotoPickerSheet({
  isVisible,
  onClose,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnPhotos({ isEnabled: isVisible });
  const [selectedId, setSelectedId] = useState<string>();
  const isConfirmed = useRef(false);
  useCaptureProtection(isVisible);

  const facePhotos = query.data?.filter(({ kind }) => kind === 'face') ?? [];
  const approvedPhotos = facePhotos.filter(
    ({ review }) => review === 'approved',
  );
  const hasPendingPhoto = facePhotos.some(({ review }) => review === 'pending');
  const selectedPhoto =
    approvedPhotos.find(({ id }) => id === selectedId) ?? approvedPhotos[0];

  function confirmAndClose(): void {
    isConfirmed.current = true;
    onClose();
  }

  function runConfirmedAction(): void {
    if (!isConfirmed.current) {
      return;
    }
    isConfirmed.current = false;
    if (selectedPhoto) {
      onSelect(selectedPhoto.id);
    } else {
      navigation.navigate('PhotoManager');
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runConfirmedAction}
      title={t('profile.picker.title')}
      footer={
        query.data && (
          <Button
            label={t(
              selectedPhoto ? 'profile.picker.share' : 'profile.picker.manage',
            )}
            icon={selectedPhoto ? Send : ImagePlus}
            onPress={confirmAndClose}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<Skeleton height={144} />}>
        {() =>
          selectedPhoto ? (
            <>
              <PhotoGrid
                columnCount={MAX_PHOTO_COUNTS.face}
                aspectRatio={TILE_ASPECT_RATIOS.face}
              >
                {approvedPhotos.map((photo, index) => (
                  <PhotoTile
                    key={photo.id}
                    photo={photo}
                    index={index}
                    role="radio"
                    aria-checked={photo === selectedPhoto}
                    onPress={() => setSelectedId(photo.id)}
                  >
                    {photo === selectedPhoto && (
                      <View style={[StyleSheet.absoluteFill, styles.selection]}>
                        <View style={styles.check}>
                          <Check
                            size={15}
                            strokeWidth={3}
                            color={colors.onPrimary}
                          />
                        </View>
                      </View>
                    )}
                  </PhotoTile>
                ))}
              </PhotoGrid>
              <Notice icon={Lock} message={t('profile.picker.note')} />
            </>
          ) : (
            <Notice
              message={t(
                hasPendingPhoto
                  ? 'profile.picker.inReview'
                  : 'profile.picker.empty',
              )}
            />
          )
        }
      </QueryContent>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  selection: {
    alignItems: 'flex-end',
    padding: 4,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.input,
  },
  check: {
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
