import type { Served } from '@vouch/contract/api/call';
import type { Holding } from '@vouch/contract/api/wallet';
import { sql } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { queryRows } from '../platform/database/queries';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_FETCH, toPage } from '../platform/paging';

const TITLE_CHARACTERS = 140;

/** The transfer that first filled an account names what it backs. */
export async function listHoldings(
  ctx: UserContext,
  kind: 'escrow' | 'hold',
  cursor = LAST_ID,
): Promise<Page<Served<typeof Holding>>> {
  const rows = await queryRows<Holding>(
    ctx,
    sql`
    select account.id, purpose, balance as coins, ref_id as "refId", opening.created_at as "createdAt",
      left(case purpose
        when 'order' then (select title from orders where id = ref_id)
        else (select text from posts where id = ref_id) end, ${TITLE_CHARACTERS}) as title
    from ledger_accounts as account,
      lateral (select ref_id, created_at from ledger_transfers where to_id = account.id order by id limit 1) as opening
    where owner_id = ${ctx.user.id} and ending is null and kind = ${kind} and balance > 0 and account.id < ${cursor}
    order by account.id desc limit ${PAGE_FETCH}`,
  );
  return toPage(rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt) })));
}
