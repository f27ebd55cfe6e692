import { randomUUID } from 'node:crypto';
import { calls } from '@vouch/contract/api';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/server';
import { cashOut, linkBank, setPin } from '../../wallet/testing';
import { approvedCashout, auditOf, decide, setFrozen, signUpPayee } from '../testing';

const vouch = await serverForFile();
const admin = await vouch.admin();

async function listIds(state: string) {
  const ids: string[] = [];
  let cursor;
  do {
    const page = await admin.call('GET /admin/cashouts', { query: { state, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

it('pays 200 cashouts in five calls, leaving the flagged, the frozen and the admin’s own', async () => {
  const [flagged, frozen] = [await signUpPayee(vouch), await signUpPayee(vouch)];
  await linkBank(flagged, { routingNumber: '021000021', accountNumber: '123123' });
  await admin.call('POST /demo/coins', { body: { coins: 500 } });
  await setPin(admin);
  await linkBank(admin);
  const skipped = [await cashOut(flagged, 500), await cashOut(frozen, 500), await cashOut(admin, 500)];
  await setFrozen(admin, frozen, true);
  const clear: string[] = [];
  for (let payees = 0; payees < 4; payees += 1) {
    const payee = await signUpPayee(vouch, { coins: 30_000 });
    for (let count = 0; count < 50; count += 1) clear.push((await cashOut(payee, 500 + count)).id);
  }
  expect(await listIds('requested')).toEqual([...skipped.map(({ id }) => id), ...clear]);

  const { items, ...rest } = await admin.call('GET /admin/cashouts/unflagged');
  expect([items.map(({ id }) => id), rest]).toEqual([clear, { skippedCount: 3, hasMore: false }]);
  await decide(admin, 'approve', ...items);
  const params = { id: (await admin.call('POST /admin/payout-batches')).id };
  expect((await admin.call('GET /admin/payout-batches/:id/file', { params })).trim().split('\r\n')).toHaveLength(201);
  await admin.call('POST /admin/payout-batches/:id/paid', { params, body: { reference: 'RUN-1' } });

  expect(await listIds('paid')).toEqual(clear.toReversed());
  expect(await vouch.books()).toMatchObject({ paidOutCoins: 104_900, approvedCoins: 0 });
  expect(await admin.call('GET /admin/overview')).toMatchObject({ requestedCashouts: 3, batchedCashouts: 0 });

  const approve = (cashout) => admin.attempt('POST /admin/cashouts/approve', { body: { ids: [cashout.id] } });
  const outcomes = (await Promise.all(skipped.map(approve))).map(({ body }) => body.code ?? body.items[0].state);
  expect(outcomes).toEqual(['approved', 'user_frozen', 'own_cashout']);
});

it('changes nothing when one of the chosen cashouts is stale or unknown', async () => {
  const user = await signUpPayee(vouch);
  const [waiting, paid] = [await cashOut(user, 500), await approvedCashout(admin, user, 600)];
  await decide(admin, 'paid', paid);
  const reject = (ids: string[]) => admin.refused('POST /admin/cashouts/reject', { body: { ids, reason: 'No' } });
  expect(await reject([waiting.id, paid.id])).toMatchObject({
    status: 409,
    message: expect.stringMatching('already paid'),
  });
  expect(await reject([waiting.id, randomUUID()])).toMatchObject({ status: 404 });
  expect(await user.call('GET /wallet')).toMatchObject({ balance: 4_400, pending: 500 });
});

it.each([
  ['approve', { ids: [] }, 'at least one'],
  ['approve', { ids: Array.from({ length: 501 }, () => randomUUID()) }, 'at most 500'],
  ['approve', { ids: ['7'] }, 'not an id'],
  ['reject', { ids: [randomUUID()], reason: ' ' }, 'reason cannot be empty'],
  ['paid', { ids: [randomUUID()] }, 'reference'],
] as const)('refuses a malformed %s with its cause (%#)', async (verb, body, cause) => {
  const refusal = await admin.refused(`POST /admin/cashouts/${verb}`, { body });
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining(cause) });
});

it('refuses every admin call to a member and to a visitor', async () => {
  const member = await vouch.signUp();
  const names = Object.keys(calls).filter((name) => name.includes(' /admin/')) as (keyof typeof calls)[];
  expect(names.length).toBeGreaterThan(20);
  for (const name of names) {
    const request = { params: { id: member.id, userId: member.id } };
    expect(await member.refused(name, request), name).toMatchObject({ status: 403, code: 'not_admin' });
    expect(await vouch.visitor.refused(name, request), name).toMatchObject({ status: 401 });
  }
});

describe('after a restore', () => {
  it('sends out no money until the operator confirms both checks, but records what the bank has paid', async () => {
    const user = await signUpPayee(vouch);
    const batched = await approvedCashout(admin, user, 500);
    const params = { id: (await admin.call('POST /admin/payout-batches')).id };
    const [revived, waiting] = [await cashOut(user, 600), await cashOut(user, 700)];
    const alreadyPaid = { body: { ids: [revived.id], reference: 'RUN-2' } };
    expect(await admin.refused('POST /admin/cashouts/already-paid', alreadyPaid)).toMatchObject({
      code: 'payouts_running',
    });
    await vouch.query(`update deployment set payouts_paused_at = '2027-01-01'`);

    expect((await admin.call('GET /admin/overview')).payoutsPausedAt).not.toBeNull();
    for (const name of ['POST /admin/cashouts/approve', 'POST /admin/payout-batches'] as const)
      expect(await admin.refused(name, { body: { ids: [waiting.id] } })).toMatchObject({ code: 'payouts_paused' });
    expect(await admin.refused('GET /admin/payout-batches/:id/file', { params })).toMatchObject({
      code: 'payouts_paused',
    });
    expect(await user.refused('POST /cashouts/:id/cancel', { params: { id: revived.id } })).toMatchObject({
      code: 'payouts_paused',
    });
    await decide(admin, 'paid', batched);
    expect((await admin.call('POST /admin/cashouts/already-paid', alreadyPaid)).items).toMatchObject([
      { state: 'paid' },
    ]);
    expect(await user.call('GET /wallet')).toMatchObject({ balance: 3_900, pending: 700 });

    const halfDone = await admin.refused('POST /admin/payouts/resume', { body: { bankChecked: true } });
    expect(halfDone.message).toContain('deletions');
    await admin.call('POST /admin/payouts/resume', { body: { bankChecked: true, deletionsApplied: true } });
    expect((await auditOf(admin))[0]).toMatchObject({
      action: 'Resumed payouts after a restore',
      admin: { id: admin.id },
    });
    expect((await decide(admin, 'approve', waiting)).items).toMatchObject([{ state: 'approved' }]);
  });
});
