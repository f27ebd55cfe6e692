import { activityScreens } from '@/app/activity/screens';
import { adminScreens } from '@/app/admin/screens';
import { askScreens } from '@/app/asks/screens';
import { authScreens } from '@/app/auth/screens';
import { collabScreens } from '@/app/collabs/screens';
import { dashboardScreens } from '@/app/dashboard/screens';
import { earningScreens } from '@/app/earnings/screens';
import { groupScreens } from '@/app/groups/screens';
import { homeScreens } from '@/app/home/screens';
import { linkScreens } from '@/app/links/screens';
import { marketScreens } from '@/app/market/screens';
import { moderationScreens } from '@/app/moderation/screens';
import { privacyScreens } from '@/app/privacy/screens';
import { profileScreens } from '@/app/profile/screens';
import { searchScreens } from '@/app/search/screens';
import { walletScreens } from '@/app/wallet/screens';

export const screens = {
  ...activityScreens,
  ...adminScreens,
  ...askScreens,
  ...authScreens,
  ...collabScreens,
  ...dashboardScreens,
  ...earningScreens,
  ...groupScreens,
  ...homeScreens,
  ...linkScreens,
  ...marketScreens,
  ...moderationScreens,
  ...privacyScreens,
  ...profileScreens,
  ...searchScreens,
  ...walletScreens,
};
