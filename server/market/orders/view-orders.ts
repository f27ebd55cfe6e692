import type { InputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { Order } from '@vouch/contract/api/orders';
import { stepsOpenTo } from '@vouch/contract/rules/order-steps';
import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import { loadPeople } from '../../accounts/people';
import type { UserContext } from '../../platform/context';
import { newerThan, olderThan, type Page, PAGE_FETCH, toPage } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { listings, type OrderRow, orders } from '../tables';
import { isPartyTo, sideOf } from './act-on-order';
import { cardCentsOf, sellerCoinsOf } from './order-postings';

type ServedOrder = Served<typeof Order>;

const wasDeclined = sql<boolean>`${orders.stage} = 'pending' and (
  select payment.state from payments as payment
  where payment.user_id = ${orders.buyerId} and payment.order_id = ${orders.id} order by payment.id desc limit 1
) is not distinct from 'declined'`;

function roleOf({ user }: UserContext, order: OrderRow): 'buyer' | 'seller' | 'operator' | undefined {
  return user.type === 'admin' && !isPartyTo(order, user.id) ? 'operator' : sideOf(order, user.id);
}

async function viewOrders(ctx: UserContext, condition: SQL | undefined, sorting: SQL): Promise<ServedOrder[]> {
  const rows = await ctx.db
    .select({ order: orders, listingType: listings.type, imageUrls: listings.imageUrls, wasDeclined })
    .from(orders)
    .innerJoin(listings, eq(listings.id, orders.listingId))
    .where(condition)
    .orderBy(sorting)
    .limit(PAGE_FETCH);
  const person = await loadPeople(
    ctx,
    rows.flatMap(({ order }) => [order.buyerId, order.sellerId]),
  );

  return rows.map(({ order, imageUrls, ...facts }) => {
    const role = roleOf(ctx, order);
    const [buyer, seller] = [person(order.buyerId), person(order.sellerId)];
    const isSellerGone = seller.status === 'deleted';
    const seesBuyersWords =
      role === 'buyer' || (role === 'seller' && order.paidAt !== null && buyer.status !== 'deleted');
    return {
      ...order,
      ...facts,
      buyer,
      seller,
      title: isSellerGone ? 'Deleted listing' : order.title,
      imageUrl: isSellerGone ? null : (imageUrls[0] ?? null),
      discountCents: order.priceCents - order.amountCents,
      cardCents: cardCentsOf(order),
      sellerCoins: sellerCoinsOf(order),
      actions: role ? stepsOpenTo(role, order.stage).map(({ action }) => action) : [],
      deliveryDetails: seesBuyersWords ? order.deliveryDetails : null,
      problem: ((seesBuyersWords || role === 'operator') && order.problem) || null,
    };
  });
}

/** A referrer sees the order too, because their wallet names it as the source of a commission. */
export async function viewOrder(ctx: UserContext, id: string): Promise<ServedOrder> {
  const isSeen = sql`(${ctx.user.id} in (${orders.buyerId}, ${orders.sellerId})
    or (${orders.referrerId} = ${ctx.user.id} and ${orders.stage} = 'fulfilled' and ${orders.commissionCoins} > 0))`;
  const [order] = await viewOrders(
    ctx,
    and(eq(orders.id, id), ctx.user.type === 'admin' ? undefined : isSeen),
    asc(orders.id),
  );
  if (!order) throw notFound('order');
  return order;
}

export async function listOrders(
  ctx: UserContext,
  { side, cursor }: InputOf<'GET /orders'>['query'],
): Promise<Page<ServedOrder>> {
  const party = side === 'sales' ? orders.sellerId : orders.buyerId;
  return toPage(await viewOrders(ctx, and(eq(party, ctx.user.id), olderThan(orders.id, cursor)), desc(orders.id)));
}

export async function listOrdersInEscrow(
  ctx: UserContext,
  { stage, cursor }: InputOf<'GET /admin/orders'>['query'],
): Promise<Page<ServedOrder>> {
  return toPage(await viewOrders(ctx, and(eq(orders.stage, stage), newerThan(orders.id, cursor)), asc(orders.id)));
}
