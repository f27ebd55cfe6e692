import type { Screens } from '@/app/navigation/area';
import { AdminReportsScreen } from './AdminReportsScreen';
import type { ModerationParams } from './routes';

export const moderationScreens: Screens<ModerationParams> = {
  AdminReports: () => AdminReportsScreen,
};
