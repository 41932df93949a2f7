import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import BalancePill from '../../../components/wallet/BalancePill';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme';
import { TRANSLUCENT_WHITE } from '../palette';

/** Unlike `ScreenHeader`, its controls are translucent, to suit the gradient. */
export default function RevealHeader({
  itemCount,
}: {
  itemCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={X}
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
          style={styles.control}
        />
      </View>
      <AppText
        role="heading"
        variant="header"
        align="center"
        style={styles.title}
        maxFontSizeMultiplier={1.2}
      >
        {t('shop.reveal.title', { count: itemCount })}
      </AppText>
      <View style={[styles.side, styles.trailing]}>
        <BalancePill
          currency="points"
          destinationLabel={t('shop.history.title')}
          onPress={() => navigation.navigate('PointsHistory')}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_TARGET },
  title: { flexShrink: 1 },
  trailing: { minWidth: 100, alignItems: 'flex-end' },
  control: { backgroundColor: TRANSLUCENT_WHITE },
});
