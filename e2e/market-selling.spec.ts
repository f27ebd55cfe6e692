import { postAsk, refer } from '../server/asks/testing';
import { buy, openShop } from '../server/market/testing';
import { balanceOf } from '../server/wallet/testing';
import { checkScreen, expect, test } from './support';
import { button } from './support/controls';
import { photos, pickFiles } from './support/compose';

test('a seller creates, edits, pauses and deletes a listing, and gives it a coupon', async ({ demo, open }) => {
  const seller = await demo.signUp({ displayName: 'Wilhelmina Featherstonehaugh-Cholmondeley' });
  const ownListings = async () => (await seller.call('GET /me/listings')).items;
  const title = 'Hand-carved walnut serving board with a juice groove and brass feet';
  const page = await open(seller, '/app/marketplace');
  await expect(page.getByText('No listings yet')).toBeVisible();
  await checkScreen(page, 'marketplace-empty');
  await button(page, 'Sell').click();
  await button(page, 'New listing').click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Price').fill('$1,200');
  await page.getByLabel('Stock').fill('3');
  await page.getByLabel('Cashback to the asker').fill('60');
  await pickFiles(page, 'Add a picture', await photos('peru'));
  await expect(button(page, 'Remove picture 1')).toBeVisible();
  await button(page, 'Put on sale').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole percentage from 0 to 50.');
  await page.getByLabel('Cashback to the asker').fill('5%');
  await checkScreen(page, 'listing-form');
  await button(page, 'Put on sale').click();

  await button(page, `Edit ${title}`).click();
  await page.getByLabel('Price').fill('12,50');
  const [listing] = await ownListings();
  await buy(await demo.signUp({ coins: 120_000 }), listing);
  await button(page, 'Save').click();
  await button(page, `Pause ${title}`).click();
  await expect(button(page, `Resume ${title}`)).toBeVisible();
  expect(await ownListings()).toMatchObject([
    { status: 'paused', priceCents: 1250, stock: 2, cashbackPercent: 5, imageUrls: [expect.any(String)] },
  ]);
  await checkScreen(page, 'manage-listings');

  await button(page, `More about ${title}`).click();
  await page.getByText('Add a coupon').click();
  await page.getByLabel('Code').fill('spring 20');
  await page.getByLabel('Percent off').fill('20');
  await checkScreen(page, 'coupon-sheet');
  await button(page, 'Create coupon').click();
  await expect(page.getByText('SPRING20 · 20% off')).toBeVisible();
  await checkScreen(page, 'coupons');
  await button(page, 'Back').click();

  await button(page, `More about ${title}`).click();
  await page.getByText('Delete listing').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('You have no listings')).toBeVisible();
});

test('a seller reads the delivery details, marks a sale as sent and refunds it', async ({ demo, open }) => {
  const { seller, buyer, listing } = await openShop(demo);
  await buy(buyer, listing, { deliveryDetails: 'Bea Buyer\n12 Elm Row' });
  const page = await open(seller, '/app/my-listings');
  await button(page, 'Sales').click();
  await button(page, /For Bea Buyer/).click();
  await expect(page.getByText('12 Elm Row')).toBeVisible();
  await checkScreen(page, 'order-sale');
  await button(page, 'Mark as sent').click();
  await button(page, 'It is sent').click();
  await expect(page.getByText('Marked as sent')).toBeVisible();
  await button(page, 'Refund').click();
  await button(page, 'Refund in full').click();
  await expect(page.getByText('The seller refunded it.')).toBeVisible();
  expect(await balanceOf(buyer)).toBe(5000);
});

test('a referrer attaches a listing, the asker buys from it, and both are paid their share', async ({ demo, open }) => {
  const { seller, buyer, listing } = await openShop(demo, {
    type: 'service',
    title: 'Emergency plumber',
    priceCents: 4000,
    cashbackPercent: 5,
    commissionPercent: 10,
  });
  await seller.call('POST /coupons', { body: { code: 'HALF', percentOff: 50, listingId: listing.id } });
  const referrer = await demo.signUp({ displayName: 'Ben Referrer' });
  const ask = await postAsk(buyer, { rewardCoins: 0 });
  await refer(referrer, ask);

  const referring = await open(referrer, `/app/asks/${ask.id}`);
  await button(referring, 'Attach a listing').click();
  await referring.getByRole('searchbox', { name: 'Search listings' }).fill('plumb');
  await expect(button(referring, /10% commission/)).toBeVisible();
  await checkScreen(referring, 'attach-listing');
  await button(referring, /10% commission/).click();
  await expect(referring.getByText('You earn 200 coins ($2.00)')).toBeVisible();
  await checkScreen(referring, 'offer-referrer');

  const page = await open(buyer, `/app/asks/${ask.id}`);
  await page.getByText('From the marketplace').scrollIntoViewIfNeeded();
  await button(page, 'Buy Emergency plumber').scrollIntoViewIfNeeded();
  await checkScreen(page, 'offer-asker');
  await button(page, 'Buy Emergency plumber').click();
  await page.getByLabel('Delivery details').fill('12 Elm Row, any morning');
  await expect(page.getByText('You get 100 coins ($1.00) of cashback')).toBeVisible();
  await button(page, 'Pay $20.00').click();
  await button(page, 'I received it').click();
  await button(page, 'Pay the seller').click();
  await expect(page.getByText('Paid out')).toBeVisible();
  await checkScreen(page, 'order-complete');
  expect(await Promise.all([buyer, referrer, seller].map(balanceOf))).toEqual([3100, 200, 1700]);
});
