import fc from 'fast-check';
import { TEST_PIN } from '../../testing/client';
import { finishCheckout } from '../../wallet/testing';
import { choice, command, pick, pickMostly } from './choices';
import type { Commands, Holder, World } from './world';

export const PRICE_CENTS = 700;

type Stage = 'pending' | 'paid' | 'sent' | 'fulfilled' | 'undone';

interface Order {
  id: string;
  buyer: Holder;
  seller: Holder;
  coinsUsed: number;
  stage: Stage;
}

const TIMERS: Partial<Record<Stage, [hours: number, to: Stage]>> = {
  pending: [0.5, 'undone'],
  paid: [14 * 24, 'undone'],
  sent: [7 * 24, 'fulfilled'],
};

function startTimer(world: World, order: Order) {
  const { stage } = order;
  const timer = TIMERS[stage];
  if (timer) world.after(timer[0], () => order.stage === stage && move(world, order, timer[1]));
}

function move(world: World, order: Order, to: Stage) {
  const { buyer, seller, coinsUsed } = order;
  if (order.stage === 'pending') {
    buyer.pending -= coinsUsed;
    if (to === 'undone') buyer.available += coinsUsed;
    else {
      world.house.received += PRICE_CENTS - coinsUsed;
      world.house.orderEscrow += PRICE_CENTS;
    }
  } else if (to !== 'sent') {
    world.house.orderEscrow -= PRICE_CENTS;
    (to === 'fulfilled' ? seller : buyer).available += PRICE_CENTS;
  }
  order.stage = to;
  startTimer(world, order);
}

function step(verb: 'cancel' | 'send' | 'confirm' | 'refund', side: 'buyer' | 'seller', from: Stage[], to: Stage) {
  return command(verb === 'send' ? 2 : 1, { which: choice }, (world, { which }) => {
    const order = pickMostly(world.list<Order>('orders'), which, ({ stage }) => from.includes(stage));
    if (!order) return undefined;
    return {
      by: order[side],
      call: `POST /orders/:id/${verb}`,
      request: { params: { id: order.id } },
      refusals: { wrong_order_state: !from.includes(order.stage) },
      apply: () => move(world, order, to),
    };
  });
}

export const orderCommands: Commands = {
  order: command(
    5,
    { who: choice, whose: choice, coinsUsed: fc.constantFrom(0, 250, PRICE_CENTS, PRICE_CENTS) },
    (world, { who, whose, coinsUsed }) => {
      const buyer = pick(world.holders, who)!;
      const seller = pickMostly(world.holders, whose, (holder) => holder !== buyer)!;
      return {
        by: buyer,
        call: 'POST /orders',
        request: { body: { listingId: seller.listingId, coinsUsed, pin: TEST_PIN } },
        refusals: {
          own_listing: buyer === seller,
          not_found: seller.isFrozen,
          not_enough_coins: coinsUsed > buyer.available,
        },
        reply: { amountCents: PRICE_CENTS, coinsUsed, status: coinsUsed === PRICE_CENTS ? 'paid' : 'pending' },
        apply({ id }) {
          const order: Order = { id, buyer, seller, coinsUsed, stage: 'pending' };
          world.list<Order>('orders').push(order);
          buyer.available -= coinsUsed;
          buyer.pending += coinsUsed;
          if (coinsUsed === PRICE_CENTS) move(world, order, 'paid');
          else startTimer(world, order);
        },
      };
    },
  ),

  'pay by card': command(
    3,
    { which: choice, outcome: fc.constantFrom('approve', 'approve', 'decline' as const) },
    (world, { which, outcome }) => {
      const order = pickMostly(world.list<Order>('orders'), which, ({ stage }) => stage === 'pending');
      if (!order) return undefined;
      return {
        by: order.buyer,
        call: 'POST /payments',
        request: { body: { orderId: order.id, method: 'card' } },
        refusals: { wrong_order_state: order.stage !== 'pending' },
        reply: { coins: PRICE_CENTS - order.coinsUsed },
        async apply({ checkoutUrl }) {
          await finishCheckout(checkoutUrl, outcome);
          if (outcome === 'approve') move(world, order, 'paid');
        },
      };
    },
  ),

  'cancel an order': step('cancel', 'buyer', ['pending', 'paid'], 'undone'),
  'send an order': step('send', 'seller', ['paid'], 'sent'),
  'confirm an order': step('confirm', 'buyer', ['paid', 'sent'], 'fulfilled'),
  'refund an order': step('refund', 'seller', ['paid', 'sent'], 'undone'),
};
