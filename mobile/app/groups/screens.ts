import type { Screens } from '@/app/navigation/area';
import type { GroupParams } from './routes';

export const groupScreens: Screens<GroupParams> = {};
