import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import TextLink from '../../components/TextLink';

type Props = {
  label: string;
  accessibilityLabel?: string;
  title: string;
  children: ReactNode;
};

/** Opens a complete list above the filter sheet. iOS allows that because this modal is a child of the other. */
export default function PickerSheetLink({
  label,
  accessibilityLabel,
  title,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);
  return (
    <>
      <TextLink
        label={label}
        accessibilityLabel={accessibilityLabel}
        trailingIcon={ChevronRight}
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet
        isVisible={isVisible}
        isFullHeight
        title={title}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {children}
      </BottomSheet>
    </>
  );
}
