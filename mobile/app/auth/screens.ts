import type { Screens } from '@/app/navigation/area';
import { OnboardingScreen } from './OnboardingScreen';
import type { AuthGates } from './routes';
import { SignInScreen } from './SignInScreen';

export const authScreens: Screens<AuthGates> = {
  SignIn: () => SignInScreen,
  Onboarding: () => OnboardingScreen,
};
