import type { Screens } from '@/app/navigation/area';
import type { DashboardParams } from './routes';

export const dashboardScreens: Screens<DashboardParams> = {};
