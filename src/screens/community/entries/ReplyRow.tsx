import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Entry, Reply } from '../../../api/community';
import AppText from '../../../components/AppText';
import { createThemedStyles } from '../../../theme';
import EntryHeader, { PORTRAIT_GAP, PORTRAIT_SIZE } from './EntryHeader';
import EntryStatus from './EntryStatus';

type Props = { reply: Reply; onOpenActions: (entry: Entry) => void };

function ReplyRow({ reply, onOpenActions }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID="reply-row" style={styles.row}>
      <EntryHeader entry={reply} onOpenActions={onOpenActions} />
      <View style={styles.content}>
        <AppText selectable>{reply.body}</AppText>
        <EntryStatus entry={reply} />
      </View>
    </View>
  );
}

export default memo(ReplyRow);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { paddingTop: spacing.sm, paddingHorizontal: 15 },
  content: {
    marginLeft: PORTRAIT_SIZE + PORTRAIT_GAP,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
