import { readFixture } from '../server/posts/testing';
import { about, type Client } from '../server/testing/client';
import { checkScreen, expect, test } from './support';
import { cardOf, photos, pickFiles, pressPublish, startPost } from './support/compose';

const newestOf = async (user: Client, feed = 'social') => (await user.call('GET /feed', { query: { feed } })).items[0];

test('a post goes to the chosen feed with six photos at most', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const page = await open(ana);
  await startPost(page, 'Colour studies for the new office');
  await checkScreen(page, 'compose');
  await pickFiles(page, 'Add photos', await photos('tomato', 'gold', 'teal', 'navy', 'plum', 'olive', 'grey'));
  await expect(page.getByText('There was room for 6 more photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add photos' })).toBeDisabled();
  await page.getByRole('button', { name: 'Remove photo 2' }).click();
  await checkScreen(page, 'compose-photos');
  await page.getByRole('radio', { name: 'Professional' }).click();
  await page.getByRole('checkbox', { name: 'Design' }).click();
  await pressPublish(page);

  await expect(page.getByRole('button', { name: 'Open the 5 photos' })).toBeVisible();
  expect(await newestOf(ana, 'pro')).toMatchObject({ text: 'Colour studies for the new office', topics: ['Design'] });
  await page.getByRole('button', { name: 'Open the 5 photos' }).click();
  await expect(page.getByRole('img', { name: 'Photo 5 of 5' })).toHaveJSProperty('naturalWidth', 640);
});

test('what cannot be published says why, and nothing typed is lost', async ({ demo, open }) => {
  const page = await open(await demo.signUp());
  await startPost(page, '');
  await pressPublish(page);
  await expect(page.getByRole('alert')).toHaveText('Write something or add a photo.');
  await page.getByLabel('Text', { exact: true }).fill('word '.repeat(402));
  await expect(page.getByRole('alert')).toHaveText('Use at most 2,000 characters.');
  await page.getByLabel('Text', { exact: true }).fill('My holiday');

  await pickFiles(page, 'Add photos', [Buffer.alloc(11 * 1024 * 1024)]);
  await expect(page.getByText('An image can be at most 10 MB.')).toBeVisible();
  await pickFiles(page, 'Add photos', [Buffer.from('Not a photo at all')]);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await pressPublish(page);
  await expect(page.getByRole('alert')).toContainText('That is not a JPEG');
  await page.getByRole('button', { name: 'Remove photo 1' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await pressPublish(page);
  await expect(cardOf(page, 'My holiday')).toBeVisible();
  await expect(page.getByText('1 draft')).toHaveCount(0);
});

test('a clip of up to a minute is published', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const page = await open(ana);
  await startPost(page, 'Test pattern', 'Clip');
  await checkScreen(page, 'compose-clip-empty');
  await pickFiles(page, 'Add your video', [readFixture('geotagged.webm')], 'video/webm');
  await expect(page.getByRole('button', { name: 'Remove the video' })).toBeVisible();
  await checkScreen(page, 'compose-clip');
  await pressPublish(page);
  await expect(page.getByTestId('post').locator('video')).toHaveJSProperty('videoWidth', 160);
  expect(await newestOf(ana)).toMatchObject({ kind: 'clip', text: 'Test pattern' });
});

test('a group post goes to the chosen group', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const group = await ana.call('POST /groups', { body: { name: 'Book club', description: '', isPrivate: true } });
  const page = await open(ana);
  await startPost(page, 'Chapter nine on Friday', 'Group post');
  await pressPublish(page);
  await expect(page.getByRole('alert')).toHaveText('Pick a group.');
  await page.getByRole('radio', { name: 'Book club' }).click();
  await checkScreen(page, 'compose-group');
  await pressPublish(page);
  const card = cardOf(page, 'Chapter nine');
  await expect(card).toContainText('in Book club');
  await expect(card.getByRole('button', { name: 'Share' })).toHaveCount(0);
  expect((await ana.call('GET /groups/:id/posts', about(group))).items).toHaveLength(1);
});

test('a saved draft keeps its photo through a restart, and waits to be published', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const page = await open(ana);
  await startPost(page, 'Half a thought');
  await pickFiles(page, 'Add photos', await photos('teal'));
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await page.goto('/app/');

  await page.getByRole('button', { name: '1 draft' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 640);
  await page.getByLabel('Text', { exact: true }).fill('A whole thought');
  await pressPublish(page);
  await expect(page.getByText('No drafts')).toBeVisible();
  expect(await newestOf(ana)).toMatchObject({ text: 'A whole thought', media: [{ width: 640 }] });
});

test('a browser says that recording is for the phone app', async ({ demo, open }) => {
  const page = await open(await demo.signUp(), '/app/record');
  await expect(page.getByText('Record in the phone app')).toBeVisible();
  await checkScreen(page, 'record-in-browser');
});
