import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type EndedConnection, useEndedConnections } from '../../api/blocks';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { formatFullDate } from '../../utils/format';
import SafetyList from './SafetyList';

export default function EndedConnectionsScreen({
  navigation,
}: RootScreenProps<'EndedConnections'>): ReactElement {
  const { t } = useTranslation();
  const query = useEndedConnections();

  function renderConnection({
    member_id: memberId,
    nickname,
    ended_at: endedAt,
    is_blocked: isBlocked,
  }: EndedConnection): ReactElement {
    return (
      <>
        <ListRow
          label={nickname}
          description={t('safety.ended.date', {
            date: formatFullDate(endedAt),
          })}
          leading={
            <IconTile icon={UserRound} tone="neutral" size={44} isRound />
          }
        />
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              label={t('safety.ended.report')}
              accessibilityLabel={t('safety.report.titles.profile', {
                nickname,
              })}
              icon={Flag}
              variant="neutral"
              size="small"
              onPress={() =>
                navigation.navigate('ReportForm', {
                  targetKind: 'profile',
                  targetRef: memberId,
                  memberId,
                  nickname,
                  isBlocked,
                })
              }
            />
            <Button
              label={t(
                isBlocked ? 'safety.ended.blocked' : 'safety.block.confirm',
              )}
              accessibilityLabel={t(
                isBlocked ? 'safety.block.done' : 'safety.block.action',
                { nickname },
              )}
              icon={Ban}
              variant="tinted"
              size="small"
              isDisabled={isBlocked}
              onPress={() =>
                navigation.navigate('BlockConfirmation', { memberId, nickname })
              }
            />
          </ButtonRow>
        </View>
      </>
    );
  }

  return (
    <Screen
      background="canvas"
      header={<ScreenHeader title={t('safety.ended.title')} />}
    >
      <SafetyList
        query={query}
        description={t('safety.ended.description')}
        renderRow={renderConnection}
        emptyState={
          <EmptyState
            icon={HeartHandshake}
            title={t('safety.ended.emptyTitle')}
            titleAccent={t('safety.ended.emptyAccent')}
            message={t('safety.ended.description')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
});
