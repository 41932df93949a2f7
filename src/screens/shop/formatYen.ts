import { i18n } from '../../i18n';
import { formatNumber } from '../../utils/format';

export function formatYen(amount: number): string {
  return i18n.t('shop.yen', { amount: formatNumber(amount) });
}
