import type { SupportTopic } from '../../api/support';
import AccountDeletionScreen from '../../screens/settings/AccountDeletionScreen';
import HelpScreen from '../../screens/settings/HelpScreen';
import IdentifierChangeScreen from '../../screens/settings/IdentifierChangeScreen';
import IdentifierConfirmationScreen from '../../screens/settings/IdentifierConfirmationScreen';
import PreferencesScreen from '../../screens/settings/PreferencesScreen';
import SignedInDevicesScreen from '../../screens/settings/SignedInDevicesScreen';
import SupportRequestScreen from '../../screens/settings/SupportRequestScreen';
import type { SignInMethod } from '../../utils/identifier';
import { Stack } from '../stack';

export type SettingsRouteParams = {
  Preferences: undefined;
  IdentifierChange: { method: SignInMethod };
  IdentifierConfirmation: { identifier: string };
  SignedInDevices: undefined;
  Help: undefined;
  SupportRequest:
    | { tab?: 'form' | 'history'; topic?: SupportTopic; body?: string }
    | undefined;
  AccountDeletion: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
    <Stack.Screen name="IdentifierChange" component={IdentifierChangeScreen} />
    <Stack.Screen
      name="IdentifierConfirmation"
      component={IdentifierConfirmationScreen}
    />
    <Stack.Screen name="SignedInDevices" component={SignedInDevicesScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
  </Stack.Group>
);

/** Also available to suspended and removed accounts. */
export const accountSupportRoutes = (
  <Stack.Group>
    <Stack.Screen name="SupportRequest" component={SupportRequestScreen} />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
  </Stack.Group>
);
