import { openAsk } from '../server/asks/testing';
import { openShop } from '../server/market/testing';
import { publish } from '../server/posts/testing';
import { checkScreen, expect, test } from './support';
import { press } from './support/controls';

test('a shared Ask shows its need and reward to a stranger, and opens after they sign up', async ({ demo, open }) => {
  const { ask, referrer } = await openAsk(demo, { area: 'Oakland', budget: 150 });
  const sharing = await open(referrer, `/app/asks/${ask.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await sharing
    .getByRole('button', { name: /^Share/ })
    .first()
    .click();
  await expect(sharing.getByText('Link copied')).toBeVisible();
  const url = await sharing.evaluate(() => navigator.clipboard.readText());

  const page = await open(null, url);
  await expect(page.getByText('Who knows a good plumber?')).toBeVisible();
  await expect(page.getByText('Reward: 200 coins ($2.00)')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute('href', /^vouch:\/\/s\//);
  await checkScreen(page, 'landing-ask');
  await page.getByRole('link', { name: 'Continue in the browser' }).click();

  await page.getByLabel('Email address').fill('new@example.com');
  await press(page, 'Send code');
  await press(page, 'Use it');
  await page.getByLabel('Name').fill('Nia New');
  await press(page, 'Continue');
  for (const topics of [
    ['Food', 'Pets', 'Cars'],
    ['Hiring', 'Legal', 'Sales'],
  ]) {
    for (const name of topics) await page.getByRole('checkbox', { name }).click();
    await press(page, 'Continue');
  }
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await press(page, 'Finish');
  await expect(page).toHaveURL(`/app/asks/${ask.id}`);
  expect(await referrer.call('GET /share-links/:id', { params: { id: url.split('/').at(-1)! } })).toMatchObject({
    clicks: 1,
  });
});

test('a shared post shows on its page, counts the click, and opens in the app', async ({ demo, open }) => {
  const [author, reader] = [await demo.signUp({ displayName: 'Ana Ruiz' }), await demo.signUp()];
  const post = await publish(author, { text: 'First tomatoes of the year' });
  const link = await author.call('POST /share-links', { body: { itemType: 'post', itemId: post.id } });
  const page = await open(reader, link.url);
  await expect(page.getByText('First tomatoes of the year')).toBeVisible();
  await checkScreen(page, 'landing-post');
  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await expect(page.getByTestId('post').filter({ visible: true })).toContainText('First tomatoes of the year');
  expect(await author.call('GET /share-links/:id', { params: { id: link.id } })).toMatchObject({ clicks: 1 });
});

test('a coupon’s link opens its listing with the code and the link that brought the buyer', async ({ demo, open }) => {
  const { seller, buyer, listing } = await openShop(demo, { description: 'Oiled end grain, 40 by 30 cm.' });
  const coupon = await seller.call('POST /coupons', {
    body: { code: 'BOARD15', percentOff: 15, listingId: listing.id },
  });
  const link = await seller.call('POST /share-links', { body: { itemType: 'coupon', itemId: coupon.id } });

  const page = await open(buyer, link.url);
  await checkScreen(page, 'landing-coupon');
  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await expect(page).toHaveURL(`/app/listings/${listing.id}?shareLinkId=${link.id}&couponCode=BOARD15`);
});

test('a link to something removed says so, on the web and in the app', async ({ demo, open }) => {
  const author = await demo.signUp();
  const post = await publish(author);
  const link = await author.call('POST /share-links', { body: { itemType: 'post', itemId: post.id } });
  await author.call('DELETE /posts/:id', { params: { id: post.id } });

  const page = await open(await demo.signUp(), link.url);
  await expect(page.getByRole('heading', { name: 'This is no longer available' })).toBeVisible();
  await page.goto(`/app/s/${link.id}`);
  await expect(page.getByRole('heading', { name: 'This is no longer available' })).toBeVisible();
  await checkScreen(page, 'shared-link-gone');
  await press(page, 'Go to Home');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
