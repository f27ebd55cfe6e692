import type { Screens } from '@/app/navigation/area';
import type { ModerationParams } from './routes';

export const moderationScreens: Screens<ModerationParams> = {};
