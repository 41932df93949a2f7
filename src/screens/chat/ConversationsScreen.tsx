import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  trimConversationList,
  useConversations,
} from '../../api/conversations';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import ConversationList from './list/ConversationList';
import ReconnectingBanner from './ReconnectingBanner';

export default function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useConversations(useIsFocused());
  // `null` while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);

  function closeSearch(): void {
    setSearchText(null);
    trimConversationList(queryClient);
  }

  const header =
    searchText === null ? (
      <ScreenHeader
        leading="none"
        title={t('chat.title')}
        trailing={
          Boolean(query.data?.length) && (
            <IconButton
              icon={Search}
              accessibilityLabel={t('chat.list.search')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
    ) : (
      <ScreenHeader
        leading="none"
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('common.cancel')}
            onPress={closeSearch}
          />
        }
      >
        <SearchField
          autoFocus
          label={t('chat.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
    );

  return (
    <Screen header={header}>
      <ReconnectingBanner />
      <QueryContent query={query}>
        {conversations => (
          <ConversationList
            conversations={conversations}
            query={query}
            searchText={searchText}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
