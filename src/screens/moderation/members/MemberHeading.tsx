import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogNames } from '../../../api/catalog';
import type { CaseSummary } from '../../../api/moderation';
import AppText from '../../../components/AppText';
import MemberPortrait from '../../../components/MemberPortrait';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/format';
import { getMemberName } from './getMemberName';

type Props = { member: CaseSummary };

export default function MemberHeading({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureName } = useCatalogNames();
  const facts = [
    member.prefecture && getPrefectureName(member.prefecture),
    t('moderation.member.joined', { date: formatFullDate(member.joined_at) }),
  ];
  return (
    <View style={styles.row}>
      <MemberPortrait member={member} />
      <View style={styles.texts}>
        <AppText variant="button">
          {getMemberName(member)}
          {member.age !== null && (
            <AppText variant="button" font="regular">{`  ${t('common.age', {
              age: member.age,
            })}`}</AppText>
          )}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
