import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, test } from 'vitest';
import { TEST_PIN } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { balanceOf, setPin } from '../../wallet/testing';
import { buy, list, openShop, payByCard, readListing, reread, step } from '../testing';

const vouch = await serverForFile();

test('an order that coins cover is paid at once, into an escrow that is in nobody’s wallet', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { stock: 2 });
  expect(await buy(buyer, listing)).toMatchObject({
    status: 'paid',
    amountCents: 1000,
    coinsUsed: 1000,
    couponId: null,
    referralId: null,
  });
  expect(await buyer.call('GET /wallet')).toMatchObject({
    balance: 4000,
    pending: 0,
    escrow: 0,
    transactions: [{ kind: 'purchase', amount: -1000, state: 'settled' }, { amount: 5000 }],
  });
  expect(await seller.call('GET /wallet')).toMatchObject({ balance: 0, escrow: 0 });
  expect((await readListing(buyer, listing)).stock).toBe(1);
  expect((await seller.messages())[0].subject).toBe('You have a new order');
});

test('a coupon in any case comes off first, and no more coins are taken than the rest', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { priceCents: 999 });
  const coupon = await seller.call('POST /coupons', { body: { code: 'spring15', percentOff: 15 } });
  expect(await buy(buyer, listing, { couponCode: ' Spring15 ' })).toMatchObject({
    discountCents: 150,
    amountCents: 849,
    coinsUsed: 849,
    couponId: coupon.id,
  });
  expect(await balanceOf(buyer)).toBe(5000 - 849);
});

test('a coupon for everything makes an order that moves no coins and still completes', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  await seller.call('POST /coupons', { body: { code: 'FREE', percentOff: 100 } });
  const order = await buy(buyer, listing, { couponCode: 'FREE', coinsUsed: 0 });
  expect(await step(buyer, order, 'confirm')).toMatchObject({ status: 'fulfilled', amountCents: 0 });
});

test('an expired coupon is refused, as is one for another listing or from another seller', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { stock: 1 });
  await seller.call('POST /coupons', { body: { code: 'TODAY', percentOff: 50, days: 1 } });
  await seller.call('POST /coupons', { body: { code: 'OTHER', percentOff: 60, listingId: (await list(seller)).id } });
  await buyer.call('POST /coupons', { body: { code: 'MINE', percentOff: 99 } });
  expect((await readListing(buyer, listing)).coupon.code).toBe('TODAY');
  await vouch.advance(DAY_SECONDS);

  const order = (couponCode: string) =>
    buyer.refused('POST /orders', { body: { listingId: listing.id, coinsUsed: 1000, couponCode } });
  expect(await order('today')).toMatchObject({
    code: 'coupon_expired',
    message: 'The coupon TODAY has expired.',
    field: 'couponCode',
  });
  expect([(await order('OTHER')).code, (await order('MINE')).code]).toEqual(['unknown_coupon', 'unknown_coupon']);
  expect(await readListing(buyer, listing)).toMatchObject({ coupon: null, stock: 1 });
  expect(await balanceOf(buyer)).toBe(5000);
  expect((await vouch.books()).balanced).toBe(true);
});

test('a total other than the one that the buyer saw is refused', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  await seller.call('PATCH /listings/:id', { params: { id: listing.id }, body: { priceCents: 1200 } });
  const refusal = await buyer.refused('POST /orders', {
    body: { listingId: listing.id, coinsUsed: 5000, expectedCents: 1000 },
  });
  expect(refusal).toMatchObject({ code: 'price_changed', message: expect.stringContaining('$12.00') });
  expect(await balanceOf(buyer)).toBe(5000);
});

test('a pending order keeps its price when the listing’s changes', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const order = await buy(buyer, listing, { coinsUsed: 300 });
  await seller.call('PATCH /listings/:id', {
    params: { id: listing.id },
    body: { priceCents: 9000, title: 'Something else' },
  });
  await payByCard(buyer, order);
  expect(await reread(buyer, order)).toMatchObject({
    status: 'paid',
    amountCents: 1000,
    cardCents: 700,
    title: 'Walnut board',
  });
});

test('of several buyers racing for the last unit, one gets it and the others pay nothing', async () => {
  const { seller, listing } = await openShop(vouch, { stock: 1 });
  const buyers = await Promise.all([1, 2, 3, 4].map(() => vouch.signUp({ coins: 1000 })));
  const replies = await Promise.all(
    buyers.map((buyer) => buyer.attempt('POST /orders', { body: { listingId: listing.id, coinsUsed: 1000 } })),
  );
  expect(replies.map(({ body }) => body.status ?? body.code).sort()).toEqual([
    'paid',
    'sold_out',
    'sold_out',
    'sold_out',
  ]);
  expect((await Promise.all(buyers.map(balanceOf))).sort()).toEqual([0, 1000, 1000, 1000]);
  expect((await readListing(seller, listing)).stock).toBe(0);
  expect((await vouch.books()).balanced).toBe(true);
});

test('one key makes one order, however often and however quickly it is sent', async () => {
  const { buyer, listing } = await openShop(vouch, { stock: 1 });
  const send = () => buyer.call('POST /orders', { key: 'once', body: { listingId: listing.id, coinsUsed: 1000 } });
  const orders = [...(await Promise.all([send(), send(), send()])), await send()];
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect(await balanceOf(buyer)).toBe(4000);
});

test('once a PIN is set, it guards coins at checkout and not cards', async () => {
  const { buyer, listing } = await openShop(vouch, { stock: 5 });
  await setPin(buyer);
  const body = { listingId: listing.id, coinsUsed: 1 };
  expect((await buyer.refused('POST /orders', { body })).code).toBe('pin_needed');
  expect((await buyer.refused('POST /orders', { body: { ...body, pin: '000000' } })).code).toBe('wrong_pin');
  expect(await buyer.call('GET /wallet')).toMatchObject({ available: 5000 });
  expect((await readListing(buyer, listing)).stock).toBe(5);
  expect((await buy(buyer, listing, { pin: TEST_PIN })).status).toBe('paid');
  expect((await buy(buyer, listing, { coinsUsed: 0 })).status).toBe('pending');
});

test('an order is refused for one’s own listing, a paused or card-only one, a frozen seller and too few coins', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const codeFor = async (user: typeof buyer, { id }: { id: string }, coinsUsed: unknown = 1000) =>
    (await user.refused('POST /orders', { body: { listingId: id, coinsUsed } })).code;
  const paused = await list(seller);
  await seller.call('PATCH /listings/:id', { params: { id: paused.id }, body: { status: 'paused' } });

  expect(await codeFor(seller, listing)).toBe('own_listing');
  expect(await codeFor(buyer, paused)).toBe('not_found');
  expect(await codeFor(buyer, await list(seller, { acceptsCoins: false }))).toBe('card_only');
  expect(await codeFor(buyer, await list(seller, { priceCents: 6000 }), 6000)).toBe('not_enough_coins');
  for (const coins of [-1, 1.5, null, '10']) expect(await codeFor(buyer, listing, coins)).toMatch(/invalid/);
  await (
    await vouch.admin()
  ).call('POST /admin/users/:id/freeze', { params: { id: seller.id }, body: { reason: 'Fakes' } });
  expect(await codeFor(buyer, listing)).toBe('not_found');
  expect((await buyer.call('GET /orders')).items).toEqual([]);
});

test('one buyer can hold only five unpaid orders', async () => {
  const { buyer, listing } = await openShop(vouch);
  const replies = await Promise.all(
    Array.from({ length: 7 }, () => buyer.attempt('POST /orders', { body: { listingId: listing.id, coinsUsed: 0 } })),
  );
  expect(replies.filter(({ body }) => body.code === 'too_many_unpaid')).toHaveLength(2);
});

test('without a gateway every listing accepts coins, and coins must cover the order', async () => {
  const { settings } = vouch.server.services;
  const { buyer, listing } = await openShop(vouch, { acceptsCoins: false });
  const gateway = settings.CARD_HOOK_URL;
  settings.CARD_HOOK_URL = undefined;
  try {
    expect((await readListing(buyer, listing)).acceptsCoins).toBe(true);
    expect((await buyer.refused('POST /orders', { body: { listingId: listing.id, coinsUsed: 999 } })).code).toBe(
      'coins_only',
    );
    expect((await buy(buyer, listing)).status).toBe('paid');
  } finally {
    settings.CARD_HOOK_URL = gateway;
  }
});
