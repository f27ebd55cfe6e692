import { checkScreen, expect, test } from './support';

test('the server’s root leads to the app', async ({ open }) => {
  const page = await open(null, '/');
  await expect(page).toHaveURL(/\/app\//);
  await expect(page.getByRole('textbox').first()).toBeVisible();
  await checkScreen(page, 'sign-in');
});
