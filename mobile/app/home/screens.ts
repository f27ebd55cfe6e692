import type { Screens } from '@/app/navigation/area';
import type { HomeParams } from './routes';

export const homeScreens: Screens<HomeParams> = {};
