import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import { describe, expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { postAsk } from '../asks/testing';
import { about, type Client } from '../testing/client';
import { serverForFile } from '../testing/server';
import { asForm, publish, uploadClip, uploadImage } from './testing';

const vouch = await serverForFile();
const [ana, ben] = [await vouch.signUp({ coins: 500 }), await vouch.signUp({ displayName: 'Ben' })];

const read = (post: { id: string }, user = ana) => user.call('GET /posts/:id', about(post));
const react = (user: Client, post: { id: string }, reaction: string) =>
  user.call('PUT /posts/:id/reaction', about(post, { reaction }));
const comment = (user: Client, post: { id: string }, text = 'Nice') =>
  user.call('POST /posts/:id/comments', about(post, { text }));
const view = (user: Client, ...posts: { id: string }[]) =>
  user.call('POST /views', { body: { postIds: posts.map(({ id }) => id) } });

describe('publishing', () => {
  test('a post keeps its text as text, its photos in order, and its topics as the list spells them', async () => {
    const mediaUrls = [await uploadImage(ana), await uploadImage(ana)];
    const text = `<b>O'Neil</b> {"a"}\n=SUM(A1)`;
    const post = await publish(ana, { text: `  ${text} `, topics: [' food', 'FOOD', 'home & repairs'], mediaUrls });
    expect(await read(post, ben)).toMatchObject({
      text,
      mediaUrls,
      topics: ['Food', 'Home & repairs'],
      authorId: ana.id,
      kind: 'post',
      status: 'published',
      likeCount: 0,
      viewCount: 0,
      groupId: null,
    });
  });

  test('text is counted in code points, and a photo or clip needs none', async () => {
    expect((await publish(ana, { text: '😀'.repeat(2000) })).text).toHaveLength(4000);
    expect(
      (await publish(ana, { text: undefined, kind: 'clip', mediaUrls: [await uploadClip(ana)] })).media,
    ).toMatchObject([{ width: 160, height: 90 }]);
  });

  test('bad input is refused beside its field, and changes nothing', async () => {
    const [image, clip, theirs] = [await uploadImage(ana), await uploadClip(ana), await uploadImage(ben)];
    const before = await vouch.dump();
    const faults: [object, string, RegExp][] = [
      [{ text: 'a'.repeat(2001) }, 'text', /at most 2,000/],
      [{ text: ' \u200b\n' }, 'text', /Write something/],
      [{ text: 'a\0b' }, 'text', /NUL/],
      [{ text: 7 }, 'text', /as text/],
      [{ kind: 'ask' }, 'kind', /calls of their own/],
      [{ feed: 'work' }, 'feed', /social or pro/],
      [{ topics: ['Hiring'] }, 'topics', /not one of the Social topics/],
      [{ mediaUrls: Array(7).fill(image) }, 'mediaUrls', /at most 6/],
      [{ mediaUrls: [image, theirs] }, 'mediaUrls', /that you uploaded/],
      [{ mediaUrls: ['https://example.com/a.jpg'] }, 'mediaUrls', /that you uploaded/],
      [{ mediaUrls: [clip] }, 'mediaUrls', /not an image/],
      [{ kind: 'clip' }, 'mediaUrls', /one video/],
      [{ kind: 'clip', mediaUrls: [image] }, 'mediaUrls', /not a clip/],
      [{ groupId: 'club' }, 'groupId', /not an id/],
    ];
    for (const [fields, field, message] of faults) {
      const body = { kind: 'post', feed: 'social', text: 'Hello', ...fields };
      expect(await ana.refused('POST /posts', { body })).toMatchObject({
        status: 400,
        field,
        message: expect.stringMatching(message),
      });
    }
    expect(await vouch.dump()).toEqual(before);
  });

  test('acceptance check 10: a draft that is sent again after a lost connection publishes once', async () => {
    const author = await vouch.signUp();
    const draft = { key: randomUUID(), body: { kind: 'post', feed: 'social', text: 'Written on the train' } };
    const [first] = await Promise.all([1, 2, 3].map(() => author.call('POST /posts', draft)));
    expect(await author.call('POST /posts', draft)).toEqual(first);
    expect((await author.call('GET /users/:id/posts', about(author))).items).toMatchObject([first]);
  });

  test('only its author deletes a post, and an Ask is not deleted past its escrow', async () => {
    const post = await publish(ana, { text: 'A passing thought' });
    expect((await ben.refused('DELETE /posts/:id', about(post))).status).toBe(403);
    await ana.call('DELETE /posts/:id', about(post));
    expect((await ana.refused('GET /posts/:id', about(post))).status).toBe(404);
    expect(JSON.stringify(await vouch.dump())).not.toContain('passing');
    expect((await ana.refused('DELETE /posts/:id', about(await postAsk(ana)))).code).toBe('holds_coins');
  });
});

describe('engagement', () => {
  test('likes count once for each person, also when they race', async () => {
    const post = await publish(ana);
    await Promise.all([ana, ben, ben, ben].map((user) => user.call('PUT /posts/:id/like', about(post))));
    expect(await read(post)).toMatchObject({ likeCount: 2, isLiked: true });
    await ben.call('DELETE /posts/:id/like', about(post));
    expect(await ben.call('DELETE /posts/:id/like', about(post))).toMatchObject({ likeCount: 1, isLiked: false });
  });

  test('a person has one reaction, which they can change or take back', async () => {
    const post = await publish(ana);
    await Promise.all([react(ana, post, 'wow'), react(ben, post, 'wow'), react(ben, post, 'wow')]);
    expect((await read(post)).reactionCounts).toEqual({ wow: 2 });
    expect(await react(ben, post, 'thanks')).toMatchObject({
      reactionCounts: { wow: 1, thanks: 1 },
      myReaction: 'thanks',
    });
    expect((await ana.call('DELETE /posts/:id/reaction', about(post))).reactionCounts).toEqual({ thanks: 1 });
    await ben.refused('PUT /posts/:id/reaction', about(post, { reaction: 'angry' }));
  });

  test('a view counts once for each viewer, and never for the author', async () => {
    const [first, second] = [await publish(ana), await publish(ana)];
    await Promise.all([
      view(ben, first, second, first),
      view(ben, second, first, { id: randomUUID() }),
      view(ana, first),
    ]);
    await view(await vouch.signUp(), first);
    expect([(await read(first)).viewCount, (await read(second)).viewCount]).toEqual([2, 1]);
  });

  test('comments come newest first in pages, tell the post’s author, and are deleted by their own', async () => {
    const author = await vouch.signUp();
    const post = await publish(author);
    for (let count = 1; count <= 21; count += 1) await comment(ben, post, `No. ${count}`);
    const first = await ana.call('GET /posts/:id/comments', about(post));
    const rest = await ana.call('GET /posts/:id/comments', { ...about(post), query: { cursor: first.nextCursor } });
    expect([first.items[0].text, rest]).toMatchObject(['No. 21', { items: [{ text: 'No. 1' }], nextCursor: null }]);
    expect((await author.call('GET /me/activity')).items[0]).toMatchObject({ subjectType: 'post', subjectId: post.id });

    expect((await ana.refused('DELETE /comments/:id', about(first.items[0]))).status).toBe(404);
    await ben.call('DELETE /comments/:id', about(first.items[0]));
    expect((await read(post)).commentCount).toBe(20);
    await ana.call('PUT /users/:id/block', about(ben));
    expect((await ana.call('GET /posts/:id/comments', about(post))).items).toEqual([]);
    await ana.call('DELETE /users/:id/block', about(ben));
  });
});

test('a moderator’s removal takes a post or a comment down', async () => {
  const [post, kept] = [await publish(ana), await publish(ana)];
  const remark = await comment(ana, kept);
  for (const [targetType, { id: targetId }] of [
    ['post', post],
    ['comment', remark],
  ]) {
    const report = await ben.call('POST /reports', { body: { targetType, targetId, reason: 'Spam' } });
    await (
      await vouch.admin()
    ).call('POST /admin/reports/:id/decide', about(report, { outcome: 'remove', reason: 'Spam' }));
  }
  await ben.refused('GET /posts/:id', about(post));
  expect((await read(kept)).commentCount).toBe(0);
});

test('a frozen user can read, and every write of theirs is refused', async () => {
  const frozen = await vouch.signUp();
  const post = await publish(frozen);
  const remark = await comment(frozen, post);
  await (await vouch.admin()).call('POST /admin/users/:id/freeze', about(frozen, { reason: 'Spam' }));
  const refusals = await Promise.all([
    frozen.refused('POST /uploads', { body: asForm('x') }),
    frozen.refused('POST /posts', { body: { kind: 'post', feed: 'social', text: 'Hi' } }),
    frozen.refused('DELETE /posts/:id', about(post)),
    frozen.refused('PUT /posts/:id/like', about(post)),
    frozen.refused('PUT /posts/:id/reaction', about(post, { reaction: 'wow' })),
    frozen.refused('POST /posts/:id/comments', about(post, { text: 'Hi' })),
    frozen.refused('DELETE /comments/:id', about(remark)),
    frozen.refused('POST /views', { body: { postIds: [post.id] } }),
  ]);
  expect(new Set(refusals.map(({ code }) => code))).toEqual(new Set(['account_frozen']));
  expect((await frozen.call('GET /feed')).items[0].id).toBe(post.id);
});

test('erasure takes a person’s posts and traces, corrects counts, and leaves others’ comments', async () => {
  const leaver = await vouch.signUp();
  const stays = await publish(ana);
  const [lone, discussed] = [
    await publish(leaver, { text: 'Zanzibar one', topics: ['Food'] }),
    await publish(leaver, { text: 'Zanzibar two' }),
  ];
  for (const [user, post] of [
    [leaver, stays],
    [ben, stays],
    [ben, lone],
  ]) {
    await user.call('PUT /posts/:id/like', about(post));
    await react(user, post, 'wow');
    await view(user, post);
  }
  for (const post of [stays, stays, lone]) await comment(leaver, post, 'Zanzibar three');
  await comment(ben, discussed, 'Ben’s own words');
  expect(JSON.stringify(await leaver.call('GET /me/deletion'))).toMatch(/2 posts.*3 comments/);

  await requestDeletion(leaver);
  await ben.refused('GET /posts/:id', about(discussed));
  expect((await ben.call('GET /posts/:id/comments', about(stays))).items).toEqual([]);
  await vouch.advance(14 * DAY_SECONDS);

  expect(await read(stays)).toMatchObject({ likeCount: 1, viewCount: 1, commentCount: 0, reactionCounts: { wow: 1 } });
  const everything = JSON.stringify(await vouch.dump());
  expect(everything).not.toMatch(/zanzibar/i);
  expect(everything).toContain('Ben’s own words');
  expect(await vouch.query(`select id, status, text from posts where author_id = '${leaver.id}'`)).toEqual([
    { id: discussed.id, status: 'removed', text: '' },
  ]);
});

test('a comment leaves the count with its author, comes back with them, and is never taken off twice', async () => {
  const [leaver, host, admin] = [await vouch.signUp(), await vouch.signUp(), await vouch.admin()];
  const post = await publish(host);
  const [rude] = [await comment(leaver, post), await comment(leaver, post), await comment(ben, post)];
  const report = await host.call('POST /reports', {
    body: { targetType: 'comment', targetId: rude.id, reason: 'Rude' },
  });
  const count = async () => (await read(post)).commentCount;

  await requestDeletion(leaver);
  expect(await count()).toBe(1);
  await admin.call('POST /admin/reports/:id/decide', about(report, { outcome: 'remove', reason: 'Rude' }));
  expect(await count()).toBe(1);
  await (await leaver.signIn()).call('POST /me/restore');
  expect(await count()).toBe(2);
});

test('a post is erased although its only comment is by someone who still waits for erasure', async () => {
  const [author, commenter] = [await vouch.signUp(), await vouch.signUp()];
  await comment(commenter, await publish(author, { text: 'Quetzal' }));
  await requestDeletion(author);
  await vouch.advance(2 * DAY_SECONDS);
  await requestDeletion(commenter);
  await vouch.advance(13 * DAY_SECONDS);
  expect(JSON.stringify(await vouch.dump())).not.toMatch(/quetzal/i);
});
