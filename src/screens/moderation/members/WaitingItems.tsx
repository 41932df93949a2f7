import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberQueueItems } from '../../../api/moderationQueues';
import ListGroup from '../../../components/ListGroup';
import QueryContent from '../../../components/QueryContent';
import { useDecidedItems } from '../commands/CommandsProvider';
import { useConsoleNavigation } from '../consoleStack';
import { getItemTitle } from '../items/describeItem';
import QueueItemRow from '../items/QueueItemRow';

type Props = { memberId: string };

export default function WaitingItems({ memberId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useConsoleNavigation();
  const decidedIds = useDecidedItems().map(({ id }) => id);
  return (
    <QueryContent query={useMemberQueueItems(memberId)} skeleton={null}>
      {allItems => {
        const items = allItems.filter(({ id }) => !decidedIds.includes(id));
        return (
          items.length > 0 && (
            <ListGroup title={t('moderation.member.waitingItems')}>
              {items.map(item => (
                <QueueItemRow
                  key={item.id}
                  item={item}
                  title={getItemTitle(item.content)}
                  preview={
                    'text' in item.content ? item.content.text : undefined
                  }
                  onPress={() => navigation.navigate('QueueItem', { item })}
                />
              ))}
            </ListGroup>
          )
        );
      }}
    </QueryContent>
  );
}
