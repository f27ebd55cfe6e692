import { passBiometrics } from '@/lib/biometrics';
import { accountSecrets } from '@/lib/storage/account';
import { createAccountStore } from '@/lib/storage/account-store';

/** Which of the account's enrolled devices this one is. */
export const thisDevice = createAccountStore<string | null>('wallet-device', null);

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
