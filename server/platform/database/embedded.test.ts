import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { POSTGRES_URL } from '../../testing/storage';
import { openDurablePglite } from './durable-pglite';
import { maintain } from './embedded';

describe.skipIf(POSTGRES_URL)('the embedded database', async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'vouch-'));
  const pglite = POSTGRES_URL ? undefined : await openDurablePglite(join(folder, 'database'));
  afterAll(async () => {
    await pglite.close();
    fs.rmSync(folder, { recursive: true });
  });

  it('syncs to the disk for every commit', async () => {
    await pglite.exec('create table notes (id int)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (let id = 0; id < 50; id += 1) await pglite.query('insert into notes values ($1)', [id]);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(50);
    fsync.mockRestore();
  });

  it('keeps a table that is rewritten again and again from growing', async () => {
    await pglite.exec(
      `create table busy as select id, 0 as turn, repeat('x', 100) as padding from generate_series(1, 2000) as id`,
    );
    const size = async () => (await pglite.query<any>(`select pg_relation_size('busy') as bytes`)).rows[0].bytes;
    const firstSize = await size();
    for (let turn = 0; turn < 10; turn += 1) {
      await pglite.exec('update busy set turn = turn + 1');
      await maintain(pglite);
    }
    expect(await size()).toBeLessThan(firstSize * 3);
    const { rows } = await pglite.query(`select vacuum_count::int from pg_stat_user_tables where relname = 'busy'`);
    expect(rows).toEqual([{ vacuum_count: 10 }]);
  });
});
