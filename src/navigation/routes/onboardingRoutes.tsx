import type { LegalDocumentName } from '../../api/legal';
import AccountStatusScreen from '../../screens/onboarding/AccountStatusScreen';
import CodeEntryScreen from '../../screens/onboarding/CodeEntryScreen';
import LegalDocumentScreen from '../../screens/onboarding/LegalDocumentScreen';
import RegistrationScreen from '../../screens/onboarding/RegistrationScreen';
import WelcomeScreen from '../../screens/onboarding/WelcomeScreen';
import { Stack } from '../stack';

export type OnboardingRouteParams = {
  Welcome: undefined;
  CodeEntry: { identifier: string };
  Registration: undefined;
  LegalDocument: { document: LegalDocumentName };
  AccountStatus: undefined;
};

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </Stack.Group>
);

export const registrationRoutes = (
  <Stack.Screen name="Registration" component={RegistrationScreen} />
);

export const accountStatusRoutes = (
  <Stack.Screen name="AccountStatus" component={AccountStatusScreen} />
);

/** Available in every account state. */
export const legalRoutes = (
  <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
);
