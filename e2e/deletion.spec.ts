import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { requestDeletion } from '../server/accounts/testing';
import { postAsk } from '../server/asks/testing';
import { publish } from '../server/posts/testing';
import { DAY, ERASURE, findReceipt } from '../server/privacy/testing';
import { signUpWithBank } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { press } from './support/controls';
import { loseNextReply } from './support/network';

const storedKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('vouch.')));

async function saveDraft(page: Page) {
  await press(page, 'Compose');
  await page.getByRole('textbox', { name: 'Text' }).fill('A private draft');
  await press(page, 'Save draft');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('A private draft');
}

test('a member reads the preview, downloads their data, deletes the account and restores it on day 13', async ({
  demo,
  open,
}) => {
  const ana = await signUpWithBank(demo, 1000);
  await postAsk(ana);
  await publish(ana);
  const page = await open(ana);
  await saveDraft(page);
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('You keep your 1,000 coins ($10.00)')).toBeVisible();
  await expect(page.getByText('1 open Ask')).toBeVisible();
  await expect(page.getByRole('button', { name: /Cash out first.*800 coins/ })).toBeVisible();
  await checkScreen(page, 'delete-account');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download my data/ }).click();
  expect(execFileSync('unzip', ['-p', await (await download).path(), 'profile.json']).toString()).toContain(
    ana.contact,
  );
  await page.getByText('Your transactions').scrollIntoViewIfNeeded();
  await checkScreen(page, 'delete-account-end');

  await press(page, 'Continue');
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await checkScreen(page, 'confirm-deletion');
  await press(page, 'Use it');
  await press(page, 'Delete my account');
  const receipt = await page.getByText(/^DEL-/).innerText();
  expect((await ana.messages())[0]!.text).toContain(receipt);
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await checkScreen(page, 'deletion-receipt');
  await press(page, 'Done');

  await demo.advance(13 * DAY);
  await page.getByLabel('Email address').fill(ana.contact);
  await press(page, 'Send code');
  await press(page, 'Use it');
  await expect(page.getByText('Your account is waiting to be erased')).toBeVisible();
  await checkScreen(page, 'restore-account');
  await press(page, 'Restore my account');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  expect(await findReceipt(demo, { receipt })).toBeUndefined();
});

test('the device is wiped also when the reply to the request is lost', async ({ demo, open }) => {
  const page = await open(await demo.signUp());
  await saveDraft(page);
  await page.goto('/app/delete-account');
  await press(page, 'Continue');
  await press(page, 'Use it');
  await loseNextReply(page, '**/me');
  await press(page, 'Delete my account');
  await expect(page.getByText('We could not confirm the result')).toBeVisible();
  await press(page, 'Retry');
  await expect(page.getByText('If the request arrived, we sent you its receipt')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('the operator settles what is owed, and deletes an account by its id', async ({ demo, open }) => {
  const request = await requestDeletion(await demo.signUp({ coins: 300 }));
  await demo.advance(ERASURE);
  const revived = await demo.signUp();
  const page = await open(await demo.admin(), '/app/admin/deletions');
  await page.getByRole('radio', { name: 'Owed (1)' }).click();
  await expect(page.getByText('300 coins ($3.00)')).toBeVisible();
  await checkScreen(page, 'admin-deletions');

  await page.getByRole('searchbox').fill(request.receipt.toLowerCase());
  await press(page, `Settle ${request.receipt}`);
  await page.getByLabel('Bank’s reference').fill('WIRE-7');
  await checkScreen(page, 'admin-settle');
  await press(page, 'Record as paid');
  await expect(page.getByText('$3.00 is recorded as paid')).toBeVisible();
  expect(await demo.books()).toMatchObject({ owedCoins: 0, paidOutCoins: 300 });

  await press(page, 'More');
  await page.getByText('Delete accounts by id').click();
  await page
    .getByLabel('Accounts', { exact: true })
    .fill(`receipt,account,erasure\nDEL-AAAA-BBBB-CCCC,${revived.id},2020-01-01T00:00:00.000Z`);
  await page.getByLabel('Reason').fill('Backup restored');
  await checkScreen(page, 'admin-apply-deletions');
  await press(page, 'Delete 1 account');
  await expect(page.getByText('Deleted 1 account')).toBeVisible();
  expect((await revived.refused('GET /me')).status).toBe(401);
});
