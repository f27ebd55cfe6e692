import type { Paths } from '@/app/navigation/area';

export type ModerationParams = {
  AdminReports: undefined;
};

export const moderationPaths: Paths<ModerationParams> = {
  AdminReports: 'admin/reports',
};
