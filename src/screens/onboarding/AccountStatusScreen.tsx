import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser, useCurrentUserQuery } from '../../api/account';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StepIntro from '../../components/StepIntro';
import { useToast } from '../../components/ToastProvider';
import Wordmark from '../../components/Wordmark';
import { useSession } from '../../context/ServicesContext';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/format';

export default function AccountStatusScreen({
  navigation,
}: RootScreenProps<'AccountStatus'>): ReactElement {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const session = useSession();
  const user = useCurrentUser();
  const userQuery = useCurrentUserQuery();
  const isSuspended = user.status === 'suspended';
  const status = isSuspended ? 'suspended' : 'removed';

  async function refreshStatus(): Promise<void> {
    const { data, error } = await userQuery.refetch();
    if (error) {
      showErrorToast(error);
    } else if (data?.status === user.status) {
      showToast(t('onboarding.status.unchanged'));
    }
  }

  return (
    <Screen
      isScrollable
      gutter="form"
      header={
        <ScreenHeader
          leading="none"
          trailing={
            <Button
              label={t('common.signOut')}
              variant="neutral"
              size="small"
              isPill
              onPress={session.signOut}
            />
          }
        >
          <Wordmark />
        </ScreenHeader>
      }
      footer={
        <>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('onboarding.status.appealHint')}
          </AppText>
          <Button
            label={t('onboarding.status.appeal')}
            onPress={() =>
              navigation.navigate('SupportRequest', { topic: 'appeal' })
            }
          />
        </>
      }
      contentStyle={styles.content}
    >
      <StepIntro
        icon={isSuspended ? CirclePause : ShieldX}
        title={t(`onboarding.status.${status}.title`)}
        accent={t(`onboarding.status.${status}.accent`)}
        description={t(`onboarding.status.${status}.message`)}
      />
      {(user.status_reason !== null || isSuspended) && (
        <ListGroup>
          {user.status_reason !== null && (
            <ListRow
              icon={Info}
              label={t('onboarding.status.reason')}
              description={t(`common.violations.${user.status_reason}`, {
                defaultValue: t('common.violations.other'),
              })}
            />
          )}
          {user.status_note !== null && (
            <ListRow
              icon={MessageSquareText}
              label={t('moderation.warnings.fromTeam')}
              description={user.status_note}
            />
          )}
          {isSuspended && (
            <ListRow
              icon={CalendarClock}
              label={t('onboarding.status.endsAt')}
              description={
                user.suspended_until
                  ? formatDateTime(user.suspended_until)
                  : t('onboarding.status.noEndDate')
              }
            />
          )}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={RotateCw}
          label={t('onboarding.status.checkAgain')}
          hasChevron={false}
          isDisabled={userQuery.isFetching}
          onPress={refreshStatus}
        />
        <ListRow
          icon={FileText}
          label={t('legal.titles.terms')}
          onPress={() =>
            navigation.navigate('LegalDocument', { document: 'terms' })
          }
        />
        <ListRow
          icon={Trash2}
          label={t('onboarding.status.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
