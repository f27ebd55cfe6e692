import type { Screens } from '@/app/navigation/area';
import type { SearchParams } from './routes';
import { SearchScreen } from './SearchScreen';

export const searchScreens: Screens<SearchParams> = { Search: () => SearchScreen };
