import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RequestDirection } from '../api/friendRequests';
import type { AvatarRouteParams } from './routes/avatarRoutes';
import type { ChatRouteParams } from './routes/chatRoutes';
import type { CommunityRouteParams } from './routes/communityRoutes';
import type { ModerationRouteParams } from './routes/moderationRoutes';
import type { OnboardingRouteParams } from './routes/onboardingRoutes';
import type { ProfileRouteParams } from './routes/profileRoutes';
import type { SafetyRouteParams } from './routes/safetyRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';
import type { ShopRouteParams } from './routes/shopRoutes';
import type { SocialRouteParams } from './routes/socialRoutes';

export type TabParamList = {
  MemberSearch: undefined;
  FriendRequests: { direction: RequestDirection } | undefined;
  Conversations: undefined;
  Community: undefined;
  MyPage: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AvatarRouteParams &
  ChatRouteParams &
  CommunityRouteParams &
  ModerationRouteParams &
  OnboardingRouteParams &
  ProfileRouteParams &
  SafetyRouteParams &
  SettingsRouteParams &
  ShopRouteParams &
  SocialRouteParams;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
