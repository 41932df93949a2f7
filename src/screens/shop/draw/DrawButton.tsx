import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrawCount } from '../../../api/shop';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import Amount from '../Amount';

type Props = { count: DrawCount; cost: number; onPress: () => void };

export default function DrawButton({
  count,
  cost,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPrimary = count > 1;
  const label = t('shop.draw.count', { count });
  return (
    <Touchable
      aria-label={`${label}, ${t('shop.amounts.points', {
        count: cost,
        amount: formatNumber(cost),
      })}`}
      disabled={!isOnline}
      onPress={() => onPress()}
      style={[
        styles.button,
        isPrimary ? styles.primary : styles.outlined,
        !isOnline && styles.disabled,
      ]}
    >
      <AppText variant="button" color={isPrimary ? 'onPrimary' : 'primaryText'}>
        {label}
      </AppText>
      <Amount
        currency="points"
        value={cost}
        color={isPrimary ? 'onPrimary' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 64,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { flex: 5, backgroundColor: colors.primary },
  outlined: { flex: 3, borderWidth: 1.5, borderColor: colors.primaryText },
  disabled: { opacity: 0.45 },
}));
