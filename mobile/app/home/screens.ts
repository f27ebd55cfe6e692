import type { Screens } from '@/app/navigation/area';
import { HomeScreen } from './HomeScreen';
import { PostDetailScreen } from './PostDetailScreen';
import type { HomeParams } from './routes';

export const homeScreens: Screens<HomeParams> = {
  Home: () => HomeScreen,
  PostDetail: () => PostDetailScreen,
};
