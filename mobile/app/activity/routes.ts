import type { Paths } from '@/app/navigation/area';

export type ActivityParams = {
  Activity: undefined;
};

export const activityPaths: Paths<ActivityParams> = {
  Activity: 'activity',
};
