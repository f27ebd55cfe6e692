import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, it } from 'vitest';
import { contextOf } from '../platform/context';
import { transact } from '../platform/database/transact';
import { serverForFile } from '../testing/server';
import { forgetContact } from './erase-details';
import { accept, openAsk, postAsk, readReferral, refer } from './testing';

const vouch = await serverForFile();

it.each(['ask', 'post'])(
  'refunds an Ask that a moderator removes after it was reported as “%s”',
  async (targetType) => {
    const { owner, referrer, ask } = await openAsk(vouch);
    const referral = await refer(referrer, ask);
    const { id } = await referrer.call('POST /reports', { body: { targetType, targetId: ask.id, reason: 'Spam' } });
    await (
      await vouch.admin()
    ).call('POST /admin/reports/:id/decide', { params: { id }, body: { outcome: 'remove', reason: 'Spam' } });
    expect(await owner.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
    expect(await readReferral(referrer, referral)).toMatchObject({
      rejection: 'askRemoved',
      ask: { isAvailable: false },
    });
  },
);

it('expires more Asks than one batch holds', async () => {
  const owners = await Promise.all(Array.from({ length: 6 }, () => vouch.signUp({ coins: 1000 })));
  for (const owner of owners)
    for (let count = 0; count < 20; count += 1) await postAsk(owner, { rewardCoins: count, openDays: 1 });
  await vouch.advance(DAY_SECONDS);
  for (const owner of owners) expect(await owner.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
});

it('forgets a contact under every spelling of its inbox, and keeps a member’s referral without the contact that they gave', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const member = await vouch.signUp();
  const typed = await refer(referrer, ask, { refereeContact: 'pat.novak+work@googlemail.com' });
  const inside = await refer(referrer, ask, member);
  await member.call('POST /referrals/:id/interested', {
    params: { id: inside.id },
    body: { contact: 'PatNovak@gmail.com' },
  });
  await accept(owner, inside);

  expect(await transact(contextOf(vouch.server.services), (ctx) => forgetContact(ctx, 'patnovak@gmail.com'))).toBe(2);
  expect(await readReferral(referrer, typed)).toMatchObject({
    rejection: 'detailsRemoved',
    refereeContact: null,
    note: '',
  });
  expect(await readReferral(owner, inside)).toMatchObject({ status: 'accepted', refereeContact: null });
});
