import type { Page } from '@playwright/test';
import { postAsk } from '../server/asks/testing';
import { publish } from '../server/posts/testing';
import { about, type Client } from '../server/testing/client';
import { checkScreen, expect, test } from './support';
import { cardOf, photos, pickFiles, pressPublish, startPost } from './support/compose';
import { intercept } from './support/network';

const postsOf = async (user: Client) => (await user.call('GET /users/:id/posts', about(user))).items;
const banner = (page: Page) => page.getByText('You’re offline');

/** The app's own files still load, as they do on a phone. Gives the way back. */
async function cutOffServer(page: Page) {
  const isCall = ({ pathname, protocol }: URL) => protocol === 'http:' && !pathname.startsWith('/app');
  await intercept(page, isCall, (route) => route.abort());
  return () => page.unroute(isCall);
}

test('acceptance check 10: a post written offline is saved as a draft, and publishes once on reconnect', async ({
  demo,
  open,
}) => {
  const ana = await demo.signUp();
  const page = await open(ana);
  await expect(page.getByTestId('post').first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();

  await startPost(page, 'Written in a tunnel');
  await pressPublish(page);
  await expect(page.getByRole('button', { name: '1 draft' })).toContainText('Waiting for a connection');
  await checkScreen(page, 'home-offline');
  expect(await postsOf(ana)).toEqual([]);

  await page.context().setOffline(false);
  await expect(cardOf(page, 'Written in a tunnel')).toBeVisible();
  await expect(page.getByRole('button', { name: '1 draft' })).toHaveCount(0);
  expect(await postsOf(ana)).toHaveLength(1);
});

test('with the server unreachable, the feed and a draft with its photos outlast a restart', async ({ demo, open }) => {
  const ana = await demo.signUp();
  await publish(ana, { text: 'Seen before the outage' });
  const page = await open(ana);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Seen before the outage');
  const reconnect = await cutOffServer(page);
  await startPost(page, 'Two photos from the ferry');
  await pickFiles(page, 'Add photos', await photos('teal', 'gold'));
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await pressPublish(page);
  await expect(page.getByRole('button', { name: '1 draft' })).toBeVisible();

  await page.goto('/app/');
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText('Seen before the outage')).toBeVisible();
  await reconnect();
  await expect(page.getByRole('button', { name: 'Open the 2 photos' })).toBeVisible();
  expect(await postsOf(ana)).toHaveLength(2);
});

test('a post whose answer was lost is not published twice', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const page = await open(ana);
  await intercept(page, '**/posts', (route) => route.fetch().then(() => route.abort()));
  await startPost(page, 'Only once');
  await pressPublish(page);
  await expect(page.getByRole('button', { name: '1 draft' })).toBeVisible();
  await page.goto('/app/');
  const drafts = page.getByRole('button', { name: '1 draft' });
  await expect(drafts).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(drafts).toHaveCount(0);
  expect(await postsOf(ana)).toMatchObject([{ text: 'Only once' }]);
});

test('an Ask with a reward waits for one tap, and a draft that is refused stays with the reason', async ({
  demo,
  open,
}) => {
  const [owner, ana] = [await demo.signUp(), await demo.signUp({ coins: 1000 })];
  const group = await owner.call('POST /groups', { body: { name: 'Riders', description: '', isPrivate: false } });
  await ana.call('POST /groups/:id/join', about(group));
  const page = await open(ana);
  await startPost(page, 'See you on Sunday', 'Group post');
  await page.getByRole('radio', { name: 'Riders' }).click();
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await pressPublish(page);

  await startPost(page, 'Who knows a good plumber?', 'Ask');
  await page.getByRole('radio', { name: 'Home & repairs' }).click();
  await page.getByLabel('Reward in coins').fill('200');
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeDisabled();
  await checkScreen(page, 'compose-ask-offline');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: '2 drafts' }).click();

  await ana.call('POST /groups/:id/leave', about(group));
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Join this group to post in it.');
  await checkScreen(page, 'drafts');
  expect(await ana.call('GET /wallet')).toMatchObject({ balance: 1000 });

  await page.getByTestId('draft').filter({ hasText: 'plumber' }).getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByTestId('draft')).toHaveText([/See you on Sunday/]);
  expect(await ana.call('GET /wallet')).toMatchObject({ balance: 800, escrow: 200 });
});

test('a long post or Ask in the cached feed can be read to its end', async ({ demo, open }) => {
  const ana = await demo.signUp({ coins: 500 });
  const middle = 'and on '.repeat(30);
  await publish(ana, { text: `A post goes on ${middle}to its end.` });
  await postAsk(ana, { text: `An Ask goes on ${middle}to its end.` });
  const page = await open(ana);
  await expect(cardOf(page, 'A post goes on')).toBeVisible();
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  for (const start of ['An Ask goes on', 'A post goes on']) {
    await cardOf(page, start).getByText(start).click();
    await expect(cardOf(page, start)).toContainText('to its end.');
    await checkScreen(page, 'post-offline');
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('a saved feed that cannot be refreshed says so at its top', async ({ demo, open }) => {
  const ana = await demo.signUp();
  for (let count = 0; count < 10; count += 1) await publish(ana, { text: 'Old news' });
  const page = await open(ana);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Old news');
  await intercept(page, '**/feed?*', (route) => route.fulfill({ status: 500 }));
  await publish(ana, { text: 'Fresh news' });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport();
  await checkScreen(page, 'home-stale');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(cardOf(page, 'Fresh news')).toBeVisible();
});
