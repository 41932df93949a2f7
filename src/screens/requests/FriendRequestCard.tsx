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
  const texts = useCardTexts(request);
  const openProfile = (): void =>
    navigation.navigate('MemberProfile', { memberId: request.id });
  return (
    <Card testID="request-card" style={styles.card}>
      <Touchable aria-hidden onPress={openProfile} style={styles.coverColumn}>
        <MemberCover member={request} variant="wave" style={styles.cover} />
      </Touchable>
      <View style={styles.details}>
        <Touchable
          aria-label={texts.accessibilityLabel}
          feedback="fade"
          onPress={openProfile}
          style={styles.texts}
        >
          <View style={styles.nameRow}>
            <MemberName member={request} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {formatRelativeTime(request.requested_at)}
            </AppText>
          </View>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {texts.subtitle}
          </AppText>
          <SharedTagCount
            label={texts.sharedTagCount}
            hasSharedTags={request.shared_tags.length > 0}
          />
          <AppText variant="secondary" numberOfLines={1}>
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
  coverColumn: { width: '35%', flexShrink: 1, minHeight: 156 },
  cover: { flex: 1, borderRadius: radii.input },
  details: { flex: 1, minWidth: 174, gap: spacing.sm },
  texts: { flexGrow: 1, paddingTop: 2 },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingRight: 2,
  },
  subtitle: { marginBottom: spacing.sm },
}));
