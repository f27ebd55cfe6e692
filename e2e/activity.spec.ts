import { closeAsk, openAsk, refer } from '../server/asks/testing';
import { checkScreen, expect, test } from './support';

test('the bell counts what is unread, the inbox clears it, and an item opens its subject', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  await owner.call('PUT /users/:id/follow', { params: { id: referrer.id } });
  await owner.call('POST /wallet/send', { body: { toUserId: referrer.id, coins: 5 } });
  await referrer.call('POST /me/activity/read');
  await closeAsk(owner, ask, { referralId: (await refer(referrer, ask)).id });
  const { unreadCount } = await referrer.call('GET /me/activity');

  const page = await open(referrer);
  await page.getByRole('button', { name: `Activity, ${unreadCount} unread` }).click();
  await expect(page.getByRole('button', { name: /^New:/ })).toHaveCount(unreadCount);
  await checkScreen(page, 'activity');
  await page.getByRole('button', { name: /^New:.*200 coins/ }).click();
  await expect(page).toHaveURL(/\/app\/referrals\//);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Activity', exact: true }).click();
  await expect(page.getByRole('button', { name: /200 coins/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^New:/ })).toHaveCount(0);
});

test('what happens while the app is open is pushed, and opens from its notice', async ({ demo, open }) => {
  const [ana, ben] = [await demo.signUp({ displayName: 'Ana Ruiz', coins: 100 }), await demo.signUp()];
  const page = await open(ben, '/health');
  await page.clock.install();
  const isListening = Promise.all([page.waitForResponse('**/me/push-token'), page.waitForResponse(/push-messages/)]);
  await page.goto('/app/activity');
  await isListening;
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await checkScreen(page, 'activity-empty');

  await ana.call('POST /wallet/send', { body: { toUserId: ben.id, coins: 40 } });
  await page.clock.fastForward(20_000);
  await expect(page.getByRole('status').filter({ hasText: 'Ana Ruiz' })).toContainText('40 coins');
  await expect(page.getByRole('button', { name: /^New: Ana Ruiz/ })).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Wallet' })).toHaveAttribute('aria-selected', 'true');
});
