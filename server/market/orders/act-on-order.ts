import { ORDER_STEPS, type OrderAction } from '@vouch/contract/rules/order-steps';
import { asc, eq, lte } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import type { UserContext } from '../../platform/context';
import { forbidden, notFound } from '../../platform/refusal';
import { type Sweep, SWEEP_BATCH_ROWS, sweepEach } from '../../platform/sweeps';
import { type OrderRow, orders } from '../tables';
import { lockOrder, moveOrder } from './move-order';

export function sideOf(order: OrderRow, userId: string): 'buyer' | 'seller' | undefined {
  if (order.buyerId === userId) return 'buyer';
  return order.sellerId === userId ? 'seller' : undefined;
}

export function isPartyTo(order: OrderRow, userId: string): boolean {
  return sideOf(order, userId) !== undefined || order.referrerId === userId;
}

export async function actOnOrder(ctx: UserContext, id: string, action: Exclude<OrderAction, 'pay'>): Promise<void> {
  const order = await lockOrder(ctx, id);
  const side = sideOf(order, ctx.user.id);
  if (!side) throw notFound('order');
  if (!ORDER_STEPS.some((step) => step.action === action && step.by.includes(side))) {
    throw forbidden('wrong_side', `Only the ${side === 'buyer' ? 'seller' : 'buyer'} can do that.`);
  }
  await moveOrder(ctx, order, action, side);
}

export async function reportProblem(ctx: UserContext, id: string, problem: string): Promise<void> {
  await actOnOrder(ctx, id, 'report');
  await ctx.db.update(orders).set({ problem }).where(eq(orders.id, id));
}

const DECISIONS = { refund: 'Refunded an order', confirm: 'Released an order to its seller' };

export async function decideOrder(
  ctx: UserContext,
  id: string,
  action: keyof typeof DECISIONS,
  reason: string,
): Promise<void> {
  const order = await lockOrder(ctx, id);
  if (isPartyTo(order, ctx.user.id))
    throw forbidden('own_order', 'Another admin has to decide an order that you have a part in.');
  await moveOrder(ctx, order, action, 'operator');
  await logAdminActions(ctx, [{ action: DECISIONS[action], userId: order.sellerId, targetId: id, reason }]);
}

export const orderTimers: Sweep = {
  name: 'run order timers',
  async run(ctx) {
    const due = await ctx.db
      .select({ id: orders.id })
      .from(orders)
      .where(lte(orders.dueAt, ctx.now))
      .orderBy(asc(orders.dueAt))
      .limit(SWEEP_BATCH_ROWS);
    return sweepEach(ctx, due, (inside, { id }) => lockOrder(inside, id));
  },
};
