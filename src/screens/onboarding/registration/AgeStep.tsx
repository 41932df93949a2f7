import Cake from 'lucide-react-native/icons/cake';
import Calendar from 'lucide-react-native/icons/calendar';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Checkbox from '../../../components/Checkbox';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import { useAdapters } from '../../../context/AdaptersContext';
import {
  calculateAge,
  getJapanDate,
  MINIMUM_AGE,
  subtractYears,
} from '../../../utils/age';
import { formatFullDate } from '../../../utils/format';
import StepLayout from './StepLayout';
import { useCompleteStep } from './useCompleteStep';
import { useRegistrationField } from './useRegistrationField';

const MAX_AGE = 100;

export default function AgeStep(): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const completeStep = useCompleteStep('age');
  const birthDate = useRegistrationField('birth_date');
  const isNotStudent = useRegistrationField('is_not_high_school_student');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = getJapanDate();
  const age = birthDate.value ? calculateAge(birthDate.value) : 0;

  return (
    <StepLayout
      step="age"
      icon={Cake}
      error={isNotStudent.error}
      onSubmit={completeStep}
    >
      <SelectField
        label={t('onboarding.registration.birthDate')}
        placeholder={t('onboarding.registration.birthDatePlaceholder')}
        value={birthDate.value && formatFullDate(birthDate.value)}
        icon={Calendar}
        error={birthDate.error}
        onPress={() => setIsPickerVisible(true)}
      />
      {age >= MINIMUM_AGE && (
        <Notice
          icon={Eye}
          message={t('onboarding.registration.displayedAge', { age })}
        />
      )}
      <Checkbox
        label={t('onboarding.registration.notStudent')}
        isChecked={isNotStudent.value === true}
        onChange={isNotStudent.setValue}
        hasError={Boolean(isNotStudent.error)}
      />

      <DatePicker
        isVisible={isPickerVisible}
        // The picker opens at today, so that it suggests no date that passes the age check.
        initialDate={birthDate.value ?? today}
        minimumDate={subtractYears(today, MAX_AGE)}
        maximumDate={today}
        onConfirm={date => {
          setIsPickerVisible(false);
          birthDate.setValue(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </StepLayout>
  );
}
