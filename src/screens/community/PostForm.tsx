import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type BoardId, isPublished, useCreatePost } from '../../api/community';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import FieldError from '../../components/FieldError';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import TextField from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { spacing } from '../../theme';
import { isBlank } from '../../utils/text';
import { BOARD_IDS } from './BoardCover';
import { useEntryDraft } from './useEntryDraft';

const DRAFT_KEY = 'newPost';
const MAX_POST_LENGTH = 2000;

type Props = { header: ReactElement; initialBoard?: BoardId };

export default function PostForm({
  header,
  initialBoard,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const draft = useEntryDraft(DRAFT_KEY, MAX_POST_LENGTH);
  const creation = useCreatePost();
  const [board, setBoard] = useState(initialBoard);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitPost(): void {
    setHasSubmitted(true);
    if (!board) {
      return;
    }
    draft.submitDraft(async request => {
      const post = await creation.mutateAsync({ ...request, board });
      showToast(
        t(
          isPublished(post)
            ? 'community.composer.posted'
            : 'community.composer.held',
        ),
      );
      // The member may have closed the form during the request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  const footer = (
    <>
      {hasSubmitted && !board && (
        <FieldError message={t('community.composer.boardRequired')} />
      )}
      <Button
        label={t('community.composer.submit')}
        isDisabled={isBlank(draft.text)}
        isPending={creation.isPending}
        onPress={submitPost}
      />
    </>
  );
  return (
    <Screen
      isScrollable
      header={header}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.boards}>
        <SectionHeader title={t('community.composer.board')} />
        <ChipGroup>
          {BOARD_IDS.map(id => (
            <Chip
              key={id}
              label={t(`community.boards.${id}.name`)}
              isSelected={id === board}
              onPress={() => setBoard(id)}
            />
          ))}
        </ChipGroup>
      </View>
      <TextField
        multiline
        label={t('community.composer.body')}
        placeholder={
          board
            ? t(`community.boards.${board}.description`)
            : t('community.composer.placeholder')
        }
        value={draft.text}
        onChangeText={draft.changeText}
        error={draft.error}
        characterLimit={MAX_POST_LENGTH}
      />
      <Notice icon={ShieldCheck} message={t('community.composer.guidance')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.sm },
  boards: { gap: spacing.sm },
});
