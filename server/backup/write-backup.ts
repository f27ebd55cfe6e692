import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { type Pack, pack } from 'tar-stream';
import type { Db } from '../platform/database/database';
import { readFormatVersion } from '../platform/database/migrations';
import { queryRows } from '../platform/database/queries';
import { OperatorError } from '../platform/operator-error';
import { uploads } from '../uploads/tables';
import { type BackupCounts, listTables, MANIFEST_NAME, type Storage } from './format';

const ROWS_PER_ENTRY = 2000;

function addEntry(archive: Pack, name: string, size: number, content: Readable): Promise<void> {
  // tar-stream's streams work as Node's do, but are typed apart.
  return pipeline(content, archive.entry({ name, size }) as unknown as Writable);
}

function addText(archive: Pack, name: string, text: string): Promise<void> {
  const bytes = Buffer.from(text);
  return addEntry(archive, name, bytes.length, Readable.from([bytes]));
}

async function addTable(archive: Pack, db: Db, table: string, columns: string): Promise<number> {
  await db.execute(sql`declare backup_rows no scroll cursor for
    select to_json(stored)::text as json from (select ${sql.raw(columns)} from ${sql.identifier(table)}) as stored`);
  let count = 0;
  for (;;) {
    const rows = await queryRows<{ json: string }>({ db }, sql.raw(`fetch ${ROWS_PER_ENTRY} from backup_rows`));
    if (rows.length === 0) break;
    await addText(archive, `tables/${table}/${count}.json`, `[${rows.map(({ json }) => json).join(',\n')}]`);
    count += rows.length;
  }
  await db.execute(sql`close backup_rows`);
  return count;
}

async function fillArchive(archive: Pack, { database, media }: Storage): Promise<BackupCounts> {
  const counts = { rows: 0, files: 0 };
  const files = await database.transaction(async (db) => {
    // One snapshot for all tables, so that the books in the backup balance while coins keep moving.
    await db.execute(sql`set transaction isolation level repeatable read read only`);
    await addText(
      archive,
      MANIFEST_NAME,
      JSON.stringify({ formatVersion: await readFormatVersion({ db }), madeAt: new Date() }),
    );
    for (const [table, columns] of await listTables({ db })) counts.rows += await addTable(archive, db, table, columns);
    return db.select({ name: uploads.name, size: uploads.sizeBytes }).from(uploads);
  });
  for (const { name, size } of files) {
    const content = await media.read(name).catch((error: NodeJS.ErrnoException) => {
      // It was erased after the snapshot.
      if (error.code !== 'ENOENT') throw error;
    });
    if (!content) continue;
    await addEntry(archive, `media/${name}`, size, content);
    counts.files += 1;
  }
  archive.finalize();
  return counts;
}

/** Written beside its place and then renamed, so that a failure never spoils an earlier backup of that name. */
export async function writeBackup(storage: Storage, file: string): Promise<BackupCounts> {
  const draft = `${file}.partial`;
  const archive = pack();
  try {
    const written = pipeline(
      Readable.from(archive),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    const [counts] = await Promise.all([fillArchive(archive, storage), written]);
    await rename(draft, file);
    return counts;
  } catch (error) {
    archive.destroy();
    await rm(draft, { force: true });
    throw new OperatorError(`No backup was made: ${(error as Error).message}`);
  }
}
