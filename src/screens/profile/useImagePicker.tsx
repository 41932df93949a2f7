import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenuSheet from '../../components/ActionMenuSheet';
import ConfirmationDialog from '../../components/ConfirmationDialog';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../context/AdaptersContext';
import type { ImageSource, LocalImage } from '../../device/adapters';

const MAX_IMAGE_DIMENSION = 1600;
const SOURCES = ['camera', 'library'] as const;
const SOURCE_ICONS = { camera: Camera, library: Images };

type ImagePickerControls = {
  requestImage: (source: ImageSource) => void;
  openSourceMenu: () => void;
  /** The source menu and the permission dialog. Render it once. */
  overlays: ReactElement;
};

/** `onPick` receives a resized copy and must delete its file. The original is deleted here. */
export function useImagePicker(
  menuTitle: string,
  onPick: (image: LocalImage) => void,
): ImagePickerControls {
  const { t } = useTranslation();
  const { imagePicker, imageResizer, systemSettings, temporaryFiles } =
    useAdapters();
  const { showErrorToast } = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [denial, setDenial] = useState({
    source: 'camera' as ImageSource,
    isVisible: false,
  });
  const isPicking = useRef(false);

  async function pickAndResize(source: ImageSource): Promise<void> {
    const result = await imagePicker.requestImage(source);
    if (result.status === 'denied') {
      setDenial({ source, isVisible: true });
    } else if (result.status === 'unavailable') {
      showErrorToast('image_source_unavailable', 'profile');
    } else if (result.status === 'picked') {
      try {
        onPick(
          await imageResizer.resizeImage(result.image, MAX_IMAGE_DIMENSION),
        );
      } finally {
        await temporaryFiles.deleteFile(result.image.uri);
      }
    }
  }

  function requestImage(source: ImageSource): void {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    pickAndResize(source)
      .catch(() => showErrorToast('image_corrupt', 'profile'))
      .finally(() => {
        isPicking.current = false;
      });
  }

  function hideDenial(): void {
    setDenial({ ...denial, isVisible: false });
  }

  const overlays = (
    <>
      <ActionMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={menuTitle}
        actions={SOURCES.map(source => ({
          label: t(`profile.source.${source}`),
          icon: SOURCE_ICONS[source],
          onPress: () => requestImage(source),
        }))}
      />
      <ConfirmationDialog
        isVisible={denial.isVisible}
        icon={SOURCE_ICONS[denial.source]}
        title={t(`profile.source.deniedTitles.${denial.source}`)}
        message={t(`profile.source.deniedMessages.${denial.source}`)}
        confirmLabel={t('common.openSettings')}
        onCancel={hideDenial}
        onConfirm={() => {
          hideDenial();
          systemSettings.openAppSettings();
        }}
      />
    </>
  );
  return {
    requestImage,
    openSourceMenu: () => setIsMenuVisible(true),
    overlays,
  };
}
