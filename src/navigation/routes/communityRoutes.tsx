export type CommunityRouteParams = {
  PostDetail: { postId: string };
  BlockedMembers: undefined;
  EndedConnections: undefined;
  ReportForm: {
    targetKind: 'profile' | 'message' | 'post' | 'reply' | 'photo';
    targetRef: string;
    memberId: string;
    nickname: string;
  };
  BlockConfirmation: { memberId: string; nickname: string };
};

export const communityRoutes = <></>;
