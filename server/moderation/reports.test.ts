import { randomUUID } from 'node:crypto';
import { UNPAID_ASK_REASON } from '@vouch/contract/rules/moderation';
import { expect, it } from 'vitest';
import { makeGroup } from '../groups/testing';
import { list } from '../market/testing';
import { publish, uploadClip, uploadImage } from '../posts/testing';
import type { Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const admin = await vouch.admin();

const report = (by: Client, targetType: string, targetId: string, reason = 'Spam') =>
  by.call('POST /reports', { body: { targetType, targetId, reason } });
const decide = ({ id }, outcome: string) =>
  admin.attempt('POST /admin/reports/:id/decide', { params: { id }, body: { outcome, reason: 'Breaks the rules' } });
const queued = async ({ id }, state = 'open') =>
  (await admin.call('GET /admin/reports', { query: { state } })).items.find((item) => item.id === id);
const postAsk = async (owner: Client, text = 'Buy followers') =>
  (await owner.call('POST /asks', { body: { text, feed: 'social', category: 'Food', isJob: false, rewardCoins: 200 } }))
    .postId;
const statusOf = async (viewer: Client, name, id: string) => (await viewer.attempt(name, { params: { id } })).status;

const text = 'Buy followers';
const TARGETS: Record<string, (owner: Client, viewer: Client) => Promise<{ id: string; isShown(): Promise<boolean> }>> =
  {
    async post(owner, viewer) {
      const { id } = await publish(owner, { text });
      return { id, isShown: async () => (await statusOf(viewer, 'GET /posts/:id', id)) === 200 };
    },
    async ask(owner, viewer) {
      const id = await postAsk(owner);
      return { id, isShown: async () => (await statusOf(viewer, 'GET /posts/:id', id)) === 200 };
    },
    async comment(owner, viewer) {
      const params = { id: (await publish(viewer)).id };
      const { id } = await owner.call('POST /posts/:id/comments', { params, body: { text } });
      return { id, isShown: async () => (await viewer.call('GET /posts/:id/comments', { params })).items.length > 0 };
    },
    async group(owner, viewer) {
      const { id } = await owner.call('POST /groups', { body: { name: text, description: '', isPrivate: false } });
      return { id, isShown: async () => (await statusOf(viewer, 'GET /groups/:id', id)) === 200 };
    },
    async listing(owner, viewer) {
      const { id } = await list(owner, { title: text });
      return { id, isShown: async () => (await statusOf(viewer, 'GET /listings/:id', id)) === 200 };
    },
    async review(owner, viewer) {
      const query = { targetType: 'user', targetId: viewer.id };
      const { id } = await owner.call('POST /reviews', { body: { ...query, rating: 1, text } });
      return { id, isShown: async () => (await viewer.call('GET /reviews', { query })).items.length > 0 };
    },
  };

it.each(Object.keys(TARGETS))(
  'queues a reported %s with its text, and removing it hides it and tells its owner',
  async (type) => {
    const [owner, viewer, other] = [await vouch.signUp({ coins: 500 }), await vouch.signUp(), await vouch.signUp()];
    const target = await TARGETS[type]!(owner, viewer);
    const [first, second] = [await report(viewer, type, target.id), await report(other, type, target.id)];
    expect(await queued(first)).toMatchObject({
      summary: expect.stringContaining(text),
      owner: { id: owner.id },
      isRemovable: true,
    });
    expect(await target.isShown()).toBe(true);

    expect((await decide(first, 'remove')).status).toBe(200);
    expect(await target.isShown()).toBe(false);
    expect(await queued(second, 'actioned')).toMatchObject({ outcome: 'remove' });
    expect(await owner.call('GET /wallet')).toMatchObject({ balance: 500, escrow: 0 });
    const activity = JSON.stringify(await owner.call('GET /me/activity'));
    expect(activity).toContain('Breaks the rules');
    expect(activity).not.toContain(other.id);
  },
);

it('refunds an Ask that was reported as a post, and can freeze its owner in the same step', async () => {
  const owner = await vouch.signUp({ coins: 500 });
  await decide(await report(await vouch.signUp(), 'post', await postAsk(owner)), 'removeAndFreeze');
  expect(await owner.call('GET /wallet')).toMatchObject({ balance: 500, escrow: 0 });
  expect(await owner.call('GET /me')).toMatchObject({ status: 'frozen', frozenReason: 'Breaks the rules' });
});

it('keeps what was reported when its author deletes it, and can still be decided', async () => {
  const owner = await vouch.signUp();
  const { id } = await publish(owner, { text });
  const filed = await report(await vouch.signUp(), 'post', id);
  await owner.call('DELETE /posts/:id', { params: { id } });
  expect((await queued(filed)).summary).toContain(text);
  expect((await decide(filed, 'remove')).status).toBe(200);
});

it('freezes a reported account but does not remove it, and decides a report once', async () => {
  const owner = await vouch.signUp();
  const filed = await report(await vouch.signUp(), 'user', owner.id);
  expect((await decide(filed, 'remove')).body.code).toBe('not_removable');
  await decide(filed, 'freeze');
  expect((await decide(filed, 'dismiss')).body.code).toBe('already_decided');
  expect((await owner.call('GET /me')).status).toBe('frozen');
});

it('dismisses with a logged reason, and reopens the same report when it is sent again', async () => {
  const [owner, reporter] = [await vouch.signUp(), await vouch.signUp()];
  const filed = await report(reporter, 'user', owner.id);
  await decide(filed, 'dismiss');
  expect(await queued(filed, 'dismissed')).toBeDefined();
  expect((await admin.call('GET /admin/audit')).items[0]).toMatchObject({
    action: 'Dismissed a report',
    user: { id: owner.id },
  });
  await report(reporter, 'user', owner.id, 'Still at it');
  expect(await queued(filed)).toMatchObject({ reason: 'Still at it', outcome: null });
});

it('shows the operator whether an Ask’s owner really took the reporter’s contact and paid nobody', async () => {
  const [owner, taken, ignored] = [await vouch.signUp({ coins: 500 }), await vouch.signUp(), await vouch.signUp()];
  const params = { id: await postAsk(owner, 'Who knows a plumber?') };
  const refer = (by: Client, refereeContact: string) =>
    by.call('POST /asks/:id/referrals', { params, body: { refereeContact, refereeName: 'Fay', note: 'Good.' } });
  await owner.call('POST /referrals/:id/accept', { params: { id: (await refer(taken, 'fay@example.com')).id } });
  await refer(ignored, 'gus@example.com');
  await owner.call('POST /asks/:id/close', { params, body: {} });
  expect((await queued(await report(taken, 'ask', params.id, UNPAID_ASK_REASON))).isUnpaidContact).toBe(true);
  expect((await queued(await report(ignored, 'ask', params.id, UNPAID_ASK_REASON))).isUnpaidContact).toBe(false);
});

it('answers alike for a private group’s post and for a post that does not exist', async () => {
  const [owner, outsider] = [await vouch.signUp(), await vouch.signUp()];
  const group = await owner.call('POST /groups', { body: { name: 'Family', description: '', isPrivate: true } });
  const hidden = await report(outsider, 'post', (await publish(owner, { groupId: group.id })).id);
  const missing = await report(outsider, 'post', randomUUID());
  expect(hidden).toEqual({ ...missing, id: hidden.id, targetId: hidden.targetId });
  expect(await queued(missing)).toBeUndefined();
});

it('refuses a report of one’s own, one with no reason, and the 31st in a day', async () => {
  const user = await vouch.signUp();
  await expect(report(user, 'user', user.id)).rejects.toThrow('your own account');
  await expect(report(user, 'post', randomUUID(), ' ')).rejects.toThrow('cannot be empty');
  await expect(report(user, 'wallet', randomUUID())).rejects.toThrow('target type');
  for (let sent = 0; sent < 30; sent += 1) await report(user, 'post', randomUUID());
  await expect(report(user, 'post', randomUUID())).rejects.toThrow('429');
});

it('erases the reports that a person sent, and the copies of their words in reports about them', async () => {
  const [leaver, stayer] = [await vouch.signUp({ displayName: 'Quillon Vex' }), await vouch.signUp()];
  await report(leaver, 'user', stayer.id, 'Said Quillon');
  await report(stayer, 'user', leaver.id);
  await leaver.call('DELETE /me', { body: { code: await leaver.freshCode('delete') } });
  await vouch.advance(15 * 24 * 3600);
  expect((await vouch.dump()).reports!.join()).not.toMatch(new RegExp(`Quillon|${leaver.id}`));
});

it('shows the photos and clips of a private group that the admin cannot open, and removes them with the group', async () => {
  const [owner, member] = [await vouch.signUp(), await vouch.signUp()];
  const { id: groupId } = await makeGroup(owner, [member], { isPrivate: true });
  const [imageUrl, clipUrl] = [await uploadImage(owner), await uploadClip(owner)];
  const photo = await publish(owner, { groupId, text: '', mediaUrls: [imageUrl] });
  const clip = await publish(owner, { groupId, kind: 'clip', mediaUrls: [clipUrl] });
  await publish(owner, { groupId, text: 'Marmalade racket' });
  expect(await statusOf(admin, 'GET /posts/:id', photo.id)).toBe(404);
  expect(await queued(await report(member, 'post', photo.id))).toMatchObject({ imageUrls: [imageUrl], clipUrl: null });
  expect(await queued(await report(member, 'post', clip.id))).toMatchObject({ imageUrls: [], clipUrl });

  await decide(await report(member, 'group', groupId), 'remove');
  for (const url of [imageUrl, clipUrl]) expect((await vouch.visitor.fetch(url)).status).toBe(404);
  expect(JSON.stringify(await vouch.dump())).not.toMatch(/marmalade/i);
});
