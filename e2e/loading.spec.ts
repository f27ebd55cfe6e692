import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { button } from './support/controls';
import { intercept } from './support/network';

const SECOND_BUNDLE = /\/later-\w+\.js$/;

const loadedFonts = (page: Page) =>
  page.evaluate(() =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family.replaceAll('"', '')),
  );

test('Home shows without the second bundle, and another screen offers a reload until that arrives', async ({
  demo,
  open,
}) => {
  const page = await open(await demo.signUp(), '/health');
  await intercept(page, SECOND_BUNDLE, (route) => route.abort());
  await page.goto('/app/');
  await expect(page.getByTestId('post').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page.getByText('This did not load')).toBeVisible();
  await page.unroute(SECOND_BUNDLE);
  await button(page, 'Reload').click();
  await expect(button(page, 'Cash out')).toBeVisible();
});

test('a second bundle that was missed is fetched on reconnecting', async ({ demo, open }) => {
  const page = await open(await demo.signUp(), '/health');
  await intercept(page, SECOND_BUNDLE, (route) => route.abort());
  await page.goto('/app/wallet');
  await expect(page.getByText('This did not load')).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, 'Reload')).toBeDisabled();
  await page.unroute(SECOND_BUNDLE);
  await page.context().setOffline(false);
  await expect(button(page, 'Cash out')).toBeVisible();
});

test('the page has its title, language, theme colour, icon and fonts', async ({ demo, open }) => {
  const page = await open(await demo.signUp());
  await expect(page.getByTestId('post').first()).toBeVisible();
  await expect(page).toHaveTitle('Vouch');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', '#000000');
  const icon = await page.request.get((await page.locator('link[rel=icon]').getAttribute('href'))!);
  expect(icon.headers()['content-type']).toMatch(/^image\//);
  await expect
    .poll(() => loadedFonts(page))
    .toEqual(expect.arrayContaining(['ionicons', 'OpenSans_400Regular', 'Poppins_300Light']));
});

test('a public page is set in the app’s fonts', async ({ open }) => {
  const page = await open(null, '/terms');
  await expect.poll(() => loadedFonts(page)).toEqual(expect.arrayContaining(['Open Sans', 'Poppins']));
});
