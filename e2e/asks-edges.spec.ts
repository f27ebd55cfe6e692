import { accept, closeAsk, openAsk, postAsk, refer } from '../server/asks/testing';
import { checkScreen, expect, test } from './support';
import { press } from './support/controls';

test('a referral typed while its Ask closes is refused in the sheet, which keeps the text', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  const page = await open(referrer, `/app/asks/${ask.id}`);
  await press(page, 'Refer someone');
  await expect(page.getByText('You earn 200 coins ($2.00) if Ana Asker chooses your referral.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Pat Novak');
  await page.getByRole('textbox', { name: 'Phone or email' }).fill('pat@example.com');
  await page.getByRole('checkbox').click();
  await closeAsk(owner, ask);
  await press(page, 'Send referral');

  await expect(page.getByText('$2.00, returned to the asker.')).toBeAttached();
  await expect(page.getByRole('alert')).toHaveText('This Ask is closed.');
  await expect(page.getByRole('textbox', { name: 'Their name' })).toHaveValue('Pat Novak');
  await checkScreen(page, 'refer-closed');
});

test('an Ask shows the count of its comments and the newest, and Activity says which Ask', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  const ana = await open(owner, `/app/asks/${ask.id}`);
  await press(ana, /Consult friends before you decide/);
  await ana.getByLabel('Add a comment').fill('Is $400 a fair price?');
  await press(ana, 'Send comment');
  await expect(ana.getByLabel('Add a comment')).toHaveValue('');
  await press(ana, 'Back');
  await expect(ana.getByRole('button', { name: /1 comment.*Ana Asker: Is \$400 a fair price/ })).toBeVisible();

  await refer(referrer, await postAsk(owner, { text: 'Who teaches the cello?' }));
  await ana.goto('/app/activity');
  await expect(ana.getByRole('button', { name: /referred someone.*“Who teaches the cello\?”/ })).toBeVisible();
});

test('the chosen referral leads its Ask, however many came before it', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  for (let group = 0; group < 5; group += 1) {
    const user = await demo.signUp();
    for (let count = 0; count < 5; count += 1)
      await refer(user, ask, { refereeContact: `p${group}${count}@example.com` });
  }
  const winner = await accept(owner, await refer(referrer, ask, { refereeName: 'Last Lee' }));
  await closeAsk(owner, ask, { referralId: winner.id });

  const ana = await open(owner, `/app/asks/${ask.id}`);
  await expect(ana.getByTestId('referral').first()).toContainText(/Last Lee.*\+1 415 555 2671/);
  const ben = await open(referrer, `/app/referrals/${winner.id}`);
  await press(ben, 'See your wallet');
  await expect(ben.getByRole('tab', { name: 'Wallet' })).toHaveAttribute('aria-selected', 'true');
});
