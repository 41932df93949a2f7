import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import LogoMark from './LogoMark';

type Props = { fontSize?: number };

export default function Wordmark({ fontSize = 27 }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <LogoMark size={fontSize * 1.2} />
      <AppText
        role="heading"
        font="serif"
        color="primaryText"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
