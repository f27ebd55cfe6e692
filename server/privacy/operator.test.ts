import { parseDeletionList } from '@vouch/contract/rules/privacy';
import { expect, onTestFinished, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { postAsk } from '../asks/testing';
import { serverForFile, startServer } from '../testing/server';
import { DAY, ERASURE, findReceipt } from './testing';

const vouch = await serverForFile();

async function receiptsIn(view: string) {
  const { items } = await (await vouch.admin()).call('GET /admin/deletions', { query: { view } });
  return items.map(({ receipt }: { receipt: string }) => receipt);
}

test('a deletion moves from due to done and owed, and is never shown with a name or contact', async () => {
  const ana = await vouch.signUp({ displayName: 'Ana Leaver', coins: 70 });
  const request = await requestDeletion(ana);
  expect(await receiptsIn('due')).toEqual([request.receipt]);
  expect(JSON.stringify(await findReceipt(vouch, { receipt: request.receipt.toLowerCase() }))).not.toMatch(/Ana|@/);

  await vouch.advance(ERASURE);
  expect(await Promise.all(['due', 'overdue', 'done', 'owed'].map(receiptsIn))).toEqual([
    [],
    [],
    [request.receipt],
    [request.receipt],
  ]);
  expect(await (await vouch.admin()).call('GET /admin/deletions')).toMatchObject({ overdueCount: 0, owedCount: 1 });
  expect((await (await vouch.signUp()).refused('GET /admin/deletions')).status).toBe(403);
});

test('nothing is settled before erasure, above what is owed, or while payouts are paused', async () => {
  const { id } = await findReceipt(vouch, await requestDeletion(await vouch.signUp({ coins: 100 })));
  const settle = async (coins: number) =>
    (
      await (
        await vouch.admin()
      ).refused('POST /admin/deletions/:id/settle', { params: { id }, body: { coins, reference: 'W1' } })
    ).code;
  expect(await settle(100)).toBe('not_erased');
  await vouch.advance(ERASURE);
  expect(await settle(101)).toBe('more_than_owed');
  await vouch.query('update deployment set payouts_paused_at = now()');
  expect(await settle(100)).toBe('payouts_paused');
  await vouch.query('update deployment set payouts_paused_at = null');
});

test('an admin cannot settle what is owed to their own earlier account', async () => {
  const own = await startServer();
  onTestFinished(own.stop);
  const admin = await own.admin();
  await admin.call('POST /demo/coins', { body: { coins: 50 } });
  const request = await requestDeletion(admin);
  await own.advance(ERASURE);
  const params = { id: (await findReceipt(own, request)).id };
  const refusal = await admin.refused('POST /admin/deletions/:id/settle', {
    params,
    body: { coins: 50, reference: 'W2' },
  });
  expect(refusal.code).toBe('own_account');
});

test('the downloaded list and the log both name each deletion by receipt and id', async () => {
  const ana = await vouch.signUp();
  const request = await requestDeletion(ana);
  const file = await (await vouch.admin()).call('GET /admin/deletions/file');
  const log = vouch.logLines.filter((line) => line.includes('"Deletion ')).join('');
  for (const text of [file, log]) expect(parseDeletionList(text).value).toContainEqual({ userId: ana.id, ...request });
});

test('applying a list deletes revived accounts with their first receipt and day, and passes over the rest', async () => {
  const [late, recent, gone] = [await vouch.signUp({ coins: 300 }), await vouch.signUp(), await vouch.signUp()];
  await postAsk(late);
  await requestDeletion(gone);
  const now = (await vouch.advance(0)).getTime();
  const day = (days: number) => new Date(now + days * DAY * 1000).toISOString();
  const deletions = [
    { userId: late.id, receipt: 'DEL-AAAA-AAAA-AAAA', purgeAt: day(-2) },
    { userId: recent.id, receipt: 'DEL-BBBB-BBBB-BBBB', purgeAt: day(5) },
    { userId: gone.id },
    { userId: '01900000-0000-7000-8000-00000000000a' },
  ];
  const admin = await vouch.admin();
  const apply = () => admin.call('POST /admin/deletions', { body: { deletions, reason: 'Backup restored' } });
  expect(await apply()).toEqual({ appliedCount: 2 });
  expect(await apply()).toEqual({ appliedCount: 0 });

  await vouch.advance(1);
  expect(await findReceipt(vouch, { receipt: 'DEL-AAAA-AAAA-AAAA' })).toMatchObject({
    erasedAt: expect.any(String),
    owedCoins: 300,
  });
  expect(await findReceipt(vouch, { receipt: 'DEL-BBBB-BBBB-BBBB' })).toMatchObject({
    erasedAt: null,
    purgeAt: day(5),
  });
  expect((await recent.refused('GET /me')).status).toBe(401);
  expect(await vouch.query(`select admin_id, reason from admin_actions where user_id = '${recent.id}'`)).toEqual([
    { admin_id: admin.id, reason: 'Backup restored' },
  ]);
});
