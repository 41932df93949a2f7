import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRelationship } from '../../api/relationships';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, useTheme } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import GradientBackground from '../GradientBackground';
import FacePhotoCounts from './FacePhotoCounts';
import IncomingProposal from './IncomingProposal';
import { useActionConfirmation } from './useActionConfirmation';

type Props = { memberId: string; nickname: string };

/** Shows the pair's pending proposal, if any. */
export default function StageProposalCard({
  memberId,
  nickname,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const proposal = useRelationship(memberId).data?.proposal;
  const { confirmAction, confirmation } = useActionConfirmation();

  return (
    <>
      {proposal && (
        <View testID="stage-proposal" style={styles.card}>
          <GradientBackground colors={[colors.tint, colors.surface]} />
          {proposal.is_own ? (
            <View style={[styles.ownProposal, !isLargeText && styles.row]}>
              <View style={!isLargeText && styles.fill}>
                <AppText variant="label">
                  {t(`relationships.proposal.${proposal.stage}.outgoing`)}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                  {t('relationships.proposal.waiting', { nickname })}
                </AppText>
                <FacePhotoCounts nickname={nickname} proposal={proposal} />
              </View>
              <Button
                label={t('relationships.proposal.withdraw')}
                variant="text"
                size="small"
                onPress={() =>
                  confirmAction({
                    name: 'withdraw',
                    action: {
                      type: 'withdraw-proposal',
                      proposalId: proposal.id,
                    },
                    memberId,
                    nickname,
                  })
                }
              />
            </View>
          ) : (
            <IncomingProposal
              memberId={memberId}
              nickname={nickname}
              proposal={proposal}
            />
          )}
        </View>
      )}
      {confirmation}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: radii.card,
  },
  ownProposal: {
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
}));
