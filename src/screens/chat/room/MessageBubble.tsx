import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useMotionName } from '../../../api/avatars';
import AppText from '../../../components/AppText';
import AvatarImage from '../../../components/AvatarImage';
import GradientBackground from '../../../components/GradientBackground';
import PrivatePhoto from '../../../components/photos/PrivatePhoto';
import Touchable from '../../../components/Touchable';
import type { DisplayContent } from '../../../services/messageHistory';
import { createThemedStyles, type Theme, useTheme } from '../../../theme';
import { useContentDescription } from './useContentDescription';

type Props = {
  content: DisplayContent;
  variant: 'partner' | 'own' | 'unsent';
  senderName: string;
  avatarHash: string | null;
  onPress?: () => void;
  onLongPress: () => void;
};

function getMotionGradient(
  { scheme, colors, backdrops }: Theme,
  isPartner: boolean,
): string[] {
  if (scheme === 'dark') {
    return isPartner
      ? [colors.fill, colors.outline]
      : [colors.ownBubble, colors.tintBorder];
  }
  return [isPartner ? backdrops.sky : colors.ownBubble, backdrops.butter];
}

export default function MessageBubble({
  content,
  variant,
  senderName,
  avatarHash,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const getMotionName = useMotionName();
  const describeContent = useContentDescription();
  const description = describeContent(content);
  const { body, motion_code, photo_id } = content;

  function renderContent(): ReactElement {
    if (body !== null) {
      return <AppText style={styles.padded}>{body}</AppText>;
    }
    if (motion_code) {
      const gradient = getMotionGradient(theme, variant === 'partner');
      return (
        <View style={styles.motion}>
          {variant !== 'unsent' && (
            <GradientBackground direction="horizontal" colors={gradient} />
          )}
          <View style={styles.motionName}>
            <AppText variant="caption" color="textSecondary">
              {t('chat.message.motion')}
            </AppText>
            <AppText variant="label">{getMotionName(motion_code)}</AppText>
          </View>
          <AvatarImage
            avatarHash={avatarHash}
            variant={motion_code}
            style={styles.motionImage}
          />
        </View>
      );
    }
    if (photo_id) {
      return <PrivatePhoto photoId={photo_id} style={styles.photo} />;
    }
    return (
      <View style={[styles.padded, styles.locked]}>
        <Lock size={15} color={theme.colors.textSecondary} />
        <AppText color="textSecondary" style={styles.lockedText}>
          {description}
        </AppText>
      </View>
    );
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') {
      onLongPress();
    }
  }

  return (
    <Touchable
      feedback="fade"
      aria-label={`${senderName}: ${description}`}
      accessibilityActions={[
        { name: 'longpress', label: t('chat.message.options') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      hitSlop={3}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.bubble, styles[variant]]}
    >
      {renderContent()}
    </Touchable>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: 264,
    overflow: 'hidden',
    borderRadius: 18,
  },
  partner: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.fill,
  },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.ownBubble,
  },
  unsent: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
  },
  padded: { paddingHorizontal: 14, paddingVertical: 9 },
  motion: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minWidth: 176,
    minHeight: 96,
  },
  motionName: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'center',
    paddingLeft: 14,
  },
  motionImage: {
    width: 84,
    height: 112,
    marginBottom: -16,
    marginHorizontal: spacing.sm,
  },
  photo: { width: 168, height: 210 },
  locked: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lockedText: { flexShrink: 1 },
}));
