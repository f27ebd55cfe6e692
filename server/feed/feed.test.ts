import { expect, test } from 'vitest';
import { publish, uploadImage } from '../posts/testing';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();

test('a post with a photo reaches its author’s feed and profile', async () => {
  const ana = await vouch.signUp();
  const post = await publish(ana, { mediaUrls: [await uploadImage(ana)] });
  expect((await ana.call('GET /feed', { query: { feed: 'social' } })).items[0]).toMatchObject(post);
  expect((await ana.call('GET /users/:id/posts', { params: { id: ana.id } })).items).toMatchObject([post]);
  expect((await ana.fetch(post.mediaUrls[0])).status).toBe(200);
});
