import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { useDeleteAccount } from '../../api/accountData';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import ConfirmationDialog from '../../components/ConfirmationDialog';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { translateError } from '../../i18n/translateError';
import { spacing } from '../../theme';
import DeletionAlternatives from './deletion/DeletionAlternatives';
import PaidPointsNotice from './deletion/PaidPointsNotice';

const CONSEQUENCES = [
  { name: 'profile', icon: UserRound },
  { name: 'chats', icon: MessageCircle },
  { name: 'points', icon: Shirt },
  { name: 'records', icon: Archive },
] as const;

export default function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useCurrentUser();
  const { showToast } = useToast();
  const deletion = useDeleteAccount(() =>
    showToast(t('settings.deletion.done')),
  );
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={
        <>
          <Checkbox
            label={t('settings.deletion.acknowledgment')}
            isChecked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            label={t('settings.deletion.submit')}
            isDisabled={!isAcknowledged}
            onPress={openConfirmation}
          />
        </>
      }
      contentStyle={styles.content}
    >
      {status === 'active' && <PaidPointsNotice />}
      <ListGroup title={t('settings.deletion.consequencesTitle')}>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`settings.deletion.consequences.${name}.title`)}
            description={t(`settings.deletion.consequences.${name}.text`)}
          />
        ))}
        <ListRow
          icon={Clock}
          label={t('settings.deletion.returning.title')}
          description={t(
            `settings.deletion.returning.${
              status === 'deleted' ? 'active' : status
            }`,
          )}
        />
      </ListGroup>
      {status === 'active' && <DeletionAlternatives />}
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={Trash2}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('common.delete')}
        isPending={deletion.isPending}
        error={deletion.error && translateError(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.sm },
});
