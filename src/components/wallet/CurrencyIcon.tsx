import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import CoinIcon from '../CoinIcon';

export type Currency = 'points' | 'tokens';

type Props = { currency: Currency; size: number };

export default function CurrencyIcon({ currency, size }: Props): ReactElement {
  const { colors } = useTheme();
  return currency === 'points' ? (
    <CoinIcon size={size} />
  ) : (
    <Recycle size={size} color={colors.success} />
  );
}
