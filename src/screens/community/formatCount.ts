import { i18n } from '../../i18n';

/** The server stops counting at this value. */
const MAX_ENTRY_COUNT = 100;

export function formatCount(unit: 'posts' | 'replies', count: number): string {
  return count < MAX_ENTRY_COUNT
    ? i18n.t(`community.counts.${unit}`, { count })
    : i18n.t(`community.cappedCounts.${unit}`, { limit: MAX_ENTRY_COUNT });
}
