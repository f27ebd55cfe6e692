import fc from 'fast-check';
import { TEST_PIN } from '../../testing/client';
import { choice, coins, command, pick, pickMostly } from './choices';
import type { Commands, Holder } from './world';

interface TopUp {
  id: string;
  holder: Holder;
  state: 'waiting' | 'paid' | 'reversed';
  coins: number;
}

export const walletCommands: Commands = {
  'start a top-up': command(3, { who: choice, coins }, (world, { who, coins }) => {
    const holder = pick(world.holders, who)!;
    return {
      by: holder,
      call: 'POST /payments',
      request: { body: { method: 'bank', coins } },
      reply: { state: 'pending', coins },
      apply: ({ id }) => world.list<TopUp>('top-ups').push({ id, holder, state: 'waiting', coins: 0 }),
    };
  }),

  'confirm a top-up': command(4, { which: choice, coins }, (world, { which, coins }) => {
    const topUp = pickMostly(world.list<TopUp>('top-ups'), which, ({ state }) => state === 'waiting');
    if (!topUp) return undefined;
    return {
      by: 'admin',
      call: 'POST /admin/payments/:id/confirm',
      request: { params: { id: topUp.id }, body: { receivedCoins: coins } },
      refusals: { wrong_payment_state: topUp.state !== 'waiting' },
      reply: { state: 'paid', receivedCoins: coins },
      apply() {
        Object.assign(topUp, { state: 'paid', coins });
        topUp.holder.available += coins;
        world.house.received += coins;
      },
    };
  }),

  'reverse a top-up': command(1, { which: choice }, (world, { which }) => {
    const topUp = pickMostly(world.list<TopUp>('top-ups'), which, ({ state }) => state === 'paid');
    if (!topUp) return undefined;
    const lostCoins = Math.max(0, topUp.coins - topUp.holder.available);
    return {
      by: 'admin',
      call: 'POST /admin/payments/:id/reverse',
      request: { params: { id: topUp.id }, body: { reason: 'Recalled by the bank' } },
      refusals: { wrong_payment_state: topUp.state !== 'paid' },
      reply: { state: 'reversed', lostCoins },
      apply() {
        topUp.state = 'reversed';
        topUp.holder.available -= topUp.coins - lostCoins;
        topUp.holder.isFrozen = true;
        world.house.reversed += topUp.coins;
        world.house.losses += lostCoins;
      },
    };
  }),

  send: command(
    5,
    { who: choice, whom: choice, coins, leaving: fc.option(fc.integer({ min: -1, max: 1 }), { freq: 2 }) },
    (world, input) => {
      const [from, to] = [pick(world.holders, input.who)!, pick(world.holders, input.whom)!];
      // One send in a few is for all that there is, or one coin either side of it.
      const isAll = input.leaving !== null && input.coins % 3 === 0;
      const coins = isAll ? Math.max(1, from.available - input.leaving!) : input.coins;
      return {
        by: from,
        call: 'POST /wallet/send',
        request: { body: { toUserId: to.client.id, coins, pin: TEST_PIN } },
        refusals: { own_account: from === to, recipient_frozen: to.isFrozen, not_enough_coins: coins > from.available },
        reply: { coins },
        apply() {
          from.available -= coins;
          to.available += coins;
        },
      };
    },
  ),

  freeze: command(1, { who: choice }, (world, { who }) => {
    const holder = pick(world.holders, who)!;
    return {
      by: 'admin',
      call: 'POST /admin/users/:id/freeze',
      request: { params: { id: holder.client.id }, body: { reason: 'Under review' } },
      reply: { status: 'frozen' },
      apply: () => (holder.isFrozen = true),
    };
  }),

  unfreeze: command(6, { who: choice }, (world, { who }) => {
    const holder = pick(
      world.holders.filter(({ isFrozen }) => isFrozen),
      who,
    );
    if (!holder) return undefined;
    return {
      by: 'admin',
      call: 'POST /admin/users/:id/unfreeze',
      request: { params: { id: holder.client.id }, body: { reason: 'Cleared' } },
      reply: { status: 'active' },
      apply: () => (holder.isFrozen = false),
    };
  }),
};
