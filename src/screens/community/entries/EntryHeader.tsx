import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../api/account';
import { type Entry, getEntryKind } from '../../../api/community';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import MemberPortrait from '../../../components/MemberPortrait';
import Touchable from '../../../components/Touchable';
import VerifiedMark from '../../../components/VerifiedMark';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/format';

export const PORTRAIT_SIZE = 40;
export const PORTRAIT_GAP = 10;

type Props = { entry: Entry; onOpenActions: (entry: Entry) => void };

export default function EntryHeader({
  entry,
  onOpenActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author } = entry;
  const { nickname } = author;
  const isOwn = author.id === useCurrentUser().id;

  function openProfile(): void {
    if (isOwn) {
      navigation.navigate('ProfilePreview');
    } else {
      navigation.navigate('MemberProfile', { memberId: author.id });
    }
  }

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('community.entry.openProfile', { nickname })}
        hitSlop={2}
        onPress={openProfile}
      >
        <MemberPortrait member={author} size={PORTRAIT_SIZE} />
      </Touchable>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="label" numberOfLines={1} style={styles.nickname}>
            {nickname}
          </AppText>
          {author.is_verified && <VerifiedMark size={15} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {'board' in entry && (
            <>
              <AppText variant="caption" font="semibold" color="primaryText">
                {t(`community.boards.${entry.board}.name`)}
              </AppText>
              {'  ·  '}
            </>
          )}
          {formatRelativeTime(entry.created_at)}
        </AppText>
      </View>
      <IconButton
        icon={isOwn ? Trash : Flag}
        variant="plain"
        accessibilityLabel={
          isOwn
            ? t(`community.entry.${getEntryKind(entry)}.delete`)
            : t('community.entry.reportOrBlock', { nickname })
        }
        onPress={() => onOpenActions(entry)}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: PORTRAIT_GAP,
    minHeight: MIN_TOUCH_TARGET,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nickname: { flexShrink: 1 },
  action: { marginRight: -10 },
});
