import { screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { keychain } from 'expo-secure-store';
import { openApp, press, type } from '@/test/app';
import { api, lastCode, signUp } from '@/test/server';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(),
}));

const pin = '246810';
const keptSecrets = () => [...keychain.keys()].filter((key) => key.endsWith('deviceSecret'));

async function signUpWithBank(coins) {
  const account = await signUp({ coins });
  const { token, user } = account;
  await api('POST /me/code', { token, body: { purpose: 'pin' } });
  await api('PUT /wallet/pin', { token, body: { pin, code: await lastCode(user.contact) } });
  await api('PUT /wallet/bank', { token, body: { holderName: 'Ana Ruiz', iban: 'DE89370400440532013000', pin } });
  return account;
}

async function requestCashout(coins) {
  await screen.findByText(/^Bank account/);
  await type('Coins', coins);
  await press('Cash out');
  await press('Request cashout');
}

async function turnOnBiometrics(account) {
  authenticateAsync.mockResolvedValue({ success: true });
  await openApp({ as: account, link: 'wallet/security' });
  await press('Face or fingerprint', 'switch');
  await type('PIN', pin);
  await screen.findByRole('switch', { checked: true });
  await openApp({ link: 'wallet/cash-out' });
}

it('shows the balance and its transactions, and names the minimum for a cashout', async () => {
  await openApp({ as: await signUp({ coins: 300 }), link: 'wallet' });
  expect(await screen.findByLabelText('Balance: 300 coins ($3.00)')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Coins added, \+300 coins/ })).toBeOnTheScreen();
  await press('Cash out');
  await screen.findByText('Minimum');
  await type('Coins', '300');
  await press('Cash out');
  expect(await screen.findByText(/under the minimum 500 coins/)).toBeOnTheScreen();
});

it('confirms a cashout by biometrics, and by the PIN when they fail', async () => {
  const account = await signUpWithBank(2000);
  await turnOnBiometrics(account);
  await requestCashout('600');
  await screen.findByText('Waiting for approval');

  authenticateAsync.mockResolvedValue({ success: false });
  await openApp({ link: 'wallet/cash-out' });
  await requestCashout('500');
  await type('PIN', '000000');
  await screen.findByText('That PIN is wrong. 4 tries left.');
  await type('PIN', pin);
  await screen.findByText('Waiting for approval');
  expect(await api('GET /wallet', account)).toMatchObject({ pending: 1100, available: 900 });
});

it('drops a device secret that was revoked elsewhere, and asks for the PIN', async () => {
  const account = await signUpWithBank(1000);
  await turnOnBiometrics(account);
  expect(keptSecrets()).toHaveLength(1);
  const [device] = (await api('GET /wallet/security', account)).devices;
  await api(`DELETE /wallet/devices/${device.id}`, account);

  await requestCashout('500');
  await type('PIN', pin);
  await screen.findByText('Waiting for approval');
  await waitFor(() => expect(keptSecrets()).toEqual([]));
});
