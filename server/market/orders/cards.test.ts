import { MINUTE_SECONDS } from '@vouch/contract/rules/time';
import { afterEach, expect, test } from 'vitest';
import { serverForFile } from '../../testing/server';
import { CALLBACK_PATH } from '../../wallet/payments/gateway';
import { balanceOf, finishCheckout } from '../../wallet/testing';
import { buy, openShop, payByCard, readListing, reread, startCardPayment, step } from '../testing';

const vouch = await serverForFile();
afterEach(async () => expect(await vouch.books()).toMatchObject({ balanced: true }));

/** 400 in coins, and 600 waiting for the card. */
async function orderByCard() {
  const shop = await openShop(vouch, { stock: 1 });
  const order = await buy(shop.buyer, shop.listing, { coinsUsed: 400, deliveryDetails: '12 Elm Row' });
  return { ...shop, order, payment: await startCardPayment(shop.buyer, order) };
}

test('a pending order holds its coins and its stock until the card pays the rest', async () => {
  const { seller, buyer, listing, order, payment } = await orderByCard();
  expect([order.status, payment.coins]).toEqual(['pending', 600]);
  expect(await buyer.call('GET /wallet')).toMatchObject({ balance: 5000, pending: 400, available: 4600 });
  expect((await readListing(buyer, listing)).stock).toBe(0);
  expect((await reread(seller, order)).deliveryDetails).toBeNull();

  await finishCheckout(payment.checkoutUrl, 'approve');
  expect(await reread(seller, order)).toMatchObject({ status: 'paid', deliveryDetails: '12 Elm Row' });
  expect(await buyer.call('GET /wallet')).toMatchObject({ balance: 4600, pending: 0 });
  await step(buyer, order, 'confirm');
  expect(await balanceOf(seller)).toBe(1000);
});

test('a declined card leaves the order pending, and a retry pays it', async () => {
  const { buyer, order, payment } = await orderByCard();
  await finishCheckout(payment.checkoutUrl, 'decline');
  expect(await reread(buyer, order)).toMatchObject({
    status: 'pending',
    wasDeclined: true,
    actions: ['pay', 'cancel'],
  });
  await payByCard(buyer, order);
  expect(await reread(buyer, order)).toMatchObject({ status: 'paid', wasDeclined: false });
});

test('an unpaid order is cancelled after 30 minutes, and its coins and stock are released', async () => {
  const { buyer, listing, order } = await orderByCard();
  await vouch.advance(29 * MINUTE_SECONDS);
  expect((await reread(buyer, order)).status).toBe('pending');
  await vouch.advance(MINUTE_SECONDS);
  expect(await reread(buyer, order)).toMatchObject({ status: 'cancelled', movedBy: 'timer' });
  expect(await buyer.call('GET /wallet')).toMatchObject({
    available: 5000,
    transactions: [{ kind: 'purchase', state: 'failed' }, {}],
  });
  expect((await readListing(buyer, listing)).stock).toBe(1);
  expect((await buyer.refused('POST /payments', { body: { orderId: order.id, method: 'card' } })).message).toMatch(
    /was cancelled/,
  );
});

test('a repeated card result counts once, and a failure after it changes nothing', async () => {
  const { buyer, order, payment } = await orderByCard();
  const before = await vouch.books();
  await Promise.all([1, 2, 3].map(() => finishCheckout(payment.checkoutUrl, 'approve')));
  await finishCheckout(payment.checkoutUrl, 'decline');
  expect((await reread(buyer, order)).status).toBe('paid');
  expect(await balanceOf(buyer)).toBe(4600);
  expect((await vouch.books()).receivedCoins - before.receivedCoins).toBe(600);
});

test('a card result without the gateway’s signature is refused', async () => {
  const { buyer, order, payment } = await orderByCard();
  const body = JSON.stringify({ type: 'payment.succeeded', paymentId: payment.id, amountCents: 600, currency: 'USD' });
  const stamp = { 'webhook-id': 'result', 'webhook-timestamp': String(Math.floor(Date.now() / 1000)) };
  for (const headers of [{}, { ...stamp, 'webhook-signature': `v1,${btoa('x'.repeat(32))}` }]) {
    expect((await buyer.fetch(CALLBACK_PATH, { method: 'POST', body, headers })).status).toBe(403);
  }
  expect((await reread(buyer, order)).status).toBe('pending');
});

test('card money that arrives after the cancellation is credited as coins, once', async () => {
  const { buyer, listing, order, payment } = await orderByCard();
  await vouch.advance(30 * MINUTE_SECONDS);
  await finishCheckout(payment.checkoutUrl, 'approve');
  await finishCheckout(payment.checkoutUrl, 'approve');
  expect((await reread(buyer, order)).status).toBe('cancelled');
  expect(await balanceOf(buyer)).toBe(5600);
  expect((await readListing(buyer, listing)).stock).toBe(1);
});

test('card money past the deadline is credited even if no sweep has run', async () => {
  const { buyer, order, payment } = await orderByCard();
  await vouch.query(`update orders set due_at = created_at where id = '${order.id}'`);
  await finishCheckout(payment.checkoutUrl, 'approve');
  expect([(await reread(buyer, order)).status, await balanceOf(buyer)]).toEqual(['cancelled', 5600]);
});

test('when two card payments for one order both succeed, the second becomes coins', async () => {
  const { buyer, order, payment } = await orderByCard();
  await finishCheckout(payment.checkoutUrl, 'decline');
  await payByCard(buyer, order);
  await finishCheckout(payment.checkoutUrl, 'approve');
  expect([(await reread(buyer, order)).status, await balanceOf(buyer)]).toEqual(['paid', 5200]);
});

test('whichever of a cancellation and a card result comes first, the buyer ends with all of it', async () => {
  for (let round = 0; round < 4; round += 1) {
    const { buyer, order, payment } = await orderByCard();
    await Promise.all([finishCheckout(payment.checkoutUrl, 'approve'), step(buyer, order, 'cancel')]);
    expect(await buyer.call('GET /wallet')).toMatchObject({ available: 5600, pending: 0 });
  }
});

test('only the buyer can pay for an order', async () => {
  const { seller, order } = await orderByCard();
  expect((await seller.refused('POST /payments', { body: { orderId: order.id, method: 'card' } })).status).toBe(404);
});
