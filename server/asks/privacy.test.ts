import { calls } from '@vouch/contract/api';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { describe, expect, it } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { serverForFile } from '../testing/server';
import {
  accept,
  activityOf,
  answerInvite,
  closeAsk,
  openAsk,
  postAsk,
  readAsk,
  readInvite,
  readReferral,
  refer,
} from './testing';

const vouch = await serverForFile();

const SECRETS = {
  outsiderName: 'Quillon Zebedee',
  outsiderContact: '4155550177',
  outsiderNote: 'Xylophonic with boilers',
  memberNote: 'Juxtaposes taps nicely',
  givenContact: 'given.kumquat@example.com',
  signInContact: 'signin.persimmon@example.com',
  reason: 'Vexingly far away',
};
const secretsIn = (text) =>
  Object.keys(SECRETS)
    .filter((name) => text.replace(/(?<=\d) (?=\d)/g, '').includes(SECRETS[name]))
    .sort();
const storedText = async () => JSON.stringify(await vouch.dump());

const QUERIES = [{}, { feed: 'social', q: 'plumber' }, { feed: 'social', q: 'Quillon', as: 'referee' }];

/** Every read of the API with every id in turn, so that a call added later is walked too. */
async function everythingSeenBy(user, ids) {
  const seen = [JSON.stringify(user.contact && (await user.messages()))];
  for (const [name, call] of Object.entries<any>(calls)) {
    if (!name.startsWith('GET') || name.includes('/demo/') || typeof call.reply === 'string') continue;
    for (const id of name.includes(':id') ? ids : ['']) {
      for (const query of call.query ? QUERIES : [{}])
        seen.push(JSON.stringify((await user.attempt(name, { params: { id }, query })).body));
    }
  }
  return secretsIn(seen.join());
}

it('shows a referee’s name, contact and note, in every reply, page, Activity item and message, only to those who may see them', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const [member, rival, stranger] = [
    await vouch.signUp({ contact: SECRETS.signInContact }),
    await vouch.signUp(),
    await vouch.signUp(),
  ];
  const outside = await refer(referrer, ask, {
    refereeName: SECRETS.outsiderName,
    refereeContact: SECRETS.outsiderContact,
    note: SECRETS.outsiderNote,
  });
  const inside = await referrer.call('POST /asks/:id/referrals', {
    params: { id: ask.id },
    body: { refereeUserId: member.id, note: SECRETS.memberNote },
  });
  await refer(rival, ask);
  await member.call('POST /referrals/:id/interested', {
    params: { id: inside.id },
    body: { contact: SECRETS.givenContact },
  });
  await answerInvite(outside, 'showInterest');
  const { url: sharedUrl } = await stranger.call('POST /share-links', { body: { itemType: 'ask', itemId: ask.id } });

  async function expectSeen(byOwner, byReferrerToo = []) {
    await vouch.advance(0);
    const ids = [ask.id, outside.id, inside.id, member.id, referrer.id];
    const written = ['memberNote', 'outsiderName', 'outsiderNote'];
    expect(await everythingSeenBy(owner, ids)).toEqual([...written, ...byOwner].sort());
    expect(await everythingSeenBy(referrer, ids)).toEqual([...written, 'outsiderContact', ...byReferrerToo].sort());
    expect(await everythingSeenBy(member, ids)).toEqual(['givenContact', 'signInContact']);
    for (const user of [rival, stranger, vouch.visitor]) expect(await everythingSeenBy(user, ids)).toEqual([]);
    const { items: activity } = await referrer.call('GET /me/activity');
    const pages = [await readInvite(outside), await (await fetch(sharedUrl)).text()];
    expect(
      secretsIn(JSON.stringify([pages, activity, await activityOf(owner), await referrer.messages(), vouch.logLines])),
    ).toEqual([]);
    expect(JSON.stringify(await readAsk(owner, ask))).not.toContain('/invite/');
  }

  await expectSeen([]);
  await accept(owner, inside);
  await expectSeen(['givenContact']);
  await owner.call('POST /referrals/:id/reject', { params: { id: inside.id }, body: { reason: SECRETS.reason } });
  await closeAsk(owner, ask, { referralId: outside.id });
  await expectSeen(['outsiderContact', 'reason'], ['reason']);
  for (const contact of [`+1${SECRETS.outsiderContact}`, SECRETS.givenContact])
    expect(await vouch.visitor.messages(contact)).toEqual([]);

  await vouch.advance(30 * DAY_SECONDS - 60);
  expect(secretsIn(await storedText())).toEqual(Object.keys(SECRETS).sort());
  await vouch.advance(60);
  expect(secretsIn(await storedText())).toEqual(['signInContact']);
  expect(await vouch.query(`select id from referrals where ask_id = '${ask.id}' and contact_hash is not null`)).toEqual(
    [],
  );
  expect(await readReferral(referrer, outside)).toMatchObject({ status: 'converted', inviteUrl: null });
}, 240_000);

describe('the invite page', () => {
  it('says who recommended them for what, keeps typed text as text, and changes nothing by being opened', async () => {
    const { referrer, ask } = await openAsk(vouch, { text: 'A plumber <script>alert(1)</script>' });
    const referral = await refer(referrer, ask);
    const before = await vouch.dump();
    const page = await readInvite(referral);
    for (const words of [
      'Ben Referrer recommended you',
      'A plumber &lt;script',
      'may be rewarded',
      'erased 30 days after',
      'Remove my details',
    ]) {
      expect(page).toContain(words);
    }
    await fetch(`${referral.inviteUrl}?answer=removeDetails`);
    expect(await vouch.dump()).toEqual(before);
  });

  it('is not found with a token that is a letter off, and refuses an unknown answer', async () => {
    const { referrer, ask } = await openAsk(vouch);
    const { inviteUrl } = await refer(referrer, ask);
    expect((await fetch(inviteUrl.replace(/.$/, (last) => (last === 'a' ? 'b' : 'a')))).status).toBe(404);
    expect((await fetch(inviteUrl, { method: 'POST', body: new URLSearchParams({ answer: 'accept' }) })).status).toBe(
      400,
    );
  });

  it('takes Interested once, then Not interested, and no answer after that', async () => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const referral = await refer(referrer, ask);
    await answerInvite(referral, 'showInterest');
    expect(await answerInvite(referral, 'showInterest')).toContain('You said that you are interested');
    await answerInvite(referral, 'decline');
    expect(await answerInvite(referral, 'showInterest')).toContain('You said that you are not interested');
    expect(await readReferral(owner, referral)).toMatchObject({
      status: 'rejected',
      rejection: 'declined',
      answer: 'declined',
    });
    expect(await activityOf(referrer)).toEqual([
      'Your referral has ended. The person referred is not interested.',
      'The person you referred is interested.',
    ]);
  });

  it('removes the details of its own referral alone, and leaves a reward that was paid', async () => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const rival = await vouch.signUp();
    const [first, second] = [await refer(referrer, ask), await refer(rival, ask)];
    expect(await answerInvite(first, 'removeDetails')).toContain('Your details are removed');
    const gone = { refereeName: null, refereeContact: null, maskedContact: null, note: '', duplicate: null };
    expect(await readReferral(owner, first)).toMatchObject({ ...gone, rejection: 'detailsRemoved' });
    expect(await readReferral(owner, second)).toMatchObject({
      status: 'pending',
      refereeName: 'Pat Plumber',
      duplicate: null,
    });

    await closeAsk(owner, ask, { referralId: second.id });
    await answerInvite(second, 'removeDetails');
    expect(await readReferral(rival, second)).toMatchObject({
      ...gone,
      status: 'converted',
      referrer: { conversionScore: 20 },
    });
  });
});

describe('a deletion request', () => {
  it('closes and refunds the person’s Asks, and its erasure changes nobody’s balance, score or note', async () => {
    const { owner, referrer, ask } = await openAsk(vouch, { area: 'Ouagadougou Heights' });
    const paid = await postAsk(owner);
    await closeAsk(owner, paid, { referralId: (await refer(referrer, paid)).id });
    const referral = await refer(referrer, ask);
    expect(JSON.stringify(await owner.call('GET /me/deletion'))).toContain('1 open Ask');

    await requestDeletion(owner);
    expect((await activityOf(referrer))[0]).toBe('Your referral has ended. The Ask was taken down.');
    expect(await readInvite(referral)).not.toMatch(/Ana Asker|good plumber/);
    const view = () =>
      Promise.all([referrer.call('GET /me'), referrer.call('GET /wallet'), referrer.call('GET /me/referrals')]);
    const before = await view();
    expect(before[2].items[0]).toMatchObject({
      note: referral.note,
      ask: { text: '', area: '', author: { displayName: 'Deleted user' } },
    });

    await vouch.advance(14 * DAY_SECONDS);
    expect(await view()).toEqual(before);
    expect(await storedText()).not.toContain('Ouagadougou');
    expect(await vouch.query(`select balance from ledger_accounts where id = '${owner.id}'`)).toEqual([
      { balance: 800 },
    ]);
  });

  it('withdraws the referrals that the person made or that name them, hides their notes at once and erases them later', async () => {
    const { owner, referrer, ask } = await openAsk(vouch, { openDays: 100 });
    const leaver = await vouch.signUp();
    const made = await refer(leaver, ask, {
      refereeName: 'Ephemeral Name',
      refereeContact: 'ephemeral@example.com',
      note: 'Ephemeral note',
    });
    const naming = await referrer.call('POST /asks/:id/referrals', {
      params: { id: ask.id },
      body: { refereeUserId: leaver.id, note: 'Ephemeral praise' },
    });
    const typed = await refer(referrer, ask, {
      refereeName: 'Ephemeral Too',
      refereeContact: leaver.contact.replace('@', '+tag@'),
    });
    await accept(owner, made);

    await requestDeletion(leaver);
    const { referrals, status } = await readAsk(owner, ask);
    expect(status).toBe('open');
    expect(referrals.map(({ id, rejection }) => [id, rejection])).toEqual([
      [made.id, 'withdrawn'],
      [naming.id, 'withdrawn'],
      [typed.id, 'detailsRemoved'],
    ]);
    expect(JSON.stringify(referrals)).not.toMatch(/ephemeral/i);
    await vouch.advance(14 * DAY_SECONDS);
    expect(await storedText()).not.toMatch(/ephemeral/i);
  });
});
