import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRelationship } from '../../../api/relationships';
import AppText from '../../../components/AppText';
import ScreenHeader from '../../../components/ScreenHeader';
import Touchable from '../../../components/Touchable';
import VerifiedMark from '../../../components/VerifiedMark';
import type { Conversation } from '../../../services/conversationUpdates';
import { MIN_TOUCH_TARGET, spacing, useTheme } from '../../../theme';
import ChatMenu from './ChatMenu';
import { useIsPartnerTyping } from './useTyping';

type Props = {
  conversation: Conversation;
  onShareFacePhoto: (photoId: string) => void;
};

export default function ChatHeader({
  conversation,
  onShareFacePhoto,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id, partner, stage, is_muted } = conversation;
  const isTyping = useIsPartnerTyping(id);
  const friendsSince = useRelationship(partner.id).data?.friends_since;

  function getSubtitle(): string {
    if (isTyping) {
      return t('chat.room.typing');
    }
    // A compact or collapsed scene has no stage indicator.
    if (stage !== 'friend' || !friendsSince) {
      return t(`common.stages.${stage}`);
    }
    const count = differenceInCalendarDays(new Date(), friendsSince);
    return count > 0
      ? t('chat.room.friendsFor', { count })
      : t('chat.room.friendsSinceToday');
  }

  return (
    <ScreenHeader
      trailing={
        <ChatMenu
          conversation={conversation}
          onShareFacePhoto={onShareFacePhoto}
        />
      }
    >
      <Touchable
        feedback="fade"
        aria-label={t('chat.room.viewPartnerProfile', {
          nickname: partner.nickname,
        })}
        onPress={() =>
          navigation.navigate('MemberProfile', { memberId: partner.id })
        }
        style={styles.title}
      >
        <View style={styles.nameLine}>
          <AppText
            variant="header"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.nickname}
          >
            {partner.nickname}
          </AppText>
          {partner.is_verified && <VerifiedMark size={18} />}
          {is_muted && <BellOff size={15} color={colors.textSecondary} />}
        </View>
        <AppText
          variant="caption"
          color={isTyping ? 'primaryText' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {getSubtitle()}
        </AppText>
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  title: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.xs,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nickname: { flexShrink: 1 },
});
