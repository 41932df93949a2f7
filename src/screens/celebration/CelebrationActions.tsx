import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelationship } from '../../api/relationships';
import Button from '../../components/Button';
import type { Stage } from '../../components/stagePaths';
import type { RootNavigation } from '../../navigation/types';

type Props = { memberId: string; nickname: string; stage: Stage };

export default function CelebrationActions({
  memberId,
  nickname,
  stage,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const conversationId = useRelationship(memberId).data?.conversation_id;
  const isOverChat = navigation.getState().routes.at(-2)?.name === 'ChatRoom';
  const closeLabel = t(
    isOverChat
      ? 'relationships.celebration.backToChat'
      : 'relationships.celebration.later',
  );

  if (isOverChat && stage !== 'special') {
    return <Button label={closeLabel} onPress={navigation.goBack} />;
  }
  return (
    <>
      {stage === 'special' ? (
        <Button
          label={t('relationships.celebration.seeProfile', { nickname })}
          onPress={() => navigation.popTo('MemberProfile', { memberId })}
        />
      ) : (
        <Button
          label={t(
            stage === 'friend'
              ? 'relationships.celebration.sayHello'
              : 'relationships.profile.message',
            { nickname },
          )}
          isDisabled={!conversationId}
          onPress={() =>
            conversationId && navigation.popTo('ChatRoom', { conversationId })
          }
        />
      )}
      <Button
        label={closeLabel}
        variant="text"
        size="small"
        onPress={navigation.goBack}
      />
    </>
  );
}
