import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { lockOrder, moveOrder } from '../market/orders/move-order';
import { buy, list, step } from '../market/testing';
import { contextOf } from '../platform/context';
import { transact } from '../platform/database/transact';
import { about } from '../testing/client';
import { serverForFile } from '../testing/server';
import { balanceOf } from '../wallet/testing';
import { changeCollab, runTimer, selectLive } from './change-collab';
import {
  answer,
  applyTo,
  deliver,
  hire,
  offerCollab,
  readApplication,
  readCollab,
  see,
  signUpBusiness,
  startCollab,
} from './testing';

const vouch = await serverForFile();
const viewers = await Promise.all([vouch.signUp(), vouch.signUp(), vouch.signUp()]);

async function runSeenPost(fields: object) {
  const started = await startCollab(vouch, { model: 'engagement', openDays: 2, ...fields });
  const { postId } = await deliver(started.creator, started.application);
  for (const viewer of [...viewers, ...viewers, started.creator]) await see(viewer, postId);
  return { ...started, postId };
}

async function runAffiliate() {
  const business = await signUpBusiness(vouch);
  const listing = await list(business, { priceCents: 10 });
  const terms = { model: 'conversion', listingId: listing.id, rate: 100, capCoins: 250, budgetCoins: 500, openDays: 2 };
  const collab = await offerCollab(business, terms);
  const { creator, application } = await hire(vouch, business, collab);
  const link = await creator.call('POST /share-links', { body: { itemType: 'listing', itemId: listing.id } });
  const buyer = await vouch.signUp({ coins: 100 });
  await deliver(creator, application);
  const order = () => buy(buyer, listing, { shareLinkId: link.id });
  return { business, listing, terms, collab, creator, application, buyer, order };
}

test.each([
  ['is rounded down', { rate: 2500, capCoins: 500 }, 7],
  ['stops at the cap', { rate: 900_000, capCoins: 500 }, 500],
  ['can be nothing', { rate: 333, capCoins: 500 }, 0],
])('engagement pay for three unique views %s, and the rest returns at the end date', async (_, terms, coins) => {
  const { business, creator, application } = await runSeenPost(terms);
  expect(await answer(business, application, 'approve')).toMatchObject({ status: 'approved', paidCoins: 0 });
  await vouch.advance(2 * DAY_SECONDS);
  expect(await readApplication(creator, application)).toMatchObject({ status: 'paid', paidCoins: coins, paidCount: 3 });
  expect(await balanceOf(creator)).toBe(coins);
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 1000 - coins, escrow: 0 });
});

test('an unanswered post is approved after 7 days, and views after the end date do not pay', async () => {
  const { business, creator, postId } = await runSeenPost({ rate: 10_000, capCoins: 400 });
  await vouch.advance(7 * DAY_SECONDS - 60);
  await see(business, postId);
  expect([await balanceOf(creator), await balanceOf(business)]).toEqual([0, 600]);
  await vouch.advance(60);
  expect([await balanceOf(creator), await balanceOf(business)]).toEqual([30, 970]);
});

test('a post that is deleted before approval earns nothing', async () => {
  const { business, creator, application } = await startCollab(vouch);
  await creator.call('DELETE /posts/:id', about({ id: (await deliver(creator, application)).postId }));
  expect((await business.refused('POST /applications/:id/approve', about(application))).code).toBe('post_deleted');
  await vouch.advance(7 * DAY_SECONDS);
  expect(await readApplication(creator, application)).toMatchObject({
    status: 'rejected',
    ending: 'void',
    paidCoins: 0,
  });
});

test('each fulfilled order through the creator’s link pays once, and the last only up to the cap', async () => {
  const { business, listing, creator, application, buyer, order } = await runAffiliate();
  await answer(business, application, 'approve');
  await step(buyer, await buy(buyer, listing), 'confirm');
  await step(business, await order(), 'refund');
  const balances = [];
  for (let count = 0; count < 4; count += 1) {
    await step(buyer, await order(), 'confirm');
    await vouch.advance(1);
    balances.push(await balanceOf(creator));
  }
  expect(balances).toEqual([100, 200, 250, 250]);
  expect(await readApplication(creator, application)).toMatchObject({ status: 'paid', paidCount: 3 });
});

test('an order pays once when two collaborations name its listing', async () => {
  const { business, terms, creator, buyer, order } = await runAffiliate();
  await answer(business, await applyTo(creator, await offerCollab(business, terms)), 'accept');
  await step(buyer, await order(), 'confirm');
  await vouch.advance(1);
  expect(await balanceOf(creator)).toBe(100);
});

test('an order placed before the end date pays after it, and one placed later does not', async () => {
  const { business, collab, creator, application, buyer, order } = await runAffiliate();
  const early = await order();
  expect((await business.refused('POST /applications/:id/reject', about(application))).code).toBe('orders_under_way');
  await answer(business, application, 'approve');
  await vouch.advance(3 * DAY_SECONDS);
  expect(await readCollab(business, collab)).toMatchObject({
    status: 'closed',
    reservedCoins: 250,
    returnedCoins: 250,
  });
  for (const placed of [await order(), early]) await step(buyer, placed, 'confirm');
  await vouch.advance(3600);
  expect(await balanceOf(creator)).toBe(100);
  expect(await readCollab(business, collab)).toMatchObject({ reservedCoins: 0, returnedCoins: 400 });
});

test('an order that completes just as its application ends keeps the reserve, and is paid', async () => {
  const { collab, creator, order } = await runAffiliate();
  const { id } = await order();
  const status = await transact(contextOf(vouch.server.services), (ctx) =>
    changeCollab(ctx, collab.id, async (change) => {
      await moveOrder(ctx, await lockOrder(ctx, id), 'confirm', 'buyer');
      const [live] = await selectLive(ctx, change);
      await runTimer(ctx, change, { ...live, status: 'accepted', dueAt: ctx.now });
      return (await selectLive(ctx, change))[0]?.status;
    }),
  );
  expect(status).toBe('submitted');
  await vouch.advance(1);
  expect(await balanceOf(creator)).toBe(100);
});

test('a creator sees how their own link to the listing is doing', async () => {
  const { business, collab, creator, order } = await runAffiliate();
  await order();
  expect((await readCollab(creator, collab)).link).toEqual({ clicks: 0, conversions: 1 });
  expect((await readCollab(business, collab)).link).toBeNull();
});

test('closing early returns the free budget, and accepted creators go on until the end date', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  const idle = await hire(vouch, business, collab);
  const waiting = await applyTo(await vouch.signUp(), collab);
  await business.call('POST /collabs/:id/close', about(collab));
  expect(await balanceOf(business)).toBe(400);
  expect(await readApplication(business, waiting)).toMatchObject({ status: 'rejected', ending: 'lapse' });
  await deliver(creator, application);
  await vouch.advance(30 * DAY_SECONDS);
  expect([await balanceOf(creator), await balanceOf(idle.creator), await balanceOf(business)]).toEqual([300, 0, 700]);
});

test('a business can delete its collaboration, but not from under an accepted creator', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  const waiting = await applyTo(await vouch.signUp(), collab);
  expect((await creator.refused('DELETE /collabs/:id', about(collab))).code).toBe('not_the_business');
  expect((await business.refused('DELETE /collabs/:id', about(collab))).code).toBe('creators_at_work');
  expect(await readCollab(business, collab)).toMatchObject({ status: 'open', returnedCoins: 0 });

  await answer(business, await deliver(creator, application), 'approve');
  await business.call('DELETE /collabs/:id', about(collab));
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 700, escrow: 0 });
  expect(await readApplication(business, waiting)).toMatchObject({ ending: 'lapse' });
  expect((await creator.refused('GET /posts/:id', about(collab))).code).toBe('not_found');
  expect((await business.call('GET /collabs', { query: { list: 'own' } })).items).toEqual([]);
});

test('removing its post pays those who delivered and ends the escrow', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  const idle = await hire(vouch, business, collab);
  await deliver(creator, application);
  await idle.creator.call('POST /reports', { body: { targetType: 'post', targetId: collab.id, reason: 'Spam' } });
  const admin = await vouch.admin();
  const [report] = (await admin.call('GET /admin/reports')).items;
  await admin.call('POST /admin/reports/:id/decide', about(report, { outcome: 'remove', reason: 'Spam' }));
  expect(await balanceOf(creator)).toBe(300);
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 700, escrow: 0 });
  expect(await readCollab(creator, collab)).toMatchObject({ brief: '', status: 'closed' });
});

test('a business’s deletion pays delivered work at once, and returns what its preview said', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  await deliver(creator, application);
  expect(JSON.stringify(await business.call('GET /me/deletion'))).toContain('"returnedCoins":700');
  await requestDeletion(business);
  expect(await balanceOf(creator)).toBe(300);
  expect(await readCollab(creator, collab)).toMatchObject({ brief: '', returnedCoins: 700 });
});

test('a creator’s deletion pays approved work and withdraws the rest, but skips no review', async () => {
  const { business, collab, creator, application } = await runSeenPost({ rate: 10_000, capCoins: 300 });
  await answer(business, application, 'approve');
  const [idle, unreviewed] = [await hire(vouch, business, collab), await hire(vouch, business, collab)];
  await deliver(unreviewed.creator, unreviewed.application);
  for (const leaving of [creator, idle.creator, unreviewed.creator]) await requestDeletion(leaving);
  expect((await business.call('GET /collabs/:id/applications', about(collab))).items).toMatchObject([
    { status: 'paid', paidCoins: 30, post: null, creator: { displayName: 'Deleted user' } },
    { status: 'rejected', ending: 'withdraw' },
    { status: 'submitted', post: null },
  ]);
  await vouch.advance(14 * DAY_SECONDS);
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 970, escrow: 0 });
});
