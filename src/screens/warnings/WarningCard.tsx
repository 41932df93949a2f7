import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAcknowledgeWarning, type Warning } from '../../api/warnings';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/format';

type Props = { warning: Warning };

export default function WarningCard({ warning }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const acknowledgment = useAcknowledgeWarning();
  const isNew = warning.acknowledged_at === null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={TriangleAlert}
          tone={isNew ? 'warning' : 'neutral'}
          size={44}
          isRound
        />
        <View style={styles.texts}>
          <AppText role="heading" variant="label">
            {t(`common.violations.${warning.reason}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatDateTime(warning.created_at)}
          </AppText>
        </View>
      </View>
      {warning.note !== null && (
        <Notice
          title={t('moderation.warnings.fromTeam')}
          message={warning.note}
        />
      )}
      {isNew && (
        <>
          <AppText>{t('moderation.warnings.consequence')}</AppText>
          <Button
            label={t('moderation.warnings.acknowledge')}
            isPending={acknowledgment.isPending}
            onPress={() =>
              acknowledgment.mutate(warning.id, {
                onError: error => showErrorToast(error),
              })
            }
          />
          <Button
            label={t('moderation.warnings.appeal')}
            variant="text"
            size="small"
            onPress={() =>
              navigation.navigate('SupportRequest', { topic: 'appeal' })
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
