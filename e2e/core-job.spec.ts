import type { Page } from '@playwright/test';
import { TEST_PIN } from '../server/testing/client';
import { expect, test } from './support';
import { fill, press, sees } from './support/controls';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const hasBalance = (page: Page, balance: string) =>
  expect(page.getByRole('group', { name: /^Balance/ })).toHaveAccessibleName(`Balance: ${balance}`);

async function signUp(page: Page, email: string, name: string) {
  await fill(page, 'Email address', email);
  await press(page, 'Send code');
  await press(page, 'Use it');
  await fill(page, 'Name', name);
  for (const topics of [
    ['Home & repairs', 'Food', 'Pets'],
    ['Hiring', 'Legal', 'Trades'],
  ]) {
    await press(page, 'Continue');
    for (const topic of topics) await page.getByRole('checkbox', { name: topic }).click();
  }
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await press(page, 'Finish');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return page;
}

// The fixtures also fail this test if any page asks another host for anything, or if the books end up wrong.
test('a 600-coin Ask finds a plumber, its reward is cashed out and paid, and all of it outlasts a restart', async ({
  demo,
  open,
}) => {
  const ana = await signUp(await open(null, '/'), 'ana@example.com', 'Ana Ruiz');
  const ben = await signUp(await open(null, '/'), 'ben@example.com', 'Ben Carter');
  const admin = await signUp(await open(null, '/'), 'admin@demo.test', 'Olive Park');

  await test.step('Ana adds coins and posts an Ask', async () => {
    await openTab(ana, 'Wallet');
    await press(ana, 'Add coins');
    await press(ana, 'Add 1,000 play coins');
    await hasBalance(ana, '1,000 coins ($10.00)');
    await openTab(ana, 'Home');
    await press(ana, 'Post an Ask');
    await fill(ana, 'Text', 'Who can fix a leak under the bath?');
    await ana.getByRole('radio', { name: 'Home & repairs' }).click();
    await fill(ana, 'Reward in coins', '600');
    await press(ana, 'Publish');
    await sees(ana, /^\$6\.00, held in escrow until/);
  });

  await test.step('Ben finds it in his feed and refers a plumber', async () => {
    await ben.reload();
    await press(ben, /^Refer: 600 coins/);
    await press(ben, 'Refer someone');
    await fill(ben, 'Their name', 'Pat Novak');
    await fill(ben, 'Phone or email', '(415) 555-2671');
    await fill(ben, 'Why you vouch for them', 'He fixed ours in a day.');
    await ben.getByRole('checkbox').click();
    await press(ben, 'Send referral');
    await sees(ben, 'Waiting for the asker to decide.');
  });

  await test.step('Ana takes the contact and closes the Ask', async () => {
    await ana.reload();
    await press(ana, 'Accept Pat Novak');
    await sees(ana, '+1 415 555 2671');
    await press(ana, 'Close Ask');
    await press(ana, 'Close and pay');
    await press(ana, 'Pay 600 coins');
    await sees(ana, 'You paid 600 coins ($6.00) to Ben Carter.');
  });

  await test.step('Ben sets a PIN, links a bank and cashes out', async () => {
    await ben.goto('/app/wallet');
    await hasBalance(ben, '600 coins ($6.00)');
    await press(ben, 'Cash out');
    await fill(ben, 'Coins', '600');
    await press(ben, 'Cash out');
    await press(ben, 'Set a PIN');
    await fill(ben, 'New PIN', TEST_PIN);
    await fill(ben, 'Repeat it', TEST_PIN);
    await press(ben, 'Continue');
    await press(ben, 'Use it');
    await press(ben, 'Set PIN');
    await fill(ben, 'Account holder', 'Ben Carter');
    await fill(ben, 'Routing number', '021000021');
    await fill(ben, 'Account number', '000123456789');
    await press(ben, 'Link account');
    await fill(ben, 'PIN', TEST_PIN);
    await expect(ben.getByRole('button', { name: /Bank account •••• 6789/ })).toBeVisible();
    await press(ben, 'Cash out');
    await press(ben, 'Request cashout');
    await fill(ben, 'PIN', TEST_PIN);
    await sees(ben, /^Expected by/);
  });

  await test.step('the admin approves the cashout and marks it paid', async () => {
    const select = () => admin.getByRole('checkbox', { name: 'Select $6.00 for Ben Carter' }).click();
    await openTab(admin, 'Profile');
    await press(admin, /^Admin/);
    await press(admin, /^Cashouts/);
    await select();
    await press(admin, 'Approve');
    await press(admin, 'Approve $6.00');
    await sees(admin, 'No requested cashouts');
    await admin.getByRole('radio', { name: 'Approved' }).click();
    await select();
    await press(admin, 'Mark paid');
    await admin.getByRole('textbox', { name: 'Bank’s reference' }).fill('ACH 40417');
    await press(admin, 'Record the payment');
    await sees(admin, 'No approved cashouts');
  });

  await test.step('all of it is there after a restart', async () => {
    await demo.stop();
    await demo.start();
    await ben.reload();
    await sees(ben, 'Bank reference: ACH 40417');
    await ben.goto('/app/my-referrals');
    await sees(ben, 'Your referral was chosen. You earned 600 coins ($6.00).');
    await ana.reload();
    await sees(ana, 'Paid on 1 of 1 Ask where they took a contact');
    await ana.goto('/app/wallet');
    await hasBalance(ana, '400 coins ($4.00)');
    expect(await demo.books()).toMatchObject({
      receivedCoins: 1000,
      paidOutCoins: 600,
      balanceCoins: 400,
      escrowCoins: 0,
    });
  });
});
