import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** True where a fingerprint or face is enrolled that the system rates as strong enough for payments. */
export async function hasBiometrics(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

/** The phone's own passcode is no fallback, because the wallet's PIN is. */
export async function passBiometrics(promptMessage: string, cancelLabel: string): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel,
    fallbackLabel: '',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return success;
}
