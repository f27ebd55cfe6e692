import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/server';
import { finishCheckout, postCardResult, resultOf } from '../testing';

const vouch = await serverForFile();

async function startTopUp(coins = 1250) {
  const user = await vouch.signUp();
  const payment = await user.call('POST /payments', { body: { method: 'card', coins } });
  const state = async () => (await user.call('GET /payments/:id', { params: payment })).state;
  const balance = async () => (await user.call('GET /wallet')).balance;
  return { user, payment, state, balance };
}

const callBack = (body, options?) => postCardResult(vouch, body, options);

test('approving on the gateway’s page adds the coins and leads back to the app', async () => {
  const { user, payment, balance } = await startTopUp();
  expect(await (await fetch(payment.checkoutUrl)).text()).toContain('Pay $12.50');
  expect(await balance()).toBe(0);

  await finishCheckout(payment.checkoutUrl, 'approve');
  expect(await user.call('GET /payments/:id', { params: payment })).toMatchObject({
    state: 'paid',
    receivedCoins: 1250,
    checkoutUrl: null,
  });
  expect((await user.call('GET /wallet')).transactions).toMatchObject([
    { amount: 1250, kind: 'receive', state: 'settled', source: 'payment', refId: payment.id },
  ]);
  expect(await (await vouch.visitor.fetch(`/after-checkout/${payment.id}`)).text()).toContain('Your payment arrived');
});

test('a decline adds nothing, and a success after it still counts', async () => {
  const { payment, state, balance } = await startTopUp();
  await finishCheckout(payment.checkoutUrl, 'decline');
  expect([await state(), await balance()]).toEqual(['declined', 0]);
  await callBack(resultOf(payment));
  expect([await state(), await balance()]).toEqual(['paid', 1250]);
});

test('repeated callbacks, and a failure that comes after the success, change nothing', async () => {
  const { payment, state, balance } = await startTopUp();
  const statuses = await Promise.all(Array.from({ length: 20 }, () => callBack(resultOf(payment))));
  statuses.push(await callBack(resultOf(payment, { type: 'payment.failed' })));
  expect(new Set(statuses)).toEqual(new Set([200]));
  expect([await state(), await balance()]).toEqual(['paid', 1250]);
});

test('money that arrives after the payment was cancelled, or ran out of time, is credited', async () => {
  const [cancelled, expired] = [await startTopUp(), await startTopUp()];
  await cancelled.user.call('POST /payments/:id/cancel', { params: cancelled.payment });
  await vouch.advance(30 * 60);
  for (const { payment, state, balance } of [cancelled, expired]) {
    expect(await state()).toBe('cancelled');
    await finishCheckout(payment.checkoutUrl, 'approve');
    expect([await state(), await balance()]).toEqual(['paid', 1250]);
  }
});

test('a callback that is unsigned, altered, stale or signed with another secret is refused', async () => {
  const { payment, state } = await startTopUp();
  const body = resultOf(payment);
  expect([
    (await vouch.visitor.fetch('/hooks/card', { method: 'POST', body })).status,
    await callBack(body, { signed: resultOf(payment, { type: 'payment.failed' }) }),
    await callBack(body, { sentAt: new Date(Date.now() - 600_000) }),
    await callBack(body, { secret: `whsec_${btoa('some other secret of the same length')}` }),
  ]).toEqual([403, 403, 403, 403]);
  expect(await state()).toBe('pending');
});

test('a signed callback for another payment, or of the wrong shape, is refused', async () => {
  const { user, payment, balance } = await startTopUp();
  const transfer = await user.call('POST /payments', { body: { method: 'bank', coins: 1250 } });
  expect([
    await callBack(resultOf(payment, { paymentId: randomUUID() })),
    await callBack(resultOf(transfer)),
    await callBack(resultOf(payment, { amountCents: '1250' })),
    await callBack('not JSON'),
  ]).toEqual([404, 404, 400, 400]);
  expect(await balance()).toBe(0);
  expect(await callBack(resultOf(payment, { currency: 'usd' }))).toBe(200);
});

test('a charge for another amount adds no coins until the operator credits what arrived', async () => {
  const { user, payment, state, balance } = await startTopUp();
  const admin = await vouch.admin();
  expect(await callBack(resultOf(payment, { amountCents: 1249 }))).toBe(200);
  expect((await user.refused('POST /payments/:id/cancel', { params: payment })).status).toBe(409);
  await vouch.advance(30 * 60);
  expect([await state(), await balance()]).toEqual(['mismatched', 0]);
  expect((await admin.call('GET /admin/overview')).mismatchedCharges).toBe(1);
  expect((await admin.call('GET /admin/payments', { query: { state: 'mismatched' } })).items).toMatchObject([
    { id: payment.id, reportedCharge: '12.49 USD' },
  ]);

  await admin.call('POST /admin/payments/:id/confirm', { params: payment, body: { receivedCoins: 1249 } });
  await callBack(resultOf(payment));
  expect([await state(), await balance()]).toEqual(['paid', 1249]);
});

test('a charge in another currency that the operator refunded stays dismissed when it is reported again', async () => {
  const { user, payment, state, balance } = await startTopUp();
  const admin = await vouch.admin();
  const dismissal = { params: payment, body: { reason: 'Refunded to your card' } };
  await callBack(resultOf(payment, { currency: 'EUR' }));
  await admin.call('POST /admin/payments/:id/dismiss', dismissal);
  await callBack(resultOf(payment, { currency: 'EUR' }));
  expect([await state(), await balance()]).toEqual(['cancelled', 0]);
  expect((await user.call('GET /me/activity')).items[0].text).toContain('Refunded to your card');
  expect((await admin.refused('POST /admin/payments/:id/dismiss', dismissal)).status).toBe(409);
});

test('a checkout page whose address was changed is not found', async () => {
  const { payment } = await startTopUp();
  expect((await fetch(payment.checkoutUrl.replace('ticket=', 'ticket=AAAA'))).status).toBe(404);
});
