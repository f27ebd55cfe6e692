import type { Screens } from '@/app/navigation/area';
import { CollabScreen } from './CollabScreen';
import { CollabsScreen } from './CollabsScreen';
import { NewCollabScreen } from './NewCollabScreen';
import { SubmitPostScreen } from './SubmitPostScreen';
import type { CollabParams } from './routes';

export const collabScreens: Screens<CollabParams> = {
  Collab: () => CollabScreen,
  Collabs: () => CollabsScreen,
  NewCollab: () => NewCollabScreen,
  SubmitPost: () => SubmitPostScreen,
};
