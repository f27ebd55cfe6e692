import { screen } from '@testing-library/react-native';
import { openApp, press, type } from '@/test/app';
import { api, signUp } from '@/test/server';

it('shows one’s own profile, and saves an edit', async () => {
  const account = await signUp({ type: 'business' });
  await api('POST /posts', {
    token: account.token,
    body: { kind: 'post', feed: 'social', text: 'Open on Sundays now' },
  });
  await openApp({ as: account, link: 'profile' });
  expect(await screen.findByText('Open on Sundays now')).toBeOnTheScreen();
  expect(screen.getByText('No referrals yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Business dashboard/ })).toBeOnTheScreen();

  await press('Edit');
  await type('Bio', 'Bread and buns since 1990.');
  await press('Save');
  expect(await screen.findByText('Bread and buns since 1990.')).toBeOnTheScreen();
});

it('follows someone from their profile, and shows their reviews', async () => {
  const [account, other] = [await signUp(), await signUp({ displayName: 'Bo Chen' })];
  await openApp({ as: account, link: `users/${other.user.id}` });
  await press('Follow Bo Chen');
  expect(await screen.findByText('You follow them')).toBeOnTheScreen();
  await press('Reviews', 'radio');
  expect(await screen.findByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
});
