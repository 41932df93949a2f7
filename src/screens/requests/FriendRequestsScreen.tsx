import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type RequestDirection,
  useRequestCounts,
} from '../../api/friendRequests';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import FriendRequestList from './FriendRequestList';

const DIRECTIONS = ['incoming', 'outgoing'] as const;

export default function FriendRequestsScreen({
  navigation,
  route,
}: TabScreenProps<'FriendRequests'>): ReactElement {
  const { t } = useTranslation();
  const counts = useRequestCounts().data;
  const [direction, setDirection] = useState<RequestDirection>('incoming');

  useEffect(() => {
    if (route.params) {
      setDirection(route.params.direction);
    }
  }, [route.params]);
  return (
    <Screen
      background="canvas"
      header={
        <ScreenHeader
          title={t('relationships.requests.title')}
          leading="none"
          trailing={
            <IconButton
              icon={Star}
              accessibilityLabel={t('search.favorites.title')}
              onPress={() => navigation.navigate('Favorites')}
            />
          }
        />
      }
    >
      <SegmentedTabs
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`relationships.requests.${value}`),
          count: counts?.[value],
        }))}
        value={direction}
        onChange={setDirection}
        style={styles.tabs}
      />
      <FriendRequestList key={direction} direction={direction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: 6 },
});
