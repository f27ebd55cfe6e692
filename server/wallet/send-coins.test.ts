import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { postAsk } from '../asks/testing';
import { serverForFile } from '../testing/server';
import { balanceOf, cashOut, signUpWithBank } from './testing';

const vouch = await serverForFile();

test('a send shows in both wallets with the other party, and the recipient is told', async () => {
  const ana = await vouch.signUp({ displayName: 'Ana', coins: 1000 });
  const bo = await vouch.signUp({ displayName: 'Bo' });
  await ana.call('POST /wallet/send', { body: { toUserId: bo.id, coins: 200 } });

  expect(await ana.call('GET /wallet')).toMatchObject({
    balance: 800,
    available: 800,
    transactions: [{ amount: -200, kind: 'send', state: 'settled', person: { displayName: 'Bo' } }, { amount: 1000 }],
  });
  expect((await bo.call('GET /wallet')).transactions).toMatchObject([
    { amount: 200, kind: 'receive', refId: ana.id, person: { displayName: 'Ana' } },
  ]);
  expect((await bo.call('GET /me/activity')).items[0].text).toBe('Ana sent you 200 coins ($2.00).');
});

test('sending to yourself, or to someone frozen, deleted, blocking or unknown, is refused', async () => {
  const sender = await vouch.signUp({ coins: 100 });
  const [frozen, deleted, blocking] = [await vouch.signUp(), await vouch.signUp(), await vouch.signUp()];
  await (await vouch.admin()).call('POST /admin/users/:id/freeze', { params: frozen, body: { reason: 'Spam' } });
  await deleted.call('DELETE /me', { body: { code: await deleted.freshCode('delete') } });
  await blocking.call('PUT /users/:id/block', { params: sender });

  const codes = [];
  for (const toUserId of [sender.id, sender.id.toUpperCase(), frozen.id, deleted.id, blocking.id, randomUUID()]) {
    codes.push((await sender.refused('POST /wallet/send', { body: { toUserId, coins: 1 } })).code);
  }
  expect(codes).toEqual(['own_account', 'own_account', 'recipient_frozen', 'not_found', 'not_found', 'not_found']);
  expect(await balanceOf(sender)).toBe(100);
});

test.each([0, -5, 1.5, '10', null, 1e21, 101])('an amount of %j is refused, and nobody is told', async (coins) => {
  const [sender, recipient] = [await vouch.signUp({ coins: 100 }), await vouch.signUp()];
  await sender.refused('POST /wallet/send', { body: { toUserId: recipient.id, coins } });
  expect(await balanceOf(sender)).toBe(100);
  expect((await recipient.call('GET /me/activity')).items).toEqual([]);
});

test('paging gives every transaction once, and the settled ones add up to the balance', async () => {
  const [sender, recipient] = [await vouch.signUp({ coins: 5000 }), await vouch.signUp()];
  for (let coins = 1; coins <= 45; coins++) {
    await sender.call('POST /wallet/send', { body: { toUserId: recipient.id, coins } });
  }
  const amounts = [];
  let cursor;
  do {
    const page = await sender.call('GET /wallet', { query: { cursor } });
    amounts.push(...page.transactions.map(({ amount }) => amount));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(amounts).toEqual([...Array.from({ length: 45 }, (_, index) => index - 45), 5000]);
  expect(await balanceOf(sender)).toBe(amounts.reduce((sum, amount) => sum + amount));
});

test('the escrow and the pending coins each list what holds them, to their owner alone', async () => {
  const owner = await signUpWithBank(vouch, 2000);
  const ask = await postAsk(owner, { text: 'Who fixes boilers?', rewardCoins: 200 });
  const cashout = await cashOut(owner, 600);
  const held = async (user, kind) => (await user.call('GET /wallet/holdings', { query: { kind } })).items;

  expect(await owner.call('GET /wallet')).toMatchObject({ balance: 1800, available: 1200, pending: 600, escrow: 200 });
  expect(await held(owner, 'escrow')).toMatchObject([
    { purpose: 'ask', refId: ask.postId, title: 'Who fixes boilers?', coins: 200 },
  ]);
  expect(await held(owner, 'hold')).toMatchObject([{ purpose: 'cashout', refId: cashout.id, coins: 600 }]);
  expect(await held(await vouch.signUp(), 'escrow')).toEqual([]);

  await owner.call('POST /asks/:id/close', { params: { id: ask.postId }, body: {} });
  expect(await held(owner, 'escrow')).toEqual([]);
});
