import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BalancePill from './wallet/BalancePill';

/** The point balance for a header. It opens the shop. */
export default function PointsPill(): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <BalancePill
      currency="points"
      destinationLabel={t('shop.title')}
      onPress={() => navigation.navigate('Shop')}
    />
  );
}
