import type { Books } from '@vouch/contract/api/books';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow, queryRows } from '../platform/database/queries';
import { HOUSE } from './house-accounts';

const MAX_PROBLEMS = 50;

interface Mismatch {
  id: string;
  kind: string | null;
  stored: number | null;
  expected: number | null;
}

type Totals = Omit<Books, 'balanced' | 'problems'>;

function total(condition: SQL): SQL {
  return sql`coalesce(sum(entered) filter (where ${condition}), 0)`;
}

function firstOf(mismatches: SQL): SQL {
  return sql`(select coalesce(json_agg(found), '[]') from (${mismatches} order by 1 limit ${MAX_PROBLEMS}) as found)`;
}

/**
 * Recomputes every account from the entries, and compares each open escrow and hold with what `backings` says it backs.
 * It is one statement, so it sees one moment while coins keep moving.
 */
export async function checkBooks(ctx: Pick<Context, 'db'>, backings: SQL[]): Promise<Books> {
  const backed = sql.join(
    [sql`select null::uuid, 0::bigint where false`, ...backings.map((query) => sql`(${query})`)],
    sql` union all `,
  );
  const { wrongSums, wrongBackings, ...totals } = onlyRow(
    await queryRows<Totals & Record<'wrongSums' | 'wrongBackings', Mismatch[]>>(
      ctx,
      sql`
      with entries as (
        select side.id, sum(side.coins) as entered
        from ledger_transfers, lateral (values (from_id, -coins), (to_id, coins)) as side (id, coins) group by 1
      ), accounts as (
        select id, kind, balance, coalesce(entered, 0) as entered from ledger_accounts full join entries using (id)
      ), open_accounts as (
        select * from ledger_accounts where kind in ('hold', 'escrow', 'payable') and ending is null
      ), backed (id, coins) as (${backed})
      select
        -${total(sql`id = ${HOUSE.received}`)} as "receivedCoins",
        ${total(sql`id = ${HOUSE.reversed}`)} as "reversedCoins",
        ${total(sql`id = ${HOUSE.paidOut}`)} as "paidOutCoins",
        -${total(sql`id = ${HOUSE.losses}`)} as "lossCoins",
        ${total(sql`kind in ('wallet', 'hold')`)} as "balanceCoins",
        ${total(sql`kind in ('escrow', 'pool')`)} as "escrowCoins",
        ${total(sql`kind = 'payable'`)} as "approvedCoins",
        ${total(sql`kind = 'owed'`)} as "owedCoins",
        ${firstOf(sql`select id, kind, balance as stored, entered as expected from accounts where balance is distinct from entered`)} as "wrongSums",
        ${firstOf(sql`
          select id, kind, balance as stored, coins as expected from open_accounts full join backed using (id)
          where balance is distinct from coalesce(coins, case when kind = 'payable' then 0 end)`)} as "wrongBackings"
      from accounts`,
    ),
  );

  const describe = ({ id, kind, stored }: Mismatch): string =>
    kind ? `The ${kind} account ${id} holds ${stored}` : `The account ${id} is missing or has ended`;
  const problems = [
    ...wrongSums.map((account) => ({
      accountId: account.id,
      message: `${describe(account)}, but its entries add up to ${account.expected}.`,
    })),
    ...wrongBackings.map((account) => ({
      accountId: account.id,
      message: `${describe(account)}, but it should back ${account.expected ?? 'nothing'}.`,
    })),
  ];
  const fundedCoins = totals.receivedCoins - totals.reversedCoins - totals.paidOutCoins + totals.lossCoins;
  const heldCoins = totals.balanceCoins + totals.escrowCoins + totals.approvedCoins + totals.owedCoins;
  return { balanced: problems.length === 0 && fundedCoins === heldCoins, ...totals, problems };
}
