import { FEEDS, TOPICS } from '@vouch/contract/rules/topics';
import { expect, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { postAsk } from '../asks/testing';
import { contextOf } from '../platform/context';
import { addStarterPosts } from '../posts/starter-posts';
import { publish, uploadClip } from '../posts/testing';
import { about, type Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();

const readFeed = (user: Client, feed = 'social', cursor?: string) =>
  user.call('GET /feed', { query: { feed, cursor } });
const idsOf = (posts: { id: string }[]) => posts.map(({ id }) => id);

async function readPages(user: Client, betweenPages = async () => {}) {
  const pages = [await readFeed(user)];
  while (pages.at(-1).nextCursor) {
    await betweenPages();
    pages.push(await readFeed(user, 'social', pages.at(-1).nextCursor));
  }
  return pages.map(({ items }) => items.filter((post: any) => !post.isStarter));
}

test('acceptance check 1: a new user’s Home opens with content that matches their interests', async () => {
  const interestsSocial = ['Pets', 'Music', 'Cars'];
  const { items, nextCursor } = await readFeed(await vouch.signUp({ interestsSocial }));
  expect(items.flatMap((post: any) => post.topics).sort()).toEqual(interestsSocial.sort());
  expect(items).toMatchObject(Array(3).fill({ isStarter: true, author: null, status: 'published' }));
  expect(nextCursor).toBeNull();
});

test('every topic has one starter post, however often the server starts', async () => {
  await addStarterPosts(contextOf(vouch.server.services));
  const reader = await vouch.signUp({ interestsSocial: [...TOPICS.social], interestsPro: [...TOPICS.pro] });
  for (const feed of FEEDS) {
    expect((await readFeed(reader, feed)).items.flatMap((post: any) => post.topics)).toEqual(TOPICS[feed]);
  }
});

test('acceptance check 2: the Professional feed holds only posts with feed = pro', async () => {
  const author = await vouch.signUp();
  const reader = await vouch.signUp({
    interestsSocial: ['Other', 'Pets', 'Cars'],
    interestsPro: ['Other', 'Legal', 'Sales'],
  });
  await reader.call('PUT /users/:id/follow', about(author));
  const social = await publish(author, { topics: ['Other'] });
  const pro = await publish(author, { feed: 'pro', topics: ['Other'] });
  const { items } = await readFeed(reader, 'pro');
  expect(items.map((post: any) => post.feed)).toEqual(['pro', 'pro', 'pro', 'pro']);
  expect(items[0].id).toBe(pro.id);
  expect((await readFeed(reader)).items[0].id).toBe(social.id);
  expect((await reader.refused('GET /feed', { query: { feed: 'work' } })).message).toBe('The feed is social or pro.');
});

test('a feed mixes one’s own posts, followed people and interests, each post once', async () => {
  const reader = await vouch.signUp({ interestsSocial: ['Style', 'Events', 'Health'] });
  const [friend, stranger] = [await vouch.signUp(), await vouch.signUp()];
  await reader.call('PUT /users/:id/follow', about(friend));
  const shown = [
    await publish(reader),
    await publish(friend),
    await publish(friend, { topics: ['Style', 'Events'] }),
    await publish(stranger, { topics: ['Health'] }),
    await postAsk(stranger, { category: 'Health', rewardCoins: 0 }),
  ];
  await publish(stranger);
  await publish(stranger, { topics: ['Travel'] });
  const [page] = await readPages(reader);
  expect(idsOf(page)).toEqual(idsOf(shown.reverse()));
  expect(page.map((post: any) => post.ask?.status)).toEqual(['open', undefined, undefined, undefined, undefined]);
});

test('pages have no repeats, gaps or early end while posts arrive and long runs are hidden', async () => {
  const topics = ['Fitness'];
  const reader = await vouch.signUp({ interestsSocial: ['Fitness', 'Family', 'Music'] });
  const [friend, stranger, blocked, leaver] = (await Promise.all([1, 2, 3, 4].map(() => vouch.signUp()))) as [
    Client,
    Client,
    Client,
    Client,
  ];
  for (const author of [friend, leaver]) await reader.call('PUT /users/:id/follow', about(author));
  const secret = await friend.call('POST /groups', { body: { name: 'Secret', description: '', isPrivate: true } });
  const hide = [
    () => publish(blocked, { topics }),
    () => publish(leaver, { topics }),
    () => publish(friend, { topics, groupId: secret.id }),
    async () => stranger.call('DELETE /posts/:id', about(await publish(stranger, { topics }))),
  ];
  const shown = [];
  for (const addHidden of hide) {
    for (let count = 0; count < 12; count += 1)
      shown.unshift(await (count % 2 ? publish(friend) : publish(stranger, { topics })));
    for (let count = 0; count < 25; count += 1) await addHidden();
  }
  await blocked.call('PUT /users/:id/block', about(reader));
  await requestDeletion(leaver);

  const pages = await readPages(reader, () => publish(friend, { topics }));
  expect(pages.map((page) => page.length)).toEqual([20, 20, 8]);
  expect(idsOf(pages.flat())).toEqual(idsOf(shown));
});

test('a private group’s post reaches its members, and no outsider by any way', async () => {
  const [owner, member, outsider] = [await vouch.signUp(), await vouch.signUp(), await vouch.signUp()];
  const group = await owner.call('POST /groups', { body: { name: 'Book club', description: '', isPrivate: true } });
  for (const user of [member, outsider]) {
    await user.call('PUT /users/:id/follow', about(owner));
    await user.call('POST /groups/:id/join', about(group));
  }
  await owner.call('POST /groups/:id/requests/:userId/approve', { params: { id: group.id, userId: member.id } });
  const post = await publish(owner, { text: 'Quokka chapter nine', topics: ['Food'], groupId: group.id });

  const sightings = async (user: Client) => {
    const replies = await Promise.all([
      user.attempt('GET /feed'),
      user.attempt('GET /posts/:id', about(post)),
      user.attempt('GET /users/:id/posts', about(owner)),
      user.attempt('GET /groups/:id/posts', about(group)),
      user.attempt('GET /search', { query: { q: 'quokka', type: 'posts' } }),
    ]);
    return replies.map(({ body }) => JSON.stringify(body).includes(post.id));
  };
  expect(await sightings(member)).toEqual([true, true, true, true, true]);
  expect(await sightings(outsider)).toEqual([false, false, false, false, false]);
  for (const name of ['PUT /posts/:id/like', 'GET /posts/:id/comments', 'DELETE /posts/:id'] as const) {
    expect((await outsider.refused(name, about(post))).status).toBe(404);
  }
  await outsider.refused('POST /share-links', { body: { itemType: 'post', itemId: post.id } });
  const intruding = { kind: 'post', feed: 'social', text: 'Hi', groupId: group.id };
  expect((await outsider.refused('POST /posts', { body: intruding })).message).toBe('Join this group to post in it.');

  const own = await publish(member, { groupId: group.id });
  await member.call('POST /groups/:id/leave', about(group));
  expect(await sightings(member)).toEqual([false, false, false, false, false]);
  await member.call('DELETE /posts/:id', about(own));
  expect(idsOf((await owner.call('GET /groups/:id/posts', about(group))).items)).toEqual([post.id]);
});

test('a profile lists posts and Asks apart from clips', async () => {
  const [author, reader] = [await vouch.signUp(), await vouch.signUp()];
  const post = await publish(author);
  const clip = await publish(author, { kind: 'clip', mediaUrls: [await uploadClip(author)] });
  const ask = await postAsk(author, { rewardCoins: 0 });
  const list = async (kind?: string) =>
    idsOf((await reader.call('GET /users/:id/posts', { ...about(author), query: { kind } })).items);
  expect(await list()).toEqual([ask.id, post.id]);
  expect(await list('clip')).toEqual([clip.id]);
});
