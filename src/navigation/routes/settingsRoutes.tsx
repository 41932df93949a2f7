export type SettingsRouteParams = {
  Preferences: undefined;
  Help: undefined;
  SupportRequest: undefined;
  AccountDeletion: undefined;
};

export const settingsRoutes = <></>;

/** Also available to suspended and removed accounts. */
export const accountSupportRoutes = <></>;
