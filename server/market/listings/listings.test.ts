import { expect, test } from 'vitest';
import { uploadImage } from '../../posts/testing';
import type { Client } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { buy, list, openShop, readListing, review, step } from '../testing';

const vouch = await serverForFile();

async function titlesFor(viewer: Client, query: Record<string, string>) {
  return (await viewer.call('GET /listings', { query })).items.map(({ title }: { title: string }) => title);
}

test('a listing needs only a type, a title, a price and whether it takes coins', async () => {
  const { seller, listing } = await openShop(vouch);
  expect(listing).toMatchObject({
    sellerId: seller.id,
    status: 'active',
    currency: 'USD',
    stock: null,
    coupon: null,
    networkReviewCount: 0,
  });
  const refusalOf = (fields: object) =>
    seller.refused('POST /listings', {
      body: { type: 'product', title: 'A', priceCents: 1, acceptsCoins: true, ...fields },
    });
  for (const fields of [
    { title: ' ' },
    { priceCents: 0 },
    { priceCents: 9.5 },
    { stock: -1 },
    { cashbackPercent: 51 },
    { imageUrls: ['/media/none.webp'] },
  ]) {
    expect(await refusalOf(fields)).toMatchObject({ status: 400, field: Object.keys(fields)[0] });
  }
});

test('the marketplace filters by type and words, and pages with no repeats', async () => {
  const { seller, buyer } = await openShop(vouch, { type: 'service', title: 'Café <b>tasting</b>' });
  for (let index = 0; index < 21; index += 1) await list(seller, { title: `Mug ${index}` });
  const sellerId = seller.id;
  expect(await titlesFor(buyer, { sellerId, type: 'service' })).toEqual(['Café <b>tasting</b>']);
  expect(await titlesFor(buyer, { q: 'CAFE tast' })).toEqual(['Café <b>tasting</b>']);
  const { nextCursor } = await buyer.call('GET /listings', { query: { sellerId } });
  expect(await titlesFor(buyer, { sellerId, cursor: nextCursor })).toEqual(['Mug 0', 'Café <b>tasting</b>']);
});

test('only its seller edits, pauses and deletes a listing, and its orders go on', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { stock: 4, description: 'Oiled.' });
  const params = { id: listing.id };
  const order = await buy(buyer, listing);
  await seller.call('POST /coupons', { body: { code: 'ONE', percentOff: 5, listingId: listing.id } });
  expect((await buyer.refused('PATCH /listings/:id', { params, body: { priceCents: 1 } })).status).toBe(403);
  expect((await buyer.refused('DELETE /listings/:id', { params })).status).toBe(403);
  expect(
    (await buyer.refused('POST /coupons', { body: { code: 'FREE', percentOff: 100, listingId: listing.id } })).status,
  ).toBe(403);

  expect(await seller.call('PATCH /listings/:id', { params, body: { status: 'paused' } })).toMatchObject({
    stock: 3,
    description: 'Oiled.',
  });
  expect(await titlesFor(buyer, { sellerId: seller.id })).toEqual([]);
  expect((await seller.call('GET /me/listings')).items).toMatchObject([{ status: 'paused' }]);
  await seller.call('PATCH /listings/:id', { params, body: { status: 'active', stock: null } });
  expect((await readListing(buyer, listing)).stock).toBeNull();

  await seller.call('DELETE /listings/:id', { params });
  expect((await seller.refused('PATCH /listings/:id', { params, body: { status: 'active' } })).status).toBe(404);
  expect((await seller.call('GET /coupons')).items).toEqual([]);
  expect(await step(buyer, order, 'confirm')).toMatchObject({ status: 'fulfilled', title: 'Walnut board' });
});

test('a picture is served while a listing shows it', async () => {
  const seller = await vouch.signUp();
  const [kept, dropped] = [await uploadImage(seller), await uploadImage(seller)];
  const { id } = await list(seller, { imageUrls: [kept, dropped] });
  const statuses = () => Promise.all([kept, dropped].map(async (url) => (await seller.fetch(url)).status));
  await seller.call('PATCH /listings/:id', { params: { id }, body: { imageUrls: [kept] } });
  expect(await statuses()).toEqual([200, 404]);
  await seller.call('DELETE /listings/:id', { params: { id } });
  expect(await statuses()).toEqual([404, 404]);
});

test('a listing shows its best coupon, and a seller uses a code once', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const best = await seller.call('POST /coupons', { body: { code: 'big', percentOff: 20, listingId: listing.id } });
  await seller.call('POST /coupons', { body: { code: 'small', percentOff: 5 } });
  expect((await readListing(buyer, listing)).coupon.code).toBe('BIG');
  expect((await seller.refused('POST /coupons', { body: { code: 'Big', percentOff: 1 } })).code).toBe('code_taken');
  expect(
    (await seller.refused('POST /coupons', { body: { code: 'OLD', percentOff: 1, expiresAt: '2020-01-01T00:00:00Z' } }))
      .code,
  ).toBe('bad_expiry');
  expect((await buyer.refused('DELETE /coupons/:id', { params: { id: best.id } })).status).toBe(404);
  await seller.call('DELETE /coupons/:id', { params: { id: best.id } });
  expect((await readListing(buyer, listing)).coupon.code).toBe('SMALL');
});

test('a block hides a seller’s listings', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  await seller.call('PUT /users/:id/block', { params: { id: buyer.id } });
  expect(await titlesFor(buyer, { sellerId: seller.id })).toEqual([]);
  expect((await buyer.refused('POST /orders', { body: { listingId: listing.id, coinsUsed: 1000 } })).status).toBe(404);
});

test('a moderator can remove a reported review and a reported listing', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const admin = await vouch.admin();
  async function reportAndRemove(reporter: Client, targetType: string, targetId: string) {
    const { id } = await reporter.call('POST /reports', { body: { targetType, targetId, reason: 'Spam' } });
    await admin.call('POST /admin/reports/:id/decide', { params: { id }, body: { outcome: 'remove', reason: 'Spam' } });
  }
  await reportAndRemove(seller, 'review', (await review(buyer, listing)).id);
  expect((await readListing(buyer, listing)).reviewCount).toBe(0);
  await reportAndRemove(buyer, 'listing', listing.id);
  expect((await seller.call('GET /me/listings')).items).toEqual([]);
});
