import { follow } from '../server/accounts/testing';
import { list } from '../server/market/testing';
import { blankImage, publish } from '../server/posts/testing';
import { about, Client } from '../server/testing/client';
import { checkScreen, expect, test } from './support';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstone';

test('the Profile tab shows the score, posts and clips, and edits the profile and the interests', async ({
  demo,
  open,
}) => {
  const ana = await demo.signUp({ displayName: 'Ana Ruiz' });
  const asker = await demo.signUp({ displayName: 'Taken' });
  const ask = await asker.call('POST /asks', {
    body: { text: 'A roofer?', feed: 'social', category: 'Other', isJob: false, rewardCoins: 0 },
  });
  const referral = await ana.call('POST /asks/:id/referrals', {
    params: { id: ask.postId },
    body: { refereeContact: 'roofer@example.com', refereeName: 'Rae', note: 'Did mine.' },
  });
  await asker.call('POST /asks/:id/close', { params: { id: ask.postId }, body: { referralId: referral.id } });
  await publish(ana, { text: 'First tomatoes of the year' });

  const page = await open(ana, '/app/profile');
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await expect(page.getByText('1 of 1 converted, for 1 asker')).toBeVisible();
  await expect(page.getByRole('img', { name: '20 out of 100' })).toBeVisible();
  await expect(button(/Business dashboard|Admin/)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Clips' }).click();
  await expect(page.getByText('No clips yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Posts' }).click();
  await expect(page.getByText('First tomatoes of the year')).toBeVisible();
  await checkScreen(page, 'profile-posts');

  await button('Edit').click();
  const chooser = page.waitForEvent('filechooser');
  await button('Add a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await blankImage().png().toBuffer() });
  await expect(button('Change photo')).toBeVisible();
  await page.getByLabel('Handle').fill('@Taken');
  await page.getByLabel('Bio').fill('Grows things.');
  await page.getByRole('radio', { name: 'Business' }).click();
  await button('Save').click();
  await expect(page.getByText('Someone else has that handle.')).toBeVisible();
  await checkScreen(page, 'profile-edit');
  await page.getByLabel('Handle').fill('ana.r');
  await button('Save').click();
  await expect(button(/Business dashboard/)).toBeVisible();
  expect(await ana.call('GET /me')).toMatchObject({
    handle: 'ana.r',
    bio: 'Grows things.',
    avatarUrl: expect.any(String),
  });

  await button(/Social interests/).click();
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await expect(button('Save')).toBeDisabled();
  await checkScreen(page, 'interests');
  await page.getByRole('checkbox', { name: 'Pets' }).click();
  await button('Save').click();
  await expect(button(/Home & repairs, Travel, Pets/)).toBeVisible();
});

test('someone else’s profile is followed, reviewed, reported, blocked and unblocked', async ({ demo, open }) => {
  const ana = await demo.signUp({ displayName: 'Ana Ruiz' });
  const max = await demo.signUp({ displayName: LONG_NAME });
  await follow(max, ana);
  const page = await open(ana, '/app/follow');
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await expect(button(`Follow ${LONG_NAME}`)).toBeVisible();
  await checkScreen(page, 'follow-people');
  await button(`Follow ${LONG_NAME}`).click();
  await button(`Following ${LONG_NAME}`).click();
  await page.getByRole('searchbox').fill('maxi');
  await button(/Follows you/).click();
  await expect(button('Send coins')).toBeEnabled();
  await button(`Follow ${LONG_NAME}`).click();
  await expect(page.getByText('You follow each other')).toBeVisible();
  await checkScreen(page, 'profile-long-name');
  await button(/^1 Follower/).click();
  await expect(button(/Ana Ruiz/)).toBeVisible();
  await checkScreen(page, 'followers');
  await button('Back').click();

  await page.getByRole('radio', { name: 'Reviews' }).click();
  await button('Write a review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('Sent me a fine roofer.');
  await button('Post review').click();
  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await checkScreen(page, 'profile-reviews');

  await button('More').click();
  await button('Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button('Send report').click();
  await expect(page.getByText('Report sent.')).toBeVisible();
  await button('More').click();
  await button('Block').click();
  await page
    .getByRole('dialog', { name: /^Block Max/ })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText('Nobody matches')).toBeVisible();

  await page.goto('/app/settings/blocked');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await checkScreen(page, 'blocked');
  await button(/^Unblock/).click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
  expect(await ana.call('GET /users/:id', about(max))).toMatchObject({ isFollowed: false, followerCount: 0 });
});

test('Settings changes the sign-in contact with two codes, and signs out everywhere', async ({ demo, open }) => {
  const ana = await demo.signUp({ contact: 'ana@example.com' });
  const page = await open(ana, '/app/settings');
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await expect(button(/Delete account/)).toBeVisible();
  await checkScreen(page, 'settings');

  await button(/Sign-in contact/).click();
  await page.getByLabel('New email or phone').fill('415.555.2671');
  await checkScreen(page, 'change-contact');
  await button('Send codes').click();
  await expect(page.getByText('Sent to +14155552671')).toBeVisible();
  const newCode = await ana.latestCode('+14155552671');
  await page.getByLabel('Code for the present contact').fill(await ana.latestCode());
  await page.getByLabel('Code for the new contact').fill(newCode === '000000' ? '111111' : '000000');
  await button('Change contact').click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await checkScreen(page, 'change-contact-codes');
  await page.getByLabel('Code for the new contact').fill(newCode);
  await button('Change contact').click();
  await expect(button(/Sign-in contact \+14155552671/)).toBeVisible();

  await button('Sign out everywhere').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(button('Send code')).toBeVisible();
  expect((await ana.attempt('GET /me')).status).toBe(401);
});

test('offline, the Profile tab still leads to Drafts and Settings', async ({ demo, open }) => {
  const page = await open(await demo.signUp({ displayName: 'Ana Ruiz' }));
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await page.getByRole('button', { name: 'Drafts' }).click();
  await expect(page.getByRole('heading', { name: 'Drafts', exact: true })).toBeVisible();
});

test.describe('with the demo’s samples', () => {
  test.use({ withSamples: true });

  test('the Profile tab leads on by role, and a business’s profile to its shop', async ({ demo, open }) => {
    const signIn = (name: string) => new Client(demo.url).signIn(`${name}@demo.test`);
    const [maya, plumbers] = [await signIn('maya'), await signIn('brightside')];
    for (const [user, link] of [
      [maya, 'My Asks'],
      [plumbers, 'Business dashboard'],
      [await demo.admin(), 'Admin'],
    ] as const) {
      const page = await open(user, '/app/profile');
      await expect(page.getByRole('button', { name: /^\d+ Following/ })).toBeVisible();
      await checkScreen(page, `profile-with-${link}`);
      await page.getByRole('button', { name: link }).click();
      await expect(page).toHaveURL(/my-asks|dashboard|admin/);
    }
    await list(plumbers);
    const page = await open(maya, `/app/users/${plumbers.id}`);
    await expect(page.getByText('Followed by 1 person you follow')).toBeVisible();
    await checkScreen(page, 'profile-of-a-business');
    await page.getByRole('button', { name: 'Products and services' }).click();
    await expect(page).toHaveURL(new RegExp(`shop.*${plumbers.id}`));
  });
});
