export type SocialRouteParams = {
  MemberProfile: { memberId: string };
  StageCelebration: {
    memberId: string;
    stage: 'friend' | 'special' | 'couple';
  };
  Favorites: undefined;
};

export const socialRoutes = <></>;
