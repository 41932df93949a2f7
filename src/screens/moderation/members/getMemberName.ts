import { i18n } from '../../../i18n';

/** An account has no nickname before registration and after deletion, so its id stands in. */
export function getMemberName({
  id,
  nickname,
}: {
  id: string;
  nickname: string | null;
}): string {
  return (
    nickname ?? i18n.t('moderation.member.unnamed', { id: id.slice(0, 6) })
  );
}
