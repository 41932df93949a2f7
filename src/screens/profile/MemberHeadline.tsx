import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { useCatalogNames } from '../../api/catalog';
import AppText from '../../components/AppText';
import { spacing } from '../../theme';
import { countCodePoints } from '../../utils/text';

const MAX_DISPLAY_LENGTH = 6;

/** The signed-in member's nickname, age, prefecture and purpose, as others see them. */
export default function MemberHeadline(): ReactElement {
  const { t } = useTranslation();
  const { nickname, age, prefecture, purpose } = useCurrentUser();
  const { getPrefectureName } = useCatalogNames();
  const variant =
    countCodePoints(nickname ?? '') > MAX_DISPLAY_LENGTH ? 'header' : 'display';
  const attributes = [
    prefecture && getPrefectureName(prefecture),
    purpose && t(`common.purposes.${purpose}`),
  ];
  return (
    <View>
      <View accessible role="heading" style={styles.heading}>
        <AppText variant={variant} maxFontSizeMultiplier={1.3}>
          {nickname}
        </AppText>
        <AppText variant={variant} font="regular" maxFontSizeMultiplier={1.3}>
          {t('common.age', { age })}
        </AppText>
      </View>
      <AppText>{attributes.filter(Boolean).join('  ·  ')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
