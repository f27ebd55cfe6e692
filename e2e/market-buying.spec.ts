import type { Page } from '@playwright/test';
import { buy, openShop, readListing, step } from '../server/market/testing';
import { TEST_PIN } from '../server/testing/client';
import { balanceOf, setPin } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { button } from './support/controls';
import { loseNextReply } from './support/network';

async function pressAtGateway(page: Page, name: string) {
  const [gateway] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Pay by card').click()]);
  await button(gateway, name).click();
  await expect(gateway.getByText('You can close this page')).toBeVisible();
  await gateway.close();
}

test('acceptance check 12: a listing is shared, another user buys through the link, and its conversions go up', async ({
  demo,
  open,
}) => {
  const { buyer, listing } = await openShop(demo);
  const sharer = await demo.signUp();
  const sharing = await open(sharer, `/app/listings/${listing.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(sharing, 'Share').click();
  await expect(sharing.getByText('Link copied')).toBeVisible();
  const url = await sharing.evaluate(() => navigator.clipboard.readText());
  const readLink = () => sharer.call('GET /share-links/:id', { params: { id: url.split('/').at(-1)! } });
  expect((await readLink()).conversions).toBe(0);

  const page = await open(buyer, url);
  await page.locator('a[href*="/app/s/"]').click();
  await button(page, 'Buy for $10.00').click();
  await page.getByLabel('Delivery details').fill('12 Elm Row');
  await button(page, 'Pay $10.00').click();
  await expect(page.getByText('Paid into escrow')).toBeVisible();
  expect(await readLink()).toMatchObject({ clicks: 1, conversions: 1 });
});

test('a buyer pays with coins and a card, retries after a decline, and confirms the order', async ({ demo, open }) => {
  const { seller, buyer, listing } = await openShop(demo, { priceCents: 8000 });
  await seller.call('POST /coupons', { body: { code: 'TEN', percentOff: 10 } });
  await setPin(buyer);
  const page = await open(buyer, `/app/checkout/${listing.id}`);
  await button(page, 'Remove the coupon').click();
  await page.getByLabel('Coupon code').fill('nope');
  await button(page, 'Apply').click();
  await expect(page.getByRole('alert')).toHaveText('NOPE is not a coupon for this listing.');
  await page.getByRole('radio', { name: 'Coins' }).click();
  await expect(page.getByText('You are 3,000 coins short')).toBeVisible();
  await checkScreen(page, 'checkout-short');
  await page.getByLabel('Coupon code').fill(' ten');
  await button(page, 'Apply').click();
  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByLabel('Coins to use').fill('1,200');
  await button(page, 'Pay $72.00').click();
  await expect(page.getByText('Tell the seller how to reach you.')).toBeVisible();
  await page.getByLabel('Delivery details').fill('Bea Buyer\n12 Elm Row');
  await checkScreen(page, 'checkout-both');
  await button(page, 'Pay $72.00').click();
  await page.getByRole('textbox', { name: 'PIN' }).fill(TEST_PIN);

  await pressAtGateway(page, 'Decline it');
  await expect(page.getByText('Card declined')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await checkScreen(page, 'order-declined');
  await button(page, 'Retry $60.00 by card').click();
  await pressAtGateway(page, 'Approve the payment');
  await button(page, 'View order').click();
  await button(page, 'I received it').click();
  await button(page, 'Pay the seller').click();
  await expect(page.getByText('The seller was paid').last()).toBeVisible();
  expect([await balanceOf(buyer), await balanceOf(seller)]).toEqual([3800, 7200]);
});

test('a price that changes during checkout is shown before anything is charged', async ({ demo, open }) => {
  const { seller, buyer, listing } = await openShop(demo);
  const page = await open(buyer, `/app/checkout/${listing.id}`);
  await page.getByLabel('Delivery details').fill('12 Elm Row');
  await seller.call('PATCH /listings/:id', { params: { id: listing.id }, body: { priceCents: 1500 } });
  await button(page, 'Pay $10.00').click();
  await expect(page.getByRole('alert')).toContainText('The total has changed to $15.00');
  expect(await balanceOf(buyer)).toBe(5000);
  await button(page, 'Pay $15.00').click();
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText('Refunded as coins')).toBeVisible();
  expect(await balanceOf(buyer)).toBe(5000);
});

test('paying again after a lost reply makes no second order', async ({ demo, open }) => {
  const { buyer, listing } = await openShop(demo, { priceCents: 3000 });
  const page = await open(buyer, `/app/checkout/${listing.id}`);
  await page.getByLabel('Delivery details').fill('12 Elm Row');
  await loseNextReply(page, '**/orders');
  await button(page, 'Pay $30.00').click();
  await expect(page.getByText('You have 2,000 coins ($20.00) available.')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText('Paid into escrow')).toBeVisible();
  expect((await buyer.call('GET /orders')).items).toHaveLength(1);
});

test('checkout cannot be sent offline, and keeps what was typed', async ({ demo, open }) => {
  const { buyer, listing } = await openShop(demo);
  const page = await open(buyer, `/app/checkout/${listing.id}`);
  await page.getByLabel('Delivery details').fill('12 Elm Row');
  await page.context().setOffline(true);
  await expect(button(page, 'Pay $10.00')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Pay $10.00').click();
  await expect(page.getByText('Paid into escrow')).toBeVisible();
  await expect(page.getByText('12 Elm Row')).toBeVisible();
});

test('a buyer reports a problem, and the operator refunds the order', async ({ demo, open }) => {
  const { seller, buyer, listing } = await openShop(demo);
  await step(seller, await buy(buyer, listing, { deliveryDetails: '12 Elm Row' }), 'send');
  const page = await open(buyer, '/app/marketplace');
  await button(page, 'Orders').click();
  await expect(button(page, /Walnut board.*Sent/)).toBeVisible();
  await checkScreen(page, 'orders');
  await button(page, /Walnut board.*Sent/).click();
  await button(page, 'Report a problem').click();
  await page.getByLabel('What went wrong').fill('It arrived in two pieces.');
  await button(page, 'Send report').click();
  await expect(page.getByText('The buyer reported')).toBeVisible();
  await checkScreen(page, 'order-disputed');

  const desk = await open(await demo.admin(), '/app/admin/orders');
  await expect(desk.getByText('It arrived in two pieces.')).toBeVisible();
  await checkScreen(desk, 'admin-orders');
  await button(desk, 'Refund').click();
  await desk.getByLabel('Reason').fill('The seller agrees');
  await button(desk, 'Refund the buyer').click();
  await expect(desk.getByText('Nothing waits here')).toBeVisible();
  expect(await balanceOf(buyer)).toBe(5000);
});

test('a member writes a review, and deletes it', async ({ demo, open }) => {
  const { buyer, listing } = await openShop(demo);
  const page = await open(buyer, `/app/listings/${listing.id}`);
  await button(page, 'Write a review').click();
  await button(page, 'Post review').click();
  await expect(page.getByText('Choose a number of stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('Heavy and <b>flat</b>.');
  await checkScreen(page, 'review-sheet');
  await button(page, 'Post review').click();
  await expect(page.getByTestId('review')).toContainText('Heavy and <b>flat</b>.');
  expect((await readListing(buyer, listing)).averageRating).toBe(4);
  await button(page, /^More about/).click();
  await page.getByText('Delete review').click();
  await expect(page.getByText('Delete your review?')).toBeVisible();
  await button(page, 'Delete review').last().click();
  await expect(page.getByText('No reviews yet')).toBeVisible();
});

test.describe('with the sample people', () => {
  test.use({ withSamples: true });

  test('the marketplace shows prices, coupons and reviews from the network', async ({ demo, open }) => {
    const page = await open(await demo.visitor.signIn('maya@demo.test'), '/app/marketplace');
    const plumber = button(page, /Emergency plumber/);
    await expect(plumber).toContainText(/Brightside Plumbing\$40\.50\$45\.00.*2 connections reviewed.*10% off/);
    await checkScreen(page, 'marketplace');
    await page.getByRole('radio', { name: 'Products' }).click();
    await expect(plumber).toBeHidden();
    await page.getByRole('radio', { name: 'Services' }).click();
    await plumber.click();
    await expect(page.getByTestId('review')).toContainText(['You follow them', 'In your network']);
    await checkScreen(page, 'listing');
    await page.getByTestId('review').last().scrollIntoViewIfNeeded();
    await checkScreen(page, 'listing-reviews');
    await button(page, 'Brightside Plumbing’s shop').click();
    await expect(button(page, /Boiler service/)).toBeVisible();
    await checkScreen(page, 'shop');
  });
});
