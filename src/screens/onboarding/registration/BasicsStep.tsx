import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogNames } from '../../../api/catalog';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import PrefecturePicker from '../../../components/PrefecturePicker';
import RadioList from '../../../components/RadioList';
import SelectField from '../../../components/SelectField';
import { spacing } from '../../../theme';
import { GENDERS } from './registrationSchema';
import StepLayout from './StepLayout';
import { useCompleteStep } from './useCompleteStep';
import { useRegistrationField } from './useRegistrationField';

export default function BasicsStep(): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureName } = useCatalogNames();
  const completeStep = useCompleteStep('basics');
  const gender = useRegistrationField('gender');
  const prefecture = useRegistrationField('prefecture');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <StepLayout
      step="basics"
      icon={MapPin}
      error={gender.error}
      onSubmit={completeStep}
    >
      <SelectField
        label={t('onboarding.registration.prefecture')}
        placeholder={t('onboarding.registration.prefecturePlaceholder')}
        value={prefecture.value && getPrefectureName(prefecture.value)}
        error={prefecture.error}
        onPress={() => setIsSheetVisible(true)}
      />
      <View style={styles.field}>
        <AppText variant="label">{t('onboarding.registration.gender')}</AppText>
        <RadioList
          accessibilityLabel={t('onboarding.registration.gender')}
          options={GENDERS.map(value => ({
            value,
            label: t(`common.genders.${value}`),
          }))}
          value={gender.value}
          onChange={gender.setValue}
        />
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('onboarding.registration.prefecturePlaceholder')}
        onClose={() => setIsSheetVisible(false)}
      >
        <PrefecturePicker
          selectedIds={prefecture.value ? [prefecture.value] : []}
          onSelect={prefectureId => {
            prefecture.setValue(prefectureId);
            setIsSheetVisible(false);
          }}
        />
      </BottomSheet>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
