import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Services } from '../platform/context';
import { queryRows } from '../platform/database/queries';

/**
 * A backup is a gzipped tar: this manifest, then `tables/<table>/<number>.json` with rows as JSON, then `media/<name>`.
 * Rows as JSON read alike on both databases, so a backup is also the way from one to the other.
 */
export const MANIFEST_NAME = 'vouch-backup.json';
export const Manifest = z.object({ formatVersion: z.int().positive(), madeAt: z.iso.datetime() });

export type Storage = Pick<Services, 'database' | 'media'>;

export interface BackupCounts {
  rows: number;
  files: number;
}

/** Each table's columns as a quoted list, less those that the database computes. */
export async function listTables(ctx: Pick<Context, 'db'>): Promise<Map<string, string>> {
  const tables = await queryRows<{ name: string; columns: string }>(
    ctx,
    sql`select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
      from information_schema.columns join pg_tables on schemaname = table_schema and tablename = table_name
      where table_schema = 'public' and is_generated = 'NEVER' group by 1 order by 1`,
  );
  return new Map(tables.map(({ name, columns }) => [name, columns]));
}
