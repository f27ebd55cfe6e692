import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, press, type } from '@/test/app';
import { api, signUp } from '@/test/server';

const TERMS = { brief: 'Show our oat milk', model: 'fixed', rate: 300, budgetCoins: 1000 };

const signUpBusiness = () => signUp({ type: 'business', displayName: 'Oat and Co', coins: 1000 });
const walletOf = ({ token }) => api('GET /wallet', { token });

async function applyToNewCollab() {
  const [business, creator] = [await signUpBusiness(), await signUp({ displayName: 'Cleo' })];
  const collab = await api('POST /collabs', { token: business.token, body: TERMS });
  const application = await api(`POST /collabs/${collab.id}/apply`, { token: creator.token, body: {} });
  return { business, creator, collab, application };
}

it('publishes a collaboration, whose budget goes into escrow', async () => {
  const business = await signUpBusiness();
  await openApp({ as: business, link: 'collabs/new' });
  await type('Brief', TERMS.brief);
  await type('Coins for a post', '300');
  await type('Budget in coins', '1,000');
  await press('Publish');
  expect(await screen.findByText(/Room for 3 more creators/)).toBeOnTheScreen();
  expect(await walletOf(business)).toMatchObject({ balance: 0, escrow: 1000 });
});

it('lets an accepted creator submit a post', async () => {
  const { business, creator, collab, application } = await applyToNewCollab();
  await api(`POST /applications/${application.id}/accept`, { token: business.token, body: {} });
  await api('POST /posts', { token: creator.token, body: { kind: 'post', feed: 'pro', text: 'Breakfast, sorted' } });
  await openApp({ as: creator, link: `collabs/${collab.id}` });
  await press('Submit a post');
  await press('0 unique views');
  await press('Submit post');
  expect(await screen.findByLabelText('Step 3 of 5: Submitted')).toBeOnTheScreen();
});

it('shows a business who waits for an answer, and accepts them', async () => {
  const { business } = await applyToNewCollab();
  await openApp({ as: business, link: 'collabs' });
  await press(/1 to answer/);
  await press('Accept Cleo');
  await press('Accept and reserve');
  expect(await screen.findByLabelText('Step 2 of 5: Accepted')).toBeOnTheScreen();
});

it('rewards a referrer from the dashboard', async () => {
  const [business, asker, referrer] = [await signUpBusiness(), await signUp(), await signUp({ displayName: 'Ben' })];
  const ask = { text: 'Who has good oat milk?', feed: 'social', category: 'Food', isJob: false, rewardCoins: 0 };
  const { postId } = await api('POST /asks', { token: asker.token, body: ask });
  await api(`POST /asks/${postId}/referrals`, { token: referrer.token, body: { refereeUserId: business.user.id } });
  await openApp({ as: business, link: 'dashboard' });
  await screen.findByLabelText('Leads: 1');
  fireEvent.press(screen.getAllByRole('button', { name: 'Reward Ben' })[0]);
  await type('Amount in coins', '150');
  await press('Give reward');
  expect(await screen.findByText('You gave Ben 150 coins ($1.50).')).toBeOnTheScreen();
  expect((await walletOf(referrer)).balance).toBe(150);
});

it('shows a creator this week’s points', async () => {
  const [creator, fan] = [await signUp(), await signUp()];
  const { id } = await api('POST /posts', { token: creator.token, body: { kind: 'post', feed: 'pro', text: 'Hello' } });
  await api(`PUT /posts/${id}/like`, { token: fan.token, body: {} });
  await openApp({ as: creator, link: 'earnings' });
  expect(await screen.findByLabelText('Likes: 1')).toBeOnTheScreen();
});
