import type { QueueItem } from '../../../api/moderationQueues';
import { i18n } from '../../../i18n';

export function getItemTitle(content: QueueItem['content']): string {
  switch (content.kind) {
    case 'photo':
      return i18n.t(`profile.photoKinds.${content.photo_kind}`);
    case 'profile_text':
      return i18n.t(`moderation.itemTitles.${content.field}`);
    case 'support_request':
      return i18n.t(`moderation.support.topics.${content.topic}`);
    default:
      return i18n.t(`moderation.itemTitles.${content.kind}`);
  }
}

/** The item's own text if it has one, and otherwise its title. */
export function getItemPreview(content: QueueItem['content']): string {
  return 'text' in content ? content.text : getItemTitle(content);
}
