import { expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { serverForFile } from '../testing/server';
import { cashOut, finishCheckout, signUpWithBank } from './testing';

const vouch = await serverForFile();
const ERASURE_SECONDS = 14 * 86_400;

const asAdmin = async (name, request) => (await vouch.admin()).call(name, request);
const cashoutsOf = ({ id }) =>
  vouch.query(`select coins::int, state, is_closing, last_four from cashouts where user_id = '${id}' order by id`);
const owedTo = async ({ id }) =>
  (await vouch.query(`select balance::int from ledger_accounts where id = '${id}' and kind = 'owed'`))[0].balance;

test('at erasure what is left, however little, goes to the linked bank, and the PIN and saved bank go', async () => {
  const user = await signUpWithBank(vouch, 607);
  await cashOut(user, 600);
  await user.call('POST /payments', { body: { method: 'bank', coins: 100 } });
  const preview = JSON.stringify((await user.call('GET /me/deletion')).lines);
  for (const line of ['1 unconfirmed top-up', '1 cashout under way', 'ending in 3000']) {
    expect(preview).toContain(line);
  }

  await requestDeletion(user);
  expect(await vouch.query(`select state from payments where user_id = '${user.id}' and method = 'bank'`)).toEqual([
    { state: 'cancelled' },
  ]);
  await vouch.advance(ERASURE_SECONDS);
  expect(await cashoutsOf(user)).toEqual([
    { coins: 600, state: 'requested', is_closing: false, last_four: '3000' },
    { coins: 7, state: 'requested', is_closing: true, last_four: '3000' },
  ]);
  const { wallet_pins, bank_accounts } = await vouch.dump();
  expect([...wallet_pins, ...bank_accounts].join()).not.toContain(user.id);
});

test('a closing payout is outside the daily limit', async () => {
  const user = await signUpWithBank(vouch, 80_000);
  await requestDeletion(user);
  await vouch.advance(ERASURE_SECONDS);
  expect(await cashoutsOf(user)).toMatchObject([{ coins: 80_000, is_closing: true }]);
});

test('with no bank account, or for a frozen user, the coins are owed', async () => {
  const [unlinked, frozen] = [await vouch.signUp({ coins: 40 }), await signUpWithBank(vouch, 900)];
  await asAdmin('POST /admin/users/:id/freeze', { params: frozen, body: { reason: 'Fraud' } });
  for (const user of [unlinked, frozen]) await requestDeletion(user);
  await vouch.advance(ERASURE_SECONDS);
  expect([await owedTo(unlinked), await owedTo(frozen)]).toEqual([40, 900]);
  expect(await cashoutsOf(frozen)).toEqual([]);
});

test('a cashout that bounces after the request is owed, and so is card money that arrives after erasure', async () => {
  const user = await signUpWithBank(vouch, 1000);
  const ids = [(await cashOut(user, 600)).id];
  const { checkoutUrl } = await user.call('POST /payments', { body: { method: 'card', coins: 25 } });
  await requestDeletion(user);
  await asAdmin('POST /admin/cashouts/approve', { body: { ids } });
  await asAdmin('POST /admin/cashouts/bounced', { body: { ids, reason: 'Sam closed it' } });
  await vouch.advance(ERASURE_SECONDS);
  await finishCheckout(checkoutUrl, 'approve');

  expect(await cashoutsOf(user)).toMatchObject([{ state: 'rejected' }, { coins: 400, is_closing: true }]);
  expect(await owedTo(user)).toBe(625);
  expect((await vouch.dump()).cashouts.join()).not.toContain('Sam closed it');
});
