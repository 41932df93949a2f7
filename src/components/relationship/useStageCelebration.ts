import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useRelationship } from '../../api/relationships';
import { STAGES } from '../stagePaths';

/** Opens the celebration when the stage rises while the calling screen is focused. */
export function useStageCelebration({
  memberId,
  nickname,
}: {
  memberId: string;
  nickname: string;
}): void {
  const navigation = useNavigation();
  const relationship = useRelationship(memberId).data;
  const stageIndex =
    relationship && STAGES.findIndex(stage => stage === relationship.stage);
  const previousIndex = useRef(stageIndex);

  useEffect(() => {
    if (stageIndex === undefined) {
      return;
    }
    const hasRisen = stageIndex > (previousIndex.current ?? stageIndex);
    const stage = STAGES[stageIndex];
    previousIndex.current = stageIndex;
    if (stage && hasRisen && navigation.isFocused()) {
      navigation.navigate('StageCelebration', { memberId, nickname, stage });
    }
  }, [memberId, nickname, navigation, stageIndex]);
}
