import { join } from 'node:path';
import { signUpPayee } from '../server/desk/testing';
import { runVouch, startVouch } from '../server/testing/process';
import { makeStorage } from '../server/testing/storage';
import { cashOut } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';

test('after a restore, the operator records what the bank has already paid and then resumes payouts', async ({
  demo,
  open,
}) => {
  test.slow();
  const [source, target] = [await makeStorage(), await makeStorage()];
  const on = (storage: typeof source, ...flags: string[]) =>
    [[...flags, '--data', storage.dataFolder], { settings: { DATABASE_URL: storage.databaseUrl } }] as [
      string[],
      object,
    ];
  const file = join(source.dataFolder, 'backup');
  // Both servers take the place of the test's own, whose address the browser is given.
  const serve = ['demo', '--empty', '--port', new URL(demo.url).port];
  await demo.stop();
  let server = await startVouch(...on(source, ...serve));
  try {
    const [admin, user] = [await server.admin(), await signUpPayee(server)];
    await cashOut(user, 500);
    await cashOut(user, 600);
    expect(await runVouch(...on(source, 'backup', file))).toMatchObject({ exitCode: 0 });
    await server.stop();
    expect(await runVouch(...on(target, 'restore', file))).toMatchObject({ exitCode: 0 });
    server = await startVouch(...on(target, ...serve));

    const page = await open(await admin.signIn(), '/app/admin/cashouts');
    await page.getByRole('button', { name: 'Select these 2' }).click();
    await expect(page.getByRole('button', { name: 'Approve' })).toBeHidden();
    await checkScreen(page, 'admin-cashouts-paused');
    await page.getByRole('button', { name: 'Already paid' }).click();
    await page.getByRole('textbox', { name: 'Bank’s reference' }).fill('RUN-9');
    await page.getByRole('button', { name: 'Record the payment' }).click();
    await expect(page.getByText('No requested cashouts')).toBeVisible();

    await page.goto(`/app/admin/users/${user.id}`);
    await checkScreen(page, 'admin-user-paused');
    await page.getByRole('button', { name: 'Record a missing payout' }).click();
    await page.getByLabel('Amount paid', { exact: true }).fill('7,00');
    await page.getByLabel('Bank’s reference', { exact: true }).fill('RUN-10');
    await checkScreen(page, 'admin-missing-payout');
    await page.getByRole('button', { name: 'Debit 700 coins' }).click();
    await expect(page.getByText('Debited 700 coins ($7.00).')).toBeVisible();

    await page.goto('/app/admin/cashouts');
    await page.getByRole('button', { name: 'Go to the checklist' }).click();
    await page.getByRole('checkbox', { name: /checked the bank/ }).click();
    await expect(page.getByRole('button', { name: 'Resume payouts' })).toBeDisabled();
    await checkScreen(page, 'admin-paused');
    await page.getByRole('checkbox', { name: /later deletions/ }).click();
    await page.getByRole('button', { name: 'Resume payouts' }).click();
    await expect(page.getByText('Payouts are running again.')).toBeVisible();
    expect(await admin.call('GET /admin/books')).toMatchObject({ balanced: true, paidOutCoins: 1_800 });
  } finally {
    await server.stop();
    await Promise.all([source.remove(), target.remove(), demo.start()]);
  }
});
