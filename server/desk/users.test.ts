import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { cashOut } from '../wallet/testing';
import { auditOf, setFrozen, signUpPayee } from './testing';

const vouch = await serverForFile();
const admin = await vouch.admin();

const find = async (query) => (await admin.call('GET /admin/users', { query })).items.map(({ id }) => id);

it('finds a user by name, handle, contact or id, as an operator would type them', async () => {
  const user = await vouch.signUp({ displayName: 'Zoë O’Neil', contact: '+14155552671' });
  await user.call('PATCH /me', { body: { handle: 'zed.one' } });
  for (const q of ['zoe', "o'neil", '@zed.one', '(415) 555-2671', ` ${user.id} `])
    expect(await find({ q }), q).toEqual([user.id]);
  expect(await find({ q: ' Admin@Demo.TEST ' })).toEqual([admin.id]);
  expect(await find({ q: `%' or 1=1` })).toEqual([]);
});

it('shows a user’s ledger as they see it, and their bank by its last digits', async () => {
  const user = await signUpPayee(vouch, { bank: { accountNumber: '8675309' } });
  expect(await find({ q: (await cashOut(user, 600)).id })).toEqual([user.id]);
  const params = { id: user.id };
  expect(await admin.call('GET /admin/users/:id/wallet', { params })).toEqual(await user.call('GET /wallet'));
  const account = await admin.call('GET /admin/users/:id', { params });
  expect(account).toMatchObject({ contact: user.contact, bank: { lastFour: '5309' }, business: null });
  expect(JSON.stringify(account)).not.toContain('8675309');
  for (const name of ['GET /admin/users/:id', 'GET /admin/users/:id/wallet'] as const)
    expect(await admin.refused(name, { params: { id: randomUUID() } })).toMatchObject({ status: 404 });
});

it('freezes and unfreezes, and logs who, when and why', async () => {
  const user = await vouch.signUp();
  expect(await setFrozen(admin, user, true)).toMatchObject({ status: 'frozen', frozenReason: 'Under review' });
  expect(await find({ only: 'frozen' })).toEqual([user.id]);
  expect(await user.refused('PATCH /me', { body: { bio: 'Hi' } })).toMatchObject({ code: 'account_frozen' });
  await setFrozen(admin, user, false);
  expect(await user.call('PATCH /me', { body: { bio: 'Hi' } })).toMatchObject({ status: 'active' });
  expect(await auditOf(admin, user)).toMatchObject([
    { action: 'Unfroze an account', reason: 'Cleared', admin: { id: admin.id }, createdAt: expect.any(String) },
    { action: 'Froze an account', reason: 'Under review', user: { id: user.id } },
  ]);
  await expect(setFrozen(admin, admin, true)).rejects.toThrow('own_account');
});

it('marks a business verified, and no other account', async () => {
  const [business, member] = [
    await vouch.signUp({ type: 'business', displayName: 'Oak and Ash' }),
    await vouch.signUp(),
  ];
  const verify = ({ id }, verified: boolean) =>
    admin.attempt('PUT /admin/users/:id/verified', { params: { id }, body: { verified, reason: 'Saw its papers' } });
  expect((await verify(business, true)).body.business).toMatchObject({ name: 'Oak and Ash', verified: true });
  expect((await verify(business, false)).body.business.verified).toBe(false);
  expect((await verify(member, true)).body.code).toBe('not_a_business');
  expect(await auditOf(admin, business)).toHaveLength(2);
});
