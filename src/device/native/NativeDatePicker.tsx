import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../adapters';

/** `parseISO` and `lightFormat` both use the device's time zone, so the day never shifts. */
export default function NativeDatePicker({
  isVisible,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  // A new `date` object would reset the wheels on every render.
  const date = useMemo(() => parseISO(initialDate), [initialDate]);
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="date"
      display="spinner"
      date={date}
      minimumDate={parseISO(minimumDate)}
      maximumDate={parseISO(maximumDate)}
      locale={i18n.language}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      buttonTextColorIOS={colors.primaryText}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      onConfirm={selected => onConfirm(lightFormat(selected, 'yyyy-MM-dd'))}
      onCancel={onCancel}
    />
  );
}
