import type { Paths } from '@/app/navigation/area';

export type EarningParams = {
  AdminPool: undefined;
  CreatorEarnings: undefined;
};

export const earningPaths: Paths<EarningParams> = {
  AdminPool: 'admin/pool',
  CreatorEarnings: 'earnings',
};
