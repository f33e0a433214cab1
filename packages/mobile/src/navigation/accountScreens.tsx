// The screens of signing in, settings and moderation.
import type { Schemas } from '../services/schemas';
import { Stack } from './stack';

export type AccountParamList = {
  Welcome: undefined;
  SignUp: undefined;
  CheckEmail: { email: string };
  Onboarding: undefined;
  ModerationQueue: undefined;
};

export function renderAccountScreens(user: Schemas['User']) {
  return <Stack.Group navigationKey={user.role}>{null}</Stack.Group>;
}

const Blank = () => null;

export const SettingsTab = Blank;

export function renderSignedOutScreens() {
  return <Stack.Screen name="Welcome" component={Blank} />;
}

/** The only screens of a user until `isOnboarded` is set. */
export function renderOnboardingScreens() {
  return <Stack.Screen name="Onboarding" component={Blank} />;
}
