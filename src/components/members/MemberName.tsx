import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberCard } from '../../api/memberCards';
import AppText from '../AppText';
import VerifiedMark from '../VerifiedMark';

type Props = { member: MemberCard; isLarge?: boolean };

export default function MemberName({
  member,
  isLarge = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const variant = isLarge ? 'display' : 'header';
  return (
    <View style={[styles.row, isLarge && styles.wrapping]}>
      <AppText
        role={isLarge ? 'heading' : undefined}
        variant={isLarge && member.nickname.length > 8 ? 'title' : variant}
        numberOfLines={isLarge ? undefined : 1}
        style={styles.nickname}
      >
        {member.nickname}
      </AppText>
      <AppText variant={variant} font="regular">
        {t('common.age', { age: member.age })}
      </AppText>
      {member.is_verified && <VerifiedMark size={isLarge ? 22 : 17} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
  },
  wrapping: { flexWrap: 'wrap', columnGap: 8 },
  nickname: { flexShrink: 1 },
});
