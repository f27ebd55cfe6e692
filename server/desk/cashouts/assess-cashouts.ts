import { CASHOUT_FLAGS, type CashoutFlag, type CoinOrigin, FLAG_RULES } from '@vouch/contract/rules/desk';
import type { TransferReason } from '@vouch/contract/rules/transfers';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { queryRows } from '../../platform/database/queries';

interface Assessment {
  flags: CashoutFlag[];
  origins: { origin: CoinOrigin; coins: number }[];
}

/** A top-up's origin is its method. Refunds have none: they bring back coins that were counted when they first came. */
const ORIGINS: Partial<Record<TransferReason, CoinOrigin>> = {
  send: 'sent',
  askReward: 'rewards',
  referrerReward: 'rewards',
  commission: 'rewards',
  sale: 'sales',
  cashback: 'sales',
  collabPay: 'creator',
  creatorPay: 'creator',
};

type Row = Record<CashoutFlag, boolean | null> & { id: string; origins: Assessment['origins'] | null };

/**
 * The flags and the coins' origins of any number of cashouts, in one statement that reads a bounded number of credits
 * for each. "Recent" counts back from the request, so a flag does not wear off while a cashout waits.
 */
export async function assessCashouts(ctx: Context, ids: string[]): Promise<(id: string) => Assessment> {
  const rows = await queryRows<Row>(
    ctx,
    sql`
    with chosen as (
      select id, user_id, account_hash, created_at, created_at - ${FLAG_RULES.recentDays}::int * interval '24 hours' as since
      from cashouts where id = any(${sql.param(ids)})
    )
    select chosen.id, traced.*,
      coalesce(
        (select true from bank_accounts where account_hash = chosen.account_hash and user_id <> chosen.user_id limit 1),
        (select true from cashouts where account_hash = chosen.account_hash and user_id <> chosen.user_id limit 1)
      ) as "sharedBank",
      (select is_replacement and changed_at > chosen.created_at - interval '24 hours'
        from bank_accounts where user_id = chosen.user_id) as "bankChanged",
      (select true from payments
        where user_id = chosen.user_id and method = 'card' and paid_at > chosen.since limit 1) as "cardMoney"
    from chosen, lateral (
      with credits as materialized (
        select coins, created_at, created_at > chosen.since as is_recent,
          case when reason = 'topUp' then (select method from payments where id = credit.ref_id)
            else ${JSON.stringify(ORIGINS)}::text::jsonb ->> reason end as origin,
          case when reason in ('send', 'referrerReward') then from_id
            when reason in ('askReward', 'collabPay') then (select owner_id from ledger_accounts where id = credit.from_id)
            when reason in ('sale', 'commission') then (select buyer_id from orders where id = credit.ref_id)
          end as payer_id
        from (
          select * from ledger_transfers where to_id = chosen.user_id order by id desc limit ${FLAG_RULES.tracedCredits}
        ) as credit
      ), payers as (
        select payer_id, max(created_at) as last_paid_at, count(*) filter (where origin = 'rewards') as rewards
        from credits where is_recent and payer_id is not null group by 1
      )
      select
        (select json_agg(shares order by coins desc, origin) from (
          select origin, sum(coins) as coins from credits where origin is not null group by 1) as shares) as origins,
        (select bool_or((select true from payments where user_id = payer_id and method = 'card'
          and paid_at > chosen.since and paid_at <= last_paid_at limit 1)) from payers) as "passedOnCardMoney",
        (select max(rewards) >= ${FLAG_RULES.repeatedRewards} from payers) as "repeatedRewards",
        -- Otherwise many tiny credits could push the telling one out of sight.
        (select count(*) = ${FLAG_RULES.tracedCredits} from credits where is_recent) as untraced
    ) as traced`,
  );
  const assessments = new Map(
    rows.map((row) => [row.id, { flags: CASHOUT_FLAGS.filter((flag) => row[flag]), origins: row.origins ?? [] }]),
  );
  return (id) => assessments.get(id) ?? { flags: [], origins: [] };
}
