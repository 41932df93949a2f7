import AccountStatusScreen from '../../screens/onboarding/AccountStatusScreen';
import RegistrationScreen from '../../screens/onboarding/RegistrationScreen';
import WelcomeScreen from '../../screens/onboarding/WelcomeScreen';
import { Stack } from '../stack';

export type OnboardingRouteParams = {
  Welcome: undefined;
  CodeEntry: { identifier: string };
  Registration: undefined;
  LegalDocument: { document: 'terms' | 'privacy' };
  AccountStatus: undefined;
};

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Group>
);

export const registrationRoutes = (
  <Stack.Screen name="Registration" component={RegistrationScreen} />
);

export const accountStatusRoutes = (
  <Stack.Screen name="AccountStatus" component={AccountStatusScreen} />
);

/** Available in every account state. */
export const legalRoutes = <></>;
