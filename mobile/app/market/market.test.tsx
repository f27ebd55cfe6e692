import { act, screen } from '@testing-library/react-native';
import { queryClient } from '@/lib/query/cache';
import { openApp, press, type } from '@/test/app';
import { api, signUp } from '@/test/server';

async function openListing(title) {
  const { token } = await signUp();
  const body = { type: 'product', title, priceCents: 1250, acceptsCoins: true };
  const { id } = await api('POST /listings', { token, body });
  await openApp({ as: await signUp({ coins: 2000 }), link: `listings/${id}` });
}

it('buys a listing with coins and confirms the order', async () => {
  await openListing('Walnut board');
  await press('Buy for $12.50');
  await type('Delivery details', '12 Elm Row');
  await press('Pay $12.50');
  await press('I received it');
  await press('Pay the seller');
  expect(await screen.findByText('The seller was paid')).toBeOnTheScreen();
});

it('saving an edit does not put back a unit that was sold while the form was open', async () => {
  const [seller, buyer] = [await signUp(), await signUp({ coins: 2000 })];
  const body = { type: 'product', title: 'Ash bowl', priceCents: 1250, acceptsCoins: true, stock: 5 };
  const { id } = await api('POST /listings', { token: seller.token, body });
  await openApp({ as: seller, link: `listings/${id}` });
  await press('Edit');
  await type('Title', 'Ash salad bowl');
  await api('POST /orders', { token: buyer.token, body: { listingId: id, coinsUsed: 1250 } });
  await act(() => queryClient.refetchQueries());
  await press('Save');
  await screen.findByText('Your listing was saved.');
  expect(await api(`GET /listings/${id}`, buyer)).toMatchObject({ title: 'Ash salad bowl', stock: 4 });
});

it('writes a review in a sheet', async () => {
  await openListing('Oak spoon');
  await press('Write a review');
  await press('4 stars', 'radio');
  await type('Your review', 'Stirs well.');
  await press('Post review');
  expect(await screen.findByLabelText('4 of 5 stars')).toBeOnTheScreen();
});
