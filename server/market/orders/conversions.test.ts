import { expect, test } from 'vitest';
import type { Client } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { buy, list, openShop, payByCard, step } from '../testing';

const vouch = await serverForFile();

async function share(sharer: Client, itemType: string, { id: itemId }: { id: string }) {
  const link = await sharer.call('POST /share-links', { body: { itemType, itemId } });
  return {
    shareLinkId: link.id,
    conversions: async () => (await sharer.call('GET /share-links/:id', { params: { id: link.id } })).conversions,
  };
}

test('acceptance check 12: buying through another user’s link adds one to its conversions', async () => {
  const { buyer, listing } = await openShop(vouch);
  const { shareLinkId, conversions } = await share(await vouch.signUp(), 'listing', listing);
  expect(await conversions()).toBe(0);
  const order = await buy(buyer, listing, { shareLinkId });
  expect(await conversions()).toBe(1);
  expect(await step(buyer, order, 'confirm')).toMatchObject({ shareLinkId, fulfilledAt: expect.any(String) });
  expect(await conversions()).toBe(1);
});

test('a coupon’s link converts only once the card has paid', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const coupon = await seller.call('POST /coupons', { body: { code: 'TEN', percentOff: 10 } });
  const { shareLinkId, conversions } = await share(seller, 'coupon', coupon);
  const order = await buy(buyer, listing, { shareLinkId, couponCode: 'TEN', coinsUsed: 0 });
  expect(await conversions()).toBe(0);
  await payByCard(buyer, order);
  expect(await conversions()).toBe(1);
});

test('one’s own link, and a link to something else, count nothing and do not stop the sale', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const other = await list(seller);
  const otherCoupon = await seller.call('POST /coupons', {
    body: { code: 'OTHER', percentOff: 10, listingId: other.id },
  });
  const links = [
    await share(buyer, 'listing', listing),
    await share(seller, 'listing', other),
    await share(seller, 'coupon', otherCoupon),
  ];
  for (const { shareLinkId, conversions } of links) {
    expect(await buy(buyer, listing, { shareLinkId })).toMatchObject({ status: 'paid', shareLinkId: null });
    expect(await conversions()).toBe(0);
  }
});
