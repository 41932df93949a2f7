import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import {
  type StageProposal,
  useRelationshipMutation,
} from '../../api/relationships';
import { spacing } from '../../theme';
import AccentTitle from '../AccentTitle';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import StageIndicator from '../StageIndicator';
import { useToast } from '../ToastProvider';
import FacePhotoCounts from './FacePhotoCounts';

type Props = { memberId: string; nickname: string; proposal: StageProposal };

export default function IncomingProposal({
  memberId,
  nickname,
  proposal,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const isVerified = useCurrentUser().verification === 'approved';
  const mutation = useRelationshipMutation(memberId);
  const pendingType = mutation.isPending ? mutation.variables.type : null;
  const textKey = `relationships.proposal.${proposal.stage}` as const;

  function answerProposal(type: 'accept-proposal' | 'decline-proposal'): void {
    mutation.mutate(
      { type, proposalId: proposal.id },
      { onError: error => showErrorToast(error, 'relationships') },
    );
  }

  return (
    <View style={styles.content}>
      <View style={styles.texts}>
        <AccentTitle
          text={t(`${textKey}.incoming`, { nickname })}
          accent={t(`${textKey}.accent`)}
          variant="header"
          align="center"
        />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t(`${textKey}.message`)}
        </AppText>
        <FacePhotoCounts
          nickname={nickname}
          proposal={proposal}
          align="center"
        />
      </View>
      <StageIndicator
        stage={proposal.stage === 'special' ? 'friend' : 'special'}
        proposedStage={proposal.stage}
      />
      <ButtonRow>
        <Button
          label={t('relationships.proposal.decline')}
          variant="neutral"
          size="small"
          isPending={pendingType === 'decline-proposal'}
          isDisabled={pendingType === 'accept-proposal'}
          onPress={() => answerProposal('decline-proposal')}
        />
        <Button
          label={t(
            isVerified
              ? 'relationships.proposal.accept'
              : 'relationships.proposal.verifyToAccept',
          )}
          size="small"
          isPending={pendingType === 'accept-proposal'}
          isDisabled={pendingType === 'decline-proposal'}
          onPress={() =>
            isVerified
              ? answerProposal('accept-proposal')
              : navigation.navigate('AgeVerification')
          }
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.xs },
});
