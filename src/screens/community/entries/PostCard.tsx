import { useNavigation } from '@react-navigation/native';
import ReplyIcon from 'lucide-react-native/icons/reply';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Entry, isPublished, type Post } from '../../../api/community';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import MemberPortrait from '../../../components/MemberPortrait';
import TextLink from '../../../components/TextLink';
import Touchable from '../../../components/Touchable';
import { createThemedStyles, MIN_TOUCH_TARGET } from '../../../theme';
import { formatCount } from '../formatCount';
import EntryHeader from './EntryHeader';
import EntryStatus from './EntryStatus';

const PREVIEW_LINE_COUNT = 5;

type Props = { post: Post; onOpenActions: (entry: Entry) => void };

function PostCard({ post, onOpenActions }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPost(shouldFocusReply: boolean): void {
    navigation.navigate('PostDetail', { postId: post.id, shouldFocusReply });
  }

  return (
    <Card testID="post-card" style={styles.card}>
      <EntryHeader entry={post} onOpenActions={onOpenActions} />
      <Touchable
        feedback="fade"
        onPress={() => openPost(false)}
        style={styles.body}
      >
        <AppText numberOfLines={PREVIEW_LINE_COUNT}>{post.body}</AppText>
      </Touchable>
      <EntryStatus entry={post} />
      {isPublished(post) && (
        <View style={styles.footer}>
          <Touchable
            feedback="fade"
            hitSlop={8}
            onPress={() => openPost(false)}
            style={styles.replies}
          >
            {post.recent_repliers.length > 0 && (
              <View style={styles.portraits}>
                {post.recent_repliers.map(member => (
                  <MemberPortrait
                    key={member.id}
                    member={member}
                    size={28}
                    style={styles.portrait}
                  />
                ))}
              </View>
            )}
            <AppText variant="secondary" color="textSecondary">
              {post.reply_count === 0
                ? t('community.noReplies')
                : formatCount('replies', post.reply_count)}
            </AppText>
          </Touchable>
          <TextLink
            label={t('community.reply')}
            accessibilityLabel={t('community.replyTo', {
              nickname: post.author.nickname,
            })}
            icon={ReplyIcon}
            onPress={() => openPost(true)}
          />
        </View>
      )}
    </Card>
  );
}

export default memo(PostCard);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 9 },
  body: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 6,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  replies: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
  },
  portraits: { flexDirection: 'row', paddingLeft: spacing.sm },
  portrait: { marginLeft: -10, borderWidth: 2, borderColor: colors.surface },
}));
