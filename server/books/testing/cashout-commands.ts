import fc from 'fast-check';
import { TEST_PIN } from '../../testing/client';
import { choice, coins, command, pick, pickMostly } from './choices';
import type { Commands, Holder, World } from './world';

type State = 'requested' | 'approved' | 'paid' | 'rejected';

interface Cashout {
  id: string;
  holder: Holder;
  coins: number;
  state: State;
  hour: number;
}

function move(world: World, cashout: Cashout, to: State) {
  const add = (state: State, coins: number) => {
    if (state === 'requested') cashout.holder.pending += coins;
    if (state === 'approved') world.house.approved += coins;
    if (state === 'paid') world.house.paidOut += coins;
    if (state === 'rejected') cashout.holder.available += coins;
  };
  add(cashout.state, -cashout.coins);
  add(to, cashout.coins);
  cashout.state = to;
}

/** The operator's decision on one or two cashouts, which is all or nothing. */
function decision(weight: number, verb: 'approve' | 'reject' | 'paid' | 'bounced', from: State[], to: State) {
  return command(weight, { which: fc.array(choice, { minLength: 1, maxLength: 2 }) }, (world, { which }) => {
    const picked = which.flatMap(
      (each) => pickMostly(world.list<Cashout>('cashouts'), each, ({ state }) => from.includes(state)) ?? [],
    );
    if (picked.length === 0) return undefined;
    const distinct = [...new Set(picked)];
    return {
      by: 'admin',
      call: `POST /admin/cashouts/${verb}`,
      request: { body: { ids: picked.map(({ id }) => id), reason: 'Checked', reference: 'BANK-1' } },
      refusals: {
        wrong_cashout_state: picked.some(({ state }) => !from.includes(state)),
        user_frozen: verb === 'approve' && picked.some(({ holder }) => holder.isFrozen),
      },
      reply: { items: distinct.map(() => ({ state: to })) },
      apply: () => distinct.forEach((cashout) => move(world, cashout, to)),
    };
  });
}

/** Exactly at a limit, or one coin either side of it. */
const edge = fc.record({ of: fc.constantFrom('cap', 'cap', 'minimum' as const), by: fc.integer({ min: -1, max: 1 }) });

export const cashoutCommands: Commands = {
  'cash out': command(9, { who: choice, wish: fc.oneof(coins, coins, edge) }, (world, { who, wish }) => {
    const holder = pick(world.holders, who)!;
    const cashouts = world.list<Cashout>('cashouts');
    const todayCoins = cashouts
      .filter((each) => each.holder === holder && each.state !== 'rejected' && world.hour - each.hour < 24)
      .reduce((total, each) => total + each.coins, 0);
    const coins = typeof wish === 'number' ? wish : { cap: 50_000 - todayCoins, minimum: 500 }[wish.of] + wish.by;
    const isTooLittle = coins < 500 || holder.available < 500;
    return {
      by: holder,
      call: 'POST /cashouts',
      request: { body: { coins, pin: TEST_PIN } },
      refusals: {
        below_minimum: isTooLittle,
        over_daily_limit: !isTooLittle && todayCoins + coins > 50_000,
        not_enough_coins: !isTooLittle && coins > holder.available,
      },
      reply: { coins, state: 'requested' },
      apply({ id }) {
        cashouts.push({ id, holder, coins, state: 'requested', hour: world.hour });
        holder.available -= coins;
        holder.pending += coins;
      },
    };
  }),

  'cancel a cashout': command(1, { which: choice }, (world, { which }) => {
    const cashout = pickMostly(world.list<Cashout>('cashouts'), which, ({ state }) => state === 'requested');
    if (!cashout) return undefined;
    return {
      by: cashout.holder,
      call: 'POST /cashouts/:id/cancel',
      request: { params: { id: cashout.id } },
      refusals: { wrong_cashout_state: cashout.state !== 'requested' },
      reply: { state: 'rejected' },
      apply: () => move(world, cashout, 'rejected'),
    };
  }),

  approve: decision(4, 'approve', ['requested'], 'approved'),
  reject: decision(1, 'reject', ['requested'], 'rejected'),
  'mark paid': decision(3, 'paid', ['approved'], 'paid'),
  bounce: decision(2, 'bounced', ['approved', 'paid'], 'rejected'),
};
