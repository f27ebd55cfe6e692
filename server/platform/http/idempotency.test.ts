import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/server';

const vouch = await serverForFile();
const topUp = (user, coins: number, key: string) => user.attempt('POST /demo/coins', { body: { coins }, key });
const coinsOf = async (user) =>
  (await vouch.query(`select balance from ledger_accounts where id = '${user.id}'`))[0].balance;

it('moves coins once for a key that is sent many times at once', async () => {
  const user = await vouch.signUp();
  const replies = await Promise.all(Array.from({ length: 30 }, () => topUp(user, 70, 'one')));
  expect(replies).toEqual(replies.map(() => ({ status: 200, body: replies[0].body })));
  expect(await coinsOf(user)).toBe(70);
});

it('refuses a used key with another request, and keeps users’ keys apart', async () => {
  const [ana, bo] = [await vouch.signUp(), await vouch.signUp()];
  await topUp(ana, 10, 'shared');
  expect((await topUp(ana, 11, 'shared')).status).toBe(422);
  expect((await ana.attempt('PATCH /me', { body: {}, key: 'shared' })).status).toBe(422);
  expect((await topUp(bo, 11, 'shared')).status).toBe(200);
  expect([await coinsOf(ana), await coinsOf(bo)]).toEqual([10, 11]);
});

it('does not use up a key on a refusal', async () => {
  const [ana, bo] = [await vouch.signUp(), await vouch.signUp()];
  await ana.call('PATCH /me', { body: { handle: 'wanted' } });
  expect((await bo.attempt('PATCH /me', { body: { handle: 'wanted' }, key: 'again' })).status).toBe(409);
  expect((await bo.call('PATCH /me', { body: { handle: 'free' }, key: 'again' })).handle).toBe('free');
});

it('keeps a key for 30 days', async () => {
  const user = await vouch.signUp();
  await topUp(user, 5, 'old');
  await vouch.advance(30 * 86_400 - 60);
  await topUp(user, 5, 'old');
  expect(await coinsOf(user)).toBe(5);
  await vouch.advance(120);
  await topUp(user, 5, 'old');
  expect(await coinsOf(user)).toBe(10);
});
