import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../operator-error';
import type { Database } from './database';
import { onlyRow, queryRows } from './queries';

const JOURNAL = 'meta/_journal.json';

/** The number of migrations that a database has had is its format version. 0 is a database that is not Vouch's yet. */
export async function readFormatVersion(database: Pick<Database, 'db'>): Promise<number> {
  const journals = await queryRows(database, sql`select from pg_tables where tablename = '__drizzle_migrations'`);
  if (journals.length === 0) return 0;
  return onlyRow(await queryRows<{ count: number }>(database, sql`select count(*) from drizzle.__drizzle_migrations`))
    .count;
}

/** Brings a database to a format version, by default the newest. */
export async function migrateUpTo(database: Database, folder: string, version?: number): Promise<void> {
  const journal = JSON.parse(await readFile(join(folder, JOURNAL), 'utf8')) as { entries: unknown[] };
  if ((version ?? (await readFormatVersion(database))) > journal.entries.length) {
    throw new OperatorError('This data was written by a newer release of Vouch. Install that release or a later one.');
  }
  if (version === undefined) return database.migrate(folder);

  // Drizzle applies all that a journal lists, so it is given a copy that ends at the version.
  const copy = await mkdtemp(join(tmpdir(), 'vouch-migrations-'));
  await cp(folder, copy, { recursive: true });
  await writeFile(join(copy, JOURNAL), JSON.stringify({ ...journal, entries: journal.entries.slice(0, version) }));
  await database.migrate(copy).finally(() => rm(copy, { recursive: true }));
}
