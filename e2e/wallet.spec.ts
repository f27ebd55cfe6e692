import type { Page } from '@playwright/test';
import { postAsk } from '../server/asks/testing';
import { offerCollab } from '../server/collabs/testing';
import { TEST_PIN } from '../server/testing/client';
import { cashOut, setPin, signUpWithBank } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { fill, press } from './support/controls';
import { intercept, loseNextReply } from './support/network';

const balance = (page: Page) => page.getByRole('group', { name: /^Balance/ });

test('the wallet shows where every coin is, and is read-only offline, also after a reload', async ({ demo, open }) => {
  const user = await signUpWithBank(demo, 12_500);
  const friend = await demo.signUp({
    displayName: 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh',
    coins: 900,
  });
  await friend.call('POST /wallet/send', { body: { toUserId: user.id, coins: 350 } });
  await postAsk(user, { text: 'Who can fix a boiler that knocks all night?', rewardCoins: 200 });
  await user.call('POST /cashouts/:id/cancel', { params: await cashOut(user, 900) });
  await cashOut(user, 600);

  const page = await open(user, '/app/wallet');
  await expect(balance(page)).toHaveAccessibleName('Balance: 12,650 coins ($126.50)');
  await expect(page.getByRole('group', { name: 'Available: 12,050 coins' })).toBeVisible();
  await checkScreen(page, 'wallet');
  await press(page, 'In escrow: 200 coins');
  await expect(page.getByRole('button', { name: /^Who can fix a boiler/ })).toBeVisible();
  await checkScreen(page, 'escrow');
  await press(page, 'Back');
  await press(page, /^Cashout, −900 coins.*Returned/);
  await expect(page.getByText('The coins are back in your wallet.')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Cashouts');
  await expect(page.getByRole('button', { name: /^Requested, 600 coins/ })).toBeVisible();
  await checkScreen(page, 'cashouts');
  await press(page, 'Back');

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('12650');
  await intercept(
    page,
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(balance(page)).toHaveAccessibleName(/^Balance as of .+: 12,650 coins/);
  await expect(page.getByText('You’re offline. Money actions are paused.')).toBeVisible();
  for (const name of ['Add coins', 'Send', 'Cash out', 'Link bank']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeDisabled();
  }
  await checkScreen(page, 'wallet-offline');
});

test('a collaboration’s budget is listed in escrow, and opens it', async ({ demo, open }) => {
  const business = await demo.signUp({ type: 'business', coins: 99_999_999 });
  await offerCollab(business, { brief: 'Film our bakery at dawn', budgetCoins: 12_345_678 });
  const page = await open(business, '/app/wallet');
  await expect(balance(page)).toHaveAccessibleName('Balance: 87,654,321 coins ($876,543.21)');
  await checkScreen(page, 'wallet-large');
  await press(page, 'In escrow: 12,345,678 coins');
  await checkScreen(page, 'escrow-budget');
  await press(page, /^Film our bakery at dawn, 12,345,678 coins.*Collaboration budget/);
  await expect(page).toHaveURL(/collab/);
});

test('a slow wallet shows its outline, and a failed one offers Retry', async ({ demo, open }) => {
  const page = await open(await demo.signUp({ coins: 700 }), '/health');
  const isWallet = ({ pathname }: URL) => pathname === '/wallet';
  await intercept(page, isWallet, () => undefined);
  await page.goto('/app/wallet');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(3);
  await checkScreen(page, 'wallet-loading');

  await intercept(page, isWallet, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText('This did not load')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.unroute(isWallet);
  await press(page, 'Retry');
  await expect(balance(page)).toHaveAccessibleName('Balance: 700 coins ($7.00)');
});

test('a Send whose reply is dropped is retried after a reload, and debits once', async ({ demo, open }) => {
  const user = await demo.signUp({ coins: 1500 });
  await setPin(user);
  const friend = await demo.signUp({ displayName: 'Bo Lindgren' });
  const page = await open(user, '/app/wallet');
  await intercept(page, '**/wallet/send', async (route) => {
    const response = await route.fetch();
    await (response.ok() ? route.abort() : route.fulfill({ response }));
  });

  await press(page, 'Send');
  await fill(page, 'Search by name or handle', 'lindg');
  await press(page, /Bo Lindgren/);
  await fill(page, 'Coins', '99,99');
  await press(page, 'Review');
  await expect(page.getByText('Coins are whole numbers.')).toBeVisible();
  await fill(page, 'Coins', '1 000');
  await checkScreen(page, 'send');
  await press(page, 'Review');
  await expect(page.getByRole('dialog')).toContainText(/1,000 coins.*\$10\.00.*Bo Lindgren.*@/);
  await checkScreen(page, 'send-review');
  await press(page, 'Send');
  await fill(page, 'PIN', '000000');
  await expect(page.getByText('That PIN is wrong. 4 tries left.')).toBeVisible();
  await checkScreen(page, 'pin-sheet');
  await page.keyboard.type(TEST_PIN);
  await expect(page.getByText('We could not confirm the result.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(TEST_PIN);

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Sending 1,000 coins ($10.00) to Bo Lindgren')).toBeVisible();
  await checkScreen(page, 'send-unresolved');
  await press(page, 'Retry');
  await expect(page.getByText('Confirmed. It happened once.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  expect((await user.call('GET /wallet')).transactions.map(({ amount }) => amount)).toEqual([-1000, 1500]);
  expect((await friend.call('GET /wallet')).balance).toBe(1000);
});

test('a Send that never reached the server goes through on Retry, with the PIN', async ({ demo, open }) => {
  const user = await demo.signUp({ coins: 500 });
  await setPin(user);
  const page = await open(user, `/app/wallet/send?userId=${(await demo.signUp()).id}`);
  await fill(page, 'Coins', '200');
  await press(page, 'Review');
  await press(page, 'Send');
  await press(page, 'Close');
  await expect(page.getByLabel('Coins', { exact: true })).toHaveValue('200');

  await intercept(page, '**/wallet/send', (route) => route.abort(), { times: 1 });
  await press(page, 'Review');
  await press(page, 'Send');
  await expect(page.getByText('We could not confirm the result.')).toBeVisible();
  await page.goto('/app/wallet');
  await press(page, 'Retry');
  await fill(page, 'PIN', TEST_PIN);
  await expect(balance(page)).toHaveAccessibleName('Balance: 300 coins ($3.00)');
});

test('coins are added by card after a decline, and a bank transfer shows what to send', async ({ demo, open }) => {
  const page = await open(await demo.signUp(), '/app/wallet');
  await expect(page.getByText('No coins have moved yet')).toBeVisible();
  await checkScreen(page, 'wallet-empty');
  await press(page, 'Add coins');
  await fill(page, 'Coins', '1,250');
  await checkScreen(page, 'add-coins');
  await press(page, 'Continue to pay $12.50');

  async function payByCard(choice: string, result: string) {
    const [gateway] = await Promise.all([page.context().waitForEvent('page'), press(page, 'Pay by card')]);
    await expect(gateway.getByRole('heading', { name: 'Pay $12.50' })).toBeVisible();
    await checkScreen(gateway, 'gateway');
    await press(gateway, choice);
    await expect(gateway.getByRole('heading', { name: result })).toBeVisible();
    await checkScreen(gateway, 'after-checkout');
    await gateway.close();
  }
  await payByCard('Decline it', 'Your card was declined');
  await press(page, 'Try another card');
  await expect(page.getByRole('button', { name: 'Pay by card' })).toBeVisible();
  await checkScreen(page, 'payment-card');
  await payByCard('Approve the payment', 'Your payment arrived');
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await press(page, 'Done');
  await expect(balance(page)).toHaveAccessibleName('Balance: 1,250 coins ($12.50)');

  await press(page, 'Add coins');
  await page.getByRole('radio', { name: 'Bank transfer' }).click();
  await press(page, 'Continue to pay $10.00');
  await expect(page.getByText(/^V[A-Z\d]{11}$/)).toBeVisible();
  await checkScreen(page, 'payment-bank');
  await press(page, 'Back');
  await press(page, 'Add coins');
  await press(page, 'Add 1,000 play coins');
  await expect(balance(page)).toHaveAccessibleName('Balance: 2,250 coins ($22.50)');
  await expect(page.getByRole('button', { name: /Bank transfer V/ })).toBeVisible();
  await checkScreen(page, 'wallet-waiting');
});

test('acceptance check 7: with 300 coins, a cashout is refused with the 500 minimum shown', async ({ demo, open }) => {
  const user = await demo.signUp({ coins: 300 });
  const page = await open(user, '/app/wallet');
  await press(page, 'Cash out');
  await expect(page.getByText('500 coins ($5.00)')).toBeVisible();
  await fill(page, 'Coins', '300');
  await press(page, 'Cash out');
  await expect(page.getByRole('alert')).toContainText('under the minimum 500 coins ($5.00)');
  await checkScreen(page, 'cash-out-minimum');
  expect((await user.call('GET /cashouts')).items).toEqual([]);
});

test('a first cashout leads through the PIN and the bank account to its timeline', async ({ demo, open }) => {
  const user = await demo.signUp({ coins: 2000 });
  const page = await open(user, '/app/wallet/cash-out');
  await fill(page, 'Coins', '1,200');
  await press(page, 'Cash out');
  await press(page, 'Set a PIN');
  await fill(page, 'New PIN', TEST_PIN);
  await fill(page, 'Repeat it', '246811');
  await press(page, 'Continue');
  await expect(page.getByText('The two PINs are not the same.')).toBeVisible();
  await checkScreen(page, 'set-pin');
  await fill(page, 'Repeat it', TEST_PIN);
  await press(page, 'Continue');
  await press(page, 'Use it');
  await checkScreen(page, 'set-pin-code');
  await press(page, 'Set PIN');

  await fill(page, 'Account holder', 'Zoë O’Neil');
  await fill(page, 'Routing number', '021 000 022');
  await fill(page, 'Account number', '0001-2345-6789');
  await press(page, 'Link account');
  await expect(page.getByText('That routing number has a wrong digit.')).toBeVisible();
  await checkScreen(page, 'link-bank');
  await fill(page, 'Routing number', '021 000 021');
  await press(page, 'Link account');
  await fill(page, 'PIN', TEST_PIN);

  await expect(page.getByRole('button', { name: /Bank account •••• 6789/ })).toBeVisible();
  await checkScreen(page, 'cash-out');
  await press(page, 'Cash out');
  await expect(page.getByText('Cash out these coins?')).toBeVisible();
  expect(await page.getByText('Linked the account').count()).toBe(0);
  await checkScreen(page, 'cash-out-review');
  await press(page, 'Request cashout');
  await fill(page, 'PIN', TEST_PIN);
  await expect(page.getByText(/^Expected by/)).toBeVisible();
  await checkScreen(page, 'cashout-requested');
  await press(page, 'Cancel this cashout');
  await press(page, 'Cancel cashout');
  await expect(page.getByText('The coins are back in your wallet.')).toBeVisible();

  const ids = [(await cashOut(user, 700)).id];
  const admin = await demo.admin();
  await admin.call('POST /admin/cashouts/approve', { body: { ids } });
  await admin.call('POST /admin/cashouts/paid', { body: { ids, reference: 'ACH 40417' } });
  await page.goto(`/app/cashouts/${ids[0]}`);
  await expect(page.getByText('Bank reference: ACH 40417')).toBeVisible();
  await checkScreen(page, 'cashout-paid');

  await setPin(user);
  await page.goto('/app/wallet/security');
  await expect(page.getByText(/no coins can leave your wallet until/)).toBeVisible();
  await checkScreen(page, 'security');
});

test('a Send that is retried in several tabs debits once', async ({ demo, open }) => {
  const user = await demo.signUp({ coins: 900 });
  const first = await open(user, `/app/wallet/send?userId=${(await demo.signUp()).id}`);
  await loseNextReply(first, '**/wallet/send');
  await fill(first, 'Coins', '200');
  await press(first, 'Review');
  await press(first, 'Send');
  await expect(first.getByText('We could not confirm the result.')).toBeVisible();

  const others = [await first.context().newPage(), await first.context().newPage()];
  for (const tab of others) {
    await tab.goto('/app/wallet');
    await expect(tab.getByRole('button', { name: 'Retry' })).toBeVisible();
  }
  for (const tab of [...others, first]) {
    await press(tab, 'Retry');
    await expect(tab.getByText(/It happened once|^Sent 200 coins/)).toBeVisible();
  }
  expect((await user.call('GET /wallet')).balance).toBe(700);
});
