import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { accept, activityOf, closeAsk, openAsk, PLUMBER, postAsk, readAsk, readReferral, refer } from './testing';

const vouch = await serverForFile();
const refusedReferral = (user, ask, body) => user.refused('POST /asks/:id/referrals', { params: { id: ask.id }, body });
const outsider = (refereeContact) => ({ ...PLUMBER, refereeContact });
const someone = () => outsider(`${randomUUID()}@example.com`);

describe.each([
  ['ana@example.com', [' Ana@Example.COM ', 'mailto:ana@example.com'], ['ana+plumbing@example.com']],
  ['patlee@gmail.com', ['PatLee@Gmail.com'], ['pat.lee@gmail.com', 'p.a.t.lee+x@googlemail.com']],
  ['+14155552671', ['+1 (415) 555-2671', '415.555.2671', '\u202A+1 415 555 2671\u202C'], []],
  ['+442079460958', ['+44 (0)20 7946 0958', '0044 20 7946 0958'], []],
])('the spellings of %s', (clean, spellings, aliases) => {
  it('give one referral', async () => {
    const { referrer, ask } = await openAsk(vouch);
    expect(await refer(referrer, ask, outsider(spellings[0]))).toMatchObject({ refereeContact: clean });
    for (const typed of [clean, ...spellings, ...aliases]) {
      expect(await refusedReferral(referrer, ask, outsider(typed))).toMatchObject({ code: 'already_referred' });
    }
    expect(await readAsk(referrer, ask)).toMatchObject({ referralCount: 1 });
    expect(await referrer.call('GET /me')).toMatchObject({ referralsMade: 1 });
  });

  it('give one account, which cannot refer itself under any of them', async () => {
    const { ask } = await openAsk(vouch);
    const user = await vouch.signUp({ contact: clean });
    const { id } = user;
    for (const typed of spellings) expect((await user.signIn(typed)).id).toBe(id);
    for (const typed of [clean, ...spellings, ...aliases]) {
      expect(await refusedReferral(user, ask, outsider(typed))).toMatchObject({ code: 'self_referral' });
    }
  });
});

it('refuses yourself, the owner, an unknown member, a repeat and an incomplete referral', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const member = await vouch.signUp();
  await refer(referrer, ask, member);
  for (const [body, cause] of [
    [{ refereeUserId: referrer.id }, /yourself/],
    [{ refereeUserId: owner.id }, /person who posted/],
    [{ refereeUserId: randomUUID() }, /not found/],
    [{ refereeUserId: member.id }, /already referred/],
    [{ note: 'Nobody' }, /either a member/],
    [{ ...PLUMBER, refereeUserId: member.id }, /either a member/],
    [{ refereeContact: PLUMBER.refereeContact }, /name/],
    [outsider('555'), /too few/],
    [{ ...PLUMBER, note: 'x'.repeat(501) }, /500 characters/],
  ] as const) {
    expect((await refusedReferral(referrer, ask, body)).message).toMatch(cause);
  }
});

it('answers alike whether a typed contact has no account, has one, or is the owner’s', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const member = await vouch.signUp();
  await refer(referrer, ask, member);
  const toldBefore = await activityOf(member);
  const shapes = [];
  for (const contact of [someone().refereeContact, member.contact, owner.contact]) {
    const referral = await refer(referrer, ask, outsider(contact));
    shapes.push({ ...referral, id: 0, refereeContact: 0, contactLabel: 0, inviteUrl: 0, createdAt: 0, referrer: 0 });
  }
  expect(shapes).toEqual([shapes[0], shapes[0], shapes[0]]);
  expect((await readAsk(owner, ask)).referrals.map(({ duplicate }) => duplicate)).toEqual([null, null, null, null]);
  expect(await activityOf(member)).toEqual(toldBefore);
});

it('gives the same invite link again under an idempotency key', async () => {
  const { referrer, ask } = await openAsk(vouch);
  const request = { params: { id: ask.id }, body: PLUMBER, key: randomUUID() };
  const first = await referrer.call('POST /asks/:id/referrals', request);
  expect(first.inviteUrl).toMatch(/\/invite\/[\w-]{24}$/);
  expect(await referrer.call('POST /asks/:id/referrals', request)).toEqual(first);
});

it('allows 5 referrals on one Ask and 50 in 24 hours', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  for (let asks = 0; asks < 10; asks += 1) {
    const next = await postAsk(owner, { rewardCoins: 0 });
    for (let count = 0; count < 5; count += 1) await refer(referrer, next, someone());
    expect(await refusedReferral(referrer, next, someone())).toMatchObject({ code: 'ask_limit' });
    expect((await readAsk(referrer, next)).actions).toEqual([]);
  }
  expect(await refusedReferral(referrer, ask, someone())).toMatchObject({ status: 429, code: 'daily_limit' });
  await vouch.advance(DAY_SECONDS);
  expect(await refer(referrer, ask)).toMatchObject({ status: 'pending' });
});

it('pages the shortlist with duplicates together and the earliest marked, for the owner alone', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  await owner.call('PUT /users/:id/follow', { params: { id: referrer.id } });
  const singles = [];
  for (const count of [5, 5, 5, 4]) {
    const user = await vouch.signUp();
    for (let made = 0; made < count; made += 1) singles.push((await refer(user, ask, someone())).id);
  }
  const rival = await vouch.signUp();
  const earliest = await refer(referrer, ask);
  const between = await refer(rival, ask, someone());
  const repeat = await refer(rival, ask, outsider('415-555-2671'));

  const { referrals, referralsCursor, referralCount } = await readAsk(owner, ask);
  const list = (query) => owner.call('GET /asks/:id/referrals', { params: { id: ask.id }, query });
  const rest = await list({ cursor: referralsCursor });
  expect([...referrals, ...rest.items].map(({ id }) => id)).toEqual([...singles, earliest.id, repeat.id, between.id]);
  expect([referralCount, rest.nextCursor]).toEqual([22, null]);
  expect(referrals.at(-1)).toMatchObject({
    connection: 'You follow them',
    duplicate: { groupId: earliest.id, isEarliest: true },
  });
  expect(rest.items.map(({ duplicate }) => duplicate)).toEqual([{ groupId: earliest.id, isEarliest: false }, null]);
  expect((await readAsk(rival, ask)).referrals).toMatchObject([{ id: between.id }, { id: repeat.id, duplicate: null }]);

  await accept(owner, between);
  await referrer.call('POST /referrals/:id/withdraw', { params: { id: earliest.id } });
  expect((await list({ only: 'accepted' })).items).toMatchObject([{ id: between.id }]);
  expect((await list({ only: 'live' })).items.at(-1).id).toBe(repeat.id);
});

it('lets a member answer everyone who referred them to an Ask at once', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const [member, rival] = [await vouch.signUp(), await vouch.signUp()];
  const [first, second] = [await refer(referrer, ask, member), await refer(rival, ask, member)];
  expect((await activityOf(member)).at(-1)).toBe('Ben Referrer referred you to an Ask. Are you interested?');
  expect((await readAsk(member, ask)).referralOfMe).toMatchObject({
    id: first.id,
    actions: ['showInterest', 'decline'],
  });

  const params = { id: first.id };
  for (const contact of ['typo@example.com', '415 555 0134'])
    await member.call('POST /referrals/:id/interested', { params, body: { contact } });
  expect(await accept(owner, second)).toMatchObject({ answer: 'interested', refereeContact: '+14155550134' });
  expect((await activityOf(owner)).filter((text) => text.includes('interested'))).toHaveLength(1);

  await member.call('POST /referrals/:id/decline', { params });
  expect(await readReferral(rival, second)).toMatchObject({ status: 'rejected', rejection: 'declined' });
  expect(await readReferral(owner, second)).toMatchObject({ refereeContact: null });
  expect((await member.call('GET /me/referrals', { query: { as: 'referee' } })).items).toHaveLength(2);
});

it('scores every referral made when one settles, and counts different askers', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const other = await vouch.signUp();
  for (const [asker, won] of [
    [owner, await postAsk(owner)],
    [owner, await postAsk(owner)],
    [other, await postAsk(other, { rewardCoins: 0 })],
  ]) {
    await closeAsk(asker, won, { referralId: (await refer(referrer, won)).id });
  }
  const pending = [];
  for (let count = 0; count < 4; count += 1) pending.push(await refer(referrer, ask, someone()));
  expect(await referrer.call('GET /me')).toMatchObject({ conversionScore: 60, referralsMade: 7 });

  await owner.call('POST /referrals/:id/reject', { params: { id: pending[0].id }, body: { reason: 'Too far away' } });
  expect(await readReferral(referrer, pending[0])).toMatchObject({
    rejectionReason: 'Too far away',
    referrer: { conversionScore: 43, referralsMade: 7, referralsConverted: 3, convertedAskers: 2 },
  });
});

it('takes no referral on a frozen owner’s Ask, and still pays a frozen referrer', async () => {
  const admin = await vouch.admin();
  const freeze = ({ id }) => admin.call('POST /admin/users/:id/freeze', { params: { id }, body: { reason: 'Checks' } });
  const { owner, referrer, ask } = await openAsk(vouch);
  const second = await postAsk(owner);
  const referral = await refer(referrer, ask);
  await freeze(referrer);
  await closeAsk(owner, ask, { referralId: referral.id });
  expect(await referrer.call('GET /wallet')).toMatchObject({ balance: 200 });
  await freeze(owner);
  expect(await refusedReferral(await vouch.signUp(), second, PLUMBER)).toMatchObject({ code: 'owner_frozen' });
});

it('keeps people who are blocked apart', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const blocked = await vouch.signUp();
  await owner.call('PUT /users/:id/block', { params: { id: blocked.id } });
  expect(await refusedReferral(blocked, ask, PLUMBER)).toMatchObject({ status: 404 });
  expect(await refusedReferral(referrer, ask, { refereeUserId: blocked.id })).toMatchObject({ code: 'not_referable' });
});

it.each([
  ['Call Pat on (415) 555-2671, after six.', 'Call Pat on •••, after six.'],
  ['555.2671 or +44 20 7946 0958', '••• or •••'],
  ['Write to (pat.lee@example.com).', 'Write to (•••).'],
  ['Ours for 2019-2024, at $1,200.50. See @pat.', 'Ours for 2019-2024, at $1,200.50. See @pat.'],
])('masks a contact in the note “%s” until the owner accepts', async (note, masked) => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const referral = await refer(referrer, ask, { note, refereeName: 'Pat 4155552671' });
  expect(referral.note).toBe(note);
  expect(await readReferral(owner, referral)).toMatchObject({ note: masked, refereeName: 'Pat •••' });
  expect(await accept(owner, referral)).toMatchObject({ note, refereeName: 'Pat 4155552671' });
});

it('refuses to refer a frozen member, who could not answer', async () => {
  const { referrer, ask } = await openAsk(vouch);
  const member = await vouch.signUp();
  await (
    await vouch.admin()
  ).call('POST /admin/users/:id/freeze', { params: { id: member.id }, body: { reason: 'Spam' } });
  expect(await refusedReferral(referrer, ask, { refereeUserId: member.id })).toMatchObject({ code: 'not_referable' });
});

it('reads null as left out, for the expiry and for the kind of referee that is not meant', async () => {
  const { referrer, ask } = await openAsk(vouch, { expiresAt: null });
  const member = await vouch.signUp();
  for (const body of [
    { ...PLUMBER, refereeUserId: null },
    { refereeUserId: member.id, refereeContact: null, refereeName: null },
  ]) {
    expect(await referrer.call('POST /asks/:id/referrals', { params: { id: ask.id }, body })).toMatchObject({
      status: 'pending',
    });
  }
});
