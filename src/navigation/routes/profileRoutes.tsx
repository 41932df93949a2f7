export type ProfileRouteParams = {
  ProfileEditor: undefined;
  PhotoManager: undefined;
  ProfilePreview: undefined;
  AgeVerification: undefined;
};

export const profileRoutes = <></>;
