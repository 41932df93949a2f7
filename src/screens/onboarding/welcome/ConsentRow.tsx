import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LegalDocumentName } from '../../../api/legal';
import Checkbox from '../../../components/Checkbox';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../theme';
import type { SignInValues } from './signInSchema';

type Props = { control: Control<SignInValues>; document: LegalDocumentName };

// The link is outside the checkbox: screen readers cannot reach a control nested in another.
export default function ConsentRow({ control, document }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: document });
  return (
    <View style={styles.row}>
      <Checkbox
        label={t(`onboarding.welcome.consent.${document}`)}
        isChecked={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
        style={styles.checkbox}
      />
      <TextLink
        label={t('onboarding.welcome.read')}
        accessibilityLabel={t('onboarding.welcome.readDocument', {
          title: t(`legal.titles.${document}`),
        })}
        onPress={() => navigation.navigate('LegalDocument', { document })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  checkbox: { flex: 1, paddingVertical: spacing.xs },
});
