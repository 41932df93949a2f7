import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCreateReply } from '../../api/community';
import AppText from '../../components/AppText';
import ComposerInput from '../../components/ComposerInput';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import { createThemedStyles } from '../../theme';
import { formatNumber } from '../../utils/format';
import { countCodePoints, isBlank } from '../../utils/text';
import { useEntryDraft } from './useEntryDraft';

const MAX_REPLY_LENGTH = 1000;

type Props = { postId: string; hasAutoFocus: boolean; onSent: () => void };

export default function ReplyComposer({
  postId,
  hasAutoFocus,
  onSent,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const draft = useEntryDraft(postId, MAX_REPLY_LENGTH);
  const creation = useCreateReply(postId);
  const length = countCodePoints(draft.text);

  function submitReply(): void {
    draft.submitDraft(async request => {
      await creation.mutateAsync(request);
      onSent();
    });
  }

  return (
    <View style={styles.composer}>
      {length > 0 && (
        <View style={styles.row}>
          <View style={styles.error}>
            <FieldError message={draft.error} />
          </View>
          <AppText
            aria-label={t('common.characterCount', {
              length,
              limit: MAX_REPLY_LENGTH,
            })}
            variant="caption"
            color={length > MAX_REPLY_LENGTH ? 'error' : 'textSecondary'}
          >
            {`${formatNumber(length)}/${formatNumber(MAX_REPLY_LENGTH)}`}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.input}>
          <ComposerInput
            label={t('community.writeReply')}
            value={draft.text}
            hasAutoFocus={hasAutoFocus}
            onChangeText={draft.changeText}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={t('community.sendReply')}
          isDisabled={isBlank(draft.text) || creation.isPending}
          onPress={submitReply}
        />
      </View>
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
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  error: { flex: 1 },
  input: { flex: 1 },
}));
