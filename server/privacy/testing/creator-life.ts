import { postAsk } from '../../asks/testing';
import { answer, applyTo, deliver, offerCollab, see } from '../../collabs/testing';
import { publish } from '../../posts/testing';
import { DAY } from '.';
import { about } from '../../testing/client';
import { type Cast, mark, pin, stays } from './cast';

export async function earn({ demo, leaver, admin, cat }: Cast) {
  await admin.call('POST /demo/coins', { body: { coins: 1000 } });
  await admin.call('POST /admin/pool/fund', { body: { coins: 1000 } });
  const post = await publish(leaver, { text: mark('post') });
  await see(cat, post.id);
  await cat.call('PUT /posts/:id/like', about(post));
  await leaver.call('PUT /posts/:id/like', about(await publish(cat, { text: stays('post') })));
  await demo.advance(8 * DAY);
}

export async function collaborate({ leaver, ben, cat }: Cast) {
  await leaver.call('PUT /me/business', { body: { name: mark('business'), category: 'Other' } });
  await cat.call(
    'POST /asks/:id/referrals',
    about(await postAsk(ben, { text: stays('ask'), openDays: 100 }), { refereeUserId: leaver.id }),
  );
  await leaver.call('POST /dashboard/rewards', { body: { referrerId: cat.id, coins: 5, pin } });

  const own = () => offerCollab(leaver, { brief: mark('brief') });
  const hire = async (collab: { id: string }) => answer(leaver, await applyTo(cat, collab), 'accept', { pin });
  const finished = await own();
  await answer(leaver, await deliver(cat, await hire(finished), stays('paidpost')), 'approve');
  await answer(leaver, await applyTo(ben, finished), 'reject', { reason: mark('rejection') });
  await leaver.call('POST /collabs/:id/close', about(finished));
  await leaver.call('DELETE /collabs/:id', about(await own()));
  await deliver(cat, await hire(await own()), stays('paidpost'));
  await hire(await own());

  const apply = async (terms = {}) => applyTo(leaver, await offerCollab(ben, { brief: stays('brief'), ...terms }));
  const submit = async (terms = {}) =>
    deliver(leaver, await answer(ben, await apply(terms), 'accept'), mark('paidpost'));
  await apply();
  await answer(leaver, await apply(), 'withdraw');
  await answer(ben, await apply(), 'reject', { reason: mark('rejected') });
  await answer(ben, await submit(), 'approve');
  await submit();
  await see(cat, (await answer(ben, await submit({ model: 'engagement', rate: 1000 }), 'approve')).postId);
}
