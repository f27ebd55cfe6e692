// A browser has no keychain to keep a device secret in, so it always asks for the PIN.
export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export const passBiometrics = hasBiometrics;
