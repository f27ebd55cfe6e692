import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { queryRows } from '../platform/database/queries';
import { SWEEP_BATCH_ROWS } from '../platform/sweeps';
import { type Change, payUpTo } from './budget';
import { type ApplicationRow, applications, paidOrders } from './tables';

/** Orders of the listing through a link of the creator's, placed between their acceptance and the end date. */
function ordersBroughtIn(condition: SQL): SQL {
  return sql`from collabs
    join collab_applications as application on application.collab_id = collabs.id
    join share_links on share_links.sharer_id = application.creator_id
      and (share_links.item_id = collabs.listing_id or share_links.item_type = 'coupon')
    join orders on orders.share_link_id = share_links.id and orders.listing_id = collabs.listing_id
    where collabs.model = 'conversion' and collabs.reserved_coins > 0
      and application.status in ('accepted', 'submitted', 'approved') and application.paid_coins < collabs.cap_coins
      and orders.created_at >= application.accepted_at and orders.created_at < collabs.ends_at and ${condition}`;
}

const hasNotPaid = sql`not exists (select from collab_paid_orders where order_id = orders.id)`;
const isUnpaid = sql`orders.fulfilled_at >= application.accepted_at and ${hasNotPaid}`;

export async function findCollabsOwingForOrders(ctx: Context): Promise<{ id: string }[]> {
  return queryRows(ctx, sql`select distinct collabs.id ${ordersBroughtIn(isUnpaid)} limit ${SWEEP_BATCH_ROWS}`);
}

/** The creator's reserve waits for an order that may still pay, also one that completed since `payForOrders` looked. */
export async function hasOrdersUnderWay(ctx: Context, { collab }: Change, { id }: ApplicationRow): Promise<boolean> {
  if (collab.model !== 'conversion') return false;
  const isUnderWay = sql`application.id = ${id} and orders.undone_at is null and ${hasNotPaid}`;
  return (await queryRows(ctx, sql`select 1 ${ordersBroughtIn(isUnderWay)} limit 1`)).length > 0;
}

async function payBatch(ctx: Context, change: Change, application: ApplicationRow): Promise<void> {
  const { rate, capCoins } = change.collab;
  const room = Math.min(Math.ceil((capCoins - application.paidCoins) / rate), SWEEP_BATCH_ROWS);
  const claimed = await queryRows(
    ctx,
    sql`insert into ${paidOrders} (order_id, application_id)
      select orders.id, application.id ${ordersBroughtIn(sql`application.id = ${application.id} and ${isUnpaid}`)}
      order by orders.id limit ${room} on conflict do nothing returning order_id`,
  );
  const paid = payUpTo(ctx, change, application, application.paidCount + claimed.length);
  const isDone = application.status === 'approved' && paid.paidCoins === capCoins;
  await ctx.db
    .update(applications)
    .set({ ...paid, ...(isDone && { dueAt: ctx.now }) })
    .where(eq(applications.id, application.id));
}

/** Pays for every completed order that has not paid yet. */
export async function payForOrders(ctx: Context, change: Change): Promise<void> {
  if (change.collab.model !== 'conversion') return;
  const owed = sql`select application.id ${ordersBroughtIn(sql`collabs.id = ${change.collab.id} and ${isUnpaid}`)}`;
  for (;;) {
    const due = await ctx.db
      .select()
      .from(applications)
      .where(and(eq(applications.collabId, change.collab.id), sql`${applications.id} in (${owed})`));
    if (due.length === 0) return;
    for (const application of due) await payBatch(ctx, change, application);
  }
}
