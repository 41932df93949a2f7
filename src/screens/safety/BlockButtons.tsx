import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FieldError from '../../components/FieldError';
import type { SafetySheet } from './useSafetySheet';

type Props = { sheet: SafetySheet; cancelLabel: string };

export default function BlockButtons({
  sheet,
  cancelLabel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FieldError message={sheet.blockError} />
      <ButtonRow>
        <Button
          label={cancelLabel}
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
  );
}
