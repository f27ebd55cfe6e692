import { and, asc, eq, gt } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { Fate } from '@vouch/contract/rules/privacy';
import type { Context } from './context';

/** One line of the preview that a person reads before deleting their account. */
export interface PreviewLine {
  /** `ends` at the request, is `erased` on the day of erasure, or is `kept` after it. */
  fate: Fate;
  /** With its real count: "2 open Asks". */
  title: string;
  /** What happens to it, or why it is kept. */
  detail?: string;
  /** Coins that come back to the wallet because this ends. */
  returnedCoins?: number;
}

/** A line that does not apply is `false`, and is left out. */
export type PreviewLines = (PreviewLine | false)[];

export type ExportedRows = (ctx: Context, userId: string) => AsyncIterable<object>;

/**
 * How a feature treats one person's data. `windDown` and `erase` run in a transaction, the last feature's first,
 * and must be safe to run twice.
 */
export interface PersonalData {
  /** Tables in which nothing of the person is left after `erase`. */
  erasedTables: PgTable[];
  /** Tables in which rows stay under an opaque id, each with the reason. `erase` still blanks their personal columns. */
  keptTables?: { table: PgTable; reason: string }[];
  preview?(ctx: Context, userId: string): Promise<PreviewLines>;
  /** At the request, before the account's row is locked. For rows that other writes lock ahead of a person's. */
  lockFirst?(ctx: Context, userId: string): Promise<unknown>;
  /** Ends what is open. Runs at the request, and again before erasure for whatever slipped in beside the request. */
  windDown?(ctx: Context, userId: string): Promise<void>;
  /** Undoes what `windDown` only hid, when the person takes their request back. */
  restore?(ctx: Context, userId: string): Promise<void>;
  /** Each entry becomes `<name>.json` in the export. It holds nobody else's private details. */
  exports?: Record<string, ExportedRows>;
  /** Names in the media store, for the export. */
  files?(ctx: Context, userId: string): AsyncIterable<string>;
  erase?(ctx: Context, userId: string): Promise<void>;
  /** Whether coins may still reach an erased person through this feature, who then needs a way to claim them. */
  mayCreditLater?(ctx: Context, userId: string): Promise<boolean>;
  /** Erases what others entered about a contact, whether or not it has an account. Gives the number of records. */
  forgetContact?(ctx: Context, contact: string): Promise<number>;
}

const EXPORT_BATCH_ROWS = 500;

/** Exports chosen columns of a person's rows in batches. `key` is unique among that person's rows. */
export function exportRows(owner: PgColumn, key: PgColumn, columns: SelectedFields): ExportedRows {
  return async function* (ctx, userId) {
    let after: unknown;
    for (;;) {
      const batch = await ctx.db
        .select({ ...columns, exportKey: key })
        .from(owner.table)
        .where(and(eq(owner, userId), after === undefined ? undefined : gt(key, after)))
        .orderBy(asc(key))
        .limit(EXPORT_BATCH_ROWS);
      for (const { exportKey, ...row } of batch) {
        after = exportKey;
        yield row;
      }
      if (batch.length < EXPORT_BATCH_ROWS) return;
    }
  };
}
