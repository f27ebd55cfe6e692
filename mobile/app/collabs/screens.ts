import type { Screens } from '@/app/navigation/area';
import type { CollabParams } from './routes';

export const collabScreens: Screens<CollabParams> = {};
