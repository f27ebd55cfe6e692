import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { openApp, press, type } from '@/test/app';
import { api, signUp } from '@/test/server';

const NEW_ASK = { text: 'Who knows a good plumber?', feed: 'social', category: 'Home & repairs', rewardCoins: 600 };

it('says what happens to the coins, and publishes an Ask', async () => {
  const owner = await signUp({ coins: 1000 });
  await openApp({ as: owner, link: 'compose?kind=ask' });
  await type('Text', 'Hiring a baker');
  await press('Food', 'radio');
  await press('This is a job', 'switch');
  await type('Budget (optional)', '12,50');
  await type('Reward in coins', '1 200');
  await screen.findByText('You are 200 coins short');
  await type('Reward in coins', '600');
  await screen.findByText(/^600 coins \(\$6\.00\) are held now/);
  await press('Publish');

  await screen.findByText('Budget $12.50');
  await screen.findByText('60 days left');
  expect(await api('GET /wallet', owner)).toMatchObject({ balance: 400, escrow: 600 });
});

it('refers a contact from the Ask, and hands the invite link to the system’s share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { id } = await api('POST /asks', { ...(await signUp({ coins: 600 })), body: NEW_ASK });
  await openApp({ as: await signUp(), link: `asks/${id}` });
  await press('Refer someone');
  await type('Their name', 'Pat Novak');
  await type('Phone or email', '415.555.2671');
  await press(/They agree/, 'checkbox');
  await press('Send referral');

  await screen.findByText('Referred');
  await press('Share invite link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Hi Pat Novak.*\nhttp.*\/invite\//) });
});

it('accepts a referral, calls its contact, and pays its referrer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const [owner, referrer] = [await signUp({ coins: 600 }), await signUp({ displayName: 'Ben Carter' })];
  const { id } = await api('POST /asks', { ...owner, body: NEW_ASK });
  await api(`POST /asks/${id}/referrals`, {
    ...referrer,
    body: { refereeName: 'Pat', refereeContact: '415.555.2671' },
  });

  await openApp({ as: owner, link: `asks/${id}` });
  await press('Accept Pat');
  await press('Call');
  expect(openUrl).toHaveBeenCalledWith('tel:+14155552671');
  await press('Choose Pat');
  await press('Close and pay');
  await press('Pay 600 coins');
  await screen.findByText('You paid 600 coins ($6.00) to Ben Carter.');
  expect(await api('GET /wallet', referrer)).toMatchObject({ balance: 600 });
});
