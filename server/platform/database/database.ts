import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Db = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'>;

/** The embedded database or PostgreSQL. Both give `bigint` and `numeric` as numbers. */
export interface Database {
  db: Db;
  /**
   * Commits when `work` returns, and rolls back when it throws. Actions call `transact` instead.
   * With `lockWaitMs`, a statement fails once it has waited that long for a lock.
   */
  transaction<Result>(work: (db: Db) => Promise<Result>, lockWaitMs?: number): Promise<Result>;
  migrate(migrationsFolder: string): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export const BIGINT_TYPE = 20;
export const NUMERIC_TYPE = 1700;
