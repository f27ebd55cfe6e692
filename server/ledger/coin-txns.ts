import {
  type CoinTxnKind,
  TRANSFER_REASONS,
  type TransferMeaning,
  type TransferReason,
  type TransferSource,
} from '@vouch/contract/rules/transfers';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_SIZE, toPage } from '../platform/paging';

/** One user's side of a transfer. Their balance is the sum of those that are settled. */
interface CoinTxn {
  id: string;
  userId: string;
  amount: number;
  kind: CoinTxnKind;
  state: 'pending' | 'settled' | 'failed';
  label: string;
  source: TransferSource;
  refId: string;
  createdAt: Date;
}

interface Row extends Pick<CoinTxn, 'id' | 'amount' | 'state' | 'refId'> {
  reason: TransferReason;
  createdAt: string;
}

const MEANINGS: Record<TransferReason, TransferMeaning> = TRANSFER_REASONS;

function sideOf(column: 'from_id' | 'to_id', side: 'payer' | 'payee'): SQL {
  const unshown = Object.entries(MEANINGS).flatMap(([reason, meaning]) => (meaning[side] ? [] : reason));
  return sql`(
    select * from ledger_transfers
    where ${sql.raw(column)} = ${sql.placeholder('userId')} and id < ${sql.placeholder('cursor')} and reason <> all(${sql.param(unshown)})
    order by id desc limit ${sql.placeholder('limit')})`;
}

const selectTxns = preparedSql<Row & { fromId: string; toId: string }>(sql`
  select id, reason, ref_id as "refId", from_id as "fromId", to_id as "toId", created_at as "createdAt",
    case when from_id = ${sql.placeholder('userId')} then -coins else coins end as amount,
    (select case when kind <> 'hold' or ending = 'paid' then 'settled' when ending = 'returned' then 'failed' else 'pending' end
      from ledger_accounts where id = to_id) as state
  from (${sideOf('from_id', 'payer')} union all ${sideOf('to_id', 'payee')}) as sides
  order by id desc limit ${sql.placeholder('limit')}`);

/** Newest first. */
export async function listCoinTxns(
  ctx: Context,
  userId: string,
  cursor = LAST_ID,
  size = PAGE_SIZE,
): Promise<Page<CoinTxn>> {
  const rows = await selectTxns(ctx, { userId, cursor, limit: size + 1 });
  const txns = rows.flatMap(({ reason, fromId, toId, createdAt, ...row }) => {
    const { source, payer, payee } = MEANINGS[reason];
    const line = row.amount < 0 ? payer : payee;
    const otherParty = row.amount < 0 ? toId : fromId;
    return line
      ? {
          ...row,
          ...line,
          userId,
          source,
          refId: source === 'user' ? otherParty : row.refId,
          createdAt: new Date(createdAt),
        }
      : [];
  });
  return toPage(txns, size);
}
