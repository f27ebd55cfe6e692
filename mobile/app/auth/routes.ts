/** Shown outside the signed-in screens, so they have no path. */
export type AuthGates = { SignIn: undefined; Onboarding: undefined };
