import { MAX_AMOUNT } from '@vouch/contract/rules/coins';
import { SAMPLE_PIN as pin } from '@vouch/contract/rules/wallet';
import { requestDeletion } from '../../../server/accounts/testing';
import { postAsk, refer } from '../../../server/asks/testing';
import { CAST } from '../../../server/demo/samples/cast';
import { Client, type Demo } from '../../../server/testing/client';
import type { Things } from './screens';

/** Close to the 60 characters that a name may have. Some have no space to break at. */
const LONG_NAMES = {
  maya: 'Maya Oluwadamilola Okafor-Featherstonehaugh de la Concepción',
  daniel: 'Daniel Wolfeschlegelsteinhausenbergerdorff-Reyes y Villanuev',
  priya: 'Priyadarshini Venkatanarasimharajuvaripeta Nair-Subramaniam',
  tomas: 'Tomás Maximiliano Lindqvist-Gyllenhammar af Silfverschiöld',
  hana: 'Hana Keihanaikukauakahihuliheekahaunaele Sato-Montgomery',
  plumbers: 'Brightside Plumbing, Heating and Emergency Drainage Services',
  roasters: 'Ember Small-Batch Speciality Coffee Roasters of West Oakland',
  admin: 'Olive Wilhelmina Park-Cholmondeley of Payouts and Reports',
};
const LARGE_COINS = 28_888_888;

type Cast = Record<keyof typeof CAST, Client>;

async function renameAndEnrich(demo: Demo) {
  const cast = {} as Cast;
  for (const name of Object.keys(CAST) as (keyof Cast)[]) {
    const person = (cast[name] = await new Client(demo.url).signIn(CAST[name].contact));
    await person.call('PATCH /me', { body: { displayName: LONG_NAMES[name] } });
    await person.call('POST /demo/coins', { body: { coins: MAX_AMOUNT } });
  }
  return cast;
}

async function trade({ maya, plumbers }: Cast) {
  const listing = await plumbers.call('POST /listings', {
    body: {
      type: 'service',
      title:
        'Complete replacement of the pipework, boilers and radiators of an apartment building, with ten years’ care',
      description: 'Surveyed, fitted and certified by our own crews.',
      priceCents: LARGE_COINS,
      cashbackPercent: 15,
      commissionPercent: 15,
      acceptsCoins: true,
    },
  });
  const order = await maya.call('POST /orders', {
    body: { listingId: listing.id, coinsUsed: LARGE_COINS, deliveryDetails: '80 Foundry Street', pin },
  });
  await plumbers.call('POST /orders/:id/send', { params: { id: order.id } });
  await maya.call('POST /orders/:id/report', {
    params: { id: order.id },
    body: { reason: 'The radiators on the top floor stay cold.' },
  });
  return { listing: listing.id, order: order.id };
}

async function collaborate({ maya, daniel, plumbers }: Cast) {
  const { id } = await plumbers.call('POST /collabs', {
    body: {
      brief: 'Film a whole renovation with our crews, from the survey to the first hot bath.',
      model: 'fixed',
      rate: LARGE_COINS,
      budgetCoins: 3 * LARGE_COINS,
      topics: ['Marketing'],
      pin,
    },
  });
  await daniel.call('POST /collabs/:id/apply', { params: { id } });
  const application = await maya.call('POST /collabs/:id/apply', { params: { id } });
  await plumbers.call('POST /applications/:id/accept', { params: { id: application.id }, body: { pin } });
  return { collab: id, application: application.id };
}

async function moveMoney({ maya, daniel, admin }: Cast) {
  await daniel.call('POST /wallet/send', { body: { toUserId: maya.id, coins: LARGE_COINS, pin } });
  const batched = await daniel.call('POST /cashouts', { body: { coins: 48_888, pin } });
  await admin.call('POST /admin/cashouts/approve', { body: { ids: [batched.id] } });
  await admin.call('POST /admin/payout-batches');
  const cashout = await maya.call('POST /cashouts', { body: { coins: 48_888, pin } });
  const payment = await maya.call('POST /payments', { body: { method: 'bank', coins: LARGE_COINS } });
  return { cashout: cashout.id, payment: payment.id };
}

/** Gives the sample people the longest names and the largest amounts, and fills the screens that the samples leave empty. */
export async function stretchSamples(demo: Demo) {
  const cast = await renameAndEnrich(demo);
  const { maya, daniel, priya, plumbers, admin } = cast;
  const made = { ...(await trade(cast)), ...(await collaborate(cast)), ...(await moveMoney(cast)) };

  const [ask] = (await maya.call('GET /me/asks')).items;
  await maya.call('PATCH /asks/:id', { params: { id: ask.id }, body: { rewardCoins: LARGE_COINS, pin } });
  const othersAsk = await postAsk(priya, { rewardCoins: LARGE_COINS, budget: 888_888.88 });
  const referral = await refer(maya, othersAsk, { refereeName: LONG_NAMES.tomas });
  const groups = (await maya.call('GET /groups', { query: { q: 'Hiring Circle' } })).items;
  const post = await daniel.call('POST /posts', {
    body: { kind: 'post', feed: 'social', text: `The whole story: https://example.com/${'renovation'.repeat(9)}` },
  });
  await priya.call('POST /posts/:id/comments', { params: { id: post.id }, body: { text: 'Saved for the spring.' } });
  const link = await daniel.call('POST /share-links', { body: { itemType: 'ask', itemId: othersAsk.id } });
  const stranger = await demo.signUp({ displayName: LONG_NAMES.priya });
  await maya.call('PUT /users/:id/block', { params: { id: stranger.id } });
  await requestDeletion(await demo.signUp({ coins: LARGE_COINS }));

  const things: Things = {
    ...made,
    ask: ask.id,
    group: groups[0].id,
    member: maya.id,
    post: post.id,
    referral: referral.id,
    seller: plumbers.id,
    shareLink: link.id,
  };
  return { people: { member: maya, business: plumbers, admin }, things, inviteUrl: referral.inviteUrl as string };
}
