import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OwnVerification } from '../../../api/verification';
import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import type { ImageSource } from '../../../device/adapters';
import { spacing } from '../../../theme';
import RejectionNotice from '../RejectionNotice';
import RequiredFields from './RequiredFields';
import SampleDocument from './SampleDocument';
import StepHeader from './StepHeader';
import StepTitle from './StepTitle';

const TOPICS = [
  { name: 'documents', icon: IdCard },
  { name: 'masking', icon: EyeOff },
  { name: 'privacy', icon: ShieldCheck },
] as const;

type Props = {
  verification: OwnVerification;
  onRequestImage: (source: ImageSource) => void;
};

/** The states `none` and `rejected`. */
export default function VerificationGuide({
  verification: { reason, note },
  onRequestImage,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      header={<StepHeader step={1} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('profile.source.camera')}
            icon={Camera}
            onPress={() => onRequestImage('camera')}
          />
          <Button
            label={t('profile.source.library')}
            icon={Images}
            variant="text"
            size="small"
            onPress={() => onRequestImage('library')}
          />
        </>
      }
    >
      {reason ? (
        <RejectionNotice
          title={t('verification.rejectedTitle')}
          reason={t(`verification.reasons.${reason}`)}
          note={note}
        />
      ) : (
        <StepTitle step="guide" />
      )}
      <SampleDocument />
      <RequiredFields />
      <ListGroup>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`verification.guide.${name}Title`)}
            description={t(`verification.guide.${name}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.xs },
});
