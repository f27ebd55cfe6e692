import type { Paths } from '@/app/navigation/area';

export type DashboardParams = {
  Dashboard: undefined;
  EditBusiness: undefined;
};

export const dashboardPaths: Paths<DashboardParams> = {
  Dashboard: 'dashboard',
  EditBusiness: 'dashboard/business',
};
