import type { BoardId } from '../../api/community';
import BoardPostsScreen from '../../screens/community/BoardPostsScreen';
import BoardsScreen from '../../screens/community/BoardsScreen';
import PostComposerScreen from '../../screens/community/PostComposerScreen';
import PostDetailScreen from '../../screens/community/PostDetailScreen';
import { Stack } from '../stack';

export type CommunityRouteParams = {
  Boards: undefined;
  BoardPosts: { board: BoardId };
  PostComposer: { board?: BoardId };
  PostDetail: { postId: string; shouldFocusReply?: boolean };
};

export const communityRoutes = (
  <Stack.Group>
    <Stack.Screen name="Boards" component={BoardsScreen} />
    <Stack.Screen name="BoardPosts" component={BoardPostsScreen} />
    <Stack.Screen name="PostComposer" component={PostComposerScreen} />
    <Stack.Screen
      name="PostDetail"
      component={PostDetailScreen}
      getId={({ params }) => params.postId}
    />
  </Stack.Group>
);
