import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { DEMO_CARD_SECRET } from '../demo/settings';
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

export function resultOf(payment: { id: string; coins: number }, changes = {}) {
  const result = { type: 'payment.succeeded', paymentId: payment.id, amountCents: payment.coins, currency: 'USD' };
  return JSON.stringify({ ...result, ...changes }, null, 1);
}

/** Reports as a gateway does, and gives the status. */
export async function postCardResult(
  demo: Demo,
  body: string,
  { secret = DEMO_CARD_SECRET, sentAt = new Date(), signed = body } = {},
) {
  const id = randomUUID();
  const response = await demo.visitor.fetch('/hooks/card', {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, signed),
    },
  });
  return response.status;
}

export async function balanceOf(user: Client): Promise<number> {
  return (await user.call('GET /wallet')).balance;
}
