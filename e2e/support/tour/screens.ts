import type { Page } from '@playwright/test';
import type { AllParams } from '../../../mobile/app/navigation/routes';
import { button } from '../controls';
import { paths } from './from-app';

export type Role = 'member' | 'business' | 'admin';

/** What the screens show. Each is an id. */
export type Things = Record<
  | 'application'
  | 'ask'
  | 'cashout'
  | 'collab'
  | 'group'
  | 'listing'
  | 'member'
  | 'order'
  | 'payment'
  | 'post'
  | 'referral'
  | 'seller'
  | 'shareLink',
  string
>;

interface Visit {
  /** The member, unless given. */
  as?: Role;
  /** What fills the path's parameter. */
  of?: keyof Things;
  query?: string;
  /** It shows without waiting for the server, so it has no loading or error state. */
  isLocal?: boolean;
  /** For a screen that only its user can make full. */
  fill?(page: Page): Promise<void>;
}

async function saveDraft(page: Page) {
  await button(page, 'Write a post').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Notes from the renovation, to finish later. '.repeat(6));
  await button(page, 'Save draft').click();
  await page.getByRole('heading', { name: 'Drafts', exact: true }).waitFor();
}

async function search(page: Page) {
  const answer = page.waitForResponse(/\/search\?/);
  await page.getByRole('searchbox').fill('plumber');
  await answer;
}

async function pickRecipient(page: Page) {
  await button(page, /Priyadarshini/).click();
  await page.getByRole('textbox').first().waitFor();
}

const admin = { as: 'admin' } as const;
const business = { as: 'business' } as const;
const local = { isLocal: true } as const;

/** How each route is reached. */
export const VISITS: Record<keyof AllParams, Visit> = {
  Activity: {},
  Admin: admin,
  AdminAudit: admin,
  AdminBatches: admin,
  AdminBooks: admin,
  AdminCashouts: admin,
  AdminDeletions: admin,
  AdminOrders: admin,
  AdminPayments: admin,
  AdminPool: admin,
  AdminReports: admin,
  AdminUser: { ...admin, of: 'member' },
  AdminUsers: admin,
  AskDetail: { of: 'ask' },
  CloseAsk: { of: 'ask' },
  EditAsk: { of: 'ask' },
  MyAsks: {},
  MyReferrals: {},
  OpenAsks: {},
  Referral: { of: 'referral' },
  Shortlist: { of: 'ask' },
  Collab: { ...business, of: 'collab' },
  Collabs: {},
  NewCollab: { ...business, ...local },
  SubmitPost: { of: 'application' },
  CreatorEarnings: {},
  Dashboard: business,
  EditBusiness: business,
  Group: { of: 'group' },
  GroupMembers: { of: 'group' },
  GroupRequests: { of: 'group' },
  Groups: {},
  NewGroup: local,
  Compose: { ...local, query: 'kind=ask' },
  Drafts: { ...local, fill: saveDraft },
  PostDetail: { of: 'post' },
  RecordClip: local,
  SharedLink: { of: 'shareLink' },
  Checkout: { of: 'listing' },
  Coupons: business,
  EditListing: { ...business, ...local },
  Listing: { of: 'listing' },
  ManageListings: business,
  Marketplace: {},
  Order: { of: 'order' },
  Orders: {},
  Shop: { of: 'seller' },
  ConfirmDeletion: local,
  DeleteAccount: {},
  Blocked: {},
  ChangeContact: local,
  EditProfile: local,
  Followers: { of: 'member' },
  Following: { of: 'member' },
  FollowPeople: {},
  Interests: local,
  Profile: {},
  Settings: local,
  UserProfile: { of: 'seller' },
  Search: { ...local, fill: search },
  AddCoins: local,
  CashOut: {},
  Cashout: { of: 'cashout' },
  Cashouts: {},
  Escrow: {},
  LinkBank: {},
  Payment: { of: 'payment' },
  Security: {},
  Send: { fill: pickRecipient },
  SetPin: {},
  Wallet: {},
  // Last, because once its feed is loaded it is drawn again under every other screen.
  Home: {},
};

/** SCREENS, a pattern such as `Wallet|Send`, narrows the tour while a screen is being worked on. */
export function isWanted(name: string) {
  return new RegExp(process.env.SCREENS ?? '').test(name);
}

export function stopsOf(role: Role, things: Things) {
  return Object.entries(VISITS)
    .filter(([name, { as = 'member' }]) => as === role && isWanted(name))
    .map(([name, { of, query, ...visit }]) => {
      const route = paths[name as keyof AllParams];
      const pattern = typeof route === 'string' ? route : route.path!;
      const path = `/app/${pattern.replace(/:\w+/, () => things[of!])}${query ? `?${query}` : ''}`;
      return { name, path, of, ...visit };
    });
}
