import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FieldError from '../../components/FieldError';
import type { RootScreenProps } from '../../navigation/types';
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
      footer={
        <>
          <FieldError message={sheet.blockError} />
          <ButtonRow>
            <Button
              label={t('common.cancel')}
              variant="neutral"
              isDisabled={sheet.isBlocking}
              onPress={sheet.sheetProps.onClose}
            />
            <Button
              label={t('safety.block.confirm')}
              isPending={sheet.isBlocking}
              onPress={sheet.blockMember}
            />
          </ButtonRow>
        </>
      }
    >
      <BlockEffects />
      <AppText variant="secondary" color="textSecondary">
        {t('safety.block.unblockHint')}
      </AppText>
    </BottomSheet>
  );
}
