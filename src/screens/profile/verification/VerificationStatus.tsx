import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OwnVerification } from '../../../api/verification';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StatusBadge from '../../../components/StatusBadge';
import type { RootNavigation } from '../../../navigation/types';
import { formatDateTime } from '../../../utils/format';

type Props = { verification: OwnVerification; onReplaceImage: () => void };

/** The states `pending` and `approved`. */
export default function VerificationStatus({
  verification: { status, submitted_at },
  onReplaceImage,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen
      isScrollable
      gutter="none"
      header={<ScreenHeader title={t('verification.title')} />}
    >
      {status === 'approved' ? (
        <EmptyState
          icon={BadgeCheck}
          motion="cheer"
          title={t('verification.approved.title')}
          titleAccent={t('verification.approved.accent')}
          message={t('verification.approved.message')}
          action={{
            label: t('verification.approved.openChats'),
            icon: MessageCircle,
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Conversations' }),
          }}
        />
      ) : (
        <EmptyState
          icon={Hourglass}
          motion="calm"
          title={t('verification.pending.title')}
          titleAccent={t('verification.pending.accent')}
          message={t('verification.pending.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
          secondaryAction={{
            label: t('verification.pending.replace'),
            onPress: onReplaceImage,
          }}
        >
          {submitted_at && (
            <StatusBadge
              tone="warning"
              icon={Clock}
              label={t('verification.pending.submittedAt', {
                time: formatDateTime(submitted_at),
              })}
              style={styles.pill}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
