import { type Client, type Demo, TEST_PIN } from '../testing/client';

export const TEST_IBAN = 'DE89370400440532013000';

export async function setPin(user: Client, pin = TEST_PIN) {
  await user.call('PUT /wallet/pin', { body: { pin, code: await user.freshCode('pin') } });
}

/** Needs `setPin` first. */
export function linkBank(user: Client, bank: object = { iban: TEST_IBAN }) {
  return user.call('PUT /wallet/bank', { body: { holderName: 'Sam Tester', pin: TEST_PIN, ...bank } });
}

/** A user with coins, a PIN and a bank account. */
export async function signUpWithBank(demo: Demo, coins: number, bank?: object) {
  const user = await demo.signUp({ coins });
  await setPin(user);
  await linkBank(user, bank);
  return user;
}

export function cashOut(user: Client, coins: number) {
  return user.call('POST /cashouts', { body: { coins, pin: TEST_PIN } });
}

/** Presses a button on the test gateway's page, which reports to the server before it answers. */
export async function finishCheckout(checkoutUrl: string, outcome: 'approve' | 'decline') {
  const response = await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
  if (response.status !== 303) throw new Error(`The checkout page answered ${response.status}`);
}
