import Heart from 'lucide-react-native/icons/heart';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import type { Stage } from '../../components/stagePaths';
import { spacing } from '../../theme';

const BENEFITS = {
  friend: [
    { name: 'chat', icon: MessageCircle },
    { name: 'motions', icon: SmilePlus },
  ],
  special: [
    { name: 'photos', icon: Image },
    { name: 'details', icon: IdCard },
  ],
  couple: [
    { name: 'exclusive', icon: UsersRound },
    { name: 'heart', icon: Heart },
  ],
} as const;

export default function StageBenefits({
  stage,
}: {
  stage: Stage;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('relationships.celebration.shared')}
      </AppText>
      {BENEFITS[stage].map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          <IconTile icon={icon} size={40} tone="primary" />
          <View style={styles.texts}>
            <AppText variant="label">
              {t(`relationships.celebration.benefits.${name}.title`)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`relationships.celebration.benefits.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
