import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Decision, QueueItem } from '../../../api/moderationQueues';
import Card from '../../../components/Card';
import StatusBadge from '../../../components/StatusBadge';
import Touchable from '../../../components/Touchable';
import { useAdapters } from '../../../context/AdaptersContext';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/format';
import AccountActions from '../commands/AccountActions';
import { useCommands } from '../commands/CommandsProvider';
import { useConsoleNavigation } from '../consoleStack';
import { getMemberName } from '../members/getMemberName';
import MemberHeading from '../members/MemberHeading';
import CardDivider from './CardDivider';
import PhotoReview from './PhotoReview';
import ReportReview from './ReportReview';
import SupportReview from './SupportReview';
import TextReview from './TextReview';
import VerificationReview from './VerificationReview';

// The next card appears under the same finger, where a double tap must not decide it.
const INPUT_DELAY_MS = 400;

type Props = { item: QueueItem; onDecided?: () => void };

/** Give it the item's id as `key`: its forms hold the state of one item. */
export default function QueueItemCard({
  item,
  onDecided,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const navigation = useConsoleNavigation();
  const isLargeText = useIsLargeText();
  const { undoQueue } = useCommands();
  const [acceptsInput, setAcceptsInput] = useState(false);
  const { member } = item;
  const waitingTime = formatRelativeTime(item.queued_at);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function scheduleDecision(decision: Decision): void {
    setAcceptsInput(false);
    haptics.triggerHaptic('selection');
    undoQueue.scheduleCommand({ member, itemId: item.id, decision });
    onDecided?.();
  }

  return (
    <Card
      testID="queue-item"
      style={[styles.card, !acceptsInput && styles.inert]}
    >
      <View style={styles.header}>
        <Touchable
          feedback="fade"
          aria-label={t('moderation.member.open', {
            name: getMemberName(member),
          })}
          onPress={() =>
            navigation.navigate(
              'MemberCase',
              { memberId: member.id },
              { pop: true },
            )
          }
          style={isLargeText ? styles.fullWidth : styles.member}
        >
          <MemberHeading member={member} />
        </Touchable>
        {item.is_urgent ? (
          <StatusBadge
            icon={Siren}
            tone="primary"
            label={t('moderation.queue.urgent')}
          />
        ) : (
          <StatusBadge icon={Clock} tone="warning" label={waitingTime} />
        )}
      </View>
      <ItemReview item={item} onDecide={scheduleDecision} />
      {item.queue !== 'reports' && item.queue !== 'support' && (
        <>
          <CardDivider />
          <AccountActions member={member} />
        </>
      )}
    </Card>
  );
}

function ItemReview(props: {
  item: QueueItem;
  onDecide: (decision: Decision) => void;
}): ReactElement {
  const { content } = props.item;
  switch (content.kind) {
    case 'verification':
      return <VerificationReview {...props} content={content} />;
    case 'photo':
      return <PhotoReview {...props} content={content} />;
    case 'report':
      return <ReportReview {...props} content={content} />;
    case 'support_request':
      return <SupportReview {...props} content={content} />;
    default:
      return <TextReview {...props} content={content} />;
  }
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  inert: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  member: { flex: 1 },
  fullWidth: { width: '100%' },
});
