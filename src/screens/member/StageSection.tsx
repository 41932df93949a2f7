import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useRelationshipActions } from '../../components/relationship/useRelationshipActions';
import StageIndicator from '../../components/StageIndicator';
import type { Stage } from '../../components/stagePaths';
import { spacing } from '../../theme';

type Props = { memberId: string; nickname: string; stage: Stage };

export default function StageSection({
  memberId,
  nickname,
  stage,
}: Props): ReactElement {
  const { proposeAction, confirmation } = useRelationshipActions({
    memberId,
    nickname,
  });
  return (
    <View style={styles.section}>
      <StageIndicator stage={stage} />
      {proposeAction && (
        <Button
          label={proposeAction.label}
          icon={proposeAction.icon}
          variant="tinted"
          size="small"
          isDisabled={proposeAction.isDisabled}
          onPress={proposeAction.onPress}
        />
      )}
      {proposeAction?.description && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {proposeAction.description}
        </AppText>
      )}
      {confirmation}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
