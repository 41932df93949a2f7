import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadMessageCount } from '../api/conversations';
import { useIncomingRequestCount } from '../api/friendRequests';
import { createThemedStyles } from '../theme';
import TabBarItem from './TabBarItem';
import type { TabParamList } from './types';

const TABS = {
  MemberSearch: { icon: Search, labelKey: 'common.tabs.search' },
  FriendRequests: { icon: HeartHandshake, labelKey: 'common.tabs.requests' },
  Conversations: { icon: MessageCircle, labelKey: 'common.tabs.chats' },
  Community: { icon: UsersRound, labelKey: 'common.tabs.community' },
  MyPage: { icon: CircleUserRound, labelKey: 'common.tabs.me' },
} as const;

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCounts: Partial<Record<keyof TabParamList, number>> = {
    FriendRequests: useIncomingRequestCount(),
    Conversations: useUnreadMessageCount(),
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        return (
          <TabBarItem
            key={route.key}
            icon={TABS[name].icon}
            label={t(TABS[name].labelKey)}
            badgeCount={badgeCounts[name] ?? 0}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
