import type { QueueItem } from '../../../api/moderationQueues';
import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';

export function getReportTitle({
  reason,
  target_kind,
}: Pick<Schemas['CaseReport'], 'reason' | 'target_kind'>): string {
  return `${i18n.t(`moderation.report.reasons.${reason}`)} · ${i18n.t(
    `moderation.report.targets.${target_kind}`,
  )}`;
}

export function getItemTitle(content: QueueItem['content']): string {
  switch (content.kind) {
    case 'photo':
      return i18n.t(`profile.photoKinds.${content.photo_kind}`);
    case 'profile_text':
      return i18n.t(`moderation.itemTitles.${content.field}`);
    case 'report':
      return getReportTitle(content);
    case 'support_request':
      return i18n.t(`moderation.support.topics.${content.topic}`);
    default:
      return i18n.t(`moderation.itemTitles.${content.kind}`);
  }
}

/** The item's own text if it has one, and otherwise its title. */
export function getItemPreview(content: QueueItem['content']): string {
  return 'text' in content && content.kind !== 'report'
    ? content.text
    : getItemTitle(content);
}
