import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '../../api/catalog';
import type { MemberCard } from '../../api/memberCards';

type CardTexts = {
  subtitle: string;
  sharedTagCount: string;
  accessibilityLabel: string;
};

export function useCardTexts(member: MemberCard): CardTexts {
  const { t } = useTranslation();
  const { getPrefectureName } = useCatalogNames();
  const count = member.shared_tags.length;
  const subtitle = [
    getPrefectureName(member.prefecture),
    t(`common.purposes.${member.purpose}`),
  ]
    .filter(Boolean)
    .join(t('search.card.separator'));
  const sharedTagCount =
    count > 0
      ? t('search.card.sharedTags', { count })
      : t('search.card.noSharedTags');
  const accessibilityLabel = [
    member.nickname,
    t('common.age', { age: member.age }),
    member.is_verified && t('common.ageVerified'),
    subtitle,
    sharedTagCount,
    t('common.matchScore', { score: member.score }),
    member.stage &&
      t(
        member.stage === 'requested'
          ? 'search.card.requested'
          : `common.stages.${member.stage}`,
      ),
  ]
    .filter(Boolean)
    .join(', ');
  return { subtitle, sharedTagCount, accessibilityLabel };
}
