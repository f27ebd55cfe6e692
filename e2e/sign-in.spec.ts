import type { Page } from '@playwright/test';
import { checkScreen, expect, test } from './support';
import { press } from './support/controls';

const codeField = (page: Page) => page.getByRole('textbox', { name: 'Code' });
const homeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });

async function askForCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Send code');
  return page.getByTestId('demo-code').innerText();
}

async function signIn(page: Page, email: string) {
  await askForCode(page, email);
  await press(page, 'Use it');
}

async function giveName(page: Page) {
  await page.getByLabel('Name').fill('Ana Ruiz');
  await press(page, 'Continue');
}

async function pick(page: Page, ...topics: string[]) {
  for (const name of topics) await page.getByRole('checkbox', { name }).click();
}

async function finishFromProfessionalFeed(page: Page) {
  await pick(page, 'Hiring', 'Legal', 'Sales');
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await checkScreen(page, 'onboarding-terms');
  await press(page, 'Finish');
}

test('acceptance check 1: signing up with a code and three interests for each feed opens Home with matching posts', async ({
  open,
}) => {
  const page = await open(null);
  const code = await askForCode(page, ' Ana@Example.COM ');
  await expect(page.getByText('ana@example.com')).toBeVisible();
  await checkScreen(page, 'sign-in-code');
  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await checkScreen(page, 'onboarding-name');
  await giveName(page);

  await pick(page, 'Food', 'Pets');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await pick(page, 'Cars');
  await checkScreen(page, 'onboarding-interests');
  await press(page, 'Continue');
  await finishFromProfessionalFeed(page);

  await expect(homeTab(page)).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('Play money')).toBeVisible();
  // The starter posts on food, pets and cars, and not the one on music.
  for (const words of ['restaurant tip', 'new sitter', 'good mechanic'])
    await expect(page.getByText(words)).toBeVisible();
  await expect(page.getByText('music teacher')).toHaveCount(0);
  await checkScreen(page, 'first-home');
});

test('a phone number signs in however it is written, and a bad one is named beside its field', async ({
  demo,
  open,
}) => {
  await demo.signUp({ contact: '+14155552671' });
  const page = await open(null);
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByLabel('Phone number').fill('555');
  await press(page, 'Send code');
  await expect(page.getByLabel('Phone number')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Phone number').fill('415.555.2671');
  await press(page, 'Send code');
  await press(page, 'Use it');
  await expect(homeTab(page)).toBeVisible();
});

test('a wrong code is refused in place, and a new code then works', async ({ open }) => {
  const page = await open(null);
  const code = await askForCode(page, 'ana@example.com');
  await codeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await press(page, 'Send a new code');
  await expect(page.getByTestId('demo-code')).not.toHaveText(code);
  await press(page, 'Use it');
  await expect(page.getByLabel('Name')).toBeVisible();
});

test('five wrong codes show a wait that counts down, and signing in works after it', async ({ demo, open }) => {
  const page = await open(null);
  await page.clock.install();
  const code = await askForCode(page, 'ana@example.com');
  for (const wrong of ['1', '2', '3', '4', '5', '6']
    .map((digit) => digit.repeat(6))
    .filter((typed) => typed !== code)
    .slice(0, 5)) {
    await Promise.all([page.waitForResponse('**/auth/otp/verify'), codeField(page).fill(wrong)]);
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(page.getByRole('timer')).toHaveText(/Try again in 1[45]:\d\d/);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  await checkScreen(page, 'sign-in-locked');

  await page.clock.fastForward('10:00');
  await expect(page.getByRole('timer')).toHaveText(/Try again in [0-5]:\d\d/);
  await page.clock.fastForward('05:01');
  await demo.advance(15 * 60);
  await press(page, 'Send a new code');
  await expect(page.getByTestId('demo-code')).not.toHaveText(code);
  await press(page, 'Use it');
  await expect(page.getByLabel('Name')).toBeVisible();
});

test('onboarding resumes where it stopped, and ends at the link that was opened', async ({ open }) => {
  const page = await open(null, '/app/wallet');
  await signIn(page, 'ana@example.com');
  await giveName(page);
  await pick(page, 'Food', 'Pets', 'Cars');
  await press(page, 'Continue');
  await expect(page.getByText('Your Professional feed')).toBeVisible();

  await page.reload();
  await press(page, 'Back');
  await expect(page.getByRole('checkbox', { name: 'Pets' })).toBeChecked();
  await press(page, 'Continue');
  await finishFromProfessionalFeed(page);
  await expect(page.getByRole('tab', { name: 'Wallet' })).toHaveAttribute('aria-selected', 'true');
});

test('a revoked token leads back to signing in', async ({ demo, open }) => {
  const ana = await demo.signUp();
  const page = await open(ana);
  await expect(homeTab(page)).toBeVisible();
  await ana.call('POST /auth/sign-out', { body: { everywhere: true } });
  await page.reload();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('vouch.token'))).toBeNull();
  await signIn(page, ana.contact);
  await expect(homeTab(page)).toBeVisible();
});

test('a server that is down counts as offline, and the app recovers when it is back', async ({ demo, open }) => {
  const page = await open(null);
  await page.getByLabel('Email address').fill('ana@example.com');
  await demo.stop();
  await press(page, 'Send code');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await checkScreen(page, 'sign-in-offline');
  await demo.start();
  await expect(page.getByText('You’re offline')).toBeHidden();
  await press(page, 'Retry');
  await expect(codeField(page)).toBeVisible();
});

test.describe('with the sample people', () => {
  test.use({ withSamples: true });

  test('one tap enters as a sample member', async ({ open }) => {
    const page = await open(null);
    await expect(page.getByRole('button', { name: /Enter as a sample/ })).toHaveCount(3);
    await checkScreen(page, 'sign-in-samples');
    await press(page, 'Enter as a sample member');
    await expect(homeTab(page)).toBeVisible();
  });
});
