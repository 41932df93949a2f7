import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { useCatalogNames } from '../../api/catalog';
import type { MemberCard } from '../../api/memberCards';
import AppText from '../../components/AppText';
import MemberPortrait from '../../components/MemberPortrait';
import { useCardTexts } from '../../components/members/useCardTexts';
import { createThemedStyles, useTheme } from '../../theme';

const PORTRAIT_SIZE = 38;

export default function ScoreBreakdown({
  member,
}: {
  member: MemberCard;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const prefecture = useCatalogNames().getPrefectureName(member.prefecture);
  const { tag_points, purpose_points, prefecture_points, score } = member;
  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('common.matchScore', { score })}
        style={styles.summary}
      >
        <MemberPortrait
          member={useCurrentUser()}
          size={PORTRAIT_SIZE}
          style={styles.portrait}
        />
        <MemberPortrait
          member={member}
          size={PORTRAIT_SIZE}
          style={[styles.portrait, styles.overlapping]}
        />
        <AppText
          variant="display"
          color="primaryText"
          align="right"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {score}
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
          >
            {t('search.match.outOf')}
          </AppText>
        </AppText>
      </View>
      <AppText role="heading" variant="label">
        {t('search.match.title')}
      </AppText>
      <ScoreRow
        label={useCardTexts(member).sharedTagCount}
        points={tag_points}
      />
      <ScoreRow
        label={t(
          purpose_points > 0
            ? 'search.match.samePurpose'
            : 'search.match.otherPurpose',
        )}
        points={purpose_points}
      />
      <ScoreRow
        label={
          prefecture_points > 0
            ? t('search.match.samePrefecture', { prefecture })
            : t('search.match.otherPrefecture')
        }
        points={prefecture_points}
      />
    </View>
  );
}

function ScoreRow({
  label,
  points,
}: {
  label: string;
  points: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      {points > 0 ? (
        <Check size={15} strokeWidth={2.6} color={colors.success} />
      ) : (
        <Minus size={15} color={colors.textSecondary} />
      )}
      <AppText
        variant="secondary"
        color={points > 0 ? 'text' : 'textSecondary'}
        style={styles.fill}
      >
        {label}
      </AppText>
      <AppText
        variant="secondary"
        font="semibold"
        color="textSecondary"
      >{`+${points}`}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    ...shadows.card,
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', alignItems: 'center' },
  portrait: { borderWidth: 2, borderColor: colors.surface },
  overlapping: { marginLeft: -12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  fill: { flex: 1 },
}));
