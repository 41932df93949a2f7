import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { useCatalogNames } from '../../api/catalog';
import AppText from '../../components/AppText';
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
      <AppText role="heading" variant={variant} maxFontSizeMultiplier={1.3}>
        {`${nickname}  `}
        <AppText variant={variant} font="regular">
          {t('common.age', { age })}
        </AppText>
      </AppText>
      <AppText>{attributes.filter(Boolean).join('  ·  ')}</AppText>
    </View>
  );
}
