import { MAX_FOLLOWING } from '@vouch/contract/rules/people';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, test } from 'vitest';
import { follow, idsOf, requestDeletion } from '../accounts/testing';
import { about, type Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const people = (count: number) => Promise.all(Array.from({ length: count }, () => vouch.signUp()));

async function countsOf(user: Client) {
  const { followerCount, followingCount } = await user.call('GET /users/:id', about(user));
  return [followerCount, followingCount];
}

test('a profile shows the score, the interests and how you know the person, and never a contact', async () => {
  const [ana, bo, cy] = await people(3);
  await follow(ana, bo);
  await follow(bo, cy);
  await follow(cy, ana);
  const profile = await ana.call('GET /users/:id', about(cy));
  expect(profile).toMatchObject({ conversionScore: 0, isFollowed: false, followsYou: true, mutualCount: 1 });
  expect(profile.interestsPro).toContain('Hiring');
  expect(JSON.stringify(profile)).not.toContain(cy.contact);
});

test('following or unfollowing twice counts once, and the person is told once', async () => {
  const [ana, bo] = await people(2);
  await follow(ana, bo);
  expect(await follow(ana, bo)).toMatchObject({ isFollowed: true, followerCount: 1 });
  await ana.call('DELETE /users/:id/follow', about(bo));
  await ana.call('DELETE /users/:id/follow', about(bo));
  expect([await countsOf(ana), await countsOf(bo)].flat()).toEqual([0, 0, 0, 0]);
  await follow(ana, bo);
  expect((await bo.call('GET /me/activity')).items).toHaveLength(1);
});

test('nobody follows or blocks themselves, or an account that does not exist', async () => {
  const [ana] = await people(1);
  for (const name of ['PUT /users/:id/follow', 'PUT /users/:id/block'] as const) {
    expect(await ana.refused(name, about(ana))).toMatchObject({ status: 400, code: 'own_account' });
    expect(await ana.refused(name, about({ id: crypto.randomUUID() }))).toMatchObject({ status: 404 });
  }
});

test('followers who arrive at once are all counted, and listed across pages', async () => {
  const [star, ...fans] = await people(24);
  await Promise.all(fans.flatMap((fan) => [follow(fan, star), follow(star, fan)]));
  expect(await countsOf(star)).toEqual([23, 23]);
  for (const name of ['GET /users/:id/followers', 'GET /users/:id/following'] as const) {
    expect((await idsOf(star, name, about(star))).sort()).toEqual(fans.map(({ id }) => id).sort());
  }
});

test('a follow past the limit is refused and leaves nothing behind', async () => {
  const [ana, bo] = await people(2);
  await vouch.query(`update users set following_count = ${MAX_FOLLOWING} where id = '${ana.id}'`);
  expect(await ana.refused('PUT /users/:id/follow', about(bo))).toMatchObject({ code: 'too_many_follows' });
  expect(await countsOf(bo)).toEqual([0, 0]);
});

test('a block ends both follows and hides the two from each other until it is lifted', async () => {
  const [ana, bo, cy] = await people(3);
  await Promise.all([follow(ana, bo), follow(bo, ana), follow(bo, cy)]);
  await ana.call('PUT /users/:id/block', about(bo));

  expect([await countsOf(ana), await countsOf(bo)].flat()).toEqual([0, 0, 0, 1]);
  expect(await ana.refused('GET /users/:id', about(bo))).toMatchObject({ status: 404 });
  expect(await bo.refused('PUT /users/:id/follow', about(ana))).toMatchObject({ status: 404 });
  expect(await idsOf(ana, 'GET /users/:id/followers', about(cy))).toEqual([]);
  expect([await idsOf(ana, 'GET /me/blocks'), await idsOf(bo, 'GET /me/blocks')]).toEqual([[bo.id], []]);

  await bo.call('DELETE /users/:id/block', about(ana));
  expect(await bo.refused('GET /users/:id', about(ana))).toMatchObject({ status: 404 });
  await ana.call('DELETE /users/:id/block', about(bo));
  expect(await bo.call('GET /users/:id', about(ana))).toMatchObject({ isFollowed: false });
});

test('a follow sent beside a block never outlives it', async () => {
  const [ana, ...others] = await people(7);
  await Promise.all(
    others.flatMap((other) => [
      other.attempt('PUT /users/:id/follow', about(ana)),
      ana.call('PUT /users/:id/block', about(other)),
    ]),
  );
  expect(await countsOf(ana)).toEqual([0, 0]);
});

test('suggestions start with friends of friends, and leave out the followed and the blocked', async () => {
  const [ana, friend, friendOfFriend, blocked] = await people(4);
  await Promise.all([
    follow(ana, friend),
    follow(friend, friendOfFriend),
    follow(friend, blocked),
    follow(friend, ana),
  ]);
  await ana.call('PUT /users/:id/block', about(blocked));
  const suggested = await idsOf(ana, 'GET /people/suggested');
  expect(suggested[0]).toBe(friendOfFriend.id);
  expect(suggested.filter((id) => [ana.id, friend.id, blocked.id].includes(id))).toEqual([]);
});

test('a person who deletes their account leaves the lists and the counts at once, and for good at erasure', async () => {
  const [ana, leaver] = await people(2);
  await Promise.all([follow(ana, leaver), follow(leaver, ana)]);
  await requestDeletion(leaver);
  expect(await ana.refused('GET /users/:id', about(leaver))).toMatchObject({ status: 404 });
  expect(await idsOf(ana, 'GET /users/:id/followers', about(ana))).toEqual([]);
  expect(await countsOf(ana)).toEqual([0, 0]);
  await vouch.advance(15 * DAY_SECONDS);
  expect(await countsOf(ana)).toEqual([0, 0]);
});
