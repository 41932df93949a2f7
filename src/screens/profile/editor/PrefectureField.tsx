import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '../../../api/catalog';
import BottomSheet from '../../../components/BottomSheet';
import PrefecturePicker from '../../../components/PrefecturePicker';
import SelectField from '../../../components/SelectField';
import type { ProfileFormValues } from './profileForm';

export default function PrefectureField(): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureName } = useCatalogNames();
  const { field } = useController<ProfileFormValues, 'prefecture'>({
    name: 'prefecture',
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('profile.fields.prefecture');
  return (
    <>
      <SelectField
        label={label}
        placeholder={label}
        icon={MapPin}
        value={getPrefectureName(field.value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        isFullHeight
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <PrefecturePicker
          selectedIds={[field.value]}
          onSelect={prefectureId => {
            field.onChange(prefectureId);
            setIsSheetVisible(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
