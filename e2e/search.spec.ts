import { follow } from '../server/accounts/testing';
import { offerCollab } from '../server/collabs/testing';
import { list } from '../server/market/testing';
import { publish } from '../server/posts/testing';
import { checkScreen, expect, test } from './support';

test('acceptance check 11: a search for “plumber” puts the listing that a followed user reviewed first, with a badge', async ({
  demo,
  open,
}) => {
  const [ana, friend] = [await demo.signUp(), await demo.signUp({ displayName: 'Daniel Reyes' })];
  const listings = [];
  for (const displayName of ['Able Pipes', 'Brightside', 'City Drains']) {
    const seller = await demo.signUp({ displayName, type: 'business' });
    listings.push(await list(seller, { type: 'service', title: 'Plumber, first hour', priceCents: 8500 }));
  }
  const x = listings[1];
  await follow(ana, friend);
  await friend.call('POST /reviews', {
    body: {
      targetType: 'listing',
      targetId: x.id,
      rating: 5,
      text: 'Came the same day and left the kitchen spotless.',
    },
  });

  const page = await open(ana, '/app/search');
  await page.getByRole('searchbox').fill('plumber');
  const results = page.getByTestId('search-result');
  await expect(results).toHaveCount(3);
  await expect(results.first()).toContainText(/Brightside.*1 connection reviewed.*Daniel Reyes.*Came the same day/);
  await expect(page.getByText('connection reviewed')).toHaveCount(1);
  await checkScreen(page, 'search-reviewed');
  await results.first().click();
  await expect(page).toHaveURL(new RegExp(`listings/${x.id}`));
});

test('each filter narrows the results, and each result opens its item', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const person = await demo.signUp({ displayName: 'Cécile Café' });
  const shop = await demo.signUp({ displayName: 'Café Ember', type: 'business' });
  await follow(ana, person);
  const paths = {
    People: `users/${person.id}`,
    Posts: `posts/${(await publish(person, { text: 'The best café in town has no sign on its door.' })).id}`,
    Products: `listings/${(await list(shop, { title: 'Café blend, 250 g' })).id}`,
    Services: `listings/${(await list(shop, { type: 'service', title: 'Café catering' })).id}`,
    Businesses: `users/${shop.id}`,
  };

  const page = await open(ana, '/app/search');
  const results = page.getByTestId('search-result');
  await expect(page.getByText('Find what your network trusts')).toBeVisible();
  const placeholderColour = `getComputedStyle(document.querySelector('[role=searchbox]'), '::placeholder').color`;
  expect(await page.evaluate(placeholderColour)).toBe('rgb(75, 85, 99)');
  await checkScreen(page, 'search-start');
  await page.getByRole('searchbox').fill('CAFE');
  await expect(results).toHaveCount(5);
  await checkScreen(page, 'search-all');
  for (const [filter, path] of Object.entries(paths)) {
    await page.getByRole('radio', { name: filter }).click();
    await expect(results).toHaveCount(1);
    await results.click();
    await expect(page).toHaveURL(new RegExp(path));
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No businesses for “xylophone”')).toBeVisible();
  await checkScreen(page, 'search-empty');
});

test('a collaboration that is found opens where a creator can apply', async ({ demo, open }) => {
  await offerCollab(await demo.signUp({ type: 'business', coins: 5000 }), { brief: 'Film our kombucha' });
  const page = await open(await demo.signUp(), '/app/search');
  await page.getByRole('searchbox').fill('kombucha');
  await page.getByTestId('search-result').click();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeVisible();
});
