import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberCard } from '../../api/memberCards';
import { countCodePoints } from '../../utils/text';
import AppText from '../AppText';
import VerifiedMark from '../VerifiedMark';

const MAX_DISPLAY_LENGTH = 6;

type Props = { member: MemberCard; isLarge?: boolean };

export default function MemberName({
  member,
  isLarge = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const largeVariant =
    countCodePoints(member.nickname) > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <View style={[styles.row, isLarge && styles.wrapping]}>
      <AppText
        role={isLarge ? 'heading' : undefined}
        variant={isLarge ? largeVariant : 'header'}
        numberOfLines={isLarge ? undefined : 1}
        style={styles.nickname}
      >
        {member.nickname}
      </AppText>
      <View style={styles.age}>
        <AppText variant={isLarge ? largeVariant : 'button'} font="regular">
          {t('common.age', { age: member.age })}
        </AppText>
        {member.is_verified && <VerifiedMark size={isLarge ? 22 : 17} />}
      </View>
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
  age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nickname: { flexShrink: 1 },
});
