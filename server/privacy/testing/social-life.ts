import { publish } from '../../posts/testing';
import { about } from '../../testing/client';
import { type Cast, mark, secret, stays } from './cast';

export async function keepAccount({ leaver, admin, ben, cat, uploadImage, signInElsewhere }: Cast) {
  await uploadImage();
  await leaver.call('PATCH /me', { body: { avatarUrl: await uploadImage() } });
  await leaver.call('PATCH /me', {
    body: { handle: mark('handle'), bio: mark('bio'), avatarUrl: await uploadImage() },
  });

  const contact = `${mark('contact')}@example.com`;
  await leaver.call('POST /me/contact/codes', { body: { contact } });
  await leaver.call('PUT /me/contact', {
    body: { contact, code: await leaver.latestCode(), newCode: await leaver.latestCode(contact) },
  });
  leaver.contact = contact;
  await (await signInElsewhere()).call('POST /auth/sign-out');
  await leaver.call('PUT /me/push-token', { body: { token: mark('push') } });

  await leaver.call('PUT /users/:id/block', about(cat));
  await leaver.call('DELETE /users/:id/block', about(cat));
  await leaver.call('PUT /users/:id/follow', about(cat));
  await leaver.call('DELETE /users/:id/follow', about(cat));
  await leaver.call('PUT /users/:id/follow', about(ben));
  await cat.call('PUT /users/:id/follow', about(leaver));
  await leaver.call('POST /me/activity/read');

  await admin.call('PUT /admin/users/:id/verified', about(leaver, { verified: true, reason: mark('verified') }));
  await admin.call('POST /admin/users/:id/freeze', about(leaver, { reason: mark('freeze') }));
  await admin.call('POST /admin/users/:id/unfreeze', about(leaver, { reason: mark('unfreeze') }));
}

export async function post({ leaver, ben, cat, uploadImage, uploadClip }: Cast) {
  const own = await publish(leaver, { text: mark('post'), mediaUrls: [await uploadImage()] });
  await publish(leaver, { kind: 'clip', text: mark('clip'), mediaUrls: [await uploadClip()] });
  await leaver.call(
    'DELETE /posts/:id',
    about(await publish(leaver, { text: mark('removed'), mediaUrls: [await uploadImage()] })),
  );
  const bens = await publish(ben, { text: stays('post') });

  for (const [user, target, text] of [
    [leaver, bens, mark('comment')],
    [cat, bens, stays('comment')],
    [cat, own, stays('comment')],
  ] as const) {
    await user.call('POST /views', { body: { postIds: [target.id] } });
    await user.call('PUT /posts/:id/like', about(target));
    await user.call('PUT /posts/:id/reaction', about(target, { reaction: 'thanks' }));
    await user.call('POST /posts/:id/comments', about(target, { text }));
    await user.call('POST /share-links', { body: { itemType: 'post', itemId: target.id } });
  }
  await leaver.call('DELETE /posts/:id/like', about(own));
  await leaver.call('DELETE /posts/:id/reaction', about(own));
  await leaver.call(
    'DELETE /comments/:id',
    about(await leaver.call('POST /posts/:id/comments', about(bens, { text: mark('comment') }))),
  );
  return bens;
}

export async function joinGroups({ leaver, ben, cat }: Cast) {
  const lonely = await leaver.call('POST /groups', {
    body: { name: mark('group'), description: mark('group'), isPrivate: true },
  });
  await publish(leaver, { text: mark('grouppost'), groupId: lonely.id });
  const member = ({ id }: { id: string }) => ({ params: { id: lonely.id, userId: id } });
  for (const user of [ben, cat]) await user.call('POST /groups/:id/join', about(lonely));
  await leaver.call('POST /groups/:id/requests/:userId/approve', member(ben));
  await leaver.call('POST /groups/:id/requests/:userId/decline', member(cat));
  await leaver.call('DELETE /groups/:id/members/:userId', member(ben));

  // A group that has members passes on with its name, which is theirs too.
  const shared = await leaver.call('POST /groups', { body: { name: stays('group') } });
  await cat.call('POST /groups/:id/join', about(shared));
  await publish(cat, { text: stays('grouppost'), groupId: shared.id });

  const open = await ben.call('POST /groups', { body: { name: stays('group') } });
  for (const action of ['join', 'leave', 'join'] as const) await leaver.call(`POST /groups/:id/${action}`, about(open));
  await leaver.call(
    'POST /groups/:id/join',
    about(await ben.call('POST /groups', { body: { name: stays('group'), isPrivate: true } })),
  );
}

export async function report({ leaver, admin, ben, cat }: Cast) {
  const file = (reporter: Cast['ben'], targetType: string, { id }: { id: string }, reason: string) =>
    reporter.call('POST /reports', { body: { targetType, targetId: id, reason } });
  const decide = (filed: { id: string }, outcome: string) =>
    admin.call('POST /admin/reports/:id/decide', about(filed, { outcome, reason: mark('decision') }));

  await file(leaver, 'user', ben, mark('report'));
  await file(cat, 'user', leaver, mark('reported') + secret('report'));
  await decide(await file(leaver, 'post', await publish(ben, { text: stays('post') }), mark('report')), 'dismiss');
  await decide(await file(cat, 'post', await publish(leaver, { text: mark('post') }), mark('reported')), 'remove');
}
