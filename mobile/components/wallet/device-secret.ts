import { passBiometrics } from '@/lib/biometrics';
import { accountSecrets } from '@/lib/storage/account';
import { thisDevice } from '@/stores/wallet';

export async function keepDeviceSecret(id: string, secret: string): Promise<void> {
  await accountSecrets().setItem('deviceSecret', secret);
  await thisDevice.update(() => id);
}

export async function dropDeviceSecret(): Promise<void> {
  await thisDevice.update(() => null);
  await accountSecrets().removeItem('deviceSecret');
}

/** Null when biometrics are off, fail or are declined. */
export async function unlockDeviceSecret(): Promise<string | null> {
  const isUnlocked = (await thisDevice.read()) !== null && (await passBiometrics('Confirm it is you', 'Use PIN'));
  return isUnlocked ? accountSecrets().getItem('deviceSecret') : null;
}
