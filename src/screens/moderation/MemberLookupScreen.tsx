import Eye from 'lucide-react-native/icons/eye';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberLookup, useWatchList } from '../../api/moderation';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SectionHeader from '../../components/SectionHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { isBlank } from '../../utils/text';
import MemberList from './members/MemberList';

const LOOKUP_DELAY_MS = 250;

/** Shows the watch list until the moderator types. */
export default function MemberLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const lookupText = useDebouncedValue(text.trim(), LOOKUP_DELAY_MS);
  return (
    <Screen
      background="canvas"
      header={<ScreenHeader title={t('moderation.lookup.title')} />}
    >
      <View style={styles.search}>
        <SearchField
          label={t('moderation.lookup.field')}
          value={text}
          onChangeText={setText}
        />
        {isBlank(lookupText) && (
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('moderation.lookup.hint')}
          </AppText>
        )}
      </View>
      {isBlank(lookupText) ? (
        <WatchList />
      ) : (
        <LookupResults text={lookupText} />
      )}
    </Screen>
  );
}

function WatchList(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberList
      query={useWatchList()}
      header={
        <View style={styles.heading}>
          <SectionHeader title={t('moderation.watchList.title')} />
        </View>
      }
      emptyState={
        <EmptyState
          icon={Eye}
          title={t('moderation.watchList.emptyTitle')}
          message={t('moderation.watchList.emptyMessage')}
        />
      }
    />
  );
}

function LookupResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberList
      query={useMemberLookup(text)}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('moderation.lookup.emptyTitle')}
          message={t('moderation.lookup.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  heading: { paddingBottom: spacing.sm },
});
