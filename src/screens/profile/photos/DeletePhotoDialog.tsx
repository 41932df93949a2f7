import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePhoto } from '../../../api/photos';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import { translateError } from '../../../i18n/translateError';

type Props = { photoId: string | null; onClose: () => void };

export default function DeletePhotoDialog({
  photoId,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletePhoto();
  return (
    <ConfirmationDialog
      isVisible={photoId !== null}
      icon={Trash}
      title={t('profile.photos.deleteTitle')}
      message={t('profile.photos.deleteMessage')}
      confirmLabel={t('common.delete')}
      isPending={deletion.isPending}
      error={deletion.error && translateError(deletion.error, 'profile')}
      onConfirm={() =>
        photoId && deletion.mutate(photoId, { onSuccess: onClose })
      }
      onCancel={onClose}
      onHidden={deletion.reset}
    />
  );
}
