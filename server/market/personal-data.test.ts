import { expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { ERASURE, unzipExport } from '../privacy/testing';
import { serverForFile } from '../testing/server';
import { balanceOf } from '../wallet/testing';
import { buy, list, openShop, readListing, referListing, reread, review, step } from './testing';

const vouch = await serverForFile();

const everything = async () => JSON.stringify(await vouch.dump());

test('a seller’s deletion undoes unsent orders, lets sent ones finish, and erases their words and no amounts', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { title: 'Quince paddle', description: 'Zebrawood inlay' });
  await list(seller, { title: 'Unsold zither' });
  await seller.call('POST /coupons', { body: { code: 'XYLO', percentOff: 5 } });
  await review(buyer, listing, { text: 'Well balanced' });
  await referListing(buyer, await vouch.signUp(), listing);
  const orders = [await buy(buyer, listing, { coinsUsed: 100 }), await buy(buyer, listing), await buy(buyer, listing)];
  await step(seller, orders[2], 'send');
  const statuses = () => Promise.all(orders.map(async (order) => (await reread(buyer, order)).status));

  const { lines } = await seller.call('GET /me/deletion');
  expect(lines.map(({ title }: { title: string }) => title)).toEqual(
    expect.arrayContaining(['2 unsent orders', '1 sent order', '2 listings', '1 coupon', '3 orders']),
  );
  await requestDeletion(seller);
  expect(await statuses()).toEqual(['cancelled', 'refunded', 'paid']);
  expect(await buyer.call('GET /wallet')).toMatchObject({ available: 4000, pending: 0 });
  expect(await reread(buyer, orders[2])).toMatchObject({
    title: 'Deleted listing',
    seller: { displayName: 'Deleted user' },
  });
  expect((await buyer.refused('GET /listings/:id', { params: { id: listing.id } })).status).toBe(404);

  await vouch.advance(ERASURE);
  expect(await statuses()).toEqual(['cancelled', 'refunded', 'fulfilled']);
  expect(await everything()).not.toMatch(/quince|zebrawood|zither|xylo/i);
  expect(JSON.parse(String((await unzipExport(buyer))['reviews.json']))).toMatchObject([{ text: 'Well balanced' }]);
  expect((await buyer.refused('GET /reviews', { query: { targetType: 'listing', targetId: listing.id } })).status).toBe(
    404,
  );
  expect(await reread(buyer, orders[2])).toMatchObject({ amountCents: 1000 });
  expect((await vouch.books()).owedCoins).toBe(1000);
});

test('a buyer’s deletion hides their details and reviews at once, and erases them later', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { stock: 5 });
  const deliveryDetails = '9 Juniper Wharf';
  const [disputed] = [
    await buy(buyer, listing, { deliveryDetails }),
    await buy(buyer, listing, { deliveryDetails }),
    await buy(buyer, listing, { coinsUsed: 250 }),
  ];
  await step(seller, disputed, 'send');
  await buyer.call('POST /orders/:id/report', {
    params: { id: disputed.id },
    body: { reason: 'Left at Juniper Court' },
  });
  await review(buyer, listing, { text: 'Smells of juniper' });

  expect((await buyer.call('GET /me/deletion')).returnedCoins).toBe(1250);
  await requestDeletion(buyer);
  expect(await reread(seller, disputed)).toMatchObject({ stage: 'disputed', deliveryDetails: null, problem: null });
  expect(await readListing(seller, listing)).toMatchObject({ stock: 4, reviewCount: 0 });

  await vouch.advance(ERASURE);
  expect(await everything()).not.toMatch(/juniper/i);
  const { owedCoins } = await vouch.books();
  await step(seller, disputed, 'refund');
  expect([(await vouch.books()).owedCoins - owedCoins, await balanceOf(seller)]).toEqual([1000, 0]);
});

test('an order placed beside its seller’s deletion is refused or refunded', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const code = await seller.freshCode('delete');
  const order = () => buyer.attempt('POST /orders', { body: { listingId: listing.id, coinsUsed: 1000 } });
  await Promise.all([order(), seller.call('DELETE /me', { body: { code } }), order(), order()]);
  expect(await balanceOf(buyer)).toBe(5000);
});

test('an export holds one’s own listings, orders and reviews, and no buyer’s address', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  await buy(buyer, listing, { deliveryDetails: '12 Elm Row' });
  await review(buyer, listing);
  const [bought, sold] = [await unzipExport(buyer), await unzipExport(seller)];
  expect(JSON.parse(String(bought['purchases.json']))).toMatchObject([
    { title: 'Walnut board', amountCents: 1000, deliveryDetails: '12 Elm Row' },
  ]);
  expect(JSON.parse(String(bought['reviews.json']))).toMatchObject([{ rating: 5, text: 'Solid.' }]);
  expect(JSON.parse(String(sold['listings.json']))).toMatchObject([{ title: 'Walnut board' }]);
  expect(JSON.parse(String(sold['sales.json']))).toMatchObject([{ amountCents: 1000 }]);
  expect(Object.values(sold).join()).not.toContain('Elm Row');
});
