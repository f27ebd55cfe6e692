import { closeAsk, openAsk, refer } from '../server/asks/testing';
import { signUpBusiness } from '../server/collabs/testing';
import { balanceOf } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { button } from './support/controls';

test('a business sets up its profile, sees a converted lead and rewards the referrer', async ({ demo, open }) => {
  const business = await signUpBusiness(demo);
  const { owner, referrer, ask } = await openAsk(demo);
  await closeAsk(owner, ask, { referralId: (await refer(referrer, ask, business)).id });

  const page = await open(business, '/app/dashboard');
  await expect(page.getByLabel('Conversions: 1')).toBeVisible();
  await page.getByText('Set up your business profile').click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await checkScreen(page, 'business-profile');
  await button(page, 'Save').click();
  await expect(page.getByText('Oat and Co')).toBeVisible();
  await checkScreen(page, 'dashboard');

  await button(page, 'Reward Ben Referrer').first().click();
  await page.getByLabel('Amount in coins').fill('150');
  await checkScreen(page, 'dashboard-reward');
  await button(page, 'Give reward').click();
  await expect(page.getByText('150 coins ($1.50)', { exact: true })).toBeVisible();
  expect(await balanceOf(referrer)).toBe(350);
});
