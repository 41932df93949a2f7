import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMotionName } from '../../api/avatars';
import { createThemedStyles } from '../../theme';
import IconButton from '../IconButton';
import StageBadge from '../StageBadge';
import StageIndicator from '../StageIndicator';
import type { Stage } from '../stagePaths';
import MemberAvatar from './MemberAvatar';
import SceneBackdrop from './SceneBackdrop';

const HEIGHTS = { regular: 190, compact: 140 };

export type SceneMotion = {
  code: string;
  /** A new key plays the same motion again. */
  key: string;
};

type Props = {
  partnerId: string;
  selfId: string;
  stage: Stage;
  partnerMotion?: SceneMotion | null;
  selfMotion?: SceneMotion | null;
  size: keyof typeof HEIGHTS | 'collapsed';
  /** Adds a button that collapses and expands the scene. */
  onToggle?: () => void;
};

export default function AvatarScene({
  partnerId,
  selfId,
  stage,
  partnerMotion,
  selfMotion,
  size,
  onToggle,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getMotionName = useMotionName();

  if (size === 'collapsed') {
    return (
      <View style={[styles.card, styles.collapsedRow]}>
        <StageBadge stage={stage} />
        {onToggle && (
          <IconButton
            icon={ChevronDown}
            variant="plain"
            accessibilityLabel={t('avatar.scene.expand')}
            onPress={onToggle}
          />
        )}
      </View>
    );
  }

  const participants = [
    {
      memberId: partnerId,
      motion: partnerMotion,
      label: t('avatar.scene.partner'),
    },
    { memberId: selfId, motion: selfMotion, label: t('avatar.scene.self') },
  ];
  return (
    <View testID="avatar-scene" style={styles.card}>
      <View style={[styles.participants, { height: HEIGHTS[size] }]}>
        <SceneBackdrop stage={stage} />
        {participants.map(({ memberId, motion, label }) => (
          <View key={memberId} style={styles.participant}>
            <MemberAvatar
              memberId={memberId}
              crop="scene"
              height={HEIGHTS[size]}
              motion={motion?.code}
              playKey={motion?.key}
              accessibilityLabel={
                motion ? `${label}: ${getMotionName(motion.code)}` : label
              }
            />
          </View>
        ))}
        {onToggle && (
          <IconButton
            icon={ChevronUp}
            variant="plain"
            accessibilityLabel={t('avatar.scene.collapse')}
            onPress={onToggle}
            style={styles.collapseButton}
          />
        )}
      </View>
      {size === 'regular' && (
        <View style={styles.stages}>
          <StageIndicator stage={stage} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  collapsedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
    paddingLeft: spacing.md,
  },
  participants: { flexDirection: 'row', justifyContent: 'center' },
  participant: { flex: 1, alignItems: 'center' },
  collapseButton: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: -22,
  },
  stages: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
