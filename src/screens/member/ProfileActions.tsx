import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Relationship,
  useRelationship,
  useRelationshipMutation,
} from '../../api/relationships';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import RequestActions from '../../components/relationship/RequestActions';
import { useActionConfirmation } from '../../components/relationship/useActionConfirmation';
import { useStageCelebration } from '../../components/relationship/useStageCelebration';
import Skeleton from '../../components/Skeleton';
import { useAdapters } from '../../context/AdaptersContext';
import { translateError } from '../../i18n/translateError';
import { radii } from '../../theme';
import { formatDateTime } from '../../utils/format';

type Props = { memberId: string; nickname: string };

/** The profile's main action, which depends on the relationship. */
export default function ProfileActions({
  memberId,
  nickname,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRelationship(memberId);
  const { confirmAction, confirmation } = useActionConfirmation();
  useStageCelebration({ memberId, nickname });

  function renderAction({
    conversation_id: conversationId,
    request_direction: direction,
    next_request_at,
  }: Relationship): ReactElement {
    if (conversationId) {
      return (
        <Button
          label={t('relationships.profile.message', { nickname })}
          icon={MessageCircle}
          onPress={() =>
            navigation.navigate('ChatRoom', { conversationId }, { pop: true })
          }
        />
      );
    }
    if (direction) {
      return (
        <>
          <StatusText
            text={t(`relationships.profile.${direction}`, { nickname })}
          />
          <RequestActions
            memberId={memberId}
            nickname={nickname}
            direction={direction}
            size="regular"
            confirmAction={confirmAction}
          />
        </>
      );
    }
    return (
      <SendRequestButton
        memberId={memberId}
        nickname={nickname}
        nextRequestAt={next_request_at}
      />
    );
  }

  if (query.data) {
    return (
      <>
        {renderAction(query.data)}
        {confirmation}
      </>
    );
  }
  return query.isError ? (
    <>
      <FieldError message={translateError(query.error)} />
      <Button
        label={t('common.retry')}
        variant="neutral"
        onPress={query.refetch}
      />
    </>
  ) : (
    <Skeleton height={52} radius={radii.button} />
  );
}

function SendRequestButton({
  memberId,
  nickname,
  nextRequestAt,
}: Props & { nextRequestAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const mutation = useRelationshipMutation(memberId);

  function sendFriendRequest(): void {
    haptics.triggerHaptic('impactLight');
    mutation.mutate({ type: 'request' });
  }

  return (
    <>
      {nextRequestAt ? (
        <StatusText
          text={t('relationships.profile.nextRequest', {
            nickname,
            date: formatDateTime(nextRequestAt),
          })}
        />
      ) : (
        <FieldError
          message={
            mutation.error && translateError(mutation.error, 'relationships')
          }
        />
      )}
      <Button
        label={t('relationships.profile.send')}
        icon={UserRoundPlus}
        isDisabled={nextRequestAt !== null}
        isPending={mutation.isPending}
        onPress={sendFriendRequest}
      />
    </>
  );
}

function StatusText({ text }: { text: string }): ReactElement {
  return (
    <AppText
      aria-live="polite"
      variant="secondary"
      color="textSecondary"
      align="center"
    >
      {text}
    </AppText>
  );
}
