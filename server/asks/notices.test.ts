import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { activityOf, closeAsk, openAsk, postAsk, refer } from './testing';

const vouch = await serverForFile();
const quotesOf = async (user) => (await user.call('GET /me/activity')).items.map(({ quote }) => quote);

it('tells each referrer once how an Ask ended, and never tells the winner that another was chosen', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const rival = await vouch.signUp();
  for (const user of [referrer, rival]) {
    for (const refereeContact of ['one@example.com', 'two@example.com']) await refer(user, ask, { refereeContact });
  }
  await closeAsk(owner, ask, { referralId: (await refer(referrer, ask)).id });
  expect(await activityOf(referrer)).toEqual(['Ana Asker chose your referral. You earned 200 coins ($2.00).']);
  expect(await activityOf(rival)).toEqual(['Your referral has ended. Another was chosen.']);
});

it('quotes the Ask that an Activity item is about, until that is deleted or hidden', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const second = await postAsk(owner, { text: 'A tutor?\n\nFor maths.' });
  for (const each of [ask, second]) await refer(referrer, each);
  await closeAsk(owner, second);
  expect(await quotesOf(owner)).toEqual(['A tutor? For maths.', 'A tutor? For maths.', ask.text, null]);

  await owner.call('DELETE /asks/:id', { params: { id: ask.id } });
  expect(await quotesOf(referrer)).toEqual([null, 'A tutor? For maths.']);
  await owner.call('PUT /users/:id/block', { params: { id: referrer.id } });
  expect(await quotesOf(referrer)).toEqual([null, null]);
});

it('ends a reminder and a reward’s message with a link to its subject', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  const referral = await refer(referrer, ask);
  await vouch.advance(7 * DAY_SECONDS);
  await closeAsk(owner, ask, { referralId: referral.id });
  await vouch.advance(0);
  expect((await owner.messages())[0].text).toContain(`\n${vouch.url}/app/asks/${ask.id}`);
  expect((await referrer.messages())[0].text).toContain(`\n${vouch.url}/app/referrals/${referral.id}`);
});
