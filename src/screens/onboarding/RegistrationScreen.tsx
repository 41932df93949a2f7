import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';

export default function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen gutter="regular">
      <AppText variant="title">{t('common.appName')}</AppText>
    </Screen>
  );
}
