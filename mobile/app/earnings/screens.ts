import type { Screens } from '@/app/navigation/area';
import { AdminPoolScreen } from './AdminPoolScreen';
import { CreatorEarningsScreen } from './CreatorEarningsScreen';
import type { EarningParams } from './routes';

export const earningScreens: Screens<EarningParams> = {
  AdminPool: () => AdminPoolScreen,
  CreatorEarnings: () => CreatorEarningsScreen,
};
