import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, test } from 'vitest';
import { idsOf, requestDeletion } from '../accounts/testing';
import { about } from '../testing/client';
import { serverForFile } from '../testing/server';
import { inGroup, makeGroup } from './testing';

const vouch = await serverForFile();
const people = (count: number) => Promise.all(Array.from({ length: count }, () => vouch.signUp()));

test('a public group is listed, found by its words, joined at once and left', async () => {
  const [owner, ana] = await people(2);
  const group = await makeGroup(owner, [], { name: ' Café  riders ', description: 'Sunday loops' });
  expect(group).toMatchObject({ name: 'Café riders', membership: 'owner', memberCount: 1, isPrivate: false });
  expect(await idsOf(ana, 'GET /groups', { query: { q: 'CAFE sun' } })).toEqual([group.id]);

  await Promise.all([1, 2, 3].map(() => ana.call('POST /groups/:id/join', about(group))));
  expect(await ana.call('GET /groups/:id', about(group))).toMatchObject({ membership: 'member', memberCount: 2 });
  expect(await idsOf(ana, 'GET /groups', { query: { mine: true } })).toEqual([group.id]);

  await ana.call('POST /groups/:id/leave', about(group));
  expect(await ana.call('GET /groups/:id', about(group))).toMatchObject({ membership: 'none', memberCount: 1 });
  expect(await idsOf(ana, 'GET /groups', { query: { mine: true } })).toEqual([]);
});

test('a group needs a name', async () => {
  const [ana] = await people(1);
  expect(await ana.refused('POST /groups', { body: { name: '  ' } })).toMatchObject({ status: 400, field: 'name' });
});

test('a private group is joined only by its owner’s approval', async () => {
  const [owner, ana, bo] = await people(3);
  const group = await makeGroup(owner, [], { isPrivate: true });
  for (const user of [ana, bo]) {
    expect(await user.call('POST /groups/:id/join', about(group))).toMatchObject({
      membership: 'requested',
      requestCount: 0,
    });
  }
  expect(await owner.call('GET /groups/:id', about(group))).toMatchObject({ requestCount: 2, memberCount: 1 });
  expect(await idsOf(owner, 'GET /groups/:id/requests', about(group))).toEqual([ana.id, bo.id]);
  expect((await owner.call('GET /me/activity')).items).toHaveLength(2);
  for (const name of [
    'GET /groups/:id/members',
    'GET /groups/:id/requests',
    'POST /groups/:id/requests/:userId/approve',
  ] as const) {
    expect(await ana.refused(name, inGroup(group, ana))).toMatchObject({ status: 403 });
  }

  await owner.call('POST /groups/:id/requests/:userId/approve', inGroup(group, ana));
  await owner.call('POST /groups/:id/requests/:userId/decline', inGroup(group, bo));
  expect(await idsOf(ana, 'GET /groups/:id/members', about(group))).toEqual([owner.id, ana.id]);
  const late = await owner.refused('POST /groups/:id/requests/:userId/approve', inGroup(group, bo));
  expect(late).toMatchObject({ code: 'no_request' });
});

test('only the owner removes a member, also one whom they have blocked', async () => {
  const [owner, ana, bo] = await people(3);
  const group = await makeGroup(owner, [ana, bo]);
  expect(await ana.refused('DELETE /groups/:id/members/:userId', inGroup(group, bo))).toMatchObject({ status: 403 });
  await owner.call('PUT /users/:id/block', about(bo));
  expect(await idsOf(owner, 'GET /groups/:id/members', about(group))).toContain(bo.id);
  await owner.call('DELETE /groups/:id/members/:userId', inGroup(group, bo));
  expect(await bo.refused('POST /groups/:id/join', about(group))).toMatchObject({ status: 404 });
});

test('an owner who leaves hands over to the longest-standing member, and the last one out removes the group', async () => {
  const [owner, first, second] = await people(3);
  const group = await makeGroup(owner, [first, second]);
  await owner.call('POST /groups/:id/leave', about(group));
  expect(await first.call('GET /groups/:id', about(group))).toMatchObject({
    ownerId: first.id,
    membership: 'owner',
    memberCount: 2,
  });
  expect((await first.call('GET /me/activity')).items[0].text).toContain('you own it now');

  await Promise.all([first, second].map((member) => member.call('POST /groups/:id/leave', about(group))));
  expect(await owner.refused('GET /groups/:id', about(group))).toMatchObject({ status: 404 });
});

test('a deletion request passes groups on at once, removes empty ones, and erasure ends the memberships', async () => {
  const [leaver, alsoLeaving, heir] = await people(3);
  const shared = await makeGroup(leaver, [alsoLeaving, heir], { name: 'Book swap' });
  const empty = await makeGroup(leaver, [], { name: 'Only mine', description: 'Secret plans' });
  expect(JSON.stringify(await leaver.call('GET /me/deletion'))).toContain('2 groups that you own');
  await requestDeletion(alsoLeaving);
  await requestDeletion(leaver);

  expect(await heir.call('GET /groups/:id', about(shared))).toMatchObject({
    name: 'Book swap',
    membership: 'owner',
    memberCount: 1,
  });
  expect(await idsOf(heir, 'GET /groups/:id/members', about(shared))).toEqual([heir.id]);
  expect(await heir.refused('GET /groups/:id', about(empty))).toMatchObject({ status: 404 });

  await vouch.advance(15 * DAY_SECONDS);
  expect((await heir.call('GET /groups/:id', about(shared))).memberCount).toBe(1);
  const { groups, group_members } = await vouch.dump();
  expect([groups, group_members].join()).not.toMatch(new RegExp(`${leaver.id}|secret|only mine`, 'i'));
});
