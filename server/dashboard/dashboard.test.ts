import { COUNTED_LEADS } from '@vouch/contract/rules/dashboard';
import { expect, test } from 'vitest';
import { closeAsk, openAsk, PLUMBER, postAsk, refer } from '../asks/testing';
import { answer, deliver, signUpBusiness, startCollab } from '../collabs/testing';
import { buy, list, referListing, step } from '../market/testing';
import { about, TEST_PIN } from '../testing/client';
import { serverForFile } from '../testing/server';
import { balanceOf, setPin } from '../wallet/testing';

const vouch = await serverForFile();

test('leads, conversions, spending and the ranking add up, and no lead shows a referee’s details', async () => {
  const { business, creator, application } = await startCollab(vouch);
  await deliver(creator, application);
  await answer(business, application, 'approve');
  const listing = await list(business, { priceCents: 500, cashbackPercent: 2, commissionPercent: 10 });
  const { owner, referrer, ask } = await openAsk(vouch);
  await closeAsk(owner, ask, { referralId: (await refer(referrer, ask, business)).id });
  await refer(referrer, await postAsk(owner, { rewardCoins: 0 }), business);
  const seller = await vouch.signUp();
  const { referralId } = await referListing(owner, seller, listing);
  await step(owner, await buy(owner, listing, { referralId }), 'confirm');
  await business.call('POST /dashboard/rewards', { body: { referrerId: seller.id, coins: 25 } });

  expect(await business.call('GET /dashboard')).toMatchObject({
    leadCount: 3,
    conversionCount: 2,
    spentCoins: 385,
    spending: { collabCoins: 300, rewardCoins: 25, referralCoins: 60 },
    referrers: [
      { id: referrer.id, conversionScore: 20, leadCount: 2, conversionCount: 1 },
      { id: seller.id, conversionScore: 0, leadCount: 1, conversionCount: 1 },
    ],
  });
  const { items } = await business.call('GET /dashboard/leads');
  expect(items).toMatchObject([
    { namesYou: false, listingTitle: 'Walnut board', isConverted: true },
    { namesYou: true, isConverted: false, ask: { text: 'Who knows a good plumber?' } },
    { namesYou: true, isConverted: true },
  ]);
  for (const detail of Object.values(PLUMBER)) expect(JSON.stringify(items)).not.toContain(detail);
  expect((await owner.refused('GET /dashboard')).code).toBe('not_a_business');
});

test('a reward goes only to a referrer, needs the PIN, and is paid once for a key', async () => {
  const business = await signUpBusiness(vouch);
  const { owner, referrer, ask } = await openAsk(vouch);
  await refer(referrer, ask, business);
  await setPin(business);
  const refusalOf = async (body: object) =>
    (await business.refused('POST /dashboard/rewards', { body: { referrerId: referrer.id, coins: 50, ...body } })).code;
  expect(await refusalOf({ referrerId: owner.id })).toBe('not_a_referrer');
  expect(await refusalOf({ coins: 1001 })).toBe('not_enough_coins');
  expect(await refusalOf({})).toBe('pin_needed');
  const request = { key: 'one-reward', body: { referrerId: referrer.id, coins: 50, pin: TEST_PIN } };
  await business.call('POST /dashboard/rewards', request);
  await business.call('POST /dashboard/rewards', request);
  expect([await balanceOf(business), await balanceOf(referrer)]).toEqual([950, 50]);
});

test('a business stays verified through a new category, but not through a new name', async () => {
  const business = await signUpBusiness(vouch);
  const save = (name: string, category: string) => business.call('PUT /me/business', { body: { name, category } });
  await save('Oat and Co', 'Food');
  await (
    await vouch.admin()
  ).call('PUT /admin/users/:id/verified', about(business, { verified: true, reason: 'Checked' }));
  expect(await save(' Oat and Co ', 'health')).toMatchObject({ category: 'Health', verified: true });
  expect((await save('Oat Bank', 'Health')).verified).toBe(false);
});

test('with more leads than are counted, the dashboard says so and the list still pages', async () => {
  const business = await signUpBusiness(vouch);
  const { referrer, ask } = await openAsk(vouch);
  await vouch.query(`
    with made as (
      insert into asks select (jsonb_populate_record(asks, jsonb_build_object('id', gen_random_uuid(), 'status', 'expired', 'ending', 'expire'))).*
      from asks, generate_series(0, ${COUNTED_LEADS}) where id = '${ask.id}' returning id, created_at)
    insert into referrals (id, ask_id, group_id, referrer_id, referee_user_id, note, status, created_at)
    select id, id, id, '${referrer.id}', '${business.id}', '', 'pending', created_at from made`);
  expect(await business.call('GET /dashboard')).toMatchObject({ leadCount: COUNTED_LEADS, hasOlderLeads: true });
  const first = await business.call('GET /dashboard/leads');
  const second = await business.call('GET /dashboard/leads', { query: { cursor: first.nextCursor } });
  const newest = await vouch.query(
    `select id from referrals where referee_user_id = '${business.id}' order by id desc limit 40`,
  );
  expect([...first.items, ...second.items]).toMatchObject(newest);
});

test('a block hides a referrer from the leads, as from the ranking', async () => {
  const business = await signUpBusiness(vouch);
  const { referrer, ask } = await openAsk(vouch);
  await refer(referrer, ask, business);
  await referrer.call('PUT /users/:id/block', about(business));
  expect((await business.call('GET /dashboard')).referrers).toEqual([]);
  expect((await business.call('GET /dashboard/leads')).items).toEqual([]);
});
