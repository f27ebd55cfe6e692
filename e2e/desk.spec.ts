import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { approvedCashout, decide, setFrozen, signUpPayee } from '../server/desk/testing';
import { cashOut, finishCheckout, linkBank, postCardResult, resultOf, TEST_IBAN } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { press } from './support/controls';

const WIDE = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

async function answer(page: Page, label: string, text: string, button: string) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await press(page, button);
}

async function signUpFlagged(demo) {
  const user = await signUpPayee(demo, { displayName: 'Maximiliana Featherstonehaugh-Cholmondeley', coins: 300 });
  const payment = await user.call('POST /payments', { body: { method: 'card', coins: 45_000 } });
  await finishCheckout(payment.checkoutUrl, 'approve');
  await linkBank(user, { holderName: 'M. Featherstonehaugh', iban: TEST_IBAN });
  return user;
}

test('an operator pays 200 cashouts from a wide window, and the flagged and frozen ones wait', async ({
  demo,
  open,
}) => {
  const admin = await demo.admin();
  const frozen = await signUpPayee(demo, { displayName: 'Finn Frost' });
  await cashOut(await signUpFlagged(demo), 42_000);
  await cashOut(frozen, 900);
  await setFrozen(admin, frozen, true);
  const names = ['José Ñúñez', 'Ana Ruiz', 'Bo Lindqvist', 'Chidi Okafor'];
  const payees = await Promise.all(names.map((displayName) => signUpPayee(demo, { displayName, coins: 25_000 })));
  for (let round = 0; round < 50; round += 1) await Promise.all(payees.map((payee) => cashOut(payee, 500)));

  const page = await open(admin, '/app/admin', WIDE);
  await press(page, /^Cashouts.*202/);
  await expect(page.getByTestId('table-row').first()).toContainText('Recent card money');
  await press(page, 'Select all');
  await expect(page.getByText('200 selected · $1,000.00')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Maximiliana|Finn/, checked: false })).toHaveCount(2);
  await checkScreen(page, 'admin-cashouts-wide');
  await press(page, 'Approve');
  await press(page, 'Approve $1,000.00');
  await press(page, 'Make a batch');

  const downloading = page.waitForEvent('download');
  await press(page, 'Download CSV');
  const lines = readFileSync(await (await downloading).path(), 'utf8')
    .trim()
    .split('\r\n');
  expect([lines.length, lines.filter((line) => line.includes('José Ñúñez')).length]).toEqual([201, 50]);
  await press(page, 'Mark paid');
  await answer(page, 'Bank’s reference', 'RUN-0106', 'Record the payment');
  await expect(page.getByTestId('batch')).toContainText('Paid (200)$1,000.00');
  expect(await demo.books()).toMatchObject({ paidOutCoins: 100_000, approvedCoins: 0 });
  expect((await admin.call('GET /admin/overview')).requestedCashouts).toBe(2);

  await page.goto('/app/admin/audit');
  await expect(page.getByTestId('table-row').first()).toContainText('RUN-0106');
  await checkScreen(page, 'admin-audit-wide');
});

test('on a phone, a flagged cashout is approved by choosing it, one is rejected and one bounces', async ({
  demo,
  open,
}) => {
  const admin = await demo.admin();
  const [flagged, ana] = [await signUpFlagged(demo), await signUpPayee(demo, { displayName: 'Ana Ruiz' })];
  await decide(admin, 'paid', await approvedCashout(admin, ana, 1_500));
  await cashOut(flagged, 42_000);
  await cashOut(ana, 700);
  const page = await open(admin, '/app/admin');
  await expect(page.getByText('Approve or reject')).toBeVisible();
  await checkScreen(page, 'admin');
  await press(page, /^Cashouts/);

  await page.getByRole('checkbox', { name: /Maximiliana/ }).click();
  await checkScreen(page, 'admin-cashouts');
  await press(page, 'Approve');
  await expect(page.getByText('You chose 1 flagged cashout.')).toBeVisible();
  await press(page, 'Approve $420.00');
  await expect(page.getByTestId('cashout')).toHaveCount(1);

  await page.getByRole('checkbox', { name: 'Select $7.00 for Ana Ruiz' }).click();
  await press(page, 'Reject');
  await page.getByRole('radio', { name: 'We need to check these coins' }).click();
  await checkScreen(page, 'admin-reject');
  await press(page, 'Reject and return coins');
  await expect(page.getByText('No requested cashouts')).toBeVisible();
  await checkScreen(page, 'admin-cashouts-empty');

  await page.getByRole('radio', { name: 'Paid' }).click();
  await page.getByRole('checkbox', { name: 'Select $15.00 for Ana Ruiz' }).click();
  await press(page, 'Bounced');
  await answer(page, 'Reason', 'Account closed', 'Return the coins');
  await expect(page.getByText('No paid cashouts')).toBeVisible();
  expect(await ana.call('GET /wallet')).toMatchObject({ available: 5_000 });
});

test('a stale screen changes nothing, and says why', async ({ demo, open }) => {
  const admin = await demo.admin();
  const user = await signUpPayee(demo);
  const [first] = [await cashOut(user, 500), await cashOut(user, 600)];
  const page = await open(admin, '/app/admin/cashouts');
  await press(page, 'Select all');
  await press(page, 'Approve');
  await user.call('POST /cashouts/:id/cancel', { params: { id: first.id } });
  await press(page, 'Approve $11.00');
  await expect(page.getByText('One of those cashouts is already cancelled. Nothing was changed.')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(1);
});

test('a batch warns that its file is out of date after a freeze, and asks before a second download', async ({
  demo,
  open,
}) => {
  const admin = await demo.admin();
  const [user, frozen] = [await signUpPayee(demo), await signUpPayee(demo)];
  await approvedCashout(admin, user, 1_250);
  const held = await approvedCashout(admin, frozen, 800);
  const params = { id: (await admin.call('POST /admin/payout-batches')).id };
  await admin.call('GET /admin/payout-batches/:id/file', { params });
  await setFrozen(admin, frozen, true);

  const page = await open(admin, '/app/admin/batches');
  await expect(page.getByText('Your file is out of date')).toBeVisible();
  await checkScreen(page, 'admin-batches');
  await press(page, 'Download CSV');
  const downloading = page.waitForEvent('download');
  await press(page, 'Download again');
  expect(readFileSync(await (await downloading).path(), 'utf8')).not.toContain(held.id);
  await expect(page.getByText('Your file is out of date')).toBeHidden();
  await press(page, /^Batch/);
  await expect(page.getByTestId('cashout').last()).toContainText('Frozen');
});

test('a transfer is found by its reference, confirmed with what arrived, and reversed', async ({ demo, open }) => {
  const user = await demo.signUp({ displayName: 'Bo Lindqvist' });
  await user.call('POST /payments', { body: { method: 'bank', coins: 900 } });
  const { reference } = await user.call('POST /payments', { body: { method: 'bank', coins: 2_000 } });
  const page = await open(await demo.admin(), '/app/admin/payments');
  await expect(page.getByRole('button', { name: /^Confirm V/ })).toHaveCount(2);
  await checkScreen(page, 'admin-payments');
  await page.getByRole('searchbox').fill(`FROM B LINDQVIST ${reference.toLowerCase()}`);
  await expect(page.getByRole('button', { name: /^Confirm V/ })).toHaveCount(1);
  await press(page, `Confirm ${reference}`);
  await page.getByRole('textbox', { name: 'Amount received' }).fill('19,50');
  await expect(page.getByText('That is $0.50 less than announced.')).toBeVisible();
  await checkScreen(page, 'admin-confirm-transfer');
  await press(page, 'Credit 1,950 coins');

  await page.setViewportSize(WIDE.viewport);
  await press(page, `Reverse ${reference}`);
  expect((await user.call('GET /wallet')).balance).toBe(1_950);
  await answer(page, 'Reason', 'Recalled', 'Reverse and freeze');
  await expect(page.getByTestId('table-row')).toContainText('Reversed');
  await checkScreen(page, 'admin-payments-wide');
  expect((await user.call('GET /me')).status).toBe('frozen');
});

test('of two card charges for the wrong amount, one is credited and one is dismissed', async ({ demo, open }) => {
  const user = await demo.signUp({ displayName: 'Bo Lindqvist' });
  const topUp = () => user.call('POST /payments', { body: { method: 'card', coins: 2_000 } });
  const [short, foreign] = [await topUp(), await topUp()];
  await postCardResult(demo, resultOf(short, { amountCents: 1_950 }));
  await postCardResult(demo, resultOf(foreign, { currency: 'EUR' }));
  const payersPage = await open(user, `/app/payments/${short.id}`);
  await expect(payersPage.getByText('Being checked')).toBeVisible();
  await checkScreen(payersPage, 'payment-mismatched');

  const page = await open(await demo.admin(), '/app/admin');
  await press(page, /^Payments/);
  await expect(page.getByText('Charged 20.00 EUR')).toBeVisible();
  await checkScreen(page, 'admin-mismatched');
  await press(page, `Check ${short.reference}`);
  await checkScreen(page, 'admin-check-charge');
  await answer(page, 'Amount received', '19.50', 'Credit 1,950 coins');
  await press(page, `Check ${foreign.reference}`);
  await press(page, 'I refunded it instead');
  await answer(page, 'Reason', 'Refunded to your card', 'Dismiss the charge');
  await expect(page.getByText('No payments here')).toBeVisible();
  expect((await user.call('GET /wallet')).balance).toBe(1_950);
});

test('a business is found, verified, frozen and unfrozen, and the audit log and books show it', async ({
  demo,
  open,
}) => {
  const business = await demo.signUp({ type: 'business', displayName: 'Café Olé', coins: 3_000 });
  const friend = await demo.signUp({ displayName: 'Ana Ruiz' });
  await business.call('POST /wallet/send', { body: { toUserId: friend.id, coins: 400 } });
  const page = await open(await demo.admin(), '/app/admin/users');
  await expect(page.getByText('Ana Ruiz')).toBeVisible();
  await checkScreen(page, 'admin-users');
  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByText('Ana Ruiz')).toBeHidden();
  await press(page, /Café Olé/);
  await expect(page.getByRole('button', { name: /Sent: Ana Ruiz, −400 coins/ })).toBeVisible();

  await page.getByRole('switch', { name: 'Verified business' }).click();
  await answer(page, 'Reason', 'Saw its papers', 'Mark verified');
  await expect(page.getByRole('switch', { name: 'Verified business' })).toBeChecked();
  await page.getByRole('switch', { name: 'Frozen' }).click();
  await answer(page, 'Reason', 'Under review', 'Freeze account');
  await expect(page.getByRole('switch', { name: 'Frozen' })).toBeChecked();
  await checkScreen(page, 'admin-user');
  expect(await business.call('GET /me')).toMatchObject({ frozenReason: 'Under review' });
  await page.getByRole('switch', { name: 'Frozen' }).click();
  await answer(page, 'Reason', 'Cleared', 'Unfreeze account');
  await expect(page.getByRole('switch', { name: 'Frozen' })).not.toBeChecked();

  await press(page, 'Audit log');
  await expect(page.getByText('Saw its papers')).toBeVisible();
  await checkScreen(page, 'admin-audit');
  await page.goto('/app/admin/books');
  await expect(page.getByText('The books balance')).toBeVisible();
  await expect(page.getByText('$30.00')).toHaveCount(4);
  await checkScreen(page, 'admin-books');
});

test('a member who opens the desk is told that it is not theirs', async ({ demo, open }) => {
  const page = await open(await demo.signUp(), '/app/admin/cashouts');
  await expect(page.getByText('Only an admin can do that.')).toBeVisible();
});

test('while the server is out of reach, a selection is kept and cannot be decided', async ({ demo, open }) => {
  await cashOut(await signUpPayee(demo), 500);
  const page = await open(await demo.admin(), '/app/admin/cashouts');
  await page.getByRole('checkbox').click();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, 'Approve');
  await press(page, 'Approve $5.00');
  await expect(page.getByText('1 cashout approved.')).toBeVisible();
});
