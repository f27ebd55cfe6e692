import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AuthGates } from '@/app/auth/routes';
import { type ActivityParams, activityPaths } from '@/app/activity/routes';
import { type AdminParams, adminPaths } from '@/app/admin/routes';
import { type AskParams, askPaths } from '@/app/asks/routes';
import { type CollabParams, collabPaths } from '@/app/collabs/routes';
import { type DashboardParams, dashboardPaths } from '@/app/dashboard/routes';
import { type EarningParams, earningPaths } from '@/app/earnings/routes';
import { type GroupParams, groupPaths } from '@/app/groups/routes';
import { type HomeParams, homePaths } from '@/app/home/routes';
import { type LinkParams, linkPaths } from '@/app/links/routes';
import { type MarketParams, marketPaths } from '@/app/market/routes';
import { type ModerationParams, moderationPaths } from '@/app/moderation/routes';
import { type PrivacyGates, type PrivacyParams, privacyPaths } from '@/app/privacy/routes';
import { type ProfileParams, profilePaths } from '@/app/profile/routes';
import { type SearchParams, searchPaths } from '@/app/search/routes';
import { type WalletParams, walletPaths } from '@/app/wallet/routes';

export type AllParams = ActivityParams &
  AdminParams &
  AskParams &
  CollabParams &
  DashboardParams &
  EarningParams &
  GroupParams &
  HomeParams &
  LinkParams &
  MarketParams &
  ModerationParams &
  PrivacyParams &
  ProfileParams &
  SearchParams &
  WalletParams;

export const paths = {
  ...activityPaths,
  ...adminPaths,
  ...askPaths,
  ...collabPaths,
  ...dashboardPaths,
  ...earningPaths,
  ...groupPaths,
  ...homePaths,
  ...linkPaths,
  ...marketPaths,
  ...moderationPaths,
  ...privacyPaths,
  ...profilePaths,
  ...searchPaths,
  ...walletPaths,
};

export const TAB_NAMES = ['Home', 'Search', 'Marketplace', 'Wallet', 'Profile'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type GateName = keyof (AuthGates & PrivacyGates);

export type StackParams = Omit<AllParams, TabName> & {
  Tabs: NavigatorScreenParams<Pick<AllParams, TabName>> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged into.
    interface RootParamList extends StackParams {}
  }
}
