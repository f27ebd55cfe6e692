import type { Screens } from '@/app/navigation/area';
import { ActivityScreen } from './ActivityScreen';
import type { ActivityParams } from './routes';

export const activityScreens: Screens<ActivityParams> = {
  Activity: () => ActivityScreen,
};
