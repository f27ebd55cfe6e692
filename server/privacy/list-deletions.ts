import { Readable } from 'node:stream';
import type { InputOf, OutputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { Deletion } from '@vouch/contract/api/privacy';
import type { DeletionView } from '@vouch/contract/rules/privacy';
import { and, asc, eq, gt, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import { ledgerAccounts } from '../ledger/tables';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import type { Download } from '../platform/http/routes';
import { newerThan, PAGE_FETCH, pagingOf, toPage } from '../platform/paging';
import { deletions } from './tables';

type ServedDeletion = Served<typeof Deletion>;

const FILE_BATCH_ROWS = 1000;

const isOwed = sql`${ledgerAccounts.kind} = 'owed' and ${ledgerAccounts.balance} > 0`;

function conditionOf(view: DeletionView, now: Date): SQL | undefined {
  const isWaiting = isNotNull(deletions.nextAttemptAt);
  return {
    due: and(isWaiting, gt(deletions.purgeAt, now)),
    overdue: and(isWaiting, lte(deletions.purgeAt, now)),
    done: isNotNull(deletions.erasedAt),
    // `is true` keeps it a filter on the walk by id, which stops at the end of the page.
    owed: sql`(${deletions.userId} in (select id from ${ledgerAccounts} where ${isOwed})) is true`,
  }[view];
}

async function selectDeletions(ctx: Context, where: SQL | undefined, order: SQL): Promise<ServedDeletion[]> {
  // Looked up for the rows of the page alone. Joined, they are read for every deletion that the filter lets through.
  const isFrozen = sql<boolean>`(select frozen_reason is not null from users where users.id = user_id)`;
  const balance = sql<number>`(select balance from ledger_accounts where ledger_accounts.id = user_id)`;
  const rows = await ctx.db
    .select({ deletion: deletions, isFrozen, balance })
    .from(deletions)
    .where(where)
    .orderBy(order)
    .limit(PAGE_FETCH);
  return rows.map(({ deletion, isFrozen, balance }) => ({
    ...deletion,
    failedAttempts: deletion.erasedAt ? 0 : deletion.attempts,
    isFrozen,
    owedCoins: deletion.erasedAt ? balance : 0,
  }));
}

export async function viewDeletion(ctx: Context, id: string): Promise<ServedDeletion> {
  return onlyRow(await selectDeletions(ctx, eq(deletions.id, id), asc(deletions.id)));
}

export async function listDeletions(
  ctx: Context,
  { view, receipt, cursor }: InputOf<'GET /admin/deletions'>['query'],
): Promise<OutputOf<'GET /admin/deletions'>> {
  const { isPastCursor, order } = pagingOf(deletions.id, cursor, !!view && view !== 'done');
  const where = and(
    view && conditionOf(view, ctx.now),
    receipt ? eq(deletions.receipt, receipt) : undefined,
    isPastCursor,
  );
  const [rows, overdueCount, owedCount] = await Promise.all([
    selectDeletions(ctx, where, order),
    ctx.db.$count(deletions, conditionOf('overdue', ctx.now)),
    ctx.db.$count(ledgerAccounts, isOwed),
  ]);
  return { overdueCount, owedCount, ...toPage(rows) };
}

/** No cell is typed by a user, so none needs quoting. */
async function* fileLines(ctx: Context): AsyncIterable<string> {
  yield 'receipt,account,erasure\r\n';
  let cursor: string | undefined;
  do {
    const rows = await ctx.db
      .select()
      .from(deletions)
      .where(newerThan(deletions.id, cursor))
      .orderBy(deletions.id)
      .limit(FILE_BATCH_ROWS);
    for (const { receipt, userId, purgeAt } of rows) yield `${receipt},${userId},${purgeAt.toISOString()}\r\n`;
    cursor = rows.at(-1)?.id;
  } while (cursor);
}

export async function downloadDeletions(ctx: Context): Promise<Download> {
  return { fileName: 'deletions.csv', content: Readable.from(fileLines(ctx), { objectMode: false }) };
}
