import { TOKEN_IDLE_SECONDS } from '@vouch/contract/rules/accounts';
import { expect, it } from 'vitest';
import { Client, TEST_PIN } from '../testing/client';
import { serverForFile } from '../testing/server';
import { balanceOf, setPin } from '../wallet/testing';

const vouch = await serverForFile();

/** Someone whom the server remembers from their calls so far. `send` keeps to the token that they have now. */
async function rememberedSender() {
  const [user, payee] = [await vouch.signUp({ coins: 100 }), await vouch.signUp()];
  await setPin(user);
  const holder = Object.assign(new Client(vouch.url), { token: user.token });
  async function send(fields = {}, key?: string) {
    const body = { toUserId: payee.id, coins: 1, pin: TEST_PIN, ...fields };
    return (await holder.attempt('POST /wallet/send', { key, body })).body.code ?? 'sent';
  }
  expect(await send({}, 'first')).toBe('sent');
  return { user, payee, send };
}

it.each([
  ['a send', {}, undefined],
  ['a replay', {}, 'first'],
  ['a reused key', { coins: 2 }, 'first'],
  ['a wrong PIN', { pin: '000000' }, undefined],
  ['a bad amount', { coins: 'many' }, undefined],
  ['an unknown recipient', { toUserId: '00000000-0000-7000-8000-00000000dead' }, undefined],
])('answers %s with 401 once the token is revoked, and changes nothing', async (_name, fields, key) => {
  const { user, payee, send } = await rememberedSender();
  await user.call('POST /auth/sign-out');
  expect(await send(fields, key)).toBe('signed_out');
  expect(await balanceOf(payee)).toBe(1);
  expect(await vouch.query(`select wrong_in_a_row from wallet_pins where user_id = '${user.id}'`)).toEqual([
    { wrong_in_a_row: 0 },
  ]);
});

it('refuses a sender from the moment of a freeze, and takes their send from the moment it is lifted', async () => {
  const { user, payee, send } = await rememberedSender();
  const admin = await vouch.admin();
  await admin.call('POST /admin/users/:id/freeze', { params: user, body: { reason: 'Spam' } });
  expect([await send(), await send({}, 'first')]).toEqual(['account_frozen', 'account_frozen']);
  await admin.call('POST /admin/users/:id/unfreeze', { params: user, body: { reason: 'A mistake' } });
  expect(await send()).toBe('sent');
  expect(await balanceOf(payee)).toBe(2);
});

it('does not count a wrong PIN on a replay', async () => {
  const { send } = await rememberedSender();
  for (let tries = 0; tries < 6; tries += 1) expect(await send({ pin: '000000' }, 'first')).toBe('sent');
  expect(await send()).toBe('sent');
});

it('renews a token that is used for sends alone, and ends one that is left idle', async () => {
  const { send } = await rememberedSender();
  const outcomes = [];
  for (const idleSeconds of [TOKEN_IDLE_SECONDS - 60, TOKEN_IDLE_SECONDS - 60, TOKEN_IDLE_SECONDS + 60]) {
    await vouch.advance(idleSeconds);
    outcomes.push(await send());
  }
  expect(outcomes).toEqual(['sent', 'sent', 'signed_out']);
});
