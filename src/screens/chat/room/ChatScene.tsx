import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { MotionCode } from '../../../../avatar/motion-codes';
import { useCurrentUser } from '../../../api/account';
import { useRelationship } from '../../../api/relationships';
import AvatarScene, {
  type SceneMotion,
} from '../../../components/avatar/AvatarScene';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Conversation } from '../../../services/conversationUpdates';
import type { Message } from '../../../services/socketEvents';
import { spacing } from '../../../theme';
import { useOutboxEntries } from '../useOutboxEntries';

/** Below this window height the regular scene would leave too little room for messages. */
const TALL_WINDOW_HEIGHT = 720;

type Props = {
  conversation: Conversation;
  history: Message[] | undefined;
  isPickerOpen: boolean;
  /** The motion that the member is trying out in the picker. */
  previewCode: MotionCode | null;
};

function findLatestMotion(
  history: Message[],
  senderId: string,
): SceneMotion | undefined {
  const message = history.find(
    ({ sender_id, motion_code }) => sender_id === senderId && motion_code,
  );
  // The client id is the key, so an acknowledgement does not replay the motion.
  return message?.motion_code
    ? { code: message.motion_code, key: message.client_id }
    : undefined;
}

export default function ChatScene({
  conversation,
  history = [],
  isPickerOpen,
  previewCode,
}: Props): ReactElement {
  const { id, partner, stage } = conversation;
  const userId = useCurrentUser().id;
  const [prefersCollapsed, setPrefersCollapsed] = useState<boolean>();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isLargeText = useIsLargeText();
  const hasSpareHeight =
    useWindowDimensions().height >= TALL_WINDOW_HEIGHT && !isLargeText;
  const hasProposal = Boolean(useRelationship(partner.id).data?.proposal);
  const isCollapsed = prefersCollapsed ?? (hasProposal && !hasSpareHeight);
  const pendingMotion = useOutboxEntries(id)
    .flatMap(({ event, status }) =>
      event.type === 'motion' && status === 'sending'
        ? { code: event.motion_code, key: event.client_id }
        : [],
    )
    .at(-1);

  function getSize(): ComponentProps<typeof AvatarScene>['size'] {
    if (isPickerOpen) {
      return 'compact';
    }
    if (isCollapsed || (isKeyboardVisible && !hasSpareHeight)) {
      return 'collapsed';
    }
    return isKeyboardVisible || hasProposal || !hasSpareHeight
      ? 'compact'
      : 'regular';
  }

  return (
    <View style={styles.container}>
      <AvatarScene
        partnerId={partner.id}
        selfId={userId}
        stage={stage}
        partnerMotion={findLatestMotion(history, partner.id)}
        selfMotion={
          previewCode
            ? { code: previewCode, key: 'preview' }
            : pendingMotion ?? findLatestMotion(history, userId)
        }
        size={getSize()}
        onToggle={
          isPickerOpen || (isKeyboardVisible && !hasSpareHeight)
            ? undefined
            : () => setPrefersCollapsed(!isCollapsed)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.xs,
  },
});
