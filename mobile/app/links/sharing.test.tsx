import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { navigationRef } from '@/app/navigation/navigate';
import { openApp, press } from '@/test/app';
import { api, signUp } from '@/test/server';

test('a shared link opens its listing, and sharing that on puts the address inside the message', async () => {
  const { token } = await signUp({ type: 'business' });
  const body = { type: 'product', title: 'Walnut board', priceCents: 1000, acceptsCoins: true };
  const listing = await api('POST /listings', { token, body });
  const link = await api('POST /share-links', { token, body: { itemType: 'listing', itemId: listing.id } });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await openApp({ as: await signUp(), link: `s/${link.id}` });
  await screen.findByText('Walnut board');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Listing', params: { shareLinkId: link.id } });
  await press('Share');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Walnut board, \$10.00\nhttp.*\/s\//) }),
  );
});
