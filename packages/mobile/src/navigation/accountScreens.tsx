// The screens of signing in, settings and moderation.
import { CaseScreen } from '../screens/admin/Moderation/CaseScreen';
import { ModerationScreen } from '../screens/admin/Moderation/ModerationScreen';
import { CheckEmailScreen } from '../screens/auth/CheckEmailScreen';
import { OnboardingScreen } from '../screens/auth/Onboarding/OnboardingScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/Welcome/WelcomeScreen';
import { CreditsScreen } from '../screens/main/Settings/CreditsScreen';
import { PasswordScreen } from '../screens/main/Settings/PasswordScreen';
import { PrivacyScreen } from '../screens/main/Settings/PrivacyScreen';
import { ProfileScreen } from '../screens/main/Settings/ProfileScreen';
import type { Schemas } from '../services/schemas';
import { Stack } from './stack';

export { SettingsScreen as SettingsTab } from '../screens/main/Settings/SettingsScreen';

export type AccountParamList = {
  Welcome: undefined;
  SignUp: { email: string };
  CheckEmail: { email: string; purpose: Schemas['MagicLinkPurpose'] };
  Onboarding: undefined;
  Profile: undefined;
  Password: undefined;
  Privacy: undefined;
  Credits: undefined;
  ModerationQueue: undefined;
  ModerationCase: { incidentId: string };
};

export function renderAccountScreens(user: Schemas['User']) {
  return (
    <Stack.Group>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      {user.role === 'moderator' && (
        <>
          <Stack.Screen name="ModerationQueue" component={ModerationScreen} />
          <Stack.Screen name="ModerationCase" component={CaseScreen} />
        </>
      )}
    </Stack.Group>
  );
}

export function renderSignedOutScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
    </Stack.Group>
  );
}

/** The only screens of a user until `isOnboarded` is set. */
export function renderOnboardingScreens() {
  return <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
}
