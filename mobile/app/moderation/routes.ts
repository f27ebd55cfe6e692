import type { Paths } from '@/app/navigation/area';

export type ModerationParams = {
  AdminReports: undefined;
  AdminPool: undefined;
  CreatorEarnings: undefined;
};

export const moderationPaths: Paths<ModerationParams> = {
  AdminReports: 'admin/reports',
  AdminPool: 'admin/pool',
  CreatorEarnings: 'earnings',
};
