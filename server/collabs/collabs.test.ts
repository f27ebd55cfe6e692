import { describe, expect, test } from 'vitest';
import { makeGroup } from '../groups/testing';
import { list } from '../market/testing';
import { publish } from '../posts/testing';
import { about, TEST_PIN } from '../testing/client';
import { serverForFile } from '../testing/server';
import { POSTGRES_URL } from '../testing/storage';
import { balanceOf, setPin } from '../wallet/testing';
import {
  answer,
  applyTo,
  deliver,
  FIXED_TERMS,
  hire,
  offerCollab,
  readCollab,
  signUpBusiness,
  startCollab,
} from './testing';

const vouch = await serverForFile();

test('acceptance check 8: a business with 0 coins is refused a collaboration with a budget of 1,000', async () => {
  const business = await signUpBusiness(vouch, 0);
  expect(await business.refused('POST /collabs', { body: FIXED_TERMS })).toMatchObject({ code: 'not_enough_coins' });
  expect((await business.call('GET /users/:id/posts', about(business))).items).toEqual([]);
});

test('acceptance check 9: a submitted post that the business approves is paid its fixed coins', async () => {
  const { business, creator, application } = await startCollab(vouch);
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 0, escrow: 1000 });
  const { postId, status } = await deliver(creator, application);
  expect(status).toBe('submitted');
  expect(await answer(business, application, 'approve')).toMatchObject({ status: 'paid', paidCoins: 300 });
  expect(await creator.call('GET /wallet')).toMatchObject({ balance: 300, transactions: [{ kind: 'reward' }] });
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 0, escrow: 700 });
  expect((await business.call('GET /posts/:id', about({ id: postId }))).isPaid).toBe(true);
  expect(await business.refused('POST /applications/:id/approve', about(application))).toMatchObject({ status: 409 });
});

test('only a business publishes one, and its terms must be payable', async () => {
  const member = await vouch.signUp({ coins: 1000 });
  expect(await member.refused('POST /collabs', { body: FIXED_TERMS })).toMatchObject({ code: 'not_a_business' });
  const business = await signUpBusiness(vouch);
  const listingId = (await list(member)).id;
  for (const [fields, field] of [
    [{ rate: 1001 }, 'budgetCoins'],
    [{ model: 'engagement', capCoins: 1001 }, 'budgetCoins'],
    [{ model: 'conversion' }, 'listingId'],
    [{ model: 'conversion', listingId }, 'listingId'],
    [{ model: 'conversion', listingId, capCoins: 299 }, 'capCoins'],
    [{ endsAt: '2020-01-01T00:00:00Z' }, 'endsAt'],
    [{ topics: ['Pets'] }, 'topics'],
  ] as const) {
    const body = { ...FIXED_TERMS, ...fields };
    expect(await business.refused('POST /collabs', { body })).toMatchObject({ status: 400, field });
  }
});

test('it is matched by its topics, and shows in the feed and on its landing page', async () => {
  const business = await signUpBusiness(vouch, 2000);
  const [design, legal] = [
    await offerCollab(business, { topics: ['design'] }),
    await offerCollab(business, { topics: ['Legal'] }),
  ];
  const creator = await vouch.signUp();
  const newestOf = async (name: string) => (await creator.call('GET /collabs', { query: { list: name } })).items[0]?.id;
  expect([await newestOf('matched'), await newestOf('open'), await newestOf('applied')]).toEqual([
    design.id,
    legal.id,
    undefined,
  ]);
  await applyTo(creator, legal);
  expect(await newestOf('applied')).toBe(legal.id);

  const [card] = (await creator.call('GET /feed', { query: { feed: 'pro' } })).items;
  expect(card).toMatchObject({ id: design.id, kind: 'collab', collab: { rate: 300, status: 'open' } });
  const { url } = await creator.call('POST /share-links', { body: { itemType: 'collab', itemId: design.id } });
  expect(await (await fetch(url)).text()).toContain('300 coins ($3.00) for a post');
});

test('each step is one side’s, and a stranger sees no application', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  expect((await business.refused('POST /collabs/:id/apply', about(collab))).code).toBe('own_collab');
  expect((await creator.refused('POST /collabs/:id/apply', about(collab))).code).toBe('already_applied');
  await deliver(creator, application);
  expect((await creator.refused('POST /applications/:id/approve', about(application))).status).toBe(403);
  expect((await creator.refused('POST /collabs/:id/close', about(collab))).status).toBe(403);
  expect((await creator.refused('GET /collabs/:id/applications', about(collab))).status).toBe(404);
  const stranger = await vouch.signUp();
  expect((await stranger.refused('POST /applications/:id/approve', about(application))).status).toBe(404);
  expect((await readCollab(stranger, collab)).application).toBeNull();
});

test('accepting needs the PIN once one is set, and a free budget', async () => {
  const { business, collab, application } = await startCollab(vouch, { rate: 600 });
  await setPin(business);
  const second = await applyTo(await vouch.signUp(), collab);
  expect((await business.refused('POST /applications/:id/accept', about(second))).code).toBe('budget_short');
  await answer(business, application, 'reject');
  expect((await business.refused('POST /applications/:id/accept', about(second))).code).toBe('pin_needed');
  expect(await readCollab(business, collab)).toMatchObject({ freeCoins: 1000, reservedCoins: 0 });
  expect((await answer(business, second, 'accept', { pin: TEST_PIN })).status).toBe('accepted');
});

test('a submitted post is the creator’s own, public and used once', async () => {
  const { business, creator, application } = await startCollab(vouch);
  const other = await signUpBusiness(vouch);
  const second = await answer(other, await applyTo(creator, await offerCollab(other)), 'accept');
  const used = await deliver(creator, application);
  const refusalOf = async (postId: string) =>
    (await creator.refused('POST /applications/:id/submit', about(second, { postId }))).code;
  const group = await makeGroup(creator, [], { isPrivate: true });
  expect(await refusalOf((await publish(business)).id)).toBe('wrong_post');
  expect(await refusalOf((await publish(creator, { groupId: group.id })).id)).toBe('private_post');
  expect(await refusalOf(used.postId)).toBe('post_used');

  await answer(business, application, 'reject', { reason: 'Off brief' });
  expect((await creator.call('GET /posts/:id', about({ id: used.postId }))).isPaid).toBe(false);
});

test('a block does not take an accepted creator’s collaboration from them', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  await business.call('PUT /users/:id/block', about(creator));
  await deliver(creator, application);
  expect((await readCollab(creator, collab)).application.status).toBe('submitted');
});

describe.runIf(POSTGRES_URL)('at the same moment', () => {
  test('eight accepts reserve no more than the budget', async () => {
    const business = await signUpBusiness(vouch);
    const collab = await offerCollab(business);
    const waiting = await Promise.all(Array.from({ length: 8 }, async () => applyTo(await vouch.signUp(), collab)));
    const replies = await Promise.all(
      waiting.map((one) => business.attempt('POST /applications/:id/accept', about(one))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409, 409, 409]);
    expect(await readCollab(business, collab)).toMatchObject({ reservedCoins: 900, freeCoins: 100 });
  });

  test('approvals and a close pay once and return the rest', async () => {
    const business = await signUpBusiness(vouch);
    const collab = await offerCollab(business);
    const { creator, application } = await hire(vouch, business, collab);
    await deliver(creator, application);
    const approve = () => business.attempt('POST /applications/:id/approve', about(application));
    await Promise.all([approve(), business.call('POST /collabs/:id/close', about(collab)), approve(), approve()]);
    expect([await balanceOf(creator), await balanceOf(business)]).toEqual([300, 700]);
  });
});

test('only its business is told how many applicants and posts wait for an answer', async () => {
  const { business, collab, creator, application } = await startCollab(vouch);
  await hire(vouch, business, collab);
  await deliver(creator, application);
  await applyTo(await vouch.signUp(), collab);
  expect((await readCollab(business, collab)).waitingCount).toBe(2);
  expect((await readCollab(creator, collab)).waitingCount).toBe(0);
});
