import { notFound } from '../../platform/refusal';
import type { CardOrders } from '../../wallet/payments/card-orders';
import { lockOrder, moveOrder, requireStep } from './move-order';
import { cardCentsOf } from './order-postings';

export const cardOrders: CardOrders = {
  async dueCents(ctx, orderId) {
    const order = await lockOrder(ctx, orderId);
    if (order.buyerId !== ctx.user.id) throw notFound('order');
    requireStep(order, 'pay', 'buyer');
    return cardCentsOf(order);
  },

  async takePayment(ctx, orderId, cents) {
    const order = await lockOrder(ctx, orderId);
    const isAwaited = order.stage === 'pending' && cardCentsOf(order) === cents;
    if (isAwaited) await moveOrder(ctx, order, 'pay', 'buyer');
    return isAwaited;
  },
};
