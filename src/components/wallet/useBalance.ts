import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet';
import { formatNumber } from '../../utils/format';
import type { Currency } from './CurrencyIcon';

type Balance = { text: string; accessibilityLabel: string };

/** Until the wallet has loaded, the text is a dash, never a zero. */
export function useBalance(currency: Currency): Balance {
  const { t } = useTranslation();
  const wallet = useWallet().data;
  if (!wallet) {
    return { text: '–', accessibilityLabel: t(`shop.currencies.${currency}`) };
  }
  const count = currency === 'points' ? wallet.points : wallet.recycle_tokens;
  const text = formatNumber(count);
  return {
    text,
    accessibilityLabel: t(`shop.amounts.${currency}`, { count, amount: text }),
  };
}
