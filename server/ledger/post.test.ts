import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { serverForFile } from '../testing/server';
import { POSTGRES_URL } from '../testing/storage';
import { balanceOf } from '../wallet/testing';

const lock = ({ id }) => `select from ledger_accounts where id = '${id}' for update`;

describe.runIf(POSTGRES_URL)('on PostgreSQL', async () => {
  const vouch = await serverForFile();

  /** A send that waits for its payer's wallet, which another connection holds. The payee has the lower id. */
  async function stallSend() {
    const [payee, payer] = [await vouch.signUp(), await vouch.signUp({ coins: 10 })];
    await payee.call('POST /demo/coins', { body: { coins: 10 } });
    await vouch.query('analyze ledger_accounts');
    const stored = await vouch.query(`select id from ledger_accounts where id >= '${payee.id}' order by ctid`);
    expect(stored).toEqual([{ id: payer.id }, { id: payee.id }]);

    const holder = new pg.Client(vouch.databaseUrl);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query(`set deadlock_timeout = '10s'; begin; ${lock(payer)}`);
    const sending = payer.call('POST /wallet/send', { body: { toUserId: payee.id, coins: 3 } });
    await vouch.lockWaits(1);

    async function finish() {
      await holder.query('rollback');
      await sending;
      return [await balanceOf(payee), await balanceOf(payer)];
    }
    return { payee, holder, finish };
  }

  it('locks accounts in the order of their ids, also where the table is small and holds them in another order', async () => {
    const { payee, finish } = await stallSend();
    expect(await vouch.query(`${lock(payee)} skip locked`)).toEqual([]);
    expect(await finish()).toEqual([13, 7]);
  });

  it('lets other sends pass one that waits for a lock', async () => {
    const { finish } = await stallSend();
    const [ana, bo] = [await vouch.signUp({ coins: 5 }), await vouch.signUp()];
    await ana.call('POST /wallet/send', { body: { toUserId: bo.id, coins: 5 } });
    expect([await balanceOf(bo), await finish()]).toEqual([5, [13, 7]]);
  });

  it('makes a send again that a deadlock undid', async () => {
    const { payee, holder, finish } = await stallSend();
    // The send has the shorter patience, so it is the one undone, unless this machine stalls for a second.
    await holder.query(lock(payee)).catch(() => undefined);
    expect(await finish()).toEqual([13, 7]);
  });
});
