import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';
import { createThemedStyles, useTheme } from '../theme';

const HINT_KEYS = {
  none: 'chat.composer.verifyHint',
  pending: 'chat.composer.verifyPendingHint',
  rejected: 'chat.composer.verifyRejectedHint',
} as const;

type Props = { title: string; verification: keyof typeof HINT_KEYS };

/** Replaces a composer until the member's age is verified. */
export default function VerificationPrompt({
  title,
  verification,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('AgeVerification')}
      style={styles.prompt}
    >
      <ShieldCheck size={24} color={colors.primaryText} />
      <View style={styles.texts}>
        <AppText variant="label" color="primaryText">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(HINT_KEYS[verification])}
        </AppText>
      </View>
      <ChevronRight size={20} color={colors.primaryText} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  texts: { flex: 1, gap: 2 },
}));
