import { publish, uploadImage } from '../server/posts/testing';
import { checkScreen, expect, test } from './support';

test('a member reports a post, and an admin removes it and freezes its author', async ({ demo, open }) => {
  const author = await demo.signUp({ displayName: 'Rex Spammer' });
  const reader = await demo.signUp({ displayName: 'Ana Ruiz' });
  const { id } = await publish(author, {
    text: 'Double your coins overnight. Send me 500 and see.',
    topics: ['Food'],
    mediaUrls: [await uploadImage(author)],
  });

  const phone = await open(reader);
  await phone
    .getByRole('button', { name: /More|options/i })
    .first()
    .click();
  await phone.getByRole('button', { name: /Report/ }).click();
  await phone.getByRole('radio', { name: 'Scam or fraud' }).click();
  await checkScreen(phone, 'report');
  await phone.getByRole('button', { name: 'Send report' }).click();
  await expect(phone.getByText('Report sent. Thank you.')).toBeVisible();
  await author.call('POST /reports', { body: { targetType: 'user', targetId: reader.id, reason: 'Rude to me' } });

  const desk = await open(await demo.admin(), '/app/admin/reports');
  const cards = desk.getByTestId('report');
  await expect(cards.first()).toContainText('Double your coins overnight');
  await expect(cards.first().getByAltText('Reported photo 1')).toHaveJSProperty('naturalWidth', 64);
  await checkScreen(desk, 'admin-reports');
  await cards.first().getByRole('button', { name: 'Freeze' }).click();
  await desk.getByRole('button', { name: 'Remove it and freeze' }).click();
  await desk.getByRole('radio', { name: 'Scam or fraud' }).click();
  await desk.getByRole('button', { name: 'Remove and freeze' }).click();
  await expect(cards).toHaveCount(1);
  await desk.getByRole('button', { name: 'Dismiss' }).click();
  await desk.getByRole('radio', { name: 'Breaks no rule' }).click();
  await desk.getByRole('button', { name: 'Dismiss report' }).click();
  await expect(desk.getByText('No open reports')).toBeVisible();

  await desk.getByRole('radio', { name: 'Actioned' }).click();
  await expect(cards).toContainText('Removed, owner frozen');
  expect((await reader.attempt('GET /posts/:id', { params: { id } })).status).toBe(404);
  expect((await author.call('GET /me')).status).toBe('frozen');
});
