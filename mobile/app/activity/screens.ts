import type { Screens } from '@/app/navigation/area';
import type { ActivityParams } from './routes';

export const activityScreens: Screens<ActivityParams> = {};
