import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../../testing/client';
import { serverForFile, startServer } from '../../testing/server';

const vouch = await serverForFile();
const byBank = (coins) => ({ body: { method: 'bank', coins } });

test('a bank top-up gives the operator’s account and its own reference, and adds nothing by itself', async () => {
  const [user, other] = [await vouch.signUp(), await vouch.signUp()];
  const [first, second] = [
    await user.call('POST /payments', byBank(500)),
    await user.call('POST /payments', byBank(500)),
  ];
  expect(first).toMatchObject({ state: 'pending', bankDetails: expect.stringContaining('Demo Bank') });
  expect(first.reference).toMatch(/^[A-Z\d]{12}$/);
  expect(second.reference).not.toBe(first.reference);
  expect((await user.call('GET /wallet')).balance).toBe(0);
  expect((await other.refused('GET /payments/:id', { params: first })).status).toBe(404);
  expect((await other.refused('POST /payments/:id/cancel', { params: first })).status).toBe(404);

  await user.call('POST /payments/:id/cancel', { params: second });
  expect((await user.call('GET /payments/pending')).items).toMatchObject([{ id: first.id }]);
  await vouch.advance(30 * 86_400);
  expect((await user.call('GET /me/activity')).items[0].text).toMatch(/^No money arrived/);
});

test('at most 20 payments wait at once', async () => {
  const user = await vouch.signUp();
  const replies = await Promise.all(Array.from({ length: 25 }, () => user.attempt('POST /payments', byBank(100))));
  expect(replies.filter(({ body }) => body.code === 'too_many_payments')).toHaveLength(5);
});

test.each([
  { method: 'card' },
  { method: 'play', coins: 5 },
  { method: 'card', coins: 0 },
  { method: 'bank', orderId: '00000000-0000-7000-8000-000000000001' },
  { method: 'card', coins: 5, orderId: '00000000-0000-7000-8000-000000000001' },
])('a payment of %j is refused', async (body) => {
  expect((await (await vouch.signUp()).refused('POST /payments', { body })).status).toBe(400);
});

/** The real service, with an operator's hook that takes texts and gives `answer` for a checkout. */
async function serveWithHooks(answer?: () => object) {
  const secret = `whsec_${btoa('the secret that both hooks are signed with')}`;
  const received = [];
  const hook = createServer(async (request, response) => {
    const payload: any = new Webhook(secret).verify(await text(request), request.headers as never);
    received.push(payload);
    response.end(payload.type === 'checkout.create' ? JSON.stringify(answer!()) : '');
  }).listen(0, '127.0.0.1');
  await once(hook, 'listening');
  const url = `http://127.0.0.1:${(hook.address() as AddressInfo).port}`;
  const card = answer && { CARD_HOOK_URL: url, CARD_HOOK_SECRET: secret };
  const live = await startServer({ mode: 'live', settings: { TEXT_HOOK_URL: url, TEXT_HOOK_SECRET: secret, ...card } });
  onTestFinished(() => live.stop().then(() => void hook.close()));

  const user = new Client(live.url);
  user.latestCode = async () => {
    await expect.poll(() => received, { timeout: 20_000 }).toHaveLength(1);
    return /\d{6}/.exec(received[0].text)![0];
  };
  await user.signIn('+14155552671');
  const interests = { interestsSocial: ['Food', 'Pets', 'Cars'], interestsPro: ['Sales', 'Legal', 'Design'] };
  await user.call('PATCH /me', { body: { displayName: 'Sam', acceptTerms: true, ...interests } });
  return { live, user, received };
}

test('the real service has no test gateway or play coins, and offers no method that is not set up', async () => {
  const { user } = await serveWithHooks();
  for (const path of ['/demo/gateway', '/demo/gateway/checkout', '/demo/coins', '/hooks/card']) {
    expect((await user.fetch(path, { method: 'POST' })).status).toBe(404);
  }
  for (const method of ['card', 'bank']) {
    expect((await user.refused('POST /payments', { body: { method, coins: 500 } })).code).toBe('method_not_offered');
  }
});

test('the operator’s gateway gets a signed request that names no person, and a useless answer starts no payment', async () => {
  const answers = [{ checkoutUrl: 'javascript:void 0' }, {}, { checkoutUrl: 'https://pay.example/c/1' }];
  const { live, user, received } = await serveWithHooks(() => answers.shift()!);
  const request = { body: { method: 'card', coins: 1250 } };
  expect((await user.refused('POST /payments', request)).code).toBe('gateway_unavailable');
  expect((await user.refused('POST /payments', request)).code).toBe('gateway_unavailable');
  const payment = await user.call('POST /payments', request);

  expect((await user.call('GET /payments/pending')).items).toMatchObject([{ checkoutUrl: 'https://pay.example/c/1' }]);
  expect(received.at(-1)).toEqual({
    type: 'checkout.create',
    paymentId: payment.id,
    amountCents: 1250,
    currency: 'USD',
    description: 'Vouch coins',
    returnUrl: `${live.url}/after-checkout/${payment.id}`,
    callbackUrl: `${live.url}/hooks/card`,
    expiresAt: payment.expiresAt,
  });
});
