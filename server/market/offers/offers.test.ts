import { expect, test } from 'vitest';
import { postAsk, refer } from '../../asks/testing';
import { serverForFile } from '../../testing/server';
import { balanceOf } from '../../wallet/testing';
import { buy, list, openShop, referListing, reread, step } from '../testing';

const vouch = await serverForFile();

async function offer() {
  const shop = await openShop(vouch, { priceCents: 1999, cashbackPercent: 5, commissionPercent: 10 });
  const referrer = await vouch.signUp();
  return { ...shop, referrer, ...(await referListing(shop.buyer, referrer, shop.listing)) };
}

test('buying from a referral pays cashback and commission out of the proceeds, at the percentages of the day', async () => {
  const { seller, buyer, referrer, listing, referralId } = await offer();
  await seller.call('POST /coupons', { body: { code: 'TEN', percentOff: 10 } });
  const order = await buy(buyer, listing, { referralId, couponCode: 'TEN', deliveryDetails: '12 Elm Row' });
  expect(order).toMatchObject({ referralId, amountCents: 1799 });
  await seller.call('PATCH /listings/:id', {
    params: { id: listing.id },
    body: { cashbackPercent: 0, commissionPercent: 50 },
  });
  expect(await balanceOf(referrer)).toBe(0);

  await step(buyer, order, 'confirm');
  expect(await Promise.all([buyer, referrer, seller].map(balanceOf))).toEqual([5000 - 1799 + 89, 179, 1531]);
  expect((await referrer.call('GET /wallet')).transactions).toMatchObject([{ kind: 'reward', refId: order.id }]);
  expect(await reread(referrer, order)).toMatchObject({ commissionCoins: 179, deliveryDetails: null, actions: [] });
});

test('a refunded order, and one made without the referral, pay neither', async () => {
  const { seller, buyer, referrer, listing, referralId } = await offer();
  await step(seller, await buy(buyer, listing, { referralId }), 'refund');
  await step(buyer, await buy(buyer, listing), 'confirm');
  expect(await Promise.all([buyer, referrer, seller].map(balanceOf))).toEqual([3001, 0, 1999]);
});

test('a referral serves only its asker, only for its listing and only while it is live', async () => {
  const { seller, buyer, listing, referralId } = await offer();
  const codeFor = async (user: typeof buyer, { id }: { id: string }) =>
    (await user.refused('POST /orders', { body: { listingId: id, coinsUsed: 0, referralId } })).code;
  expect(await codeFor(await vouch.signUp(), listing)).toBe('wrong_referral');
  expect(await codeFor(buyer, await list(seller))).toBe('wrong_referral');
  await buyer.call('POST /referrals/:id/reject', { params: { id: referralId }, body: { reason: 'Too far' } });
  expect(await codeFor(buyer, listing)).toBe('wrong_referral');
});

test('a referral that names the seller serves for any of their listings', async () => {
  const { seller, buyer, listing } = await openShop(vouch, { commissionPercent: 10 });
  const referral = await refer(await vouch.signUp(), await postAsk(buyer), seller);
  expect(await buy(buyer, listing, { referralId: referral.id })).toMatchObject({ commissionCoins: 100 });
});

test('an offer shows with its coupon to the asker and its referrer, and only the referrer changes it', async () => {
  const { seller, buyer, referrer, listing, askId, referralId } = await offer();
  await seller.call('POST /coupons', { body: { code: 'TEN', percentOff: 10, listingId: listing.id } });
  const offersFor = async (user: typeof buyer) =>
    (await user.call('GET /asks/:id/offers', { params: { id: askId } })).items;
  const attach = (user: typeof buyer, listingId: string | null) =>
    user.attempt('PUT /referrals/:id/listing', { params: { id: referralId }, body: { listingId } });

  expect(await offersFor(buyer)).toMatchObject([{ referralId, listing: { id: listing.id, coupon: { code: 'TEN' } } }]);
  expect(await offersFor(seller)).toEqual([]);
  expect((await attach(buyer, null)).status).toBe(404);
  expect((await attach(referrer, (await list(referrer)).id)).body.code).toBe('own_listing');
  expect((await attach(referrer, (await list(buyer)).id)).body.code).toBe('askers_listing');
  expect(await offersFor(referrer)).toHaveLength(1);
  await attach(referrer, null);
  expect(await offersFor(buyer)).toEqual([]);
});

test('an Ask shows its owner the three listings that best match its telling words', async () => {
  const [seller, owner] = [await vouch.signUp(), await vouch.signUp()];
  await list(seller, { title: 'Plumber for leaks', description: 'Any sink, any day.' });
  await list(seller, { title: 'Emergency plumber' });
  await list(seller, { title: 'Handyman', description: 'I also fix a leak under a sink.' });
  await list(seller, { title: 'Good coffee that you need', description: 'Does anyone know it?' });
  await list(seller, { title: 'Sink plumber, leak expert', stock: 0 });
  await list(owner, { title: 'My own plumber sink leak' });
  const text =
    'Hi all, does anyone here know a really good and not too dear plumber? We need one: our sink is leaking.';
  const { id } = await postAsk(owner, { text, rewardCoins: 0 });

  const { items } = await owner.call('GET /asks/:id/matches', { params: { id } });
  expect(items.map(({ title }: { title: string }) => title)).toEqual([
    'Plumber for leaks',
    'Emergency plumber',
    'Handyman',
  ]);
  expect((await seller.refused('GET /asks/:id/matches', { params: { id } })).status).toBe(404);
  const vague = await postAsk(owner, { text: 'Anyone? 🙏', rewardCoins: 0 });
  expect((await owner.call('GET /asks/:id/matches', { params: { id: vague.id } })).items).toEqual([]);
});

test('one stray word is no match, unless it names the need or is in the title', async () => {
  const [seller, owner] = [await vouch.signUp(), await vouch.signUp()];
  await list(seller, { title: 'House blend coffee', description: 'A slow roast.' });
  await list(seller, { title: 'Sparks and Co', description: 'A licensed electrician.' });
  await list(seller, { title: 'Spare fuses' });
  const text = 'Who knows an electrician? The wiring in our attic is slow to blow a fuse, in an old house.';
  const { id } = await postAsk(owner, { text, rewardCoins: 0 });
  const { items } = await owner.call('GET /asks/:id/matches', { params: { id } });
  expect(items.map(({ title }: { title: string }) => title)).toEqual(['Spare fuses', 'Sparks and Co']);
});
