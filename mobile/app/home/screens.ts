import type { Screens } from '@/app/navigation/area';
import { ComposeScreen } from './ComposeScreen';
import { DraftsScreen } from './DraftsScreen';
import { HomeScreen } from './HomeScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { RecordClipScreen } from './RecordClipScreen';
import type { HomeParams } from './routes';

export const homeScreens: Screens<HomeParams> = {
  Home: () => HomeScreen,
  PostDetail: () => PostDetailScreen,
  Compose: () => ComposeScreen,
  Drafts: () => DraftsScreen,
  RecordClip: () => RecordClipScreen,
};
