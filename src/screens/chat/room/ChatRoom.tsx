import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MotionCode } from '../../../../avatar/motion-codes';
import { useCurrentUser } from '../../../api/account';
import { useMessageHistory } from '../../../api/messages';
import { useStageCelebration } from '../../../components/relationship/useStageCelebration';
import Screen from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import VerificationPrompt from '../../../components/VerificationPrompt';
import { useRealtime } from '../../../context/RealtimeContext';
import type { Conversation } from '../../../services/conversationUpdates';
import type { MessageContent } from '../../../services/socketEvents';
import ReconnectingBanner from '../ReconnectingBanner';
import ChatHeader from './ChatHeader';
import ChatScene from './ChatScene';
import MessageList from './MessageList';
import MotionComposer from './MotionComposer';
import TextComposer from './TextComposer';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useReadMarks } from './useReadMarks';

type ComposerState =
  | { mode: 'text'; hasAutoFocus: boolean }
  | { mode: 'motion'; selectedCode: MotionCode | null };

const IDLE_COMPOSER: ComposerState = { mode: 'text', hasAutoFocus: false };

type Props = { conversation: Conversation };

export default function ChatRoom({ conversation }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { outbox } = useRealtime();
  const { verification } = useCurrentUser();
  const historyQuery = useMessageHistory(conversation.id);
  const [composer, setComposer] = useState<ComposerState>(IDLE_COMPOSER);
  useReadMarks(conversation, historyQuery.data?.[0]);
  useMessageAnnouncements(conversation);
  useStageCelebration({
    memberId: conversation.partner.id,
    nickname: conversation.partner.nickname,
  });

  /** Resolves to false when the device could not store the message. */
  async function sendMessage(content: MessageContent): Promise<boolean> {
    try {
      await outbox.sendMessage(conversation.id, content);
      return true;
    } catch {
      showToast(t('chat.message.notStored'));
      return false;
    }
  }

  function renderComposer(): ReactElement {
    if (verification !== 'approved') {
      return (
        <VerificationPrompt
          title={t('chat.composer.verify')}
          verification={verification}
        />
      );
    }
    if (composer.mode === 'motion') {
      return (
        <MotionComposer
          selectedCode={composer.selectedCode}
          onSelect={selectedCode =>
            setComposer({ mode: 'motion', selectedCode })
          }
          onSend={code => {
            setComposer(IDLE_COMPOSER);
            sendMessage({ type: 'motion', motion_code: code });
          }}
          onShowKeyboard={() =>
            setComposer({ mode: 'text', hasAutoFocus: true })
          }
          onClose={() => setComposer(IDLE_COMPOSER)}
        />
      );
    }
    return (
      <TextComposer
        conversation={conversation}
        hasAutoFocus={composer.hasAutoFocus}
        onSend={body => sendMessage({ type: 'text', body })}
        onShowMotions={() =>
          setComposer({ mode: 'motion', selectedCode: null })
        }
      />
    );
  }

  return (
    <Screen
      testID="chat-room"
      header={
        <ChatHeader
          conversation={conversation}
          onShareFacePhoto={photoId =>
            sendMessage({ type: 'face_share', photo_id: photoId })
          }
        />
      }
    >
      <ReconnectingBanner />
      <ChatScene
        conversation={conversation}
        history={historyQuery.data}
        isPickerOpen={composer.mode === 'motion'}
        previewCode={composer.mode === 'motion' ? composer.selectedCode : null}
      />
      <View style={styles.messages}>
        <MessageList conversation={conversation} historyQuery={historyQuery} />
      </View>
      {renderComposer()}
    </Screen>
  );
}

const styles = StyleSheet.create({ messages: { flex: 1 } });
