import { COUNTED_REVIEWS } from '@vouch/contract/rules/market';
import { expect, test } from 'vitest';
import { follow } from '../../accounts/testing';
import type { Client } from '../../testing/client';
import { serverForFile } from '../../testing/server';
import { buy, openShop, readListing, review, step } from '../testing';

const vouch = await serverForFile();

function reviewsOf(viewer: Client, { id }: { id: string }, cursor?: string) {
  return viewer.call('GET /reviews', { query: { targetType: 'listing', targetId: id, cursor } });
}

test('reviews from the network come first, one hop before two, and pages leave none out', async () => {
  const { buyer: viewer, listing } = await openShop(vouch);
  const [friend, friendOfFriend, ...strangers] = await Promise.all(Array.from({ length: 23 }, () => vouch.signUp()));
  await follow(viewer, friend);
  await follow(friend, friendOfFriend);
  for (const author of [friend, friendOfFriend, ...strangers])
    await review(author, listing, { rating: author === friend ? 1 : 5 });

  const first = await reviewsOf(viewer, listing);
  const second = await reviewsOf(viewer, listing, first.nextCursor);
  const all = [...first.items, ...second.items];
  expect(all.map(({ authorId }) => authorId)).toEqual(
    [friend, friendOfFriend, ...strangers.reverse()].map(({ id }) => id),
  );
  expect(all.slice(0, 3).map(({ hops }) => hops)).toEqual([1, 2, null]);
  expect(second.nextCursor).toBeNull();
  expect(await readListing(viewer, listing)).toMatchObject({
    reviewCount: 23,
    averageRating: 4.8,
    networkReviewCount: 2,
  });

  await viewer.call('PUT /users/:id/block', { params: { id: friendOfFriend.id } });
  expect(await reviewsOf(viewer, listing)).toMatchObject({ reviewCount: 22, networkReviewCount: 1 });
});

test('anyone reviews a listing, user or business once, and never their own', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const codeFor = async (author: Client, targetType: string, { id }: { id: string }, rating = 4) =>
    (await author.refused('POST /reviews', { body: { targetType, targetId: id, rating, text: '' } })).code;
  await review(buyer, listing);
  await review(buyer, seller, { targetType: 'business' });
  expect(await review(seller, buyer, { targetType: 'user' })).toMatchObject({
    authorId: seller.id,
    targetType: 'user',
    rating: 5,
    text: 'Solid.',
  });

  expect(await codeFor(buyer, 'listing', listing)).toBe('already_reviewed');
  expect(await codeFor(buyer, 'user', seller)).toBe('already_reviewed');
  expect(await codeFor(seller, 'listing', listing)).toBe('own_review');
  expect(await codeFor(buyer, 'user', buyer)).toBe('own_review');
  expect(await codeFor(seller, 'business', buyer)).toBe('not_found');
  for (const rating of [0, 6, 4.5]) expect(await codeFor(buyer, 'listing', listing, rating)).toMatch(/invalid/);
});

test('a review says that its author bought the listing, and only they can delete it', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const { id, hasBought } = await review(buyer, listing);
  expect(hasBought).toBe(false);
  await step(buyer, await buy(buyer, listing), 'confirm');
  expect(await reviewsOf(buyer, listing)).toMatchObject({
    canReview: false,
    networkReviewCount: 0,
    items: [{ hasBought: true }],
  });
  expect((await seller.refused('DELETE /reviews/:id', { params: { id } })).status).toBe(404);
  await buyer.call('DELETE /reviews/:id', { params: { id } });
  expect(await reviewsOf(buyer, listing)).toMatchObject({ canReview: true, reviewCount: 0, averageRating: null });
});

test('the count and the average cover the latest reviews, and the network’s count all of them', async () => {
  const { seller, buyer: viewer, listing } = await openShop(vouch);
  const friend = await vouch.signUp();
  await follow(viewer, friend);
  await review(friend, listing, { rating: 1 });
  await vouch.query(`
    with made as (
      insert into users (id, created_at)
      select overlay(gen_random_uuid()::text placing 'f' from 1)::uuid, '${listing.createdAt}' from generate_series(1, ${COUNTED_REVIEWS})
      returning id, created_at)
    insert into reviews (id, author_id, target_type, target_id, target_owner_id, rating, text, created_at)
    select id, id, 'listing', '${listing.id}', '${seller.id}', 4, '', created_at from made`);
  expect(await readListing(viewer, listing)).toMatchObject({
    reviewCount: COUNTED_REVIEWS,
    averageRating: 4,
    networkReviewCount: 1,
  });
});
