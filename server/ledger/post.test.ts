import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { serverForFile } from '../testing/server';
import { POSTGRES_URL } from '../testing/storage';
import { balanceOf } from '../wallet/testing';

describe.runIf(POSTGRES_URL)('on PostgreSQL', async () => {
  const vouch = await serverForFile();

  it('locks accounts in the order of their ids, also where the table is small and holds them in another order', async () => {
    const [first, second] = [await vouch.signUp(), await vouch.signUp({ coins: 10 })];
    await first.call('POST /demo/coins', { body: { coins: 10 } });
    await vouch.query('analyze ledger_accounts');
    const stored = await vouch.query(`select id from ledger_accounts where kind = 'wallet' order by ctid`);
    expect([stored, first.id < second.id]).toEqual([[{ id: second.id }, { id: first.id }], true]);

    const holder = new pg.Client(vouch.databaseUrl);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query(`begin; select from ledger_accounts where id = '${second.id}' for update`);
    const sending = second.call('POST /wallet/send', { body: { toUserId: first.id, coins: 3 } });
    const unlocked = `select from ledger_accounts where id = '${first.id}' for update skip locked`;
    await vi.waitFor(async () => expect(await vouch.query(unlocked)).toEqual([]), { timeout: 30_000 });

    await holder.query('commit');
    await sending;
    expect([await balanceOf(first), await balanceOf(second)]).toEqual([13, 7]);
  });
});
