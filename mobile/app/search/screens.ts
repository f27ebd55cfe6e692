import type { Screens } from '@/app/navigation/area';
import type { SearchParams } from './routes';

export const searchScreens: Screens<SearchParams> = {};
