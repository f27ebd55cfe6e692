import { CONFIRM_WITHIN_SECONDS, PAY_WITHIN_SECONDS, SEND_WITHIN_SECONDS } from './market';
import { DAY_SECONDS, describeWait } from './time';

/** An order's `status` is its stage, except that `sent` and `disputed` are both `paid`. */
export const ORDER_STAGES = ['pending', 'paid', 'sent', 'disputed', 'fulfilled', 'cancelled', 'refunded'] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

export const ORDER_STATUSES = ['pending', 'paid', 'fulfilled', 'cancelled', 'refunded'] as const;

export const ORDER_ACTIONS = ['pay', 'cancel', 'send', 'report', 'confirm', 'refund'] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

/** `timer` is a deadline that passed, and `deletion` is either side asking to delete their account. */
export const ORDER_ACTORS = ['buyer', 'seller', 'operator', 'timer', 'deletion'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

export interface OrderStep {
  action: OrderAction;
  from: OrderStage;
  to: OrderStage;
  by: OrderActor[];
  coins?: 'intoEscrow' | 'releaseHold' | 'refundBuyer' | 'paySeller';
  restocks?: true;
}

/** Everything that can happen to an order. */
// prettier-ignore
export const ORDER_STEPS: OrderStep[] = [
  { action: 'pay',     from: 'pending',  to: 'paid',      by: ['buyer'],                                   coins: 'intoEscrow' },
  { action: 'cancel',  from: 'pending',  to: 'cancelled', by: ['buyer', 'seller', 'timer', 'deletion'],    coins: 'releaseHold', restocks: true },
  { action: 'cancel',  from: 'paid',     to: 'refunded',  by: ['buyer', 'timer', 'deletion'],              coins: 'refundBuyer', restocks: true },
  { action: 'refund',  from: 'paid',     to: 'refunded',  by: ['seller', 'operator'],                      coins: 'refundBuyer', restocks: true },
  { action: 'send',    from: 'paid',     to: 'sent',      by: ['seller'] },
  { action: 'confirm', from: 'paid',     to: 'fulfilled', by: ['buyer'],                                   coins: 'paySeller' },
  { action: 'confirm', from: 'sent',     to: 'fulfilled', by: ['buyer', 'timer'],                          coins: 'paySeller' },
  { action: 'report',  from: 'sent',     to: 'disputed',  by: ['buyer'] },
  { action: 'refund',  from: 'sent',     to: 'refunded',  by: ['seller', 'operator'],                      coins: 'refundBuyer' },
  { action: 'confirm', from: 'disputed', to: 'fulfilled', by: ['buyer', 'operator'],                       coins: 'paySeller' },
  { action: 'refund',  from: 'disputed', to: 'refunded',  by: ['seller', 'operator'],                      coins: 'refundBuyer' },
];

/** How long an order stays in a stage before the timer takes its step. */
export const STAGE_SECONDS: Partial<Record<OrderStage, number>> = {
  pending: PAY_WITHIN_SECONDS,
  paid: SEND_WITHIN_SECONDS,
  sent: CONFIRM_WITHIN_SECONDS,
};

export function stepsOpenTo(actor: OrderActor, stage: OrderStage): OrderStep[] {
  return ORDER_STEPS.filter((step) => step.from === stage && step.by.includes(actor));
}

/** Why a cancelled or refunded order ended so. */
export function describeUndoing({ stage, movedBy }: { stage: OrderStage; movedBy: OrderActor }): string {
  const wasPaid = stage === 'refunded';
  return {
    buyer: 'The buyer cancelled it.',
    seller: wasPaid ? 'The seller refunded it.' : 'The seller cancelled it.',
    operator: 'The operator refunded it.',
    timer: wasPaid
      ? `It was not sent within ${SEND_WITHIN_SECONDS / DAY_SECONDS} days.`
      : `It was not paid within ${describeWait(PAY_WITHIN_SECONDS)}.`,
    deletion: 'One side asked to delete their account.',
  }[movedBy];
}
