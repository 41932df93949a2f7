import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../../api/favorites';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import MemberGrid from '../../components/members/MemberGrid';
import MemberGridSkeleton from '../../components/members/MemberGridSkeleton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';

export default function FavoritesScreen({
  navigation,
}: RootScreenProps<'Favorites'>): ReactElement {
  const { t } = useTranslation();
  const query = useFavorites();
  return (
    <Screen header={<ScreenHeader title={t('search.favorites.title')} />}>
      <QueryContent query={query} skeleton={<MemberGridSkeleton />}>
        {cards => (
          <MemberGrid
            cards={cards}
            query={query}
            header={
              <AppText variant="secondary" color="textSecondary" align="center">
                {t('search.favorites.hint')}
              </AppText>
            }
            emptyState={
              <EmptyState
                title={t('search.favorites.emptyTitle')}
                titleAccent={t('search.favorites.emptyAccent')}
                message={t('search.favorites.emptyMessage')}
                icon={Star}
                motion="shy"
                action={{
                  label: t('relationships.requests.findPeople'),
                  onPress: () =>
                    navigation.popTo('Tabs', { screen: 'MemberSearch' }),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
