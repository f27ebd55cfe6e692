import type { Page } from '@playwright/test';
import { openAsk, readReferral, refer } from '../server/asks/testing';
import { cashoutsOf, ERASURE } from '../server/privacy/testing';
import type { Demo } from '../server/testing/client';
import { checkScreen, expect, test } from './support';
import { press } from './support/controls';

const NO_SCRIPTS = { javaScriptEnabled: false };

async function prove(page: Page, demo: Demo, contact: string) {
  await page.getByLabel('Email address or phone number').fill(contact);
  await press(page, 'Send me a code');
  await page.getByLabel('Code').fill(await demo.visitor.latestCode(contact));
  await press(page, 'Continue');
}

test('with no JavaScript, a member deletes their account, and later claims the coins that were left', async ({
  demo,
  open,
}) => {
  const { owner } = await openAsk(demo);
  const page = await open(null, '/delete-account', NO_SCRIPTS);
  await prove(page, demo, owner.contact);
  await expect(page.getByText('1 open Ask')).toBeVisible();
  await press(page, 'Delete my account');
  await expect(page.getByText(/^DEL-/)).toBeVisible();

  await demo.advance(ERASURE);
  await page.goto('/claim');
  await prove(page, demo, owner.contact);
  await page.getByLabel('Account holder').fill('Ana Asker');
  await page.getByLabel('IBAN').fill('de89 3704 0044 0532 0130 00');
  await press(page, 'Pay it to this account');
  await expect(page.getByRole('heading', { name: 'Your payout is requested' })).toBeVisible();
  expect(await cashoutsOf(demo, owner, 'requested')).toMatchObject([{ coins: 1000 }]);
});

test('with no JavaScript, someone who was only referred erases their details', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  const referral = await refer(referrer, ask);
  const page = await open(null, '/delete-account', NO_SCRIPTS);
  await prove(page, demo, '(415) 555-2671');
  await press(page, 'Erase referrals that name me');
  await expect(page.getByText('We erased your details from 1 referral.')).toBeVisible();
  expect(JSON.stringify(await readReferral(owner, referral))).not.toContain('Pat Plumber');
});

test('the public pages are accessible', async ({ demo, open }) => {
  const { owner } = await openAsk(demo);
  const page = await open(null, '/delete-account');
  await checkScreen(page, 'page-delete');
  await prove(page, demo, owner.contact);
  await checkScreen(page, 'page-preview');
  await press(page, 'Delete my account');
  await checkScreen(page, 'page-receipt');

  await demo.advance(ERASURE);
  await page.goto('/claim');
  await prove(page, demo, owner.contact);
  await press(page, 'Pay it to this account');
  await expect(page.getByRole('alert')).toContainText('cannot be empty');
  await checkScreen(page, 'page-claim');
  for (const name of ['Terms', 'Privacy', 'Support']) {
    await page.getByRole('contentinfo').getByRole('link', { name }).click();
    await checkScreen(page, `page-${name.toLowerCase()}`);
  }
});
