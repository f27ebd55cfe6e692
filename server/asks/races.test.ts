import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { POSTGRES_URL } from '../testing/storage';
import { balanceOf } from '../wallet/testing';
import { openAsk, PLUMBER, postAsk, readAsk, refer } from './testing';

const ROUNDS = 8;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const successes = (replies) => replies.filter(({ status }) => status === 200);
const close = (owner, ask, referral?) =>
  owner.attempt('POST /asks/:id/close', { params: { id: ask.id }, body: { referralId: referral?.id } });
const attemptReferral = (user, ask, body = PLUMBER) =>
  user.attempt('POST /asks/:id/referrals', { params: { id: ask.id }, body });

describe.runIf(POSTGRES_URL)('on PostgreSQL', async () => {
  const vouch = await serverForFile();

  it('ends an Ask once when several closes race', () =>
    times(ROUNDS, async () => {
      const { owner, referrer, ask } = await openAsk(vouch);
      const rival = await vouch.signUp();
      const choices = [await refer(referrer, ask), await refer(rival, ask), undefined];
      const won = successes(await times(6, (index) => close(owner, ask, choices[index % 3])));
      expect(won).toHaveLength(1);
      const expected = choices.map((choice) => (won[0].body.closedReferralId === (choice?.id ?? null) ? 200 : 0));
      expect([await balanceOf(referrer), await balanceOf(rival), (await balanceOf(owner)) - 800]).toEqual(expected);
    }));

  it('either pays or refunds when a close races the expiry', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const { owner, referrer, ask } = await openAsk(vouch, { openDays: 1 });
      const referral = await refer(referrer, ask);
      const expire = () => new Promise((resolve) => setTimeout(resolve, round)).then(() => vouch.advance(86_400));
      const [{ status }] = await Promise.all([close(owner, ask, referral), expire()]);
      await vouch.advance(0);
      const outcome = [(await readAsk(owner, ask)).status, await balanceOf(owner), await balanceOf(referrer)];
      expect(outcome).toEqual(status === 200 ? ['closed', 800, 200] : ['expired', 1000, 0]);
    }
  });

  it('leaves no live referral on an Ask that closed beside it', () =>
    times(ROUNDS, async (round) => {
      const { owner, ask } = await openAsk(vouch);
      const referrers = await times(4, () => vouch.signUp());
      const attempts = referrers.map((user) => () => attemptReferral(user, ask));
      attempts.splice(round % 5, 0, () => close(owner, ask));
      const madeCount = successes(await Promise.all(attempts.map((attempt) => attempt()))).length - 1;
      const { status, referralCount, referrals } = await readAsk(owner, ask);
      expect([status, referralCount]).toEqual(['closed', madeCount]);
      expect(referrals.map(({ rejection }) => rejection)).toEqual(Array(madeCount).fill('askClosed'));
    }));

  it('makes one referral of the same one sent many times at once', async () => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const replies = await times(20, () => attemptReferral(referrer, ask));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await readAsk(owner, ask)).toMatchObject({ referralCount: 1 });
    expect(await referrer.call('GET /me')).toMatchObject({ referralsMade: 1 });
  });

  it('keeps to 5 referrals on an Ask when more are sent at once', async () => {
    const { referrer, ask } = await openAsk(vouch);
    const replies = await times(12, () =>
      attemptReferral(referrer, ask, { ...PLUMBER, refereeContact: `${randomUUID()}@example.com` }),
    );
    expect(successes(replies)).toHaveLength(5);
  });

  it('pays all that is in escrow when a raise or a withdrawal races the close', () =>
    times(ROUNDS, async (round) => {
      const { owner, referrer, ask } = await openAsk(vouch);
      const referral = await refer(referrer, ask);
      const [raised, withdrawn, closed] = await Promise.all([
        owner.attempt('PATCH /asks/:id', { params: { id: ask.id }, body: { rewardCoins: 500 } }),
        round % 2 ? referrer.attempt('POST /referrals/:id/withdraw', { params: { id: referral.id } }) : { status: 409 },
        close(owner, ask, referral),
      ]);
      expect(successes([withdrawn, closed])).toHaveLength(1);
      expect(await balanceOf(referrer)).toBe(closed.status === 200 ? (raised.status === 200 ? 500 : 200) : 0);
    }));

  it('counts exactly when two people pay each other on many Asks at once', async () => {
    const pair = await times(2, () => vouch.signUp({ coins: 2000 }));
    const deals = await times(16, async (index) => {
      const ask = await postAsk(pair[index % 2]);
      return [pair[index % 2], ask, await refer(pair[1 - (index % 2)], ask)] as const;
    });
    expect(successes(await Promise.all(deals.map((deal) => close(...deal))))).toHaveLength(16);
    for (const user of pair) {
      expect(await user.call('GET /me')).toMatchObject({
        referralsConverted: 8,
        convertedAskers: 1,
        conversionScore: 100,
      });
      expect(await balanceOf(user)).toBe(2000);
    }
  });
});
