import { describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../testing/server';
import { POSTGRES_URL } from '../../testing/storage';

describe.runIf(POSTGRES_URL)('a connection to PostgreSQL', () => {
  async function start() {
    const vouch = await startServer({ settings: { DATABASE_CONNECTIONS: '1' } });
    onTestFinished(() => vouch.stop());
    return vouch;
  }

  it('is kept through refusals', async () => {
    const vouch = await start();
    const [payer, payee] = [await vouch.signUp(), await vouch.signUp()];
    const connections = () =>
      vouch.query('select pid from pg_stat_activity where datname = current_database() and client_port > 0');
    const before = await connections();
    for (const coins of [1, 2, 3]) await payer.refused('POST /wallet/send', { body: { toUserId: payee.id, coins } });
    expect(await connections()).toEqual(expect.arrayContaining(before));
  });

  it('does not go on scanning a table that was nearly empty when a query was planned', async () => {
    const { query } = await start();
    await query('create table growing (id int primary key) with (autovacuum_enabled = off)');
    await query('analyze growing');
    await query('prepare lookup as select from growing where id = 7');
    const plan = async () => JSON.stringify(await query('explain execute lookup'));
    expect(await plan()).toContain('Seq Scan');
    for (let step = 0; step < 500; step += 1) {
      await query(`insert into growing select ${step} * 10 + generate_series(1, 10)`);
    }
    expect(await plan()).toContain('Index');
  });

  it('is replaced once a change to a table has spoilt its prepared queries', async () => {
    const vouch = await start();
    const user = await vouch.signUp();
    await vouch.query('alter table users alter column avatar_url type varchar');
    const statuses = [];
    for (let call = 0; call < 4; call += 1) statuses.push((await user.attempt('GET /me')).status);
    expect([statuses[0], statuses.at(-1)]).toEqual([500, 200]);
  });
});
