import type { BoardId } from '../../api/community';
import type { ReportTargetKind } from '../../api/reports';
import BoardPostsScreen from '../../screens/community/BoardPostsScreen';
import BoardsScreen from '../../screens/community/BoardsScreen';
import PostComposerScreen from '../../screens/community/PostComposerScreen';
import PostDetailScreen from '../../screens/community/PostDetailScreen';
import BlockConfirmationScreen from '../../screens/safety/BlockConfirmationScreen';
import BlockedMembersScreen from '../../screens/safety/BlockedMembersScreen';
import EndedConnectionsScreen from '../../screens/safety/EndedConnectionsScreen';
import ReportFormScreen from '../../screens/safety/ReportFormScreen';
import { OVERLAY_OPTIONS, Stack } from '../stack';

export type CommunityRouteParams = {
  Boards: undefined;
  BoardPosts: { board: BoardId };
  PostComposer: { board?: BoardId };
  PostDetail: { postId: string; shouldFocusReply?: boolean };
  BlockedMembers: undefined;
  EndedConnections: undefined;
  ReportForm: {
    targetKind: ReportTargetKind;
    targetRef: string;
    memberId: string;
    nickname: string;
    /** Omits the offer to block. */
    isBlocked?: boolean;
  };
  BlockConfirmation: { memberId: string; nickname: string };
};

export const communityRoutes = (
  <>
    <Stack.Group>
      <Stack.Screen name="Boards" component={BoardsScreen} />
      <Stack.Screen name="BoardPosts" component={BoardPostsScreen} />
      <Stack.Screen name="PostComposer" component={PostComposerScreen} />
      <Stack.Screen
        name="PostDetail"
        component={PostDetailScreen}
        getId={({ params }) => params.postId}
      />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen
        name="EndedConnections"
        component={EndedConnectionsScreen}
      />
    </Stack.Group>
    <Stack.Group screenOptions={OVERLAY_OPTIONS}>
      <Stack.Screen name="ReportForm" component={ReportFormScreen} />
      <Stack.Screen
        name="BlockConfirmation"
        component={BlockConfirmationScreen}
      />
    </Stack.Group>
  </>
);
