import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StageProposal } from '../../api/relationships';
import AppText from '../AppText';

type Props = { nickname: string; proposal: StageProposal; align?: 'center' };

/** What accepting reveals. A couple proposal reveals nothing new, so it shows no counts. */
export default function FacePhotoCounts({
  nickname,
  proposal,
  align,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  return proposal.stage === 'special' ? (
    <AppText variant="secondary" font="medium" align={align}>
      {t('relationships.proposal.photoCounts', {
        nickname,
        partnerCount: proposal.partner_face_photo_count,
        ownCount: proposal.own_face_photo_count,
      })}
    </AppText>
  ) : null;
}
