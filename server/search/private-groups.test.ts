import { expect, test } from 'vitest';
import { follow, idsOf } from '../accounts/testing';
import { inGroup, makeGroup } from '../groups/testing';
import { publish } from '../posts/testing';
import { about, type Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();

const [owner, author, member, outsider] = await Promise.all([1, 2, 3, 4].map(() => vouch.signUp()));
const group = await makeGroup(owner, [author, member], { isPrivate: true });
const post = await publish(author, { text: 'The gate code is zanzibar', topics: ['Food'], groupId: group.id });
await Promise.all([follow(member, author), follow(outsider, author), author.call('PUT /posts/:id/like', about(post))]);

async function waysToThePost(reader: Client) {
  const groupFeed = await reader.attempt('GET /groups/:id/posts', about(group));
  const ways = {
    feed: (await idsOf(reader, 'GET /feed', { query: { feed: 'social' } })).includes(post.id),
    search: (await idsOf(reader, 'GET /search', { query: { q: 'zanzibar', type: 'posts' } })).includes(post.id),
    searchOfAll: (await idsOf(reader, 'GET /search', { query: { q: 'zanz' } })).includes(post.id),
    id: (await reader.attempt('GET /posts/:id', about(post))).status === 200,
    comments: (await reader.attempt('GET /posts/:id/comments', about(post))).status === 200,
    profile: (await idsOf(reader, 'GET /users/:id/posts', about(author))).includes(post.id),
    group: groupFeed.status === 200,
  };
  return Object.keys(ways).filter((way) => ways[way as keyof typeof ways]);
}

test('a private group’s post reaches a member in every way', async () => {
  expect(await waysToThePost(member)).toEqual(['feed', 'search', 'searchOfAll', 'id', 'comments', 'profile', 'group']);
});

test('it reaches no outsider by feed, search, id or profile, even one who waits to join', async () => {
  expect(await waysToThePost(outsider)).toEqual([]);
  await outsider.call('POST /groups/:id/join', about(group));
  expect(await waysToThePost(outsider)).toEqual([]);
});

test('it reaches no outsider by a share link', async () => {
  const body = { itemType: 'post', itemId: post.id };
  await outsider.refused('POST /share-links', { body });
  await author.refused('POST /share-links', { body });
});

test('it reaches nobody who was removed, nor anyone once the group is gone', async () => {
  await owner.call('DELETE /groups/:id/members/:userId', inGroup(group, member));
  expect(await waysToThePost(member)).toEqual([]);
  for (const last of [author, owner]) await last.call('POST /groups/:id/leave', about(group));
  expect(await waysToThePost(outsider)).toEqual([]);
});
