import { expect, it } from 'vitest';
import type { Client } from '../testing/client';
import { serverForFile } from '../testing/server';
import { auditOf } from './testing';

const vouch = await serverForFile();
const admin = await vouch.admin();

const startTransfer = (user: Client, coins: number) => user.call('POST /payments', { body: { method: 'bank', coins } });
const confirm = ({ id }, receivedCoins: unknown) =>
  admin.attempt('POST /admin/payments/:id/confirm', { params: { id }, body: { receivedCoins } });
const idsOf = async (query) => (await admin.call('GET /admin/payments', { query })).items.map(({ id }) => id);

it('queues transfers oldest first, and credits the amount that arrived, once', async () => {
  const user = await vouch.signUp();
  const [first, second] = [await startTransfer(user, 2_000), await startTransfer(user, 300)];
  expect(await idsOf({ state: 'pending', method: 'bank' })).toEqual([first.id, second.id]);
  expect((await admin.call('GET /admin/overview')).pendingTransfers).toBe(2);

  for (const amount of [0, -5, 19.5, '1950', null]) expect((await confirm(first, amount)).status).toBe(400);
  expect((await confirm(first, 1_950)).body).toMatchObject({ state: 'paid', coins: 2_000, receivedCoins: 1_950 });
  expect((await confirm(first, 1_950)).status).toBe(409);
  expect((await user.call('GET /wallet')).balance).toBe(1_950);
  expect([await idsOf({ state: 'pending' }), await idsOf({ state: 'paid' })]).toEqual([[second.id], [first.id]]);
});

it('finds a payment in any state from a pasted line of a bank statement, or by its id', async () => {
  const user = await vouch.signUp();
  const { id, reference } = await startTransfer(user, 700);
  await user.call('POST /payments/:id/cancel', { params: { id } });
  const mangled = `SEPA VIREMENT J. Vidal REF:${reference.slice(0, 5).toLowerCase()} ${reference.slice(5)}/0601`;
  for (const q of [reference, mangled, id.toUpperCase()]) expect(await idsOf({ q, state: 'pending' })).toEqual([id]);
  expect(await idsOf({ q: `'%` })).toEqual([]);
  expect((await confirm({ id }, 700)).body.state).toBe('paid');
});

it('does not let an admin confirm their own top-up', async () => {
  expect((await confirm(await startTransfer(admin, 900), 900)).body.code).toBe('own_payment');
});

it('reverses a top-up by taking what is available, booking the rest as a loss and freezing the account', async () => {
  const [user, friend] = [await vouch.signUp(), await vouch.signUp()];
  const { id } = await startTransfer(user, 1_000);
  await confirm({ id }, 1_000);
  await user.call('POST /wallet/send', { body: { toUserId: friend.id, coins: 700 } });

  const reversal = { params: { id }, body: { reason: 'Recalled by the bank' } };
  expect(await admin.call('POST /admin/payments/:id/reverse', reversal)).toMatchObject({
    state: 'reversed',
    lostCoins: 700,
    user: { status: 'frozen' },
  });
  expect(await admin.refused('POST /admin/payments/:id/reverse', reversal)).toMatchObject({ status: 409 });
  expect((await user.call('GET /wallet')).balance).toBe(0);
  expect(await vouch.books()).toMatchObject({ reversedCoins: 1_000, lossCoins: 700 });
  expect((await auditOf(admin, user)).map(({ action }) => action)).toEqual([
    'Reversed a payment',
    'Froze an account',
    'Confirmed a top-up',
  ]);
});

it('pages a state across methods with no repeat and no gap', async () => {
  const user = await vouch.signUp();
  const made: string[] = [];
  for (let count = 0; count < 15; count += 1) {
    made.unshift((await user.call('POST /demo/coins', { body: { coins: 5 } })).id);
    made.unshift((await confirm(await startTransfer(user, 5), 5)).body.id);
  }
  const query = { state: 'paid', userId: user.id };
  const { nextCursor: cursor } = await admin.call('GET /admin/payments', { query });
  expect([...(await idsOf(query)), ...(await idsOf({ ...query, cursor }))]).toEqual(made);
});
