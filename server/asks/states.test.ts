import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { accept, closeAsk, PLUMBER, postAsk, readAsk, readReferral, refer } from './testing';

// What is allowed is written out here apart from the tables, so that a slip in a table fails the test.

const vouch = await serverForFile();
const ACTORS = ['owner', 'referrer', 'referee', 'stranger', 'admin', 'frozen', 'visitor'] as const;

const [referee, stranger, frozen, admin] = [
  await vouch.signUp(),
  await vouch.signUp(),
  await vouch.signUp(),
  await vouch.admin(),
];
await admin.call('POST /admin/users/:id/freeze', { params: { id: frozen.id }, body: { reason: 'Checks' } });

async function makeScene(owner, referrer) {
  const ask = await postAsk(owner, { rewardCoins: 10 });
  const referral = await refer(referrer, ask, referee);
  return { ask, referral, owner, referrer, referee, stranger, frozen, admin, visitor: vouch.visitor };
}

const onAsk =
  (name, body = (_scene) => ({})) =>
  (user, scene) =>
    user.attempt(name, { params: { id: scene.ask.id }, body: body(scene) });
const onReferral =
  (name, body = {}) =>
  (user, scene) =>
    user.attempt(name, { params: { id: scene.referral.id }, body });

const ACTIONS = {
  raise: onAsk('PATCH /asks/:id', () => ({ rewardCoins: 15 })),
  extend: onAsk('PATCH /asks/:id', () => ({ expiresAt: new Date(Date.now() + 30 * DAY_SECONDS * 1000).toISOString() })),
  edit: onAsk('PATCH /asks/:id', () => ({ area: 'Oakland' })),
  refer: onAsk('POST /asks/:id/referrals', () => ({ ...PLUMBER, refereeContact: `${randomUUID()}@example.com` })),
  award: onAsk('POST /asks/:id/close', ({ referral }) => ({ referralId: referral.id })),
  close: onAsk('POST /asks/:id/close'),
  remove: onAsk('DELETE /asks/:id'),
  accept: onReferral('POST /referrals/:id/accept'),
  reject: onReferral('POST /referrals/:id/reject', { reason: 'Too far' }),
  withdraw: onReferral('POST /referrals/:id/withdraw'),
  showInterest: onReferral('POST /referrals/:id/interested', { contact: 'pat@example.com' }),
  decline: onReferral('POST /referrals/:id/decline'),
};

const passDeadline = ({ ask }) => vouch.query(`update asks set expires_at = created_at where id = '${ask.id}'`);

/** Each outcome reads: the Ask's status, the referral's, the coins in escrow, and the referrer's gain. */
const whileOpen = (referral, afterEnd = 'rejected') => ({
  'owner raise': `open ${referral} 15 0`,
  'owner extend': `open ${referral} 10 0`,
  'owner close': `closed ${afterEnd} 0 0`,
  'owner remove': `closed ${afterEnd} 0 0`,
  ...Object.fromEntries(
    ['referrer', 'referee', 'stranger', 'admin'].map((actor) => [`${actor} refer`, `open ${referral} 10 0`]),
  ),
});
const whileLive = (referral) => ({
  ...whileOpen(referral),
  'owner award': 'closed converted 0 10',
  'owner reject': 'open rejected 10 0',
  'referee showInterest': `open ${referral} 10 0`,
  'referee decline': 'open rejected 10 0',
});

const STATES = {
  'open, with a pending referral': {
    reach: async () => {},
    allowed: {
      ...whileLive('pending'),
      'owner accept': 'open accepted 10 0',
      'referrer withdraw': 'open rejected 10 0',
    },
  },
  'open, with an accepted referral': {
    reach: ({ owner, referral }) => accept(owner, referral),
    allowed: whileLive('accepted'),
  },
  'open, with a rejected referral': {
    reach: (scene) => ACTIONS.reject(scene.owner, scene),
    allowed: whileOpen('rejected'),
  },
  'closed, with a converted referral': {
    reach: (scene) => ACTIONS.award(scene.owner, scene),
    allowed: { 'owner remove': 'closed converted 0 10' },
  },
  'closed unpaid': {
    reach: ({ owner, ask }) => closeAsk(owner, ask),
    allowed: { 'owner remove': 'closed rejected 0 0' },
  },
  'past its deadline, before the sweep': { reach: passDeadline, allowed: { 'owner remove': 'closed rejected 0 0' } },
  expired: {
    reach: (scene) => passDeadline(scene).then(() => vouch.advance(0)),
    allowed: { 'owner remove': 'expired rejected 0 0' },
  },
};

async function outcomeOf({ ask, referral }) {
  const [{ outcome }] = await vouch.query(`
    select concat_ws(' ', asks.status, referrals.status, escrow.balance,
      (select coalesce(sum(coins), 0) from ledger_transfers where from_id = asks.id and to_id = referrer_id)) as outcome
    from asks join referrals on ask_id = asks.id join ledger_accounts as escrow on escrow.id = asks.id
    where asks.id = '${ask.id}' and referrals.id = '${referral.id}'`);
  return outcome;
}

describe.each(Object.entries(STATES))('an Ask that is %s', (_name, { reach, allowed }) => {
  it('allows each action to those who may take it, and is changed by no other attempt', async () => {
    const [owner, referrer] = [await vouch.signUp({ coins: 1000 }), await vouch.signUp()];
    const reachState = async () => {
      const scene = await makeScene(owner, referrer);
      await reach(scene);
      return scene;
    };
    const outcomes = {};
    let scene = await reachState();
    const before = await outcomeOf(scene);
    for (const actor of ACTORS) {
      for (const [action, attempt] of Object.entries(ACTIONS)) {
        const { status, body } = await attempt(scene[actor], scene);
        if (status === 200) {
          outcomes[`${actor} ${action}`] = await outcomeOf(scene);
          scene = await reachState();
        } else {
          expect([401, 403, 404, 409], `${actor} ${action}: ${body.message}`).toContain(status);
          expect(await outcomeOf(scene)).toBe(before);
        }
      }
    }
    expect(outcomes).toEqual(allowed);

    for (const role of ['owner', 'referrer', 'referee']) {
      const offered = [
        ...(await readAsk(scene[role], scene.ask)).actions,
        ...(await readReferral(scene[role], scene.referral)).actions,
      ];
      for (const action of offered) {
        // An Ask with referrals offers its award, whether or not this one can still be chosen.
        if (action !== 'award')
          expect(Object.keys(allowed)).toContain(`${role} ${action === 'choose' ? 'award' : action}`);
      }
    }
  });
});
