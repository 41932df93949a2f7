import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../../src/device/adapters';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export default function BrowserDatePicker({
  isVisible,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }
  return createPortal(
    <dialog ref={openDialog} className="date-picker" onCancel={onCancel}>
      <form action={form => onConfirm(String(form.get('date')))}>
        <input
          data-testid="date-picker"
          name="date"
          type="date"
          required
          defaultValue={initialDate}
          min={minimumDate}
          max={maximumDate}
        />
        <button type="button" onClick={onCancel}>
          {t('common.cancel')}
        </button>
        <button type="submit">{t('common.ok')}</button>
      </form>
    </dialog>,
    document.body,
  );
}
