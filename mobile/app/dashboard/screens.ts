import type { Screens } from '@/app/navigation/area';
import { DashboardScreen } from './DashboardScreen';
import { EditBusinessScreen } from './EditBusinessScreen';
import type { DashboardParams } from './routes';

export const dashboardScreens: Screens<DashboardParams> = {
  Dashboard: () => DashboardScreen,
  EditBusiness: () => EditBusinessScreen,
};
