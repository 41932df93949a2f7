import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ComposerInput from '../../../components/ComposerInput';
import FieldError from '../../../components/FieldError';
import { useRealtime } from '../../../context/RealtimeContext';
import { useDraft } from '../../../hooks/useDraft';
import type { Conversation } from '../../../services/conversationUpdates';
import { createThemedStyles } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { countCodePoints, isBlank } from '../../../utils/text';
import ComposerRow from './ComposerRow';
import { useTypingEmitter } from './useTyping';

const MAX_MESSAGE_LENGTH = 1000;
const COUNTER_THRESHOLD = 900;

type Props = {
  conversation: Conversation;
  hasAutoFocus: boolean;
  /** Resolves to false when the text must stay in the input. */
  onSend: (body: string) => Promise<boolean>;
  onShowMotions: () => void;
};

/** Only this component subscribes to the draft, so typing re-renders no bubble. */
export default function TextComposer({
  conversation,
  hasAutoFocus,
  onSend,
  onShowMotions,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { drafts } = useRealtime();
  const { id, partner } = conversation;
  const text = useDraft(id);
  const emitTyping = useTypingEmitter(id);
  const length = countCodePoints(text.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const label = t('chat.composer.label', { nickname: partner.nickname });

  function changeText(newText: string): void {
    drafts.setDraft(id, newText);
    if (!isBlank(newText)) {
      emitTyping();
    }
  }

  async function sendDraft(): Promise<void> {
    // Reading the store instead of `text` makes a double tap send once.
    const draft = drafts.getDraft(id);
    drafts.setDraft(id, '');
    if (!isBlank(draft) && !(await onSend(draft.trim()))) {
      drafts.setDraft(id, draft + drafts.getDraft(id));
    }
  }

  return (
    <View style={styles.composer}>
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.limitRow}>
          <View style={styles.error}>
            {isTooLong && (
              <FieldError message={t('chat.refusals.body_too_long')} />
            )}
          </View>
          <AppText
            variant="caption"
            color={isTooLong ? 'error' : 'textSecondary'}
          >
            {`${formatNumber(length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
          </AppText>
        </View>
      )}
      <ComposerRow
        modeButton={{
          icon: SmilePlus,
          label: t('chat.composer.showMotions'),
          onPress: onShowMotions,
        }}
        canSend={length > 0 && !isTooLong}
        onSend={sendDraft}
      >
        <ComposerInput
          label={label}
          placeholder={t('chat.composer.placeholder')}
          value={text}
          hasAutoFocus={hasAutoFocus}
          onChangeText={changeText}
        />
      </ComposerRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  composer: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  limitRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  error: { flex: 1 },
}));
