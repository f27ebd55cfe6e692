import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/server';
import { balanceOf } from '../../wallet/testing';
import { buy, openShop, payByCard, readListing, reread, step } from '../testing';

const vouch = await serverForFile();

async function paidOrder() {
  const shop = await openShop(vouch, { stock: 3 });
  const order = await buy(shop.buyer, shop.listing, { deliveryDetails: '12 Elm Row' });
  return { ...shop, order, params: { id: order.id } };
}

async function disputedOrder() {
  const sale = await paidOrder();
  await step(sale.seller, sale.order, 'send');
  await sale.buyer.call('POST /orders/:id/report', { params: sale.params, body: { reason: 'It is cracked.' } });
  return sale;
}

test('the seller is paid when the buyer confirms, and it cannot be refunded after that', async () => {
  const { seller, buyer, order, params } = await paidOrder();
  expect(await step(seller, order, 'send')).toMatchObject({ status: 'paid', stage: 'sent' });
  expect(await step(buyer, order, 'confirm')).toMatchObject({ status: 'fulfilled', actions: [] });
  expect((await seller.call('GET /wallet')).transactions).toMatchObject([{ kind: 'receive', amount: 1000 }]);
  expect((await seller.refused('POST /orders/:id/refund', { params })).message).toMatch(/is complete/);
  expect((await buyer.refused('POST /orders/:id/confirm', { params })).status).toBe(409);
});

test('the seller is paid 7 days after marking it sent', async () => {
  const { seller, order } = await paidOrder();
  await vouch.advance(10 * DAY_SECONDS);
  await step(seller, order, 'send');
  await vouch.advance(7 * DAY_SECONDS - 60);
  expect(await balanceOf(seller)).toBe(0);
  await vouch.advance(60);
  expect(await balanceOf(seller)).toBe(1000);
});

test('an order that is unsent after 14 days is refunded and restocked', async () => {
  const { buyer, listing, order } = await paidOrder();
  await vouch.advance(14 * DAY_SECONDS - 60);
  expect((await reread(buyer, order)).status).toBe('paid');
  await vouch.advance(60);
  expect([
    (await reread(buyer, order)).status,
    await balanceOf(buyer),
    (await readListing(buyer, listing)).stock,
  ]).toEqual(['refunded', 5000, 3]);
});

test('the buyer can cancel until it is sent, and a card’s part comes back as coins', async () => {
  const { seller, buyer, listing, order, params } = await paidOrder();
  await step(seller, order, 'send');
  expect((await buyer.refused('POST /orders/:id/cancel', { params })).message).toMatch(/already sent/);
  const byCard = await buy(buyer, listing, { coinsUsed: 0 });
  await payByCard(buyer, byCard);
  expect((await step(buyer, byCard, 'cancel')).status).toBe('refunded');
  expect(await balanceOf(buyer)).toBe(5000);
});

test('a refund after sending returns the coins and not the stock', async () => {
  const { seller, buyer, listing, order } = await paidOrder();
  await step(seller, order, 'send');
  await step(seller, order, 'refund');
  expect([await balanceOf(buyer), (await readListing(buyer, listing)).stock]).toEqual([5000, 2]);
});

test('a confirmation and a refund at once end the escrow one way', async () => {
  const { seller, buyer, params } = await paidOrder();
  const replies = await Promise.all([
    buyer.attempt('POST /orders/:id/confirm', { params }),
    seller.attempt('POST /orders/:id/refund', { params }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await balanceOf(buyer)) + (await balanceOf(seller))).toBe(5000);
});

test('each side takes only its own steps, and strangers see nothing', async () => {
  const { seller, buyer, params } = await paidOrder();
  const stranger = await vouch.signUp();
  expect((await seller.refused('POST /orders/:id/confirm', { params })).message).toBe('Only the buyer can do that.');
  expect((await buyer.refused('POST /orders/:id/send', { params })).message).toBe('Only the seller can do that.');
  expect((await stranger.refused('GET /orders/:id', { params })).status).toBe(404);
  expect((await stranger.refused('POST /orders/:id/cancel', { params })).status).toBe(404);
  expect((await buyer.refused('POST /admin/orders/:id/refund', { params, body: { reason: 'Mine' } })).code).toBe(
    'not_admin',
  );
  expect((await seller.call('GET /orders', { query: { side: 'sales' } })).items).toMatchObject([params]);
  expect((await seller.call('GET /orders')).items).toEqual([]);
});

test('a reported problem stops the timer until the operator refunds or releases, which is logged', async () => {
  const [first, second] = [await disputedOrder(), await disputedOrder()];
  await vouch.advance(30 * DAY_SECONDS);
  const admin = await vouch.admin();
  const waiting = { status: 'paid', problem: 'It is cracked.', deliveryDetails: null, actions: ['confirm', 'refund'] };
  expect((await admin.call('GET /admin/orders')).items).toMatchObject([{ ...first.params, ...waiting }, second.params]);

  await admin.call('POST /admin/orders/:id/refund', { params: first.params, body: { reason: 'Photos show it' } });
  await admin.call('POST /admin/orders/:id/release', { params: second.params, body: { reason: 'It was whole' } });
  expect(await Promise.all([first.buyer, first.seller, second.buyer, second.seller].map(balanceOf))).toEqual([
    5000, 0, 4000, 1000,
  ]);
  expect((await admin.call('GET /admin/orders')).items).toEqual([]);
  expect(await vouch.query(`select action, reason from admin_actions where target_id = '${second.order.id}'`)).toEqual([
    { action: 'Released an order to its seller', reason: 'It was whole' },
  ]);
});

test('an admin cannot decide their own order', async () => {
  const { listing } = await openShop(vouch);
  const admin = await vouch.admin();
  await admin.call('POST /demo/coins', { body: { coins: 1000 } });
  const { id } = await buy(admin, listing);
  expect(
    (await admin.refused('POST /admin/orders/:id/refund', { params: { id }, body: { reason: 'Mine' } })).code,
  ).toBe('own_order');
});
