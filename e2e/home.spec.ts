import type { Locator } from '@playwright/test';
import { postAsk } from '../server/asks/testing';
import { publish, uploadImage } from '../server/posts/testing';
import { about, Client } from '../server/testing/client';
import { checkScreen, expect, test } from './support';
import { cardOf } from './support/compose';

test('acceptance check 2: a new user on Home toggles to Professional, and sees only pro posts', async ({
  demo,
  open,
}) => {
  const author = await demo.signUp();
  await publish(author, { text: 'My beagle found the biscuits', topics: ['Pets'] });
  await publish(author, { text: 'Packing for Lisbon', topics: ['Travel'] });
  await publish(author, { text: 'Read your contract twice', feed: 'pro', topics: ['Legal'] });

  const page = await open(
    await demo.signUp({ interestsSocial: ['Pets', 'Music', 'Cars'], interestsPro: ['Sales', 'Finance', 'Legal'] }),
  );
  const cards = page.getByTestId('post');
  await expect(cards).toHaveText([/beagle/, /Pets.*Starter post/, /Music.*Starter post/, /Cars.*Starter post/]);
  await checkScreen(page, 'home-new');

  await page.getByRole('radio', { name: 'Professional' }).click();
  await expect(cards).toHaveText([
    /Read your contract/,
    /Sales.*Starter post/,
    /Finance.*Starter post/,
    /Legal.*Starter post/,
  ]);

  await page.getByRole('button', { name: 'Follow people' }).click();
  await expect(page).toHaveURL(/\/app\/follow/);
  await page.goBack();
  await page.getByRole('button', { name: 'Add interests' }).click();
  await expect(page).toHaveURL(/\/app\/interests/);
});

test('a reader views, likes, reacts to, comments on, shares and reports a post', async ({ demo, open }) => {
  const author = await demo.signUp({ displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff' });
  const post = await publish(author, { text: `${'Slow soup is the best soup. '.repeat(8)}The end.`, topics: ['Food'] });
  const stored = () => author.call('GET /posts/:id', about(post));
  const page = await open(await demo.signUp({ displayName: 'Ben Reader' }), '/app/', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const card = cardOf(page, 'Slow soup');
  await expect(card).not.toContainText('The end.');

  await card.getByRole('button', { name: 'Like, 0 likes' }).click();
  await card.getByRole('button', { name: /^React/ }).click();
  await checkScreen(page, 'home-reactions');
  await card.getByRole('radio', { name: 'Thanks' }).click();
  await expect(card.getByRole('button', { name: 'React, 1 reaction, yours is Thanks' })).toBeVisible();
  await expect.poll(stored).toMatchObject({ likeCount: 1, viewCount: 1, reactionCounts: { thanks: 1 } });

  await card.getByRole('button', { name: /^Comment/ }).click();
  await expect(card).toContainText('The end.');
  for (const text of ['Recipe, please', 'Oops']) {
    await page.getByLabel('Add a comment').fill(text);
    await page.getByRole('button', { name: 'Send comment' }).click();
    await expect(page.getByLabel('Add a comment')).toHaveValue('');
    await expect(page.getByText(text)).toBeVisible();
  }
  await checkScreen(page, 'post');
  await page.getByRole('button', { name: 'Delete your comment' }).first().click();
  await page.getByRole('button', { name: 'Delete comment' }).click();
  await expect(page.getByRole('button', { name: 'Delete your comment' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card.getByRole('button', { name: 'Comment, 1 comment' })).toBeVisible();

  await card.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toContain(`${demo.url}/s/`);

  await card.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByText('Spam').click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
});

test('six photos do not bury the comments, and open on a tap', async ({ demo, open }) => {
  const author = await demo.signUp({ displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff' });
  const post = await publish(author, { text: 'Tiles', mediaUrls: Array(6).fill(await uploadImage(author)) });
  await author.call('POST /posts/:id/comments', about(post, { text: 'The third is my favourite' }));
  const page = await open(author);
  await page.getByRole('button', { name: 'Comment, 1 comment' }).click();
  await expect(page.getByText('The third is my favourite')).toBeInViewport();
  await page.getByLabel('Add a comment').fill('A long comment wraps, so that all of it can be read before it is sent.');
  await checkScreen(page, 'post-comments');
  await page.getByRole('button', { name: 'Open the 6 photos' }).click();
  await expect(page.getByAltText('Photo 1 of 6')).toBeVisible();
});

test('a like that the server refuses is taken back, with the reason', async ({ demo, open }) => {
  const author = await demo.signUp();
  const post = await publish(author, { text: 'Here for a moment', topics: ['Food'] });
  const page = await open(await demo.signUp());
  const card = cardOf(page, 'Here for a moment');
  await expect(card).toBeVisible();
  await author.call('DELETE /posts/:id', about(post));
  await card.getByRole('button', { name: /^Like/ }).click();
  await expect(page.getByText('That post was not found.')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('an author deletes a post, and an Ask with its reward coming back', async ({ demo, open }) => {
  const ana = await demo.signUp({ coins: 1000 });
  await postAsk(ana);
  await publish(ana, { text: 'Second thoughts' });
  const page = await open(ana);
  for (const [text, action] of [
    ['Second thoughts', 'Delete post'],
    ['good plumber', 'Delete Ask'],
  ]) {
    const card = cardOf(page, text);
    await card.getByRole('button', { name: 'More options' }).click();
    await page.getByRole('button', { name: action }).click();
    await expect(page.getByText('This cannot be undone')).toBeVisible();
    await page.getByRole('button', { name: action }).click();
    await expect(card).toHaveCount(0);
  }
  expect(await ana.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
});

test('the feed loads page after page, and the bars slide away on the way down', async ({ demo, open }) => {
  const ana = await demo.signUp();
  for (let count = 1; count <= 45; count += 1) await publish(ana, { text: `Post number ${count}.` });
  const page = await open(ana);
  await page.getByText('Post number 45.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Follow people or add interests')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
  await expect(page.getByText('Post number 1.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Compose' })).not.toBeInViewport();
  await page.mouse.wheel(0, -200);
  await expect(page.getByRole('radio', { name: 'Social' })).toBeInViewport();
});

test.describe('with the sample people', () => {
  test.use({ withSamples: true });

  test('Home shows photos and a clip that plays', async ({ demo, open }) => {
    const page = await open(await new Client(demo.url).signIn('maya@demo.test'));
    await page.getByTestId('post').first().hover();
    await checkScreen(page, 'home');
    const scrollTo = (target: Locator) =>
      expect(async () => {
        if ((await target.count()) === 0) await page.mouse.wheel(0, 400);
        await target.scrollIntoViewIfNeeded({ timeout: 500 });
      }).toPass({ intervals: [0], timeout: 30_000 });

    await scrollTo(page.getByRole('button', { name: 'Open the 3 photos' }));
    await checkScreen(page, 'home-photos');
    const video = page.locator('video');
    await scrollTo(video);
    await checkScreen(page, 'home-clip');
    await page.getByRole('button', { name: 'Play the clip' }).click();
    await expect.poll(() => video.evaluate((element: any) => element.currentTime)).toBeGreaterThan(0.2);
    await expect(video).toHaveJSProperty('controls', true);
  });

  test('the creator pool is funded, whatever the day of the week', async ({ demo }) => {
    await demo.advance(1);
    const maya = await new Client(demo.url).signIn('maya@demo.test');
    expect((await maya.call('GET /earnings')).poolCoins).toBeGreaterThanOrEqual(2000);
  });
});
