import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigate';
import { refreshReads } from '@/lib/query/cache';
import { openApp, press, type } from '@/test/app';
import { api, lastCode, newEmail, signIn, signUp } from '@/test/server';

async function askForCode(email) {
  await type('Email address', email);
  await press('Send code');
  await screen.findByText('Enter your code');
}

async function pickInterests(...topics) {
  for (const topic of topics) await press(topic, 'checkbox');
  await press('Continue');
}

it('takes a new person through a code and onboarding to the link that they opened', async () => {
  const email = newEmail();
  await openApp({ link: 'settings' });
  await askForCode(` ${email.toUpperCase()} `);
  await type('Code', (await lastCode(email)).replace(/^.../, '$& '));
  await type('Name', 'Ana Ruiz');
  await press('Business', 'radio');
  await press('Continue');
  await pickInterests('Food', 'Pets', 'Cars');
  await pickInterests('Hiring', 'Legal', 'Sales');
  await press(/I accept/, 'checkbox');
  await press('Finish');

  await screen.findByText(/Play money/);
  await waitFor(() =>
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Settings']),
  );
  expect((await signIn(email)).user).toMatchObject({
    onboarded: true,
    type: 'business',
    interestsSocial: ['Food', 'Pets', 'Cars'],
  });
});

it('shows a wrong code beside its field, and the wait after five', async () => {
  const email = newEmail();
  await openApp();
  await askForCode(email);
  await type('Code', (await lastCode(email)) === '000000' ? '111111' : '000000');
  for (let tries = 1; tries < 5; tries++) {
    await screen.findByText('That code is wrong or has expired.');
    await press('Sign in');
  }
  expect(await screen.findByText(/^Try again in 1[45]:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('stays signed in across a restart, until the token is revoked', async () => {
  const account = await signUp();
  await openApp({ as: account });
  await openApp();
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();

  await api('POST /auth/sign-out', { token: account.token, body: {} });
  await openApp();
  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
});

it('counts an unreachable server as offline, and recovers by itself', async () => {
  await openApp({ as: await signUp() });
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  refreshReads();
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  globalThis.fetch = globalThis.nodeFetch;
  await waitForElementToBeRemoved(() => screen.getByText(/You’re offline/));
});
