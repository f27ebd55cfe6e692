import { randomUUID } from 'node:crypto';
import { DAY_SECONDS, HOUR_SECONDS } from '@vouch/contract/rules/time';
import { describe, expect, it } from 'vitest';
import { TEST_PIN } from '../testing/client';
import { serverForFile } from '../testing/server';
import { setPin } from '../wallet/testing';
import { accept, activityOf, closeAsk, openAsk, PLUMBER, postAsk, readAsk, readReferral, refer } from './testing';

const vouch = await serverForFile();
const daysOpen = (ask) => (Date.parse(ask.expiresAt) - Date.parse(ask.createdAt)) / 1000 / DAY_SECONDS;
const later = (iso, days) => new Date(Date.parse(iso) + days * DAY_SECONDS * 1000).toISOString();
const NEW_ASK = { text: 'A plumber?', feed: 'social', category: 'Other', isJob: false, rewardCoins: 10 };

it('acceptance check 3: an Ask with a reward of 200 leaves a balance of 800 and an escrow of 200', async () => {
  const { owner, ask } = await openAsk(vouch, { budget: 149.5, area: ' Oakland ', category: 'home & REPAIRS' });
  expect(ask).toMatchObject({
    postId: ask.id,
    status: 'open',
    category: 'Home & repairs',
    budget: 149.5,
    area: 'Oakland',
    closedReferralId: null,
    referrals: [],
  });
  expect(await owner.call('GET /wallet')).toMatchObject({ balance: 800, available: 800, escrow: 200 });
});

it('acceptance check 4: closing with a referral pays its referrer 200 coins and updates their score', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const rival = await vouch.signUp();
  const winner = await refer(referrer, ask);
  const loser = await refer(rival, ask, { refereeContact: 'other@example.com' });

  expect(await closeAsk(owner, ask, { referralId: winner.id })).toMatchObject({
    status: 'closed',
    closedReferralId: winner.id,
  });
  expect(await referrer.call('GET /wallet')).toMatchObject({
    balance: 200,
    transactions: [{ kind: 'reward', amount: 200, refId: ask.id }],
  });
  expect(await owner.call('GET /wallet')).toMatchObject({ balance: 800, escrow: 0 });
  expect(await referrer.call('GET /me')).toMatchObject({
    conversionScore: 20,
    referralsMade: 1,
    referralsConverted: 1,
  });
  expect(await readReferral(referrer, winner)).toMatchObject({ status: 'converted' });
  expect(await readReferral(rival, loser)).toMatchObject({ status: 'rejected', rejection: 'anotherChosen' });
  expect(await activityOf(rival)).toEqual(['Your referral has ended. Another was chosen.']);
  await vouch.advance(0);
  expect((await referrer.messages())[0].text).toContain('Ana Asker chose your referral. You earned 200 coins ($2.00).');
});

it('acceptance check 5: the expiry job refunds the escrow and marks the Ask expired', async () => {
  const { owner, referrer, ask } = await openAsk(vouch, { openDays: 2 });
  const referral = await accept(owner, await refer(referrer, ask));
  await vouch.advance(2 * DAY_SECONDS);
  expect(await readAsk(owner, ask)).toMatchObject({ status: 'expired', actions: [] });
  expect(await owner.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
  expect(await readReferral(referrer, referral)).toMatchObject({ status: 'rejected', rejection: 'askExpired' });
  expect((await activityOf(owner))[0]).toBe(
    'Your Ask expired. The reward of 200 coins ($2.00) is back in your wallet.',
  );
});

it('acceptance check 6: referring on your own Ask is blocked with a message', async () => {
  const { owner, ask } = await openAsk(vouch);
  const refusal = await owner.refused('POST /asks/:id/referrals', { params: { id: ask.id }, body: PLUMBER });
  expect(refusal).toMatchObject({ code: 'own_ask', message: 'You cannot refer on your own Ask.' });
});

describe('posting', () => {
  it('stays open for 14 days, or 60 for a job, unless told otherwise', async () => {
    const { owner, ask } = await openAsk(vouch);
    const others = [await postAsk(owner, { isJob: true }), await postAsk(owner, { openDays: 180 })];
    expect([ask, ...others].map(daysOpen)).toEqual([14, 60, 180]);
  });

  it('refuses what is wrong with its cause, and changes nothing', async () => {
    const { owner, ask } = await openAsk(vouch);
    const before = await vouch.dump();
    for (const [fields, cause] of [
      [{ rewardCoins: 801 }, /needs 801 coins, and you have 800/],
      [{ rewardCoins: -5 }, /at least 0/],
      [{ rewardCoins: 1.5 }, /whole number/],
      [{ rewardCoins: 1e30 }, /at most/],
      [{ rewardCoins: '200' }, /must be a number/],
      [{ rewardCoins: null }, /must be a number/],
      [{ budget: 1.005 }, /two decimals/],
      [{ text: '  ' }, /cannot be empty/],
      [{ text: 'a\0b' }, /NUL/],
      [{ text: '🔧'.repeat(2001) }, /2,000 characters/],
      [{ category: 'Hiring' }, /Social categories/],
      [{ expiresAt: later(ask.createdAt, -1) }, /in the future/],
      [{ expiresAt: later(ask.createdAt, 181) }, /180 days/],
      [{ expiresAt: 'Friday' }, /ISO 8601/],
      [{ mediaUrls: ['/media/unknown.webp'] }, /uploaded/],
    ] as const) {
      expect((await owner.refused('POST /asks', { body: { ...NEW_ASK, ...fields } })).message).toMatch(cause);
    }
    const after = await vouch.dump();
    for (const table of ['asks', 'asker_records', 'posts', 'ledger_accounts'])
      expect(after[table]).toEqual(before[table]);
  });

  it('holds the reward once for one idempotency key, also when the Ask has been deleted since', async () => {
    const owner = await vouch.signUp({ coins: 10 });
    const request = { body: NEW_ASK, key: randomUUID() };
    const { id } = await owner.call('POST /asks', request);
    await owner.call('DELETE /asks/:id', { params: { id } });
    expect(await owner.call('POST /asks', request)).toMatchObject({ id, status: 'closed' });
    expect(await owner.call('GET /wallet')).toMatchObject({ balance: 10, escrow: 0 });
  });

  it('allows 20 Asks in a rolling 24 hours', async () => {
    const owner = await vouch.signUp({ coins: 1000 });
    await postAsk(owner, NEW_ASK);
    await vouch.advance(23 * HOUR_SECONDS);
    const replies = await Promise.all(Array.from({ length: 22 }, () => owner.attempt('POST /asks', { body: NEW_ASK })));
    const refusals = replies.filter(({ status }) => status === 429);
    expect(refusals).toHaveLength(3);
    expect(refusals[0].body.retryAfterSeconds).toBeLessThanOrEqual(HOUR_SECONDS);
    await vouch.advance(HOUR_SECONDS);
    await postAsk(owner, NEW_ASK);
    expect(await owner.refused('POST /asks', { body: NEW_ASK })).toMatchObject({ code: 'daily_limit' });

    const first = await owner.call('GET /me/asks');
    const second = await owner.call('GET /me/asks', { query: { cursor: first.nextCursor } });
    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 1, null]);
  });
});

describe('changing', () => {
  it('raises a reward from nothing, holding only the difference, and never lowers it', async () => {
    const { owner, referrer, ask } = await openAsk(vouch, { rewardCoins: 0 });
    const raise = (rewardCoins) => owner.attempt('PATCH /asks/:id', { params: { id: ask.id }, body: { rewardCoins } });
    const referral = await refer(referrer, ask);
    for (const coins of [100, 300, 300]) expect((await raise(coins)).body.rewardCoins).toBe(coins);
    expect((await raise(299)).body.code).toBe('reward_lowered');
    expect((await raise(1001)).body.code).toBe('not_enough_coins');
    expect(await owner.call('GET /wallet')).toMatchObject({ balance: 700, escrow: 300 });

    const { timeline } = await closeAsk(owner, ask, { referralId: referral.id });
    expect(timeline.map(({ event }) => event)).toEqual(['posted', 'firstReferral', 'raised', 'raised', 'ended']);
    expect(await referrer.call('GET /wallet')).toMatchObject({ balance: 300 });
  });

  it('locks the terms at the first referral', async () => {
    const { owner, referrer, ask } = await openAsk(vouch, { budget: 100 });
    const request = { params: { id: ask.id }, body: { text: 'A roofer?', category: 'Other', budget: null } };
    expect(await owner.call('PATCH /asks/:id', request)).toMatchObject(request.body);
    expect(await referrer.call('GET /posts/:id', { params: request.params })).toMatchObject({
      text: 'A roofer?',
      topics: ['Other'],
    });
    await refer(referrer, ask);
    expect(await owner.refused('PATCH /asks/:id', request)).toMatchObject({ code: 'terms_locked' });
  });

  it('reminds 7 days and 1 day ahead, and again for the deadline of an extension', async () => {
    const { owner, ask } = await openAsk(vouch);
    const reminders = async () =>
      (await owner.messages())
        .map(({ subject }) => subject)
        .filter((subject) => subject.includes('expires'))
        .reverse();
    const extend = (days) =>
      owner.attempt('PATCH /asks/:id', { params: { id: ask.id }, body: { expiresAt: later(ask.expiresAt, days) } });
    await vouch.advance(7 * DAY_SECONDS - HOUR_SECONDS);
    expect(await reminders()).toEqual([]);
    await vouch.advance(HOUR_SECONDS);
    await vouch.advance(6 * DAY_SECONDS);
    expect(await reminders()).toEqual(['Your Ask expires in 7 days', 'Your Ask expires in 1 day']);

    expect((await extend(-0.5)).body.code).toBe('expiry_shortened');
    expect((await extend(180)).body.code).toBe('expiry_too_far');
    expect((await extend(10)).status).toBe(200);
    // Both reminders fall into this gap, as they would into downtime.
    await vouch.advance(11 * DAY_SECONDS - 6 * HOUR_SECONDS);
    expect((await reminders()).slice(2)).toEqual(['Your Ask expires in 6 hours']);
    expect(await readAsk(owner, ask)).toMatchObject({ status: 'open' });
  });
});

describe('closing', () => {
  it('pays on a job Ask only once the referee is marked hired', async () => {
    const { owner, referrer, ask } = await openAsk(vouch, { isJob: true });
    const { id: referralId } = await refer(referrer, ask);
    for (const body of [{ referralId }, { referralId, hired: false }, { hired: true }]) {
      expect((await owner.refused('POST /asks/:id/close', { params: { id: ask.id }, body })).message).toMatch(/hired/);
    }
    await closeAsk(owner, ask, { referralId, hired: true });
    expect(await referrer.call('GET /wallet')).toMatchObject({ balance: 200 });
  });

  it('wants the PIN, once there is one, only for a close that pays', async () => {
    const { owner, referrer, ask } = await openAsk(vouch);
    await setPin(owner);
    const [unpaid, free] = [await postAsk(owner), await postAsk(owner, { rewardCoins: 0 })];
    await closeAsk(owner, unpaid);
    await closeAsk(owner, free, { referralId: (await refer(referrer, free)).id });

    const { id: referralId } = await refer(referrer, ask);
    const close = (pin?: string) =>
      owner.attempt('POST /asks/:id/close', { params: { id: ask.id }, body: { referralId, pin } });
    expect([(await close()).body.code, (await close('000000')).body.code]).toEqual(['pin_needed', 'wrong_pin']);
    expect((await close(TEST_PIN)).body.status).toBe('closed');
  });

  it('refuses a referral of another Ask', async () => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const { id: referralId } = await refer(referrer, await postAsk(owner));
    expect(await owner.refused('POST /asks/:id/close', { params: { id: ask.id }, body: { referralId } })).toMatchObject(
      { status: 404 },
    );
  });

  it('counts against the pay record every way of taking a contact and not paying', async () => {
    const { owner, referrer, ask } = await openAsk(vouch, { rewardCoins: 10 });
    const withContactTaken = async (fields = {}) => {
      const next = await postAsk(owner, { rewardCoins: 10, ...fields });
      return { next, referral: await accept(owner, await refer(referrer, next)) };
    };
    await closeAsk(owner, ask, { referralId: (await refer(referrer, ask)).id });
    const rejected = await withContactTaken();
    await owner.call('POST /referrals/:id/reject', { params: { id: rejected.referral.id }, body: { reason: 'No' } });
    await closeAsk(owner, rejected.next);
    await owner.call('DELETE /asks/:id', { params: { id: (await withContactTaken()).next.id } });
    await withContactTaken({ openDays: 1 });
    await vouch.advance(DAY_SECONDS);

    await closeAsk(owner, (await withContactTaken({ rewardCoins: 0 })).next);
    await closeAsk(owner, await postAsk(owner));
    await withContactTaken();
    expect((await readAsk(referrer, ask)).payRecord).toEqual({ paidAsks: 1, contactAsks: 4 });
  });

  it('refunds a deleted Ask, whose referrer still reads the outcome and can report it', async () => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const referral = await refer(referrer, ask);
    await owner.call('DELETE /asks/:id', { params: { id: ask.id } });
    expect(await owner.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
    expect(await referrer.refused('GET /asks/:id', { params: { id: ask.id } })).toMatchObject({ status: 404 });
    expect(await readReferral(referrer, referral)).toMatchObject({
      rejection: 'askRemoved',
      ask: { isAvailable: false, text: '' },
    });
    await referrer.call('POST /reports', { body: { targetType: 'ask', targetId: ask.id, reason: 'Took my contact' } });
  });
});

it('lists the open Asks of other people in one feed', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const [closed, pro] = [await postAsk(owner), await postAsk(owner, { feed: 'pro', category: 'Hiring' })];
  await closeAsk(owner, closed);
  const ids = async (user, name, query) =>
    (await user.call(name, { query })).items.filter(({ ownerId }) => ownerId === owner.id).map(({ id }) => id);
  expect(await ids(referrer, 'GET /asks', { feed: 'social' })).toEqual([ask.id]);
  expect(await ids(owner, 'GET /asks', { feed: 'social' })).toEqual([]);
  expect(await ids(owner, 'GET /me/asks', { only: 'open' })).toEqual([pro.id, ask.id]);
  expect(await ids(owner, 'GET /me/asks', { only: 'ended' })).toEqual([closed.id]);
});
