import fc from 'fast-check';
import { publish } from '../../posts/testing';
import { TEST_PIN } from '../../testing/client';
import { choice, command, pick, pickMostly } from './choices';
import type { Commands, Holder, Step, World } from './world';

const RATE = 400;
const REVIEW_HOURS = 7 * 24;

type Status = 'applied' | 'accepted' | 'submitted' | 'paid' | 'rejected';

/** One with a fixed rate. */
interface Collab {
  id: string;
  business: Holder;
  freeCoins: number;
  isOpen: boolean;
}

interface Application {
  id: string;
  collab: Collab;
  creator: Holder;
  postId: string;
  status: Status;
}

function returnFreeCoins(collab: Collab) {
  collab.business.escrow -= collab.freeCoins;
  collab.business.available += collab.freeCoins;
  collab.freeCoins = 0;
}

function move(world: World, application: Application, to: Status) {
  const { collab, creator, status: from } = application;
  application.status = to;
  if (to === 'accepted') collab.freeCoins -= RATE;
  if (to === 'rejected' && from !== 'applied') collab.freeCoins += RATE;
  if (to === 'submitted')
    world.after(REVIEW_HOURS, () => application.status === 'submitted' && move(world, application, 'paid'));
  if (to === 'paid') {
    collab.business.escrow -= RATE;
    creator.available += RATE;
  }
  if (!collab.isOpen) returnFreeCoins(collab);
}

function close(world: World, collab: Collab, lapsing: Status[]) {
  collab.isOpen = false;
  for (const each of world.list<Application>('applications'))
    if (each.collab === collab && lapsing.includes(each.status)) move(world, each, 'rejected');
  returnFreeCoins(collab);
}

function step(weight: number, verb: 'accept' | 'submit' | 'approve' | 'reject', from: Status[], to: Status) {
  return command(weight, { which: choice }, (world, { which }): Step | undefined => {
    const application = pickMostly(world.list<Application>('applications'), which, ({ status }) =>
      from.includes(status),
    );
    if (!application) return undefined;
    const { id, collab, creator, postId, status } = application;
    return {
      by: verb === 'submit' ? creator : collab.business,
      call: `POST /applications/:id/${verb}`,
      request: { params: { id }, body: { postId, pin: TEST_PIN } },
      refusals: {
        wrong_application_state: !from.includes(status),
        creator_frozen: verb === 'accept' && creator.isFrozen,
        budget_short: verb === 'accept' && collab.freeCoins < RATE,
      },
      reply: { status: to },
      apply: () => move(world, application, to),
    };
  });
}

const terms = { budgetCoins: fc.constantFrom(RATE, 799, 1_000), openDays: fc.integer({ min: 5, max: 30 }) };

export const collabCommands: Commands = {
  'offer a collaboration': command(4, { who: choice, ...terms }, (world, { who, budgetCoins, openDays }) => {
    const business = pick(world.holders, who)!;
    return {
      by: business,
      call: 'POST /collabs',
      request: { body: { brief: 'Show our board.', model: 'fixed', rate: RATE, budgetCoins, openDays } },
      refusals: { not_enough_coins: budgetCoins > business.available },
      reply: { status: 'open', budgetCoins },
      apply({ id }) {
        const collab = { id, business, freeCoins: budgetCoins, isOpen: true };
        world.list<Collab>('collabs').push(collab);
        business.available -= budgetCoins;
        business.escrow += budgetCoins;
        world.after(openDays * 24, () => close(world, collab, ['applied', 'accepted']));
      },
    };
  }),

  apply: command(8, { who: choice, which: choice }, (world, { who, which }) => {
    const collab = pickMostly(world.list<Collab>('collabs'), which, ({ isOpen }) => isOpen);
    if (!collab) return undefined;
    const applications = world.list<Application>('applications');
    const creator = pickMostly(world.holders, who, (holder) => holder !== collab.business)!;
    return {
      by: creator,
      call: 'POST /collabs/:id/apply',
      request: { params: { id: collab.id } },
      refusals: {
        own_collab: creator === collab.business,
        collab_closed: !collab.isOpen,
        business_frozen: collab.business.isFrozen,
        already_applied: applications.some((each) => each.collab === collab && each.creator === creator),
      },
      apply: async ({ id }) =>
        applications.push({ id, collab, creator, postId: (await publish(creator.client)).id, status: 'applied' }),
    };
  }),

  'close a collaboration': command(1, { which: choice }, (world, { which }) => {
    const collab = pick(
      world.list<Collab>('collabs').filter(({ isOpen }) => isOpen),
      which,
    );
    if (!collab) return undefined;
    return {
      by: collab.business,
      call: 'POST /collabs/:id/close',
      request: { params: { id: collab.id } },
      reply: { status: 'closed' },
      apply: () => close(world, collab, ['applied']),
    };
  }),

  'accept a creator': step(7, 'accept', ['applied'], 'accepted'),
  'submit a post': step(7, 'submit', ['accepted'], 'submitted'),
  'approve a post': step(4, 'approve', ['submitted'], 'paid'),
  'reject a creator': step(1, 'reject', ['applied', 'accepted', 'submitted'], 'rejected'),
};
