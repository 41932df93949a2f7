import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogNames } from '../../api/catalog';
import type { FriendRequest } from '../../api/friendRequests';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import MemberCover from '../../components/members/MemberCover';
import MemberName from '../../components/members/MemberName';
import SharedTagCount from '../../components/members/SharedTagCount';
import { useCardTexts } from '../../components/members/useCardTexts';
import Touchable from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme';
import { formatRelativeTime } from '../../utils/format';

type Props = { request: FriendRequest; actions: ReactNode };

export default function FriendRequestCard({
  request,
  actions,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTagName } = useCatalogNames();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? undefined : 1;
  const texts = useCardTexts(request);
  const openMemberProfile = (): void =>
    navigation.navigate('MemberProfile', { memberId: request.id });
  return (
    <Card
      testID="request-card"
      style={[styles.card, isLargeText && styles.stacked]}
    >
      <Touchable
        aria-hidden
        onPress={openMemberProfile}
        style={isLargeText ? styles.coverRow : styles.coverColumn}
      >
        <MemberCover member={request} variant="wave" style={styles.cover} />
      </Touchable>
      <View style={[styles.details, !isLargeText && styles.detailsColumn]}>
        <Touchable
          aria-label={texts.accessibilityLabel}
          feedback="fade"
          onPress={openMemberProfile}
          style={styles.texts}
        >
          <MemberName member={request} />
          <View style={[styles.subtitleRow, isLargeText && styles.wrapping]}>
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={lineCount}
              style={styles.subtitle}
            >
              {texts.subtitle}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatRelativeTime(request.requested_at)}
            </AppText>
          </View>
          <SharedTagCount
            label={texts.sharedTagCount}
            hasSharedTags={request.shared_tags.length > 0}
          />
          <AppText variant="secondary" numberOfLines={lineCount}>
            {request.shared_tags
              .map(getTagName)
              .join(t('search.card.listSeparator'))}
          </AppText>
        </Touchable>
        {actions}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: 10 },
  stacked: { flexDirection: 'column' },
  coverRow: { height: 156 },
  coverColumn: { width: '35%', flexShrink: 1, minHeight: 156 },
  cover: { flex: 1, borderRadius: radii.input },
  details: { gap: spacing.sm },
  detailsColumn: { flex: 1, minWidth: 174 },
  texts: { flexGrow: 1, paddingTop: 2 },
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingRight: 2,
  },
  subtitle: { flexShrink: 1 },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
}));
