import { expect, test } from 'vitest';
import { closeAsk, openAsk, postAsk, refer } from '../asks/testing';
import { offerCollab, signUpBusiness } from '../collabs/testing';
import { buy, openShop } from '../market/testing';
import { publish, uploadImage } from '../posts/testing';
import type { Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();

const BROWSER = { 'user-agent': 'Mozilla/5.0 (Linux; Android 14; CUBOT P80) Chrome/130 Mobile Safari/537.36' };

const share = (user: Client, itemType: string, { id }: { id: string }) =>
  user.call('POST /share-links', { body: { itemType, itemId: id } });
const reread = (user: Client, { id }: { id: string }) => user.call('GET /share-links/:id', { params: { id } });

async function visit({ url }: { url: string }, init: RequestInit = { headers: BROWSER }) {
  const response = await fetch(url, init);
  const html = await response.text();
  const tag = (name: string) => new RegExp(`property="og:${name}" content="([^"]*)"`).exec(html)?.[1];
  return { status: response.status, html, tag };
}

test('an Ask’s page shows the need and the reward, and opens the app', async () => {
  const { ask, referrer } = await openAsk(vouch, { area: 'Oakland' });
  const link = await share(referrer, 'ask', ask);
  expect(link).toMatchObject({ itemType: 'ask', itemId: ask.id, sharerId: referrer.id, clicks: 0, conversions: 0 });
  expect(link.opens).toEqual({ type: 'ask', id: ask.id });

  const { html, tag } = await visit(link);
  expect(tag('title')).toBe('200 coins ($2.00) for a referral: Who knows a good plumber?');
  expect(tag('url')).toBe(link.url);
  for (const part of [
    'Ana Asker is asking',
    'held in escrow',
    'Oakland',
    `vouch://s/${link.id}`,
    `/app/s/${link.id}`,
  ]) {
    expect(html).toContain(part);
  }
});

test('an Ask that has ended offers no reward', async () => {
  const { ask, owner } = await openAsk(vouch);
  const link = await share(owner, 'post', ask);
  await closeAsk(owner, ask);
  const { html } = await visit(link);
  expect(html).toContain('This Ask has ended');
  expect(html).not.toContain('200 coins');
});

test('a post’s text stays text, and its picture is the preview’s', async () => {
  const author = await vouch.signUp({ displayName: '<b>Bo</b>' });
  const image = await uploadImage(author);
  const post = await publish(author, { text: '"><script>alert(1)</script>', mediaUrls: [image] });
  const { html, tag } = await visit(await share(author, 'post', post));
  expect(html).not.toMatch(/<script|<b>Bo/);
  expect(tag('image')).toBe(vouch.url + image);
  expect((await fetch(tag('image')!)).status).toBe(200);
});

test('sharing again gives the same link, and only a person’s visit counts a click', async () => {
  const author = await vouch.signUp();
  const post = await publish(author);
  const link = await share(author, 'post', post);
  await visit(link);
  await visit(link);
  await visit(link, { method: 'HEAD', headers: BROWSER });
  await visit(link, { headers: { ...BROWSER, 'sec-purpose': 'prefetch' } });
  for (const agent of ['facebookexternalhit/1.1', 'WhatsApp/2.23', 'Slackbot-LinkExpanding 1.0', 'Twitterbot/1.0']) {
    expect((await visit(link, { headers: { 'user-agent': agent } })).tag('title')).toContain('Hello');
  }
  expect(await share(author, 'post', post)).toMatchObject({ id: link.id, clicks: 2 });
});

test('acceptance check 12: another user’s order through a listing’s link counts a conversion', async () => {
  const { listing, buyer } = await openShop(vouch);
  const sharer = await vouch.signUp({ coins: 1000 });
  const link = await share(sharer, 'listing', listing);
  expect((await visit(link)).tag('title')).toBe('Walnut board, $10.00');

  await buy(sharer, listing, { shareLinkId: link.id });
  expect((await reread(sharer, link)).conversions).toBe(0);
  await buy(buyer, listing, { shareLinkId: link.id });
  expect((await reread(sharer, link)).conversions).toBe(1);
});

test('a coupon’s link leads to its listing or its shop, with the code, until it expires', async () => {
  const { listing, seller } = await openShop(vouch);
  const coupon = (body: object) => seller.call('POST /coupons', { body: { percentOff: 15, ...body } });
  const one = await share(seller, 'coupon', await coupon({ code: 'board15', listingId: listing.id }));
  const all = await share(seller, 'coupon', await coupon({ code: 'shop15' }));
  expect(one.opens).toEqual({ type: 'listing', id: listing.id, couponCode: 'BOARD15' });
  expect(all.opens).toEqual({ type: 'shop', id: seller.id, couponCode: 'SHOP15' });
  expect((await visit(all)).tag('title')).toBe('15% off everything from Oak and Ash');

  await vouch.advance(31 * 86_400);
  expect((await visit(one)).status).toBe(404);
});

test('a collaboration’s page shows its brief and its pay', async () => {
  const business = await signUpBusiness(vouch);
  const collab = await offerCollab(business);
  const link = await share(business, 'collab', collab);
  expect(link.opens).toEqual({ type: 'collab', id: collab.id });
  expect((await visit(link)).tag('title')).toMatch(/^300 coins \(\$3.00\).*oat milk/);
});

test('a private group’s post cannot be shared, and an outsider is not told that it exists', async () => {
  const [owner, outsider] = [await vouch.signUp(), await vouch.signUp()];
  const group = await owner.call('POST /groups', { body: { name: 'Street', isPrivate: true } });
  const body = { itemType: 'post', itemId: (await publish(owner, { groupId: group.id })).id };
  expect(await owner.refused('POST /share-links', { body })).toMatchObject({ status: 403, code: 'private_item' });
  expect(await outsider.refused('POST /share-links', { body })).toMatchObject({ status: 404 });
});

test('an id of another type is refused', async () => {
  const author = await vouch.signUp();
  const itemId = (await publish(author)).id;
  for (const itemType of ['ask', 'collab', 'listing', 'coupon']) {
    expect(await author.refused('POST /share-links', { body: { itemType, itemId } })).toMatchObject({ status: 404 });
  }
});

test('what is removed, paused or by a deleted account gets the page of a link that never was', async () => {
  const { listing, seller } = await openShop(vouch);
  const [author, leaver, sharer] = [await vouch.signUp(), await vouch.signUp(), await vouch.signUp()];
  const [removed, kept] = [await publish(author), await publish(author)];
  const links = [
    await share(sharer, 'post', removed),
    await share(sharer, 'listing', listing),
    await share(sharer, 'post', await publish(leaver)),
    await share(leaver, 'post', kept),
  ];
  await author.call('DELETE /posts/:id', { params: { id: removed.id } });
  await seller.call('PATCH /listings/:id', { params: { id: listing.id }, body: { status: 'paused' } });
  await leaver.call('DELETE /me', { body: { code: await leaver.freshCode('delete') } });

  const never = await visit({ url: `${vouch.url}/s/cut-short` });
  for (const link of links) {
    expect(await visit(link)).toMatchObject({ status: 404, html: never.html });
    expect(await author.refused('GET /share-links/:id/destination', { params: { id: link.id } })).toMatchObject({
      status: 404,
    });
  }
  expect(await reread(sharer, links[0])).toMatchObject({ clicks: 0, opens: null, title: '' });
});

test('whoever has a link finds where it leads, and only its sharer reads its counts', async () => {
  const { ask, owner, referrer } = await openAsk(vouch);
  const params = { id: (await share(referrer, 'ask', ask)).id };
  expect(await owner.call('GET /share-links/:id/destination', { params })).toEqual({ type: 'ask', id: ask.id });
  expect(await owner.refused('GET /share-links/:id', { params })).toMatchObject({ status: 404 });
});

test('an Ask’s preview says who asks and where, and its page shows their pay record', async () => {
  const { ask, owner, referrer } = await openAsk(vouch);
  await closeAsk(owner, ask, { referralId: (await refer(referrer, ask)).id });
  const { html, tag } = await visit(await share(owner, 'ask', await postAsk(owner, { area: 'Oakland' })));
  expect(tag('description')).toBe('Ana Asker is asking for a referral · Oakland · 200 coins ($2.00) held in escrow');
  expect(html).toContain('Paid on 1 of 1 Ask where they took a contact');
});

test('a frozen seller’s listing is off sale on its shared page too', async () => {
  const { seller, buyer, listing } = await openShop(vouch);
  const link = await share(buyer, 'listing', listing);
  const admin = await vouch.admin();
  await admin.call('POST /admin/users/:id/freeze', { params: { id: seller.id }, body: { reason: 'Fraud' } });
  expect((await visit(link)).status).toBe(404);
});
