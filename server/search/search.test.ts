import { expect, test } from 'vitest';
import { follow, idsOf, requestDeletion } from '../accounts/testing';
import { publish } from '../posts/testing';
import { about, type Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const people = (count: number) => Promise.all(Array.from({ length: count }, () => vouch.signUp()));

const search = async (user: Client, q: string, type?: string) =>
  (await user.call('GET /search', { query: { q, type } })).items;
const found = (user: Client, q: string, type?: string) => idsOf(user, 'GET /search', { query: { q, type } });

function list(seller: Client, title: string, fields: object = {}) {
  return seller.call('POST /listings', {
    body: { type: 'service', title, priceCents: 5000, acceptsCoins: true, ...fields },
  });
}

function review(
  author: Client,
  { id }: { id: string },
  rating = 5,
  text = 'Came the same day',
  targetType = 'listing',
) {
  return author.call('POST /reviews', { body: { targetType, targetId: id, rating, text } });
}

test('acceptance check 11: a listing that a followed user reviewed ranks above its equals, with a network badge', async () => {
  const [ana, friend, stranger, seller] = await people(4);
  const [older, x, newer] = [
    await list(seller, 'Plumber'),
    await list(seller, 'Plumber'),
    await list(seller, 'Plumber'),
  ];
  await follow(ana, friend);
  await review(friend, x);
  await review(stranger, older);

  expect(await search(ana, 'plumber', 'services')).toMatchObject([
    {
      type: 'services',
      id: x.id,
      title: 'Plumber',
      networkReviewCount: 1,
      networkReview: { author: { id: friend.id }, rating: 5, text: 'Came the same day' },
    },
    { id: newer.id, networkReviewCount: 0, networkReview: null },
    { id: older.id, networkReviewCount: 0, networkReview: null },
  ]);
});

test('a business profile is not found once its owner is a member again', async () => {
  const [ana, owner] = [await vouch.signUp(), await vouch.signUp({ type: 'business' })];
  await owner.call('PUT /me/business', { body: { name: 'Quillfeather Gutters', category: 'Home & repairs' } });
  expect(await found(ana, 'quillfeather')).toEqual([owner.id]);
  await owner.call('PATCH /me', { body: { type: 'member' } });
  expect(await found(ana, 'quillfeather')).toEqual([]);
});

test('one hop raises more than two, and three not at all', async () => {
  const [ana, first, second, third, seller] = await people(5);
  await Promise.all([follow(ana, first), follow(first, second), follow(second, third), follow(first, ana)]);
  const offers = [];
  for (const [reviewer, rating] of [[first, 1], [second, 5], [], [third, 5], [ana, 5]] as [Client?, number?][]) {
    offers.push(await list(seller, 'Roofer'));
    if (reviewer) await review(reviewer, offers.at(-1), rating);
  }
  const [byFirst, bySecond, ...plain] = offers.map(({ id }) => id);
  expect(await found(ana, 'roofer')).toEqual([byFirst, bySecond, ...plain.reverse()]);
});

test('likes from the network raise a post, and so do interests shared with its author', async () => {
  const [ana, twin, stranger] = await people(3);
  const other = await vouch.signUp({
    interestsSocial: ['Pets', 'Cars', 'Music'],
    interestsPro: ['Legal', 'Sales', 'Trades'],
  });
  await Promise.all([follow(ana, twin), follow(ana, other)]);
  const ids = [];
  for (const author of [stranger, twin, other, stranger]) ids.push((await publish(author, { text: 'Kumquat jam' })).id);
  await twin.call('PUT /posts/:id/like', about({ id: ids[0] }));
  expect(await found(ana, 'kumquat')).toEqual(ids);
  expect((await search(ana, 'kumquat'))[0]).toMatchObject({ networkLikeCount: 1, networkReviewCount: 0 });
});

test('each filter finds its own kind, Asks are under posts, and no filter finds them all', async () => {
  const ana = await vouch.signUp({ displayName: 'Zoë Quillfeather' });
  const shop = await vouch.signUp({ displayName: 'Quill & Ink', type: 'business' });
  const body = { text: 'Who sharpens quills?', feed: 'social', category: 'Other', isJob: false, rewardCoins: 0 };
  const expected = {
    people: ana.id,
    businesses: shop.id,
    posts: (await ana.call('POST /asks', { body })).postId,
    products: (await list(shop, 'Goose quill', { type: 'product' })).id,
    services: (await list(shop, 'Lettering', { description: 'With a quill' })).id,
  };
  for (const [type, id] of Object.entries(expected))
    expect(await search(ana, ' QUÍL ', type)).toMatchObject([{ type, id }]);
  expect((await found(ana, 'quil')).sort()).toEqual(Object.values(expected).sort());
  expect(await found(ana, 'zoe quill')).toEqual([ana.id]);
});

test('a title beats a description, a whole word beats a longer one, and a handle beats all', async () => {
  const [ana, seller] = await people(2);
  const offers = [
    await list(seller, 'Tile'),
    await list(seller, 'Tiler'),
    await list(seller, 'Floors', { description: 'Tile' }),
  ];
  expect(await found(ana, 'tile', 'services')).toEqual(offers.map(({ id }) => id));

  const namesake = await vouch.signUp({ displayName: 'Wren Wren' });
  await follow(ana, namesake);
  await seller.call('PATCH /me', { body: { handle: 'wren' } });
  expect(await idsOf(ana, 'GET /people', { query: { q: '@Wren' } })).toEqual([seller.id, namesake.id]);
  expect(await idsOf(ana, 'GET /people')).toEqual([namesake.id]);
  expect(await idsOf(seller, 'GET /people', { query: { q: 'wren' } })).toEqual([namesake.id]);
});

test('what is blocked, deleted or off sale is not found, and gives no badge', async () => {
  const [ana, friend, viaFriend, seller] = await people(4);
  const [blocked, leaver, frozen] = await Promise.all([1, 2, 3].map(() => vouch.signUp({ displayName: 'Yarrow' })));
  const kept = await list(seller, 'Yarrow tea');
  for (const hidden of [blocked, leaver]) {
    await Promise.all([
      list(hidden, 'Yarrow'),
      publish(hidden, { text: 'Yarrow' }),
      review(hidden, kept),
      follow(friend, hidden),
    ]);
  }
  await Promise.all([
    follow(ana, friend),
    follow(ana, leaver),
    follow(leaver, viaFriend),
    review(viaFriend, kept),
    list(frozen, 'Yarrow'),
  ]);
  await ana.call('DELETE /posts/:id', about(await publish(ana, { text: 'Yarrow' })));
  await blocked.call('PUT /users/:id/block', about(ana));
  await requestDeletion(leaver);
  await (await vouch.admin()).call('POST /admin/users/:id/freeze', { ...about(frozen), body: { reason: 'Spam' } });

  expect(await search(ana, 'yarrow')).toMatchObject([{ id: frozen.id }, { id: kept.id, networkReviewCount: 0 }]);
});

test('pages have no repeats or gaps while new posts arrive', async () => {
  const [ana, friend] = await people(2);
  await follow(ana, friend);
  const ids = [];
  for (let index = 0; index < 30; index++)
    ids.push((await publish(index % 3 ? ana : friend, { text: 'Gooseberry' })).id);
  const first = await ana.call('GET /search', { query: { q: 'gooseberry' } });
  await publish(friend, { text: 'Gooseberry' });
  const second = await ana.call('GET /search', { query: { q: 'gooseberry', cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
});

test('a word too common to read whole still puts the network’s results first, however old', async () => {
  const [ana, friend, stranger] = await people(3);
  await follow(ana, friend);
  const [liked, written] = [
    await publish(stranger, { text: 'Everywhere' }),
    await publish(friend, { text: 'Everywhere' }),
  ];
  const rare = await publish(stranger, { text: 'Everywhere a needle' });
  await friend.call('PUT /posts/:id/like', about(liked));
  await vouch.query(`
    insert into posts (id, author_id, kind, feed, text, created_at)
    select ('ffffffff' || lpad(to_hex(n), 24, '0'))::uuid, '${stranger.id}', 'post', 'social', 'Everywhere', '2020-01-01'
    from generate_series(1, 400) as n`);
  expect((await search(ana, 'everywhere')).slice(0, 2)).toMatchObject([{ id: liked.id }, { id: written.id }]);
  expect(await found(ana, 'everywhere needle')).toEqual([rare.id]);
});

test('repeating a word does not outbid a review from the network', async () => {
  const [ana, friend, seller] = await people(3);
  const honest = await list(seller, 'Glazier');
  await list(seller, 'Glazier glazier glaziers', { description: 'glazier glazierly '.repeat(20) });
  await follow(ana, friend);
  await review(friend, honest, 3);
  expect((await found(ana, 'glazier'))[0]).toBe(honest.id);
});

test('a business is also found by the name and category of its business profile', async () => {
  const shop = await vouch.signUp({ displayName: 'Jo Baker', type: 'business' });
  await vouch.query(`
    insert into business_profiles (user_id, name, category) values ('${shop.id}', 'Baker’s Dozen', 'Food')
    on conflict (user_id) do update set name = excluded.name, category = excluded.category`);
  for (const q of ['dozen food', 'baker']) {
    expect(await search(shop, q, 'businesses')).toMatchObject([{ id: shop.id, title: 'Baker’s Dozen', about: 'Food' }]);
  }
});

test('a search with no words finds nothing, and a bad type, cursor or length is refused with the cause', async () => {
  const [ana] = await people(1);
  for (const q of ['', '  ', "&|!:*'\\%_"]) expect(await search(ana, q)).toEqual([]);
  for (const [query, cause] of [
    [{ q: 'a', type: 'cats' }, /one of people/],
    [{ q: 'a', cursor: 'x' }, /cursor/],
    [{ q: 'a'.repeat(201) }, /at most 200/],
  ] as const) {
    expect((await ana.refused('GET /search', { query })).message).toMatch(cause);
  }
});
