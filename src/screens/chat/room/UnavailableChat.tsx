import { useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import type { RootNavigation } from '../../../navigation/types';

/** The same for unfriending, a block, a suspension and a deletion. */
export default function UnavailableChat(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen isScrollable gutter="none" header={<ScreenHeader />}>
      <EmptyState
        icon={MessageCircleOff}
        motion="calm"
        title={t('chat.room.unavailableTitle')}
        titleAccent={t('chat.room.unavailableAccent')}
        message={t('chat.room.unavailableMessage')}
        action={{
          label: t('chat.room.backToChats'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Conversations' }),
        }}
        secondaryAction={{
          label: t('chat.room.endedConnections'),
          onPress: () => navigation.navigate('EndedConnections'),
        }}
      />
    </Screen>
  );
}
