import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import StageProposalCard from '../../../components/relationship/StageProposalCard';
import { useRealtime } from '../../../context/RealtimeContext';
import type { Conversation } from '../../../services/conversationUpdates';
import type { OutboxEntry } from '../../../services/Outbox';
import { spacing } from '../../../theme';

type Props = { conversation: Conversation; entries: OutboxEntry[] };

/** What waits for the member below the newest message: unsent messages and a stage proposal. */
export default function ConversationActions({
  conversation,
  entries,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useRealtime();
  const { id, partner } = conversation;
  const unsentCount = entries.filter(
    ({ status }) => status === 'not_sent',
  ).length;
  return (
    <View style={styles.actions}>
      {unsentCount > 1 && (
        <Button
          variant="tinted"
          size="small"
          icon={RotateCw}
          label={t('chat.message.retryAll', { count: unsentCount })}
          onPress={() => outbox.retryMessages(id)}
        />
      )}
      <StageProposalCard memberId={partner.id} nickname={partner.nickname} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingTop: spacing.xs },
});
