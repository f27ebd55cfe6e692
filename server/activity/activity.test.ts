import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();

async function pair() {
  return [await vouch.signUp({ displayName: 'Ana $& <b>', coins: 1000 }), await vouch.signUp()] as const;
}
const send = (from: Client, to: Client, coins = 1) =>
  from.call('POST /wallet/send', { body: { toUserId: to.id, coins } });
const unread = async (user: Client) => (await user.call('GET /me/activity/unread')).unreadCount;

test('Activity is newest first, names its actor, and pages with no repeats', async () => {
  const [ana, ben] = await pair();
  for (let coins = 1; coins <= 25; coins += 1) await send(ana, ben, coins);

  const first = await ben.call('GET /me/activity');
  const second = await ben.call('GET /me/activity', { query: { cursor: first.nextCursor } });
  expect(first).toMatchObject({ unreadCount: 25 });
  expect(first.items[0]).toMatchObject({ subjectType: 'wallet', isRead: false, actor: { id: ana.id } });
  expect(first.items[0].text).toMatch(/^Ana \$& <b> .*25 coins/);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(25);
  expect(second.nextCursor).toBeNull();
});

test('marking up to an item leaves later ones unread, and never moves back', async () => {
  const [ana, ben] = await pair();
  for (const coins of [1, 2, 3]) await send(ana, ben, coins);
  const [, middle, oldest] = (await ben.call('GET /me/activity')).items;

  expect(await ben.call('POST /me/activity/read', { body: { upToId: middle.id } })).toEqual({ unreadCount: 1 });
  await ben.call('POST /me/activity/read', { body: { upToId: oldest.id } });
  expect((await ben.call('GET /me/activity')).items.map(({ isRead }: any) => isRead)).toEqual([false, true, true]);
});

test('a mark far in the future does not swallow what arrives later', async () => {
  const [ana, ben] = await pair();
  await send(ana, ben);
  await ben.call('POST /me/activity/read', { body: { upToId: 'ffffffff-ffff-ffff-ffff-ffffffffffff' } });
  expect(await unread(ben)).toBe(0);
  await send(ana, ben);
  expect(await unread(ben)).toBe(1);
});

test('the push queue starts at the present, and gives each new item once', async () => {
  const [ana, ben] = await pair();
  await send(ana, ben, 1);
  const start = await ben.call('GET /me/push-messages');
  expect(start.items).toEqual([]);

  await send(ana, ben, 2);
  await send(ana, ben, 3);
  const next = await ben.call('GET /me/push-messages', { query: { cursor: start.cursor } });
  expect(next.items.map(({ text }: any) => text)).toEqual([
    expect.stringContaining('2 coins'),
    expect.stringContaining('3 coins'),
  ]);
  expect(await ben.call('GET /me/push-messages', { query: { cursor: next.cursor } })).toEqual({
    items: [],
    cursor: next.cursor,
  });
});

test('someone with no Activity yet is pushed their first item', async () => {
  const [ana, ben] = await pair();
  const { cursor } = await ben.call('GET /me/push-messages');
  await send(ana, ben);
  expect((await ben.call('GET /me/push-messages', { query: { cursor } })).items).toHaveLength(1);
});

test('a registration token belongs to one sign-in, and goes with it', async () => {
  const stored = async () => (await vouch.query('select token from push_tokens order by 1')).map(({ token }) => token);
  const [ana, ben] = await pair();
  const tablet = await new Client(vouch.url).signIn(ana.contact);
  await ana.call('PUT /me/push-token', { body: { token: 'old phone' } });
  await ana.call('PUT /me/push-token', { body: { token: 'phone' } });
  await tablet.call('PUT /me/push-token', { body: { token: 'tablet' } });
  expect(await stored()).toEqual(['phone', 'tablet']);

  await ben.call('PUT /me/push-token', { body: { token: 'tablet' } });
  await ben.call('POST /auth/sign-out');
  expect(await stored()).toEqual(['phone']);
  await vouch.advance(91 * 86_400);
  expect(await stored()).toEqual([]);
});
