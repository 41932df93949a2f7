import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CaseSummary } from '../../../api/moderation';
import type { PagedQuery } from '../../../api/usePagedQuery';
import Card from '../../../components/Card';
import { spacing } from '../../../theme';
import { useConsoleNavigation } from '../consoleStack';
import ConsoleList from '../ConsoleList';
import MemberFlags from './MemberFlags';
import MemberHeading from './MemberHeading';

type Props = {
  query: PagedQuery<CaseSummary[]>;
  header?: ReactElement;
  emptyState: ReactElement;
};

export default function MemberList(props: Props): ReactElement {
  const navigation = useConsoleNavigation();
  return (
    <ConsoleList
      {...props}
      renderItem={member => (
        <Card
          onPress={() =>
            navigation.navigate('MemberCase', { memberId: member.id })
          }
          style={styles.card}
        >
          <MemberHeading member={member} />
          <MemberFlags member={member} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
});
