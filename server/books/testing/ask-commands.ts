import fc from 'fast-check';
import { TEST_PIN } from '../../testing/client';
import { choice, coins, command, pick, pickMostly } from './choices';
import type { Commands, Holder } from './world';

interface Ask {
  id: string;
  owner: Holder;
  coins: number;
  isJob: boolean;
  isOpen: boolean;
  hasExpired?: boolean;
  referrals: { id: string; referrer: Holder }[];
}

function end(ask: Ask, payee: Holder) {
  ask.isOpen = false;
  ask.owner.escrow -= ask.coins;
  payee.available += ask.coins;
}

function endedRefusals({ isOpen, hasExpired }: Ask) {
  return { ask_closed: !isOpen && !hasExpired, ask_expired: !!hasExpired };
}

const terms = {
  reward: fc.oneof({ weight: 1, arbitrary: fc.constant(0) }, { weight: 9, arbitrary: coins }),
  isJob: fc.boolean(),
  openDays: fc.integer({ min: 1, max: 20 }),
};

export const askCommands: Commands = {
  ask: command(4, { who: choice, ...terms }, (world, { who, reward, isJob, openDays }) => {
    const owner = pick(world.holders, who)!;
    return {
      by: owner,
      call: 'POST /asks',
      request: {
        body: { text: 'Who can help?', feed: 'social', category: 'Food', isJob, rewardCoins: reward, openDays },
      },
      refusals: { not_enough_coins: reward > owner.available },
      reply: { status: 'open', rewardCoins: reward },
      apply({ postId }) {
        const ask: Ask = { id: postId, owner, coins: reward, isJob, isOpen: true, referrals: [] };
        world.list<Ask>('asks').push(ask);
        owner.available -= reward;
        owner.escrow += reward;
        world.after(openDays * 24, () => ask.isOpen && end(Object.assign(ask, { hasExpired: true }), owner));
      },
    };
  }),

  refer: command(6, { who: choice, which: choice }, (world, { who, which }) => {
    const ask = pickMostly(world.list<Ask>('asks'), which, ({ isOpen }) => isOpen);
    if (!ask) return undefined;
    const referrer = pickMostly(world.holders, who, (holder) => holder !== ask.owner)!;
    return {
      by: referrer,
      call: 'POST /asks/:id/referrals',
      request: {
        params: { id: ask.id },
        body: { refereeContact: `friend${ask.referrals.length}@example.com`, refereeName: 'Fay', note: 'Good.' },
      },
      refusals: {
        own_ask: referrer === ask.owner,
        ...endedRefusals(ask),
        owner_frozen: ask.owner.isFrozen,
        ask_limit: ask.referrals.filter((referral) => referral.referrer === referrer).length >= 5,
      },
      reply: { status: 'pending' },
      apply: ({ id }) => ask.referrals.push({ id, referrer }),
    };
  }),

  'close with a winner': command(4, { which: choice, winner: choice }, (world, { which, winner }) => {
    const referred = world.list<Ask>('asks').filter(({ referrals }) => referrals.length > 0);
    const ask = pickMostly(referred, which, ({ isOpen }) => isOpen);
    if (!ask) return undefined;
    const { id: referralId, referrer } = pick(ask.referrals, winner)!;
    const hired = ask.isJob && winner % 3 > 0;
    return {
      by: ask.owner,
      call: 'POST /asks/:id/close',
      request: { params: { id: ask.id }, body: { referralId, hired, pin: TEST_PIN } },
      refusals: { ...endedRefusals(ask), not_hired: ask.isJob && !hired },
      reply: { status: 'closed', closedReferralId: referralId },
      apply: () => end(ask, referrer),
    };
  }),

  'close with nobody': command(1, { which: choice }, (world, { which }) => {
    const ask = pickMostly(world.list<Ask>('asks'), which, ({ isOpen }) => isOpen);
    if (!ask) return undefined;
    return {
      by: ask.owner,
      call: 'POST /asks/:id/close',
      request: { params: { id: ask.id }, body: {} },
      refusals: endedRefusals(ask),
      reply: { status: 'closed', closedReferralId: null },
      apply: () => end(ask, ask.owner),
    };
  }),
};
