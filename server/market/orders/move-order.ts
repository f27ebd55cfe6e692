import {
  type OrderAction,
  type OrderActor,
  type OrderStage,
  type OrderStep,
  STAGE_SECONDS,
  stepsOpenTo,
} from '@vouch/contract/rules/order-steps';
import { secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, sql } from 'drizzle-orm';
import { notify } from '../../activity/notify';
import { post } from '../../ledger/post';
import { countConversion } from '../../links/share-links';
import type { Context } from '../../platform/context';
import { isPickedBy, onlyRow } from '../../platform/database/queries';
import { conflict, notFound } from '../../platform/refusal';
import { cancelPending } from '../../wallet/payments/cancel-payments';
import { payments } from '../../wallet/tables';
import { listings, type OrderRow, orders } from '../tables';
import { noticesOf } from './order-notices';
import { STEP_POSTINGS } from './order-postings';

const STAGE_STAMPS = {
  pending: 'createdAt',
  paid: 'paidAt',
  sent: 'sentAt',
  disputed: 'disputedAt',
  fulfilled: 'fulfilledAt',
  cancelled: 'undoneAt',
  refunded: 'undoneAt',
} as const;

const STAGE_WORDS: Record<OrderStage, string> = {
  pending: 'is not paid yet',
  paid: 'is paid and not sent yet',
  sent: 'was already sent',
  disputed: 'has a reported problem',
  fulfilled: 'is complete',
  cancelled: 'was cancelled',
  refunded: 'was refunded',
};

export function dueAtOf(ctx: Context, stage: OrderStage): Date | null {
  const seconds = STAGE_SECONDS[stage];
  return seconds === undefined ? null : secondsAfter(ctx.now, seconds);
}

/** A payment that is locked has its result arriving, and that transaction waits for this order: so it is skipped. */
async function stopWaitingForCard(ctx: Context, { id, buyerId }: OrderRow): Promise<void> {
  const waiting = ctx.db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.userId, buyerId), eq(payments.orderId, id), eq(payments.state, 'pending')))
    .for('no key update', { skipLocked: true });
  await cancelPending(ctx, isPickedBy(payments.id, waiting));
}

async function takeStep(ctx: Context, before: OrderRow, step: OrderStep, actor: OrderActor): Promise<OrderRow> {
  const order = onlyRow(
    await ctx.db
      .update(orders)
      .set({ stage: step.to, movedBy: actor, dueAt: dueAtOf(ctx, step.to), [STAGE_STAMPS[step.to]]: ctx.now })
      .where(eq(orders.id, before.id))
      .returning(),
  );
  if (step.restocks && order.tookStock) {
    await ctx.db
      .update(listings)
      .set({ stock: sql`${listings.stock} + 1` })
      .where(eq(listings.id, order.listingId));
  }
  if (step.from === 'pending') await stopWaitingForCard(ctx, order);
  if (step.to === 'paid' && order.shareLinkId) await countConversion(ctx, order.shareLinkId, order.buyerId);
  await notify(ctx, noticesOf(ctx, order));
  if (step.coins) await post(ctx, STEP_POSTINGS[step.coins](order));
  return order;
}

export function findStep(order: OrderRow, action: OrderAction, actor: OrderActor): OrderStep | undefined {
  return stepsOpenTo(actor, order.stage).find((step) => step.action === action);
}

export function requireStep(order: OrderRow, action: OrderAction, actor: OrderActor): OrderStep {
  const step = findStep(order, action, actor);
  if (!step) throw conflict('wrong_order_state', `You cannot do that now: this order ${STAGE_WORDS[order.stage]}.`);
  return step;
}

/** The one way that a locked order changes its stage. */
export function moveOrder(ctx: Context, order: OrderRow, action: OrderAction, actor: OrderActor): Promise<OrderRow> {
  return takeStep(ctx, order, requireStep(order, action, actor), actor);
}

/** A deadline that has passed is acted on first, so the outcome never depends on when the sweep last ran. */
export async function lockOrder(ctx: Context, id: string): Promise<OrderRow> {
  const [order] = await ctx.db.select().from(orders).where(eq(orders.id, id)).for('no key update');
  if (!order) throw notFound('order');
  const [timerStep] = stepsOpenTo('timer', order.stage);
  return timerStep && order.dueAt && order.dueAt <= ctx.now ? takeStep(ctx, order, timerStep, 'timer') : order;
}
