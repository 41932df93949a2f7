import type { Rarity } from '../../../avatar/catalog';
import { useTheme } from '../../theme';

export function useRarityColor(rarity: Rarity): string {
  return useTheme().rarity[rarity === 'super_rare' ? 'superRare' : rarity];
}
