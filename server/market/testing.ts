import { postAsk, refer } from '../asks/testing';
import type { Client, Demo } from '../testing/client';
import { finishCheckout } from '../wallet/testing';

export function list(seller: Client, fields: object = {}) {
  return seller.call('POST /listings', {
    body: { type: 'product', title: 'Walnut board', priceCents: 1000, acceptsCoins: true, ...fields },
  });
}

/** Pays in coins alone, unless `fields` says otherwise. */
export function buy(buyer: Client, listing: { id: string; priceCents: number }, fields: object = {}) {
  return buyer.call('POST /orders', { body: { listingId: listing.id, coinsUsed: listing.priceCents, ...fields } });
}

export function step(user: Client, order: { id: string }, action: 'cancel' | 'send' | 'confirm' | 'refund') {
  return user.call(`POST /orders/:id/${action}`, { params: { id: order.id } });
}

export function reread(user: Client, order: { id: string }) {
  return user.call('GET /orders/:id', { params: { id: order.id } });
}

export function startCardPayment(buyer: Client, order: { id: string }) {
  return buyer.call('POST /payments', { body: { orderId: order.id, method: 'card' } });
}

export async function payByCard(buyer: Client, order: { id: string }, outcome: 'approve' | 'decline' = 'approve') {
  await finishCheckout((await startCardPayment(buyer, order)).checkoutUrl, outcome);
}

/** A seller with one listing at 1,000 cents, and a buyer with 5,000 coins. */
export async function openShop(demo: Demo, fields: object = {}) {
  const seller = await demo.signUp({ type: 'business', displayName: 'Oak and Ash' });
  const buyer = await demo.signUp({ coins: 5000, displayName: 'Bea Buyer' });
  return { seller, buyer, listing: await list(seller, fields) };
}

/** An Ask of `asker`'s with a referral of an outside contact, which carries the listing. */
export async function referListing(asker: Client, referrer: Client, listing: { id: string }) {
  const ask = await postAsk(asker, { rewardCoins: 0 });
  const referral = await refer(referrer, ask);
  await referrer.call('PUT /referrals/:id/listing', { params: { id: referral.id }, body: { listingId: listing.id } });
  return { askId: ask.id, referralId: referral.id };
}

export function readListing(user: Client, { id }: { id: string }) {
  return user.call('GET /listings/:id', { params: { id } });
}

export function review(author: Client, listing: { id: string }, fields: object = {}) {
  return author.call('POST /reviews', {
    body: { targetType: 'listing', targetId: listing.id, rating: 5, text: 'Solid.', ...fields },
  });
}
