import type { Screens } from '@/app/navigation/area';
import type { AdminParams } from './routes';

export const adminScreens: Screens<AdminParams> = {};
