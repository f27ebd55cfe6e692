import { TOPICS } from '@vouch/contract/rules/topics';
import { expect, test } from './support';

test('Back from a linked screen leads Home, and so does an unknown address', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const post = await ana.call('POST /posts', { body: { kind: 'post', feed: 'social', text: 'Linked to' } });
  const page = await open(ana, `/app/posts/${post.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await page.goto('/app/no/such/screen');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a list keeps its place under another screen or tab, and its own tab returns it to the top', async ({
  demo,
  open,
}) => {
  const page = await open(await demo.signUp({ interestsSocial: [...TOPICS.social] }));
  const [first, later] = [page.getByText('Hiring for a repair?'), page.getByText('A good mechanic')];
  await first.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(later).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  await page
    .getByRole('button', { name: /comment/i })
    .nth(-5)
    .dispatchEvent('click');
  await expect(page).toHaveURL(/\/posts\//);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(later).toBeInViewport();

  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(later).toBeHidden();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(later).toBeInViewport();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(first).toBeInViewport();
});
