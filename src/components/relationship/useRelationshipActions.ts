import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import {
  type RelationshipAction,
  sharesPrivateProfile,
  type UpgradeStage,
  useRelationship,
} from '../../api/relationships';
import { formatDateTime } from '../../utils/format';
import type { MenuAction } from '../ActionMenuSheet';
import {
  CONFIRMATION_ICONS,
  type ConfirmationName,
  useActionConfirmation,
} from './useActionConfirmation';

type Options = { memberId: string; nickname: string };

type RelationshipActions = {
  /** The rows that the current stage allows; none unless the two are friends. */
  actions: MenuAction[];
  /** The row of `actions` that proposes the next stage, if there is one. */
  proposeAction?: MenuAction;
  /** Render it beside the menu. */
  confirmation: ReactElement | null;
};

export function useRelationshipActions({
  memberId,
  nickname,
}: Options): RelationshipActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVerified = useCurrentUser().verification === 'approved';
  const relationship = useRelationship(memberId).data;
  const { confirmAction, confirmation } = useActionConfirmation();

  if (!relationship?.stage || relationship.stage === 'requested') {
    return { actions: [], confirmation };
  }
  const { stage, proposal, next_proposal_at: nextProposalAt } = relationship;

  function createRow(
    label: string,
    name: ConfirmationName,
    action: RelationshipAction,
  ): MenuAction {
    return {
      label,
      icon: CONFIRMATION_ICONS[name],
      onPress: () => confirmAction({ name, action, memberId, nickname }),
    };
  }

  function createProposeRow(nextStage: UpgradeStage): MenuAction {
    const row = createRow(
      t(`relationships.menu.propose.${nextStage}`),
      nextStage === 'special' ? 'proposeSpecial' : 'proposeCouple',
      { type: 'propose', stage: nextStage },
    );
    if (!isVerified) {
      return {
        ...row,
        description: t('relationships.menu.verifyFirst'),
        onPress: () => navigation.navigate('AgeVerification'),
      };
    }
    if (nextProposalAt) {
      return {
        ...row,
        description: t('relationships.menu.nextProposal', {
          date: formatDateTime(nextProposalAt),
        }),
        isDisabled: true,
      };
    }
    return row;
  }

  const proposeAction =
    !proposal && stage !== 'couple'
      ? createProposeRow(stage === 'friend' ? 'special' : 'couple')
      : undefined;
  const actions = proposeAction ? [proposeAction] : [];
  if (proposal?.is_own) {
    actions.push(
      createRow(t('relationships.menu.withdraw'), 'withdraw', {
        type: 'withdraw-proposal',
        proposalId: proposal.id,
      }),
    );
  }
  if (sharesPrivateProfile(stage)) {
    actions.push(
      createRow(
        t(`relationships.menu.stepBack.${stage}`),
        stage === 'special' ? 'leaveSpecial' : 'leaveCouple',
        {
          type: 'step-back',
          fromStage: stage,
        },
      ),
    );
  }
  actions.push({
    ...createRow(t('relationships.menu.unfriend'), 'unfriend', {
      type: 'unfriend',
    }),
    isDestructive: true,
  });
  return { actions, proposeAction, confirmation };
}
