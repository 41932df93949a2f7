import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MemberCard } from '../../api/memberCards';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import StageBadge from '../StageBadge';
import StatusBadge from '../StatusBadge';
import FavoriteButton from './FavoriteButton';
import MemberCover from './MemberCover';
import MemberName from './MemberName';
import SharedTagCount from './SharedTagCount';
import { useCardTexts } from './useCardTexts';

const COVER_ASPECT_RATIO = 173 / 184;
/** In a narrower window, a nickname of five kana needs smaller type and padding. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

type Props = { member: MemberCard };

export default function MemberGridCard({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = useCardTexts(member);
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <View>
      <Card
        testID="member-card"
        hasPadding={false}
        accessibilityLabel={texts.accessibilityLabel}
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: member.id })
        }
      >
        <MemberCover member={member} variant="card" style={styles.cover}>
          <View style={styles.stage}>
            {member.stage === 'requested' ? (
              <StatusBadge label={t('search.card.requested')} icon={Clock} />
            ) : (
              member.stage && <StageBadge stage={member.stage} />
            )}
          </View>
        </MemberCover>
        <View style={[styles.texts, isNarrow && styles.narrowTexts]}>
          <MemberName member={member} size={isNarrow ? 'small' : 'regular'} />
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {texts.subtitle}
          </AppText>
          <SharedTagCount
            label={texts.sharedTagCount}
            hasSharedTags={member.shared_tags.length > 0}
          />
        </View>
      </Card>
      {/* A sibling of the card: screen readers cannot reach a button inside a button. */}
      <FavoriteButton member={member} isCompact style={styles.favorite} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  stage: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    alignItems: 'flex-start',
  },
  texts: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  narrowTexts: { paddingHorizontal: spacing.sm },
  favorite: { position: 'absolute', top: 0, right: 0 },
});
