import type { Screens } from '@/app/navigation/area';
import type { ProfileParams } from './routes';

export const profileScreens: Screens<ProfileParams> = {};
