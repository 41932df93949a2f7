import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SupportRequest } from '../../../api/support';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import StatusBadge from '../../../components/StatusBadge';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/format';

type Props = { request: SupportRequest };

export default function SupportRequestCard({ request }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText role="heading" variant="label">
            {t(`settings.support.topics.${request.topic}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatDateTime(request.created_at)}
          </AppText>
        </View>
        {request.answer === null ? (
          <StatusBadge tone="warning" label={t('settings.support.waiting')} />
        ) : (
          <StatusBadge tone="success" label={t('settings.support.answered')} />
        )}
      </View>
      <AppText>{request.body}</AppText>
      {request.answer !== null && (
        <Notice
          icon={MessageSquareText}
          title={t('moderation.warnings.fromTeam')}
          message={request.answer}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
