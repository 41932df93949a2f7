import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import DiscardChangesDialog from '../../../components/DiscardChangesDialog';
import type { LocalImage } from '../../../device/adapters';
import { useCaptureProtection } from '../../../hooks/useCaptureProtection';
import { useTemporaryImage } from '../useTemporaryImage';
import ConfirmationStep from './ConfirmationStep';
import {
  INITIAL_MASK_EDITOR_STATE,
  reduceMaskEditor,
} from './maskEditorReducer';
import MaskingStep from './MaskingStep';

type Props = {
  image: LocalImage;
  onReplaceImage: () => void;
  onSubmitted: () => void;
};

/** Masks `image`, then uploads the flattened copy that the member has confirmed. */
export default function MaskingFlow({
  image,
  onReplaceImage,
  onSubmitted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(
    reduceMaskEditor,
    INITIAL_MASK_EDITOR_STATE,
  );
  const [flattenedImage, setFlattenedImage] = useTemporaryImage();
  useCaptureProtection();

  if (flattenedImage) {
    return (
      <ConfirmationStep
        flattenedImage={flattenedImage}
        masks={state.masks}
        onEdit={() => setFlattenedImage(null)}
        onSubmitted={onSubmitted}
      />
    );
  }
  return (
    <>
      <MaskingStep
        image={image}
        state={state}
        dispatch={dispatch}
        onReplaceImage={onReplaceImage}
        onFlatten={setFlattenedImage}
      />
      <DiscardChangesDialog
        hasChanges
        title={t('verification.masking.discardTitle')}
        message={t('verification.masking.discardMessage')}
      />
    </>
  );
}
