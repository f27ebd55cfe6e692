import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, runSql } from '../../scripts/local-postgres';

/** When set, the tests run on this PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A temporary data folder and, on PostgreSQL, an empty database. */
export async function makeStorage() {
  const dataFolder = mkdtempSync(join(tmpdir(), 'vouch-'));
  const name = `vouch_${randomUUID().replaceAll('-', '')}`;
  return {
    dataFolder,
    databaseUrl: POSTGRES_URL && (await createDatabase(POSTGRES_URL, name)),
    async remove() {
      rmSync(dataFolder, { recursive: true, force: true });
      if (POSTGRES_URL) await runSql(POSTGRES_URL, `drop database ${name} with (force)`);
    },
  };
}
