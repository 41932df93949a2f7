import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import ConversationsScreen from '../screens/chat/ConversationsScreen';
import CommunityScreen from '../screens/community/CommunityScreen';
import MyPageScreen from '../screens/profile/MyPageScreen';
import FriendRequestsScreen from '../screens/requests/FriendRequestsScreen';
import MemberSearchScreen from '../screens/search/MemberSearchScreen';
import TabBar from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export default function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="MemberSearch" component={MemberSearchScreen} />
      <Tab.Screen name="FriendRequests" component={FriendRequestsScreen} />
      <Tab.Screen name="Conversations" component={ConversationsScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
