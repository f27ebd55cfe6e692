import type { Page } from '@playwright/test';
import { accept, openAsk, postAsk, readAsk, refer } from '../server/asks/testing';
import { TEST_PIN } from '../server/testing/client';
import { setPin } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { press, sees } from './support/controls';
import { loseNextReply } from './support/network';

const WEEK_SECONDS = 7 * 24 * 60 * 60;
const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);

test('a plumber is asked for, referred, answers on the invite page, and is chosen', async ({ demo, open }) => {
  const owner = await demo.signUp({ displayName: 'Ana Ruiz', coins: 1000 });
  const referrer = await demo.signUp({ displayName: 'Ben Carter' });
  await owner.call('PUT /users/:id/follow', { params: { id: referrer.id } });

  const ana = await open(owner, '/app/compose?kind=ask');
  await fill(ana, 'Text', 'Who knows a good plumber? The pipe under the bath leaks.');
  await press(ana, 'Publish');
  await sees(ana, 'Pick a category.');
  await choose(ana, 'Home & repairs');
  await fill(ana, 'Area (optional)', 'Oakland');
  await fill(ana, 'Budget (optional)', '$1,200');
  await checkScreen(ana, 'ask-form');
  await fill(ana, 'Reward in coins', '1,500');
  await sees(ana, 'You are 500 coins short');
  await press(ana, 'Add coins');
  await press(ana, 'Back');
  await fill(ana, 'Reward in coins', '500');
  await sees(
    ana,
    /^500 coins \(\$5\.00\) are held now\. They go to the person whose referral you choose, or come back on \d+ \w+/,
  );
  await checkScreen(ana, 'ask-form-reward');
  await press(ana, 'Publish');
  await sees(ana, 'No referrals yet');
  await sees(ana, 'Budget $1,200.00');
  await sees(ana, 'You cannot refer on your own Ask.');
  await checkScreen(ana, 'ask-own-empty');

  const ben = await open(referrer, '/app/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await press(ben, 'Open Asks');
  await checkScreen(ben, 'open-asks');
  await press(ben, /^Refer: 500 coins/);
  await sees(ben, 'No pay record yet');
  await checkScreen(ben, 'ask-other');
  await press(ben, 'Refer someone');
  await fill(ben, 'Their name', 'Pat Novak');
  await fill(ben, 'Phone or email', '555');
  await fill(ben, 'Why you vouch for them', 'On time twice, and the bill matched the quote.');
  await press(ben, 'Send referral');
  await sees(ben, 'Ask them first, then tick the box.');
  await ben.getByRole('checkbox').click();
  await press(ben, 'Send referral');
  await sees(ben, /too few or too many digits/);
  await fill(ben, 'Phone or email', '(415) 555-2671');
  await checkScreen(ben, 'refer-sheet');
  await press(ben, 'Send referral');
  await press(ben, 'Share invite link');
  await sees(ben, 'Link copied');
  await checkScreen(ben, 'referral-made');

  const inviteUrl = await ben.evaluate(() => navigator.clipboard.readText());
  await checkScreen(await open(null, inviteUrl), 'invite');
  const pat = await open(null, inviteUrl, { javaScriptEnabled: false });
  await sees(pat, 'Ben Carter recommended you');
  await press(pat, 'Interested');
  await sees(pat, 'You said that you are interested.');

  await ana.reload();
  const card = ana.getByTestId('referral');
  await expect(card).toContainText(
    /Pat Novak.*Interested.*On time twice.*Ben Carter vouches.*0 of 1 converted.*You follow them/,
  );
  await expect(card).not.toContainText('2671');
  await card.scrollIntoViewIfNeeded();
  await checkScreen(ana, 'shortlist-pending');
  await press(ana, 'Accept Pat Novak');
  await expect(card).toContainText(/\+1 415 555 2671.*Call.*Text/);
  await checkScreen(ana, 'shortlist-accepted');
  await press(ana, 'Choose Pat Novak');
  await press(ana, 'Close without choosing');
  await sees(ana, /your Asks will show “Paid on 0 of 1 Ask where they took a contact”/);
  await checkScreen(ana, 'close-unpaid');
  await press(ana, 'Cancel');
  await press(ana, 'Close and pay');
  await press(ana, 'Pay 500 coins');
  await sees(ana, 'You paid 500 coins ($5.00) to Ben Carter.');
  await sees(ana, 'Paid on 1 of 1 Ask where they took a contact');
  await checkScreen(ana, 'ask-closed');

  await ben.goto('/app/my-referrals');
  await sees(ben, 'Your referral was chosen. You earned 500 coins ($5.00).');
  await checkScreen(ben, 'my-referrals');
  await press(pat, 'Remove my details');
  await sees(pat, 'Your details are removed');
  await ana.reload();
  await expect(card).toContainText('Details erased');
});

test('a job Ask is raised, extended, and paid for a hire in its seventh week', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo, {
    text: 'Hiring a product designer.',
    feed: 'pro',
    category: 'Hiring',
    isJob: true,
    rewardCoins: 0,
    openDays: 30,
  });
  const designer = await demo.signUp({ displayName: 'Mina Park' });
  await setPin(owner);
  const path = `/app/asks/${ask.id}`;

  const ana = await open(owner, path);
  await press(ana, 'More options');
  await press(ana, 'Edit');
  await fill(ana, 'Area (optional)', 'Remote');
  await checkScreen(ana, 'ask-edit');
  await press(ana, 'Save');
  await press(ana, 'Raise the reward');
  await fill(ana, 'New reward in coins', '900');
  await checkScreen(ana, 'raise-sheet');
  await press(ana, 'Raise reward');
  await sees(ana, 'Reward raised to 900 coins');
  await sees(ana, 'Remote');

  const ben = await open(referrer, path);
  await press(ben, 'Refer someone');
  await choose(ben, 'A member');
  await ben.getByLabel('Search by name or handle').fill('mina');
  await press(ben, /Mina Park/);
  await checkScreen(ben, 'refer-member');
  await press(ben, 'Send referral');
  await sees(ben, 'Waiting for the asker to decide.');

  const mina = await open(designer, '/app/activity');
  await mina.getByText(/referred you to an Ask/).click();
  await sees(mina, 'Are you interested?');
  await checkScreen(mina, 'referral-of-me');
  await press(mina, 'Interested');
  await fill(mina, 'Phone or email', 'Mina@Studio.example');
  await checkScreen(mina, 'interest-sheet');
  await press(mina, 'Say I am interested');
  await sees(mina, /gave mina@studio\.example/);

  await demo.advance(4 * WEEK_SECONDS);
  expect((await owner.messages())[0].subject).toBe('Your Ask expires in 2 days');
  await ana.reload();
  await press(ana, 'Extend');
  await choose(ana, '30 days');
  await checkScreen(ana, 'extend-sheet');
  await press(ana, 'Extend Ask');
  await sees(ana, '32 days left');

  await demo.advance(2.5 * WEEK_SECONDS);
  await ana.reload();
  await press(ana, 'Accept Mina Park');
  await expect(ana.getByTestId('referral')).toContainText(/mina@studio\.example.*Email/);
  await press(ana, 'Close Ask');
  await press(ana, 'Mark hired and pay');
  await press(ana, 'Pay 900 coins');
  await ana.getByLabel('PIN', { exact: true }).fill(TEST_PIN);
  await sees(ana, 'Hired, 900 coins paid');
  expect(await referrer.call('GET /wallet')).toMatchObject({ balance: 900 });
  await ana.goto('/app/my-asks');
  await sees(ana, 'No open Asks');
  await choose(ana, 'Ended');
  await sees(ana, 'Hiring a product designer.');
  await checkScreen(ana, 'my-asks');
});

test('a long shortlist pages, keeps duplicates together and preselects the earliest', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  const rival = await demo.signUp({ displayName: 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh' });
  await refer(referrer, ask);
  for (let group = 0; group < 5; group += 1) {
    const user = await demo.signUp();
    for (let count = 1; count <= 5; count += 1) {
      await refer(user, ask, {
        refereeName: `Plumber ${group * 5 + count}`,
        refereeContact: `p${group}${count}@example.com`,
      });
    }
  }
  await accept(owner, await refer(rival, ask, { refereeName: 'Patrick the plumber' }));

  const page = await open(owner, `/app/asks/${ask.id}`);
  await press(page, 'See all 27 referrals');
  const cards = page.getByTestId('referral').filter({ visible: true });
  await expect(cards.nth(0)).toContainText('Earliest referral of this person');
  await expect(cards.nth(1)).toContainText('Someone referred them earlier');
  await checkScreen(page, 'shortlist-duplicates');
  await press(page, 'Reject Plumber 1');
  await page.getByText('Too far away').click();
  await press(page, 'Reject referral');
  await sees(page, 'You turned it down: “Too far away”');
  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Plumber 25')).toBeVisible({ timeout: 300 });
  }).toPass();

  await page.goto(`/app/asks/${ask.id}/close`);
  await expect(page.getByRole('radio', { checked: true })).toContainText('Referred by Ben Referrer');
  await checkScreen(page, 'close-ask');
  await choose(page, /Patrick the plumber/);
  await sees(page, /200 coins \(\$2\.00\) to Wolfe/);
});

test('a referrer withdraws one referral, and reports an asker who took a contact and did not pay', async ({
  demo,
  open,
}) => {
  const { owner, referrer, ask } = await openAsk(demo);
  await accept(owner, await refer(referrer, ask));
  await refer(referrer, ask, { refereeName: 'Lee', refereeContact: 'lee@example.com' });

  const ben = await open(referrer, `/app/asks/${ask.id}`);
  await press(ben, 'Withdraw Lee');
  await press(ben, 'Withdraw referral');
  await sees(ben, 'It was withdrawn.');

  const ana = await open(owner, `/app/asks/${ask.id}/close`);
  await press(ana, 'Close without choosing');
  await press(ana, 'Close unpaid');
  await sees(ana, 'Closed. The reward was returned to you.');
  await ben.reload();
  await sees(ben, 'Paid on 0 of 1 Ask where they took a contact');
  await press(ben, 'Report as unpaid');
  await ben.getByText('Took my contact and did not pay').click();
  await press(ben, 'Send report');
  await sees(ben, 'Report sent.');
});

test('a close whose reply is lost shows that it was paid, and nothing can be paid offline', async ({ demo, open }) => {
  const { owner, referrer, ask } = await openAsk(demo);
  const second = await postAsk(owner);
  for (const each of [ask, second]) await refer(referrer, each);

  const page = await open(owner, `/app/asks/${ask.id}/close`);
  await loseNextReply(page, '**/asks/*/close');
  await press(page, 'Close and pay');
  await press(page, 'Pay 200 coins');
  await sees(page, 'This Ask is closed');
  await checkScreen(page, 'close-already');
  await sees(page, 'The reward was paid.');
  expect(await referrer.call('GET /wallet')).toMatchObject({ balance: 200 });

  await page.goto(`/app/asks/${second.id}/close`);
  await expect(page.getByRole('button', { name: 'Close and pay' })).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Close and pay' })).toBeDisabled();
  expect(await readAsk(owner, second)).toMatchObject({ status: 'open' });
});
