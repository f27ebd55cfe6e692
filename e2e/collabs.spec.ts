import { answer, applyTo, hire, offerCollab, signUpBusiness, startCollab } from '../server/collabs/testing';
import { buy, list } from '../server/market/testing';
import { publish } from '../server/posts/testing';
import { balanceOf } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { button } from './support/controls';

test('acceptance check 8: a business with 0 coins is refused a collaboration with a budget of 1,000', async ({
  demo,
  open,
}) => {
  const business = await signUpBusiness(demo, 0);
  const page = await open(business, '/app/collabs');
  await expect(page.getByText('No collaborations yet')).toBeVisible();
  await checkScreen(page, 'collabs-empty');
  await button(page, 'Create collaboration').click();
  await page.getByLabel('Brief').fill('Show our oat milk at breakfast');
  await page.getByLabel('Coins for a post').fill('300');
  await page.getByLabel('Budget in coins').fill('1,000');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('That needs 1,000 coins, and you have 0 coins available.');
  await checkScreen(page, 'collab-refused');
  expect((await business.call('GET /collabs', { query: { list: 'own' } })).items).toEqual([]);
});

test('acceptance check 9: a creator submits a post, the business approves it, and the fixed coins are paid', async ({
  demo,
  open,
}) => {
  const business = await signUpBusiness(demo);
  const creator = await demo.signUp({ displayName: 'Cleo Creator' });
  const collab = await offerCollab(business, { topics: ['Design'] });
  await publish(creator, { text: 'Breakfast, sorted' });

  const page = await open(creator, '/app/collabs');
  await expect(page.getByText('300 coins for a post')).toBeVisible();
  await checkScreen(page, 'collabs');
  await page.getByText(collab.brief).click();
  await button(page, 'Apply').click();
  await expect(page.getByText('Waiting for the business to decide.')).toBeVisible();

  const desk = await open(business, `/app/collabs/${collab.id}`);
  await button(desk, 'Accept Cleo Creator').click();
  await button(desk, 'Accept and reserve').click();
  await expect(desk.getByLabel('Step 2 of 5: Accepted')).toBeVisible();

  await page.reload();
  await button(page, 'Submit a post').click();
  await expect(button(page, /^Breakfast, sorted/)).toBeVisible();
  await checkScreen(page, 'collab-submit');
  await button(page, /^Breakfast, sorted/).click();
  await button(page, 'Submit post').click();
  await expect(page.getByLabel('Step 3 of 5: Submitted')).toBeVisible();
  await checkScreen(page, 'collab-submitted');

  await desk.reload();
  await button(desk, 'Approve Cleo Creator').scrollIntoViewIfNeeded();
  await checkScreen(desk, 'collab-applicants');
  await button(desk, 'Approve Cleo Creator').click();
  await button(desk, 'Approve and pay').click();
  await expect(desk.getByLabel('Step 5 of 5: Paid')).toBeVisible();
  expect(await balanceOf(creator)).toBe(300);
});

test('a business publishes a conversion collaboration, rejects an applicant and closes it early', async ({
  demo,
  open,
}) => {
  const business = await signUpBusiness(demo);
  await list(business);
  const page = await open(business, '/app/collabs/new');
  await page.getByLabel('Brief').fill('Sell our boards');
  await page.getByRole('radio', { name: 'Per conversion' }).click();
  await page.getByRole('radio', { name: 'Walnut board' }).click();
  await page.getByLabel('Coins per order').fill('100');
  await page.getByLabel('Most for a creator').fill('400');
  await page.getByLabel('Budget in coins').fill('1000');
  await checkScreen(page, 'collab-new');
  await button(page, 'Publish').click();
  await expect(page.getByText('No applicants yet')).toBeVisible();

  const [collab] = (await business.call('GET /collabs', { query: { list: 'own' } })).items;
  await applyTo(await demo.signUp({ displayName: 'Rex' }), collab);
  await answer(business, await applyTo(await demo.signUp(), collab), 'accept');
  await page.reload();
  await button(page, 'Reject Rex').click();
  await button(page, 'Not the right fit this time').or(page.getByText('Not the right fit this time')).first().click();
  await button(page, 'Reject creator').click();
  await expect(page.getByText('Rejected by the business: Not the right fit this time')).toBeVisible();
  await button(page, 'More').click();
  await page.getByText('Close early').click();
  await button(page, 'Close collaboration').click();
  await expect(page.getByLabel('Returned: 600')).toBeVisible();
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 600, escrow: 400 });
});

test('a collaboration’s strip in the feed opens it', async ({ demo, open }) => {
  await offerCollab(await signUpBusiness(demo), { feed: 'social', topics: ['Food'] });
  const page = await open(await demo.signUp());
  await expect(page.getByText('300 coins for a post')).toBeVisible();
  await checkScreen(page, 'collab-in-feed');
  await page.getByText('300 coins for a post').click();
  await expect(button(page, 'Apply')).toBeVisible();
});

test('a creator follows a shared link to their collaboration, and writes a new post to submit', async ({
  demo,
  open,
}) => {
  const { creator, collab } = await startCollab(demo);
  const { url } = await creator.call('POST /share-links', { body: { itemType: 'collab', itemId: collab.id } });
  const page = await open(creator, url);
  await checkScreen(page, 'collab-landing');
  await page.locator('a[href*="/app/s/"]').click();
  await button(page, 'Submit a post').click();
  await button(page, 'New post').click();
  await page.getByLabel('Text', { exact: true }).fill('Fresh from the fridge');
  await button(page, 'Publish').click();
  await page.getByText('0 unique views').click();
  await button(page, 'Submit post').click();
  await expect(page.getByLabel('Step 3 of 5: Submitted')).toBeVisible();
});

test('an affiliate finds the listing and their link’s counts, and can still read them offline', async ({
  demo,
  open,
}) => {
  const business = await signUpBusiness(demo);
  const listing = await list(business);
  const collab = await offerCollab(business, { model: 'conversion', listingId: listing.id, rate: 100, capCoins: 400 });
  const { creator } = await hire(demo, business, collab);
  const link = await creator.call('POST /share-links', { body: { itemType: 'listing', itemId: listing.id } });
  await buy(await demo.signUp({ coins: 1000 }), listing, { shareLinkId: link.id });

  const page = await open(creator, `/app/collabs/${collab.id}`);
  await expect(page.getByText('per order, up to 400 coins')).toBeVisible();
  await button(page, /Walnut board/).click();
  await expect(button(page, 'Buy for $10.00')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await expect(button(page, 'Withdraw')).toBeDisabled();
  await expect(page.getByLabel('Orders: 1')).toBeVisible();
  await checkScreen(page, 'collab-affiliate-offline');

  await business.call('PATCH /listings/:id', { params: { id: listing.id }, body: { status: 'paused' } });
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('Its listing is off sale')).toBeVisible();
  await expect(button(page, 'Share your link')).toHaveCount(0);
});

test('a business deletes a collaboration, and its budget comes back', async ({ demo, open }) => {
  const business = await signUpBusiness(demo);
  const collab = await offerCollab(business);
  const page = await open(business, '/app/collabs');
  await page.getByText(collab.brief).click();
  await button(page, 'More').click();
  await page.getByText('Delete', { exact: true }).click();
  await button(page, 'Delete collaboration').click();
  await expect(page.getByText('No collaborations yet')).toBeVisible();
  expect(await business.call('GET /wallet')).toMatchObject({ balance: 1000, escrow: 0 });
});
