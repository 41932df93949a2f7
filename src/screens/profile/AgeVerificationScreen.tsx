import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnVerification } from '../../api/verification';
import LoadingScreen from './LoadingScreen';
import MaskingFlow from './masking/MaskingFlow';
import { useImagePicker } from './useImagePicker';
import { useTemporaryImage } from './useTemporaryImage';
import VerificationGuide from './verification/VerificationGuide';
import VerificationStatus from './verification/VerificationStatus';

export default function AgeVerificationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnVerification();
  const [image, setImage] = useTemporaryImage();
  const picker = useImagePicker(t('verification.masking.replace'), setImage);

  function renderStep(): ReactElement {
    const verification = query.data;
    if (!verification) {
      return <LoadingScreen title={t('verification.title')} query={query} />;
    }
    if (image && verification.status !== 'approved') {
      return (
        <MaskingFlow
          key={image.uri}
          image={image}
          onReplaceImage={picker.openSourceMenu}
          onSubmitted={() => setImage(null)}
        />
      );
    }
    if (
      verification.status === 'pending' ||
      verification.status === 'approved'
    ) {
      return (
        <VerificationStatus
          verification={verification}
          onReplaceImage={picker.openSourceMenu}
        />
      );
    }
    return (
      <VerificationGuide
        verification={verification}
        onRequestImage={picker.requestImage}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {picker.overlays}
    </>
  );
}
