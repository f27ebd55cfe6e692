import { publish } from '../posts/testing';
import { about, type Client, type Demo } from '../testing/client';

export const FIXED_TERMS = { brief: 'Show our oat milk at breakfast', model: 'fixed', rate: 300, budgetCoins: 1000 };

export function offerCollab(business: Client, fields: object = {}) {
  return business.call('POST /collabs', { body: { ...FIXED_TERMS, ...fields } });
}

export function applyTo(creator: Client, collab: { id: string }) {
  return creator.call('POST /collabs/:id/apply', about(collab));
}

export function answer(
  user: Client,
  application: { id: string },
  action: 'accept' | 'reject' | 'withdraw' | 'approve',
  body?: object,
) {
  return user.call(`POST /applications/:id/${action}`, about(application, body));
}

/** Publishes a post and submits it. */
export async function deliver(creator: Client, application: { id: string }, text = 'Breakfast, sorted') {
  const { id: postId } = await publish(creator, { text });
  return creator.call('POST /applications/:id/submit', about(application, { postId }));
}

export function readCollab(user: Client, collab: { id: string }) {
  return user.call('GET /collabs/:id', about(collab));
}

export function readApplication(user: Client, application: { id: string }) {
  return user.call('GET /applications/:id', about(application));
}

export function signUpBusiness(demo: Demo, coins = 1000) {
  return demo.signUp({ type: 'business', displayName: 'Oat and Co', coins });
}

/** A new creator whom the business has accepted. */
export async function hire(demo: Demo, business: Client, collab: { id: string }) {
  const creator = await demo.signUp({ displayName: 'Cleo Creator' });
  return { creator, application: await answer(business, await applyTo(creator, collab), 'accept') };
}

/** A business whose 1,000 coins are the budget, and one accepted creator. */
export async function startCollab(demo: Demo, fields: object = {}) {
  const business = await signUpBusiness(demo);
  const collab = await offerCollab(business, fields);
  return { business, collab, ...(await hire(demo, business, collab)) };
}

export function see(viewer: Client, ...postIds: string[]) {
  return viewer.call('POST /views', { body: { postIds } });
}
