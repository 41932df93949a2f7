import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { JAPAN_CALLING_CODE, type SignInMethod } from '../utils/identifier';
import AppText from './AppText';
import TextField from './TextField';

type Props = {
  method: SignInMethod;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
  isLabelHidden?: boolean;
  error?: string;
};

/** The input for a mobile number or an e-mail address, with its keyboard and autofill. */
export default function IdentifierField({
  method,
  ...fieldProps
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isPhone = method === 'phone';
  return (
    <TextField
      // A mounted input keeps its keyboard when `inputMode` changes.
      key={method}
      label={t(`onboarding.welcome.labels.${method}`)}
      placeholder={t(`onboarding.welcome.placeholders.${method}`)}
      inputMode={isPhone ? 'tel' : 'email'}
      autoComplete={isPhone ? 'tel' : 'email'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      leading={
        isPhone && (
          <View style={styles.callingCode}>
            <AppText variant="button">{JAPAN_CALLING_CODE}</AppText>
          </View>
        )
      }
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  callingCode: {
    paddingRight: 10,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
}));
