import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, Readable, type Writable } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { extract, type Header } from 'tar-stream';
import type { Db } from '../platform/database/database';
import { migrateUpTo, readFormatVersion } from '../platform/database/migrations';
import { onlyRow, queryRows } from '../platform/database/queries';
import { OperatorError } from '../platform/operator-error';
import { deployment } from '../platform/tables';
import { type BackupCounts, listTables, Manifest, MANIFEST_NAME, type Storage } from './format';

async function* readEntries(file: string): AsyncIterable<{ header: Header; content: Readable }> {
  const archive = extract();
  // A failure of any step reaches the loop below through the last.
  pipeline(createReadStream(file), createGunzip(), archive as unknown as Writable, () => undefined);
  for await (const entry of archive) {
    const content = Readable.from(entry, { objectMode: false });
    yield { header: entry.header, content };
    await finished(content.resume());
  }
}

/** Reads the file to its end, which checks gzip's checksum, before anything is changed. */
export async function inspectBackup(file: string): Promise<{ formatVersion: number; madeAt: string }> {
  try {
    let manifest: unknown;
    for await (const { header, content } of readEntries(file)) {
      if (header.name === MANIFEST_NAME) manifest = await json(content);
    }
    return Manifest.parse(manifest);
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new OperatorError(
      isMissing ? `There is no file ${file}.` : `${file} is not a whole Vouch backup. Nothing was changed.`,
    );
  }
}

/** Tables point at each other in circles, so no order of loading would satisfy their foreign keys. */
async function withoutForeignKeys(db: Db, load: () => Promise<void>): Promise<void> {
  const keys = await queryRows<{ drop: string; add: string }>(
    { db },
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const key of keys) await db.execute(sql.raw(key.drop));
  await load();
  for (const key of keys) await db.execute(sql.raw(key.add));
}

async function insertRows(db: Db, table: string, columns: string, rows: string): Promise<number> {
  const inserted = await queryRows<{ count: number }>(
    { db },
    sql`with inserted as (
      insert into ${sql.identifier(table)} (${sql.raw(columns)})
      select ${sql.raw(columns)} from json_populate_recordset(null::${sql.identifier(table)}, ${rows}::text::json) returning 1
    ) select count(*) from inserted`,
  );
  return onlyRow(inserted).count;
}

/** Loads a backup at its own format version, in one transaction, then migrates it to the newest. */
export async function restoreBackup(
  { database, media }: Storage,
  file: string,
  formatVersion: number,
  migrationsFolder: string,
): Promise<BackupCounts> {
  if ((await readFormatVersion(database)) > 0 && (await database.db.$count(deployment)) > 0) {
    throw new OperatorError(
      'That database is in use, and a restore never overwrites one. Give a new --data folder or an empty DATABASE_URL.',
    );
  }
  await migrateUpTo(database, migrationsFolder, formatVersion);

  const counts = { rows: 0, files: 0 };
  await database.transaction(async (db) => {
    // Copying media can take longer than a transaction is otherwise allowed to sit idle.
    await db.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    const tables = await listTables({ db });
    await withoutForeignKeys(db, async () => {
      for await (const { header, content } of readEntries(file)) {
        const [folder, name = ''] = header.name.split('/');
        const columns = folder === 'tables' && tables.get(name);
        if (columns) {
          counts.rows += await insertRows(db, name, columns, await text(content));
        } else if (folder === 'media') {
          await media.put(basename(name), content, header.size);
          counts.files += 1;
        }
      }
    });
    // Cashouts that were paid after the backup are unpaid again in it.
    await db.update(deployment).set({ payoutsPausedAt: new Date() });
  });
  await migrateUpTo(database, migrationsFolder);
  await database.db.execute(sql`analyze`);
  return counts;
}
