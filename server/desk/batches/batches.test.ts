import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/server';
import { linkBank } from '../../wallet/testing';
import { approvedCashout, auditOf, decide, setFrozen, signUpPayee } from '../testing';

const vouch = await serverForFile({ settings: { ADMIN_CONTACTS: 'second@demo.test' } });
const admin = await vouch.admin();

async function makeBatch() {
  const params = { id: (await admin.call('POST /admin/payout-batches')).id };
  return {
    params,
    download: async () =>
      (await admin.call('GET /admin/payout-batches/:id/file', { params })).match(/^[\da-f-]{36}/gm) ?? [],
    markPaid: (coins?: number) =>
      admin.attempt('POST /admin/payout-batches/:id/paid', { params, body: { reference: 'RUN-1', coins } }),
    read: async () => (await admin.call('GET /admin/payout-batches')).items.find(({ id }) => id === params.id),
  };
}

it('writes exact amounts, leading zeros and accented names, to the account that each cashout was requested with', async () => {
  const jose = await signUpPayee(vouch, {
    coins: 50_000,
    displayName: 'José "Pepe" Ñúñez, Jr.',
    bank: { accountNumber: '000123456' },
  });
  const zoe = await signUpPayee(vouch, { displayName: '=SUM(A1)', bank: { iban: 'gb29 nwbk 6016 1331 9268 19' } });
  const [large, small] = [await approvedCashout(admin, jose, 49_999), await approvedCashout(admin, zoe, 505)];
  await linkBank(jose, { routingNumber: '021000021', accountNumber: '999999' });
  const { params } = await makeBatch();

  const response = await admin.fetch(`/admin/payout-batches/${params.id}/file`);
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(response.headers.get('cache-control')).toContain('no-store');
  expect(
    Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\uFEFFcashout_id,holder_name,iban,routing_number,account_number,amount,currency',
    `${large.id},"José ""Pepe"" Ñúñez, Jr.",,021000021,000123456,499.99,USD`,
    `${small.id},'=SUM(A1),GB29NWBK60161331926819,,,5.05,USD`,
    '',
  ]);
  expect((await auditOf(admin))[0]).toMatchObject({
    action: 'Downloaded a payout file',
    targetId: params.id,
    reason: expect.stringContaining('2 cashouts, 50,504 coins ($505.04)'),
  });
  expect(JSON.stringify([await vouch.dump(), vouch.logLines])).not.toMatch(/000123456|60161331926819/);
});

it('puts a cashout in one batch only, and skips a frozen user until the freeze is lifted', async () => {
  const [active, frozen] = [await signUpPayee(vouch), await signUpPayee(vouch)];
  const [first, held] = [await approvedCashout(admin, active, 500), await approvedCashout(admin, frozen, 600)];
  await setFrozen(admin, frozen, true);
  expect(await (await makeBatch()).download()).toEqual([first.id]);
  expect(await admin.refused('POST /admin/payout-batches')).toMatchObject({ status: 409, code: 'nothing_to_batch' });
  await setFrozen(admin, frozen, false);
  expect(await (await makeBatch()).download()).toEqual([held.id]);
});

it('leaves out of a fresh download what has bounced, was paid, or belongs to a user frozen since', async () => {
  const [user, frozen] = [await signUpPayee(vouch), await signUpPayee(vouch)];
  const [due, bounced, paid] = [
    await approvedCashout(admin, user, 500),
    await approvedCashout(admin, user, 600),
    await approvedCashout(admin, user, 700),
  ];
  await approvedCashout(admin, frozen, 800);
  const batch = await makeBatch();
  expect(await batch.download()).toHaveLength(4);
  await decide(admin, 'bounced', bounced);
  await decide(admin, 'paid', paid);
  await setFrozen(admin, frozen, true);

  expect(await batch.read()).toMatchObject({ isFileStale: true, toPay: { coins: 500 }, inFile: { coins: 1_300 } });
  expect(await batch.download()).toEqual([due.id]);
  expect(await batch.read()).toMatchObject({
    isFileStale: false,
    inFile: { count: 1, coins: 500 },
    bounced: { coins: 600 },
    paid: { coins: 700 },
    frozen: { coins: 800 },
  });
});

it('does not mark paid a cashout that the file left out, though its user has been unfrozen', async () => {
  const [user, frozen] = [await signUpPayee(vouch), await signUpPayee(vouch)];
  await approvedCashout(admin, user, 500);
  const held = await approvedCashout(admin, frozen, 800);
  const batch = await makeBatch();
  await setFrozen(admin, frozen, true);
  await batch.download();
  await setFrozen(admin, frozen, false);

  expect((await batch.markPaid(500)).body).toMatchObject({ paid: { coins: 500 }, toPay: { coins: 800 } });
  expect((await batch.markPaid()).body.code).toBe('nothing_to_pay');
  expect(await batch.download()).toEqual([held.id]);
  expect((await batch.markPaid(800)).body).toMatchObject({ paid: { count: 2 }, toPay: { count: 0 } });
  expect(await batch.download()).toEqual([]);
});

it('records what the bank paid to a user who was frozen after the download', async () => {
  const user = await signUpPayee(vouch);
  const { id } = await approvedCashout(admin, user, 500);
  const batch = await makeBatch();
  await batch.download();
  await setFrozen(admin, user, true);
  await batch.markPaid(500);
  expect(await user.call('GET /cashouts/:id', { params: { id } })).toMatchObject({ state: 'paid', reference: 'RUN-1' });
});

it('refuses to mark paid before a download, or for another total than the operator saw', async () => {
  await approvedCashout(admin, await signUpPayee(vouch), 500);
  const batch = await makeBatch();
  expect((await batch.markPaid()).body.code).toBe('not_downloaded');
  await batch.download();
  expect((await batch.markPaid(1_100)).body).toMatchObject({
    code: 'batch_changed',
    message: expect.stringContaining('$5.00'),
  });
  expect((await batch.read()).paid.count).toBe(0);
});

it('gives no file for an unknown batch, or to a frozen admin', async () => {
  const unknown = { params: { id: randomUUID() } };
  expect(await admin.refused('GET /admin/payout-batches/:id/file', unknown)).toMatchObject({ status: 404 });
  await approvedCashout(admin, await signUpPayee(vouch), 500);
  const { params } = await makeBatch();
  const second = await vouch.signUp({ contact: 'second@demo.test' });
  await setFrozen(admin, second, true);
  expect(await second.refused('GET /admin/payout-batches/:id/file', { params })).toMatchObject({
    code: 'account_frozen',
  });
});
