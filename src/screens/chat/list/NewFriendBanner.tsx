import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import AvatarImage from '../../../components/AvatarImage';
import GradientBackground from '../../../components/GradientBackground';
import Touchable from '../../../components/Touchable';
import type { Conversation } from '../../../services/conversationUpdates';
import { createThemedStyles, useTheme } from '../../../theme';

type Props = { conversation: Conversation };

export default function NewFriendBanner({ conversation }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, partner, is_requester } = conversation;
  const title = t(
    is_requester ? 'chat.list.requestApproved' : 'chat.list.nowFriends',
    { nickname: partner.nickname },
  );

  return (
    <Touchable
      aria-label={`${title}. ${t('chat.list.sayHello')}`}
      onPress={() => navigation.navigate('ChatRoom', { conversationId: id })}
      style={styles.banner}
    >
      <GradientBackground
        colors={[colors.tint, colors.ownBubble]}
        direction="horizontal"
      />
      <View style={styles.circle} />
      <AvatarImage
        avatarHash={partner.avatar_hash}
        variant="wave"
        style={styles.avatar}
      />
      <AppText
        variant="caption"
        font="semibold"
        color="primaryText"
        style={styles.eyebrow}
      >
        {t('chat.list.newFriend')}
      </AppText>
      <AppText variant="button">{title}</AppText>
      <View style={styles.action}>
        <AppText variant="label" color="primaryText">
          {t('chat.list.sayHello')}
        </AppText>
        <ArrowRight size={16} color={colors.primaryText} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 108,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    paddingRight: 112,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  circle: {
    position: 'absolute',
    right: -14,
    bottom: -60,
    width: 148,
    height: 148,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  avatar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: -22,
    width: 96,
    height: 128,
  },
  eyebrow: { letterSpacing: 0.6 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
}));
