import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import type { RootScreenProps } from '../../navigation/types';
import BlockButtons from './BlockButtons';
import BlockEffects from './BlockEffects';
import { useSafetySheet } from './useSafetySheet';

export default function BlockConfirmationScreen({
  route,
}: RootScreenProps<'BlockConfirmation'>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSafetySheet(route.params);
  return (
    <BottomSheet
      {...sheet.sheetProps}
      title={t('safety.block.title', { nickname: route.params.nickname })}
      footer={<BlockButtons sheet={sheet} cancelLabel={t('common.cancel')} />}
    >
      <BlockEffects />
      <AppText variant="secondary" color="textSecondary">
        {t('safety.block.unblockHint')}
      </AppText>
    </BottomSheet>
  );
}
