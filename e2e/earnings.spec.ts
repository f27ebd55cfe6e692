import { see } from '../server/collabs/testing';
import { publish } from '../server/posts/testing';
import { checkScreen, expect, test } from './support';
import { button } from './support/controls';

test('an empty pool says so, and once an admin funds it a creator is paid at the week’s end', async ({
  demo,
  open,
}) => {
  const creator = await demo.signUp();
  await see(await demo.signUp(), (await publish(creator)).id);
  const page = await open(creator, '/app/earnings');
  await expect(page.getByText('The creator pool is empty')).toBeVisible();
  await expect(page.getByLabel('Views: 1')).toBeVisible();
  await checkScreen(page, 'earnings-empty');

  const admin = await demo.admin();
  await admin.call('POST /demo/coins', { body: { coins: 900 } });
  const desk = await open(admin, '/app/admin/pool');
  await button(desk, 'Fund the pool').click();
  await desk.getByLabel('Amount in coins').fill('700');
  await checkScreen(desk, 'pool-fund');
  await button(desk, 'Add to the pool').click();
  await expect(desk.getByText('700 coins', { exact: true })).toBeVisible();
  await checkScreen(desk, 'pool');

  await demo.advance(7 * 86_400);
  await page.reload();
  await expect(page.getByText('700 coins', { exact: true })).toBeVisible();
  await checkScreen(page, 'earnings');
});
