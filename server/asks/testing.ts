import type { Client, Demo } from '../testing/client';

export const PLUMBER = {
  refereeName: 'Pat Plumber',
  refereeContact: '+14155552671',
  note: 'Fixed our boiler in a day.',
};

export function postAsk(owner: Client, fields: object = {}) {
  const body = {
    text: 'Who knows a good plumber?',
    feed: 'social',
    category: 'Home & repairs',
    isJob: false,
    rewardCoins: 200,
  };
  return owner.call('POST /asks', { body: { ...body, ...fields } });
}

/** Refers a member when given one, and otherwise an outside contact. */
export function refer(referrer: Client, ask: { id: string }, referee: object = {}) {
  const body = 'id' in referee ? { refereeUserId: referee.id, note: PLUMBER.note } : { ...PLUMBER, ...referee };
  return referrer.call('POST /asks/:id/referrals', { params: { id: ask.id }, body });
}

export function closeAsk(owner: Client, ask: { id: string }, body: object = {}) {
  return owner.call('POST /asks/:id/close', { params: { id: ask.id }, body });
}

export function readAsk(user: Client, { id }: { id: string }) {
  return user.call('GET /asks/:id', { params: { id } });
}

export function readReferral(user: Client, { id }: { id: string }) {
  return user.call('GET /referrals/:id', { params: { id } });
}

export function accept(owner: Client, { id }: { id: string }) {
  return owner.call('POST /referrals/:id/accept', { params: { id } });
}

/** An owner with 1,000 coins, their Ask, and someone who could refer on it. */
export async function openAsk(demo: Demo, fields: object = {}) {
  const [owner, referrer] = await Promise.all([
    demo.signUp({ displayName: 'Ana Asker', coins: 1000 }),
    demo.signUp({ displayName: 'Ben Referrer' }),
  ]);
  return { owner, referrer, ask: await postAsk(owner, fields) };
}

export async function readInvite({ inviteUrl }: { inviteUrl: string }) {
  return (await fetch(inviteUrl)).text();
}

/** Presses a button on the invite page, and gives the page that follows. */
export async function answerInvite({ inviteUrl }: { inviteUrl: string }, answer: string) {
  return (await fetch(inviteUrl, { method: 'POST', body: new URLSearchParams({ answer }) })).text();
}

/** The texts of a user's Activity, newest first. */
export async function activityOf(user: Client): Promise<string[]> {
  return (await user.call('GET /me/activity')).items.map(({ text }: { text: string }) => text);
}
